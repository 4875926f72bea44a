import HorizontalAxis, {
    HORIZONTAL_AXIS_HEIGHT,
} from '@tonefall/components/atoms/HorizontalAxis'
import VerticalAxis from '@tonefall/components/atoms/VerticalAxis'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { RoomTestResult } from '@tonefall/models/room-test'
import type { FrequencyAxis, PlotSize } from '@tonefall/types/plots'
import {
    getAxisFraction,
    getFrequencyTicks,
} from '@tonefall/utils/frequency-axis'
import { extent } from 'd3-array'
import { scaleLinear } from 'd3-scale'
import { area as createArea, curveMonotoneX } from 'd3-shape'
import React, { useId } from 'react'
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg'

import { PREVIOUS_RUN_DASHES } from './RoomChartLegend'

const FREQUENCY_AXIS: FrequencyAxis = {
    minHz: 36,
    maxHz: 18000,
    scale: 'logarithmic',
}
/** A narrower axis would make a flat response look rough. */
const MIN_LEVEL_SPAN_DB = 30
const LEVEL_MARGIN_DB = 2
const TICK_COUNT = 5
const LEVEL_UNIT = 'dB'
const FREQUENCY_UNIT = 'Hz'

type ResponsePoint = RoomTestResult['response'][number]

interface RoomResponseChartProps extends PlotSize {
    latest: RoomTestResult
    previous?: RoomTestResult
}

const RoomResponseChart: React.FC<RoomResponseChartProps> = ({
    width,
    height,
    latest,
    previous,
}) => {
    const { colors } = useTheme()
    const { formatFrequencyTick, formatNumber } = useFormatters()
    const gradientId = useId()
    const area = {
        left: 36,
        top: 24,
        right: width - 12,
        bottom: height - HORIZONTAL_AXIS_HEIGHT,
    }

    const [minDb = 0, maxDb = 0] = extent(
        [...latest.response, ...(previous?.response ?? [])],
        ({ levelDb }) => levelDb,
    )
    const marginDb = Math.max(
        LEVEL_MARGIN_DB,
        (MIN_LEVEL_SPAN_DB - (maxDb - minDb)) / 2,
    )
    const getY = scaleLinear(
        [minDb - marginDb, maxDb + marginDb],
        [area.bottom, area.top],
    )
    const getX = (frequencyHz: number): number =>
        area.left +
        (area.right - area.left) * getAxisFraction(FREQUENCY_AXIS, frequencyHz)
    const createFill = createArea<ResponsePoint>()
        .defined(({ levelDb }) => levelDb !== null)
        .x(({ frequencyHz }) => getX(frequencyHz))
        .y0(area.bottom)
        .y1(({ levelDb }) => getY(levelDb ?? minDb))
        .curve(curveMonotoneX)
    const createLine = createFill.lineY1()

    return (
        <Svg width={width} height={height}>
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                    <Stop
                        offset={0}
                        stopColor={colors.accent}
                        stopOpacity={0.28}
                    />
                    <Stop
                        offset={1}
                        stopColor={colors.accent}
                        stopOpacity={0}
                    />
                </LinearGradient>
            </Defs>
            <VerticalAxis
                area={area}
                unit={LEVEL_UNIT}
                ticks={getY.ticks(TICK_COUNT).map(levelDb => ({
                    position: getY(levelDb),
                    label: formatNumber(levelDb),
                }))}
            />
            <HorizontalAxis
                hasGrid
                area={area}
                width={width}
                unit={FREQUENCY_UNIT}
                ticks={getFrequencyTicks(FREQUENCY_AXIS, TICK_COUNT)
                    .filter(({ isLabelled }) => isLabelled)
                    .map(({ frequencyHz }) => ({
                        position: getX(frequencyHz),
                        label: formatFrequencyTick(frequencyHz),
                    }))}
            />
            <Path
                d={createFill(latest.response) ?? ''}
                fill={`url(#${gradientId})`}
            />
            {previous && (
                <Path
                    d={createLine(previous.response) ?? ''}
                    fill="none"
                    stroke={colors.secondaryAccent}
                    strokeWidth={1.5}
                    strokeDasharray={PREVIOUS_RUN_DASHES}
                />
            )}
            <Path
                d={createLine(latest.response) ?? ''}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2}
                strokeLinecap="round"
            />
        </Svg>
    )
}

export default RoomResponseChart
