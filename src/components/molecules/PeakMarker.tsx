import AppText from '@tonefall/components/atoms/AppText'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import { radii, spacing } from '@tonefall/theme/metrics'
import type { SpectrumPeak } from '@tonefall/types/analyzer'
import type { PlotPoint } from '@tonefall/types/plots'
import { clamp } from '@tonefall/utils/clamp'
import { getFrequencyFractionDigits } from '@tonefall/utils/frequency-axis'
import { TOP_OVERLAY_HEIGHT } from '@tonefall/utils/plot-area'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, {
    type SharedValue,
    useAnimatedStyle,
} from 'react-native-reanimated'

const DOT_SIZE = 8
const LABEL_SIZE = { width: 140, height: 26 }
const LABEL_GAP = 14

interface PeakMarkerProps {
    peak: SpectrumPeak
    /** Follows the trace at frame rate. */
    position: SharedValue<PlotPoint>
    plotWidth: number
}

const PeakMarker: React.FC<PeakMarkerProps> = ({
    peak,
    position,
    plotWidth,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { formatNumber } = useFormatters()
    const maxLabelX = plotWidth - LABEL_SIZE.width - spacing.xs

    const dotStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: position.get().x },
            { translateY: position.get().y },
        ],
    }))
    const labelStyle = useAnimatedStyle(() => {
        const { x, y } = position.get()
        const yAboveDot = y - LABEL_GAP - LABEL_SIZE.height
        const isAboveDot = yAboveDot >= TOP_OVERLAY_HEIGHT
        const xBesideDot =
            x + LABEL_GAP <= maxLabelX
                ? x + LABEL_GAP
                : x - LABEL_GAP - LABEL_SIZE.width
        return {
            transform: [
                {
                    translateX: clamp(
                        isAboveDot ? x - LABEL_SIZE.width / 2 : xBesideDot,
                        0,
                        maxLabelX,
                    ),
                },
                { translateY: Math.max(yAboveDot, TOP_OVERLAY_HEIGHT) },
            ],
        }
    })

    return (
        <>
            <Animated.View
                style={[styles.dot, { backgroundColor: colors.text }, dotStyle]}
            />
            <Animated.View
                style={[
                    styles.label,
                    { backgroundColor: colors.accent },
                    labelStyle,
                ]}
            >
                <AppText
                    variant="control"
                    color="onAccent"
                    allowFontScaling={false}
                    numberOfLines={1}
                >
                    {t('plots.spectrum.peak', {
                        frequency: formatNumber(
                            peak.frequencyHz,
                            getFrequencyFractionDigits(peak.frequencyHz),
                        ),
                        level: formatNumber(peak.levelDb),
                    })}
                </AppText>
            </Animated.View>
        </>
    )
}

const styles = StyleSheet.create({
    dot: {
        position: 'absolute',
        left: -DOT_SIZE / 2,
        top: -DOT_SIZE / 2,
        width: DOT_SIZE,
        height: DOT_SIZE,
        borderRadius: DOT_SIZE / 2,
    },
    label: {
        ...LABEL_SIZE,
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
    },
})

export default PeakMarker
