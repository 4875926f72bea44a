import HorizontalAxis, {
    HORIZONTAL_AXIS_HEIGHT,
} from '@tonefall/components/atoms/HorizontalAxis'
import VerticalAxis from '@tonefall/components/atoms/VerticalAxis'
import FrequencyGestureArea from '@tonefall/components/molecules/FrequencyGestureArea'
import SpectrumCursor from '@tonefall/components/molecules/SpectrumCursor'
import SpectrumTraces from '@tonefall/components/molecules/SpectrumTraces'
import type { AveragedSpectrum } from '@tonefall/engine/plots/averaged-spectrum'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { FrequencyZoom } from '@tonefall/hooks/useFrequencyZoom'
import { usePlotReading } from '@tonefall/hooks/usePlotReading'
import { usePlotTicks } from '@tonefall/hooks/usePlotTicks'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { LevelRange, PlotSize } from '@tonefall/types/plots'
import { fitLevelAxis } from '@tonefall/utils/level-axis'
import { getAreaSize, VERTICAL_AXIS_WIDTH } from '@tonefall/utils/plot-area'
import React, { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import Svg, { Path } from 'react-native-svg'

/** Room above the highest peak for its label and the detection chips. */
const HEADROOM_DB = 15
const FLOOR_MARGIN_DB = 5

interface SpectrumPlotProps {
    size: PlotSize
    spectrum: AveragedSpectrum
    zoom: FrequencyZoom
    isVisible: boolean
}

const SpectrumPlot: React.FC<SpectrumPlotProps> = ({
    size,
    spectrum,
    zoom,
    isVisible,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { formatFrequencyRange } = useFormatters()
    const { createFrequencyTicks, createLevelTicks } = usePlotTicks()
    const { spectrogramEngine } = useRuntime()
    const { axis } = zoom
    const area = {
        left: VERTICAL_AXIS_WIDTH,
        top: 0,
        right: size.width,
        bottom: size.height - HORIZONTAL_AXIS_HEIGHT,
    }
    const plotSize = getAreaSize(area)

    const readLevelAxis = useCallback(
        (currentAxis?: LevelRange) => {
            const { minDb, maxDb } = spectrogramEngine.getColorRange()
            const highestDb = Math.max(maxDb, spectrum.getMaxHeldLevelDb())
            return fitLevelAxis(
                {
                    minDb: minDb - FLOOR_MARGIN_DB,
                    maxDb: highestDb + HEADROOM_DB,
                },
                currentAxis,
            )
        },
        [spectrogramEngine, spectrum],
    )
    const levelAxis = usePlotReading(readLevelAxis, isVisible)
    const frequencyTicks = createFrequencyTicks(axis, area.left, area.right)
    const minorGridLines = frequencyTicks
        .filter(({ label }) => label === '')
        .map(({ position }) => `M${position} ${area.top}V${area.bottom}`)
    const traceProps = { spectrum, axis, levelAxis, isVisible }

    return (
        <>
            <Svg aria-hidden {...size}>
                <Path
                    d={minorGridLines.join('')}
                    stroke={colors.text}
                    strokeOpacity={0.05}
                />
                <VerticalAxis
                    area={area}
                    ticks={createLevelTicks(levelAxis, area.bottom, area.top)}
                    unit={t('plots.units.decibels')}
                />
                <HorizontalAxis
                    hasGrid
                    area={area}
                    ticks={frequencyTicks.filter(({ label }) => label !== '')}
                    width={size.width}
                    unit={t('plots.units.hertz')}
                />
            </Svg>

            <FrequencyGestureArea
                area={area}
                direction="right"
                zoom={zoom}
                summary={t('plots.spectrum.summary', {
                    range: formatFrequencyRange(axis),
                })}
            >
                {cursor => (
                    <>
                        <SpectrumTraces
                            {...traceProps}
                            {...plotSize}
                            hasPeakMarker={!cursor}
                        />
                        {cursor && (
                            <SpectrumCursor
                                {...traceProps}
                                cursor={cursor}
                                size={plotSize}
                            />
                        )}
                    </>
                )}
            </FrequencyGestureArea>
        </>
    )
}

export default SpectrumPlot
