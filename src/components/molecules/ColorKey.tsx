import PlotLabel from '@tonefall/components/atoms/PlotLabel'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { usePlotReading } from '@tonefall/hooks/usePlotReading'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useSetting } from '@tonefall/hooks/useSetting'
import { getColormapColor } from '@tonefall/utils/colormaps'
import { ticks } from 'd3-array'
import React, { useCallback, useId } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

const WIDTH = 124
const HEIGHT = 26
const BAR_HEIGHT = 8
const LABEL_Y = 19
const STOP_FRACTIONS = ticks(0, 1, 20)

interface ColorKeyProps {
    isVisible: boolean
}

/** The colormap with the levels of its ends and its middle. */
const ColorKey: React.FC<ColorKeyProps> = ({ isVisible }) => {
    const { t } = useTranslation()
    const { formatNumber } = useFormatters()
    const { spectrogramEngine } = useRuntime()
    const [colormap] = useSetting('colormap')
    const gradientId = useId()
    const readRoundedLevels = useCallback(() => {
        const { minDb, maxDb } = spectrogramEngine.getColorRange()
        return [minDb, (minDb + maxDb) / 2, maxDb].map(Math.round)
    }, [spectrogramEngine])
    const [min, middle, max] = usePlotReading(readRoundedLevels, isVisible).map(
        levelDb => formatNumber(levelDb),
    )

    return (
        <View
            accessible
            role="img"
            aria-label={t('plots.colorKey', { min, max })}
        >
            <Svg width={WIDTH} height={HEIGHT}>
                <Defs>
                    <LinearGradient id={gradientId}>
                        {STOP_FRACTIONS.map(fraction => (
                            <Stop
                                key={fraction}
                                offset={fraction}
                                stopColor={getColormapColor(colormap, fraction)}
                            />
                        ))}
                    </LinearGradient>
                </Defs>
                <Rect
                    width={WIDTH}
                    height={BAR_HEIGHT}
                    rx={BAR_HEIGHT / 2}
                    fill={`url(#${gradientId})`}
                />
                <PlotLabel x={0} y={LABEL_Y} textAnchor="start">
                    {min}
                </PlotLabel>
                <PlotLabel x={WIDTH / 2} y={LABEL_Y}>
                    {middle}
                </PlotLabel>
                <PlotLabel x={WIDTH} y={LABEL_Y} textAnchor="end">
                    {t('plots.level', { level: max })}
                </PlotLabel>
            </Svg>
        </View>
    )
}

export default ColorKey
