import ColormapSwatch from '@tonefall/components/atoms/ColormapSwatch'
import PlotLabel, {
    PLOT_LABEL_FONT_SIZE,
} from '@tonefall/components/atoms/PlotLabel'
import { useChromeFontScale } from '@tonefall/hooks/useChromeFontScale'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { usePlotReading } from '@tonefall/hooks/usePlotReading'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useSetting } from '@tonefall/hooks/useSetting'
import React, { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg from 'react-native-svg'

const WIDTH = 124

const BAR_HEIGHT = 8
const LABEL_ROW_HEIGHT = 18
const LABEL_Y = 11

interface ColorKeyProps {
    isVisible: boolean
}

/** The colormap with the levels of its ends and its middle. */
const ColorKey: React.FC<ColorKeyProps> = ({ isVisible }) => {
    const { t } = useTranslation()
    const { formatNumber } = useFormatters()
    const { spectrogramEngine } = useRuntime()
    const [colormap] = useSetting('colormap')
    const labelProps = {
        y: LABEL_Y,
        fontSize: PLOT_LABEL_FONT_SIZE * useChromeFontScale(),
    }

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
            <ColormapSwatch
                colormap={colormap}
                width={WIDTH}
                height={BAR_HEIGHT}
            />
            <Svg width={WIDTH} height={LABEL_ROW_HEIGHT}>
                <PlotLabel x={0} {...labelProps} textAnchor="start">
                    {min}
                </PlotLabel>
                <PlotLabel x={WIDTH / 2} {...labelProps}>
                    {middle}
                </PlotLabel>
                <PlotLabel x={WIDTH} {...labelProps} textAnchor="end">
                    {t('plots.level', { level: max })}
                </PlotLabel>
            </Svg>
        </View>
    )
}

export default ColorKey
