import HorizontalAxis from '@tonefall/components/atoms/HorizontalAxis'
import VerticalAxis from '@tonefall/components/atoms/VerticalAxis'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { AxisTick, PlotArea } from '@tonefall/utils/axis-ticks'
import type { LevelPoint } from '@tonefall/utils/level-series'
import { extent } from 'd3-array'
import { scaleLinear } from 'd3-scale'
import { area as createAreaGenerator } from 'd3-shape'
import React, { useId } from 'react'
import { Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg'

const AXIS_STEP_DB = 10
const MIN_SPAN_DB = 30
const EMPTY_EXTENT_DB = [40, 70]

interface LevelChartProps {
    area: PlotArea
    width: number
    /** Runs of points; the chart stays open between them. */
    runs: LevelPoint[][]
    getX: (timeMs: number) => number
    timeTicks: AxisTick[]
    /** Space between the plot and its time labels, for marks of the caller's. */
    timeAxisOffset?: number
    /** Drawn as a dashed line. */
    leqDbA: number | null
}

function getLevelDomain(levelsDb: number[]): number[] {
    const [minDb = EMPTY_EXTENT_DB[0], maxDb = EMPTY_EXTENT_DB[1]] =
        extent(levelsDb)
    const topDb = AXIS_STEP_DB * Math.ceil(maxDb / AXIS_STEP_DB)
    const bottomDb = AXIS_STEP_DB * Math.floor(minDb / AXIS_STEP_DB - 0.3)
    return [Math.min(bottomDb, topDb - MIN_SPAN_DB), topDb]
}

/** A-weighted level over time with both axes, as content for an SVG. */
const LevelChart: React.FC<LevelChartProps> = ({
    area,
    width,
    runs,
    getX,
    timeTicks,
    timeAxisOffset = 0,
    leqDbA,
}) => {
    const { colors } = useTheme()
    const { formatNumber } = useFormatters()
    const gradientId = useId()
    const levelsDb = runs.flat().map(({ levelDbA }) => levelDbA)
    const getY = scaleLinear(
        getLevelDomain(leqDbA === null ? levelsDb : [...levelsDb, leqDbA]),
        [area.bottom, area.top],
    )
    const createArea = createAreaGenerator<LevelPoint>(
        ({ timeMs }) => getX(timeMs),
        area.bottom,
        ({ levelDbA }) => getY(levelDbA),
    )
    const levelTicks = getY.ticks(3).map(levelDb => ({
        position: getY(levelDb),
        label: formatNumber(levelDb),
    }))

    return (
        <G>
            <Defs>
                <LinearGradient
                    id={gradientId}
                    gradientUnits="userSpaceOnUse"
                    x1={0}
                    y1={area.top}
                    x2={0}
                    y2={area.bottom}
                >
                    <Stop
                        offset={0}
                        stopColor={colors.accent}
                        stopOpacity={0.5}
                    />
                    <Stop
                        offset={1}
                        stopColor={colors.accent}
                        stopOpacity={0.03}
                    />
                </LinearGradient>
            </Defs>
            <VerticalAxis area={area} ticks={levelTicks} unit="dBA" />
            <HorizontalAxis
                area={{ ...area, bottom: area.bottom + timeAxisOffset }}
                ticks={timeTicks}
                width={width}
            />
            <Path
                d={runs.map(createArea).join('')}
                fill={`url(#${gradientId})`}
            />
            <Path
                d={runs.map(createArea.lineY1()).join('')}
                fill="none"
                stroke={colors.accent}
                strokeWidth={1.5}
                strokeLinejoin="round"
                strokeLinecap="round"
            />
            {leqDbA !== null && (
                <Line
                    x1={area.left}
                    x2={area.right}
                    y1={getY(leqDbA)}
                    y2={getY(leqDbA)}
                    stroke={colors.secondaryAccent}
                    strokeDasharray="4 4"
                />
            )}
        </G>
    )
}

export default LevelChart
