import PlotSurface from '@tonefall/components/atoms/PlotSurface'
import { useSetting } from '@tonefall/hooks/useSetting'
import { radii, spacing } from '@tonefall/theme/metrics'
import { getColormapColor } from '@tonefall/utils/colormaps'
import { range } from 'd3-array'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'

import DetectionDisplay from './DetectionDisplay'

const BIRD_SONG_CATEGORY_ID = 107
const WIND_CATEGORY_ID = 277
const SAMPLE_SOUNDS = [
    { categoryId: BIRD_SONG_CATEGORY_ID, confidence: 0.91 },
    { categoryId: WIND_CATEGORY_ID, confidence: 0.34 },
]
/** Falling whistles, as a waterfall shows bird song. */
const WHISTLES_PATH = range(14)
    .map(
        index =>
            `M${8 + 26 * index} ${12 + 9 * (index % 4)}q3 40 14 ${62 - 7 * (index % 3)}`,
    )
    .join('')
const GLOW_LAYERS = [
    { colormapFraction: 0.3, strokeWidth: 9 },
    { colormapFraction: 0.62, strokeWidth: 4.5 },
    { colormapFraction: 0.95, strokeWidth: 1.5 },
]

/** Shows the detection display, with the current settings, over a drawn spectrogram. */
const DetectionSample: React.FC = () => {
    const { t } = useTranslation()
    const [colormap] = useSetting('colormap')

    return (
        <PlotSurface
            accessible
            role="img"
            aria-label={t('settings.detections.sample')}
            style={styles.sample}
        >
            <View style={StyleSheet.absoluteFill}>
                <Svg
                    width="100%"
                    height="100%"
                    viewBox="0 0 368 120"
                    preserveAspectRatio="xMidYMid slice"
                >
                    <Rect
                        width={368}
                        height={120}
                        fill={getColormapColor(colormap, 0.12)}
                    />
                    {GLOW_LAYERS.map(({ colormapFraction, strokeWidth }) => (
                        <Path
                            key={strokeWidth}
                            d={WHISTLES_PATH}
                            fill="none"
                            stroke={getColormapColor(
                                colormap,
                                colormapFraction,
                            )}
                            strokeWidth={strokeWidth}
                            strokeLinecap="round"
                        />
                    ))}
                </Svg>
            </View>
            <DetectionDisplay sounds={SAMPLE_SOUNDS} />
        </PlotSurface>
    )
}

const styles = StyleSheet.create({
    sample: { minHeight: 116, padding: spacing.md, borderRadius: radii.tile },
})

export default DetectionSample
