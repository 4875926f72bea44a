import ColormapGradient from '@tonefall/components/atoms/ColormapGradient'
import PlotLabel from '@tonefall/components/atoms/PlotLabel'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { usePlotReading } from '@tonefall/hooks/usePlotReading'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useSetting } from '@tonefall/hooks/useSetting'
import React, { useCallback, useId } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

const WIDTH = 124
const HEIGHT = 26
const BAR_HEIGHT = 8
const LABEL_Y = 19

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
                <ColormapGradient
                    id={gradientId}
                    colormap={colormap}
                    x1={0}
                    y1={0}
                    x2={WIDTH}
                    y2={0}
                />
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
