import HorizontalAxis, {
    HORIZONTAL_AXIS_HEIGHT,
} from '@tonefall/components/atoms/HorizontalAxis'
import PlotLabel from '@tonefall/components/atoms/PlotLabel'
import VerticalAxis from '@tonefall/components/atoms/VerticalAxis'
import { REVERBERATION_BANDS_HZ } from '@tonefall/dsp/room-test/reverberation-time'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { RoomTestResult } from '@tonefall/models/room-test'
import { fontFamilies } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import type { PlotSize } from '@tonefall/types/plots'
import { max } from 'd3-array'
import { scaleLinear } from 'd3-scale'
import React, { type ReactNode } from 'react'
import Svg, { G, Rect } from 'react-native-svg'

import { PREVIOUS_RUN_DASHES } from './RoomChartLegend'

const MIN_AXIS_TIME_SEC = 0.4
const AXIS_HEADROOM = 1.05
const TICK_COUNT = 4
const BAR_GAP = 2
const VALUE_ROW_HEIGHT = 18
const TIME_UNIT = 's'
const FREQUENCY_UNIT = 'Hz'

interface RoomReverberationChartProps extends PlotSize {
    latest: RoomTestResult
    previous?: RoomTestResult
}

/** A filled bar per octave, the previous run as a dashed bar on its left, and a row of values per run. */
const RoomReverberationChart: React.FC<RoomReverberationChartProps> = ({
    width,
    height,
    latest,
    previous,
}) => {
    const { colors } = useTheme()
    const { formatFrequencyTick, formatNumber } = useFormatters()
    const valueRows = [
        { run: latest, color: colors.accent },
        ...(previous ? [{ run: previous, color: colors.secondaryAccent }] : []),
    ]
    const valuesTopY = height - valueRows.length * VALUE_ROW_HEIGHT - spacing.sm
    const area = {
        left: 36,
        top: 24,
        right: width - 20,
        bottom: valuesTopY - HORIZONTAL_AXIS_HEIGHT,
    }

    const maxTimeSec =
        max(
            [
                MIN_AXIS_TIME_SEC,
                ...latest.reverberationTimesSec,
                ...(previous?.reverberationTimesSec ?? []),
            ],
            timeSec => timeSec,
        ) ?? MIN_AXIS_TIME_SEC
    const getY = scaleLinear(
        [0, AXIS_HEADROOM * maxTimeSec],
        [area.bottom, area.top],
    )
    const bandWidth = (area.right - area.left) / REVERBERATION_BANDS_HZ.length
    const barWidth = bandWidth * (previous ? 0.32 : 0.56)
    const getCenterX = (bandIndex: number): number =>
        area.left + (bandIndex + 0.5) * bandWidth

    const renderBand = (
        timeSec: number | null,
        bandIndex: number,
    ): ReactNode => {
        const centerX = getCenterX(bandIndex)
        const topY = getY(timeSec ?? 0)
        const previousTopY = getY(
            previous?.reverberationTimesSec[bandIndex] ?? 0,
        )
        return (
            <G key={bandIndex}>
                {previousTopY < area.bottom && (
                    <Rect
                        x={centerX - barWidth - BAR_GAP / 2}
                        y={previousTopY}
                        width={barWidth - BAR_GAP}
                        height={area.bottom - previousTopY}
                        rx={2}
                        fill={colors.secondaryAccent}
                        fillOpacity={0.16}
                        stroke={colors.secondaryAccent}
                        strokeDasharray={PREVIOUS_RUN_DASHES}
                    />
                )}
                {timeSec !== null && (
                    <Rect
                        x={previous ? centerX : centerX - barWidth / 2}
                        y={topY}
                        width={barWidth}
                        height={area.bottom - topY}
                        rx={2}
                        fill={colors.accent}
                    />
                )}
                {valueRows.map(({ run, color }, rowIndex) => (
                    <PlotLabel
                        key={run.id}
                        x={centerX}
                        y={valuesTopY + (rowIndex + 0.5) * VALUE_ROW_HEIGHT}
                        fill={color}
                        fontFamily={fontFamilies.semiBold}
                    >
                        {formatNumber(run.reverberationTimesSec[bandIndex], 2)}
                    </PlotLabel>
                ))}
            </G>
        )
    }

    return (
        <Svg width={width} height={height}>
            <VerticalAxis
                area={area}
                unit={TIME_UNIT}
                ticks={getY.ticks(TICK_COUNT).map(timeSec => ({
                    position: getY(timeSec),
                    label: formatNumber(timeSec, 1),
                }))}
            />
            <HorizontalAxis
                area={area}
                width={width}
                unit={FREQUENCY_UNIT}
                ticks={REVERBERATION_BANDS_HZ.map((bandHz, bandIndex) => ({
                    position: getCenterX(bandIndex),
                    label: formatFrequencyTick(bandHz),
                }))}
            />
            {latest.reverberationTimesSec.map(renderBand)}
        </Svg>
    )
}

export default RoomReverberationChart
