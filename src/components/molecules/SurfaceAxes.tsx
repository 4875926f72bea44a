import HorizontalAxis from '@tonefall/components/atoms/HorizontalAxis'
import PlotLabel, {
    PLOT_LABEL_FONT_SIZE,
} from '@tonefall/components/atoms/PlotLabel'
import {
    SURFACE_FRAME_COUNT,
    type SurfaceProjection,
} from '@tonefall/dsp/plots/surface-projection'
import { useChromeFontScale } from '@tonefall/hooks/useChromeFontScale'
import { usePlotTicks } from '@tonefall/hooks/usePlotTicks'
import { useTheme } from '@tonefall/hooks/useTheme'
import type {
    FrequencyAxis,
    LevelRange,
    PlotPoint,
    PlotSize,
} from '@tonefall/types/plots'
import { HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import { type AxisTick, selectFittingTicks } from '@tonefall/utils/axis-ticks'
import { range } from 'd3-array'
import React from 'react'
import { useTranslation } from 'react-i18next'
import Svg, { Path } from 'react-native-svg'

const LABEL_MARGIN = 6
const UNIT_OFFSET = 16
const AGES_SEC = range(SURFACE_FRAME_COUNT * HOP_DURATION_SEC)

interface SurfaceAxesProps {
    size: PlotSize
    projection: SurfaceProjection
    axis: FrequencyAxis
    levelAxis: LevelRange
}

function createPolyline(...points: PlotPoint[]): string {
    return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`
}

/** The floor and two walls behind the 3D surface, with their grid and labels. */
const SurfaceAxes: React.FC<SurfaceAxesProps> = ({
    size,
    projection,
    axis,
    levelAxis,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { createFrequencyTicks, createLevelTicks, formatAgeTick } =
        usePlotTicks()
    const fontSize = PLOT_LABEL_FONT_SIZE * useChromeFontScale()
    const { area, peakHeight } = projection
    const projectFront = (x: number, y: number): PlotPoint =>
        projection.projectPoint(x, y, 0)
    const projectBack = (x: number, y: number): PlotPoint =>
        projection.projectPoint(x, y, SURFACE_FRAME_COUNT)
    const selectLabelledTicks = (ticks: AxisTick[]): AxisTick[] =>
        selectFittingTicks(
            ticks,
            { start: 0, end: size.height },
            () => fontSize,
        )

    const frequencyTicks = createFrequencyTicks(axis, area.left, area.right)
    const levelTicks = createLevelTicks(
        levelAxis,
        area.bottom,
        area.bottom - peakHeight,
    )
    const timeTicks = AGES_SEC.map(ageSec => {
        const ageFrames = ageSec / HOP_DURATION_SEC
        const { y } = projection.projectPoint(1, 0, ageFrames)
        return { ageFrames, position: y, label: formatAgeTick(ageSec) }
    })

    const gridLines = [
        ...frequencyTicks
            .filter(({ label }) => label !== '')
            .map(({ position }) => {
                const fraction =
                    (position - area.left) / (area.right - area.left)
                return createPolyline(
                    projectFront(fraction, 0),
                    projectBack(fraction, 0),
                    projectBack(fraction, 1),
                )
            }),
        ...levelTicks.map(({ position }) => {
            const fraction = (area.bottom - position) / peakHeight
            return createPolyline(
                projectFront(0, fraction),
                projectBack(0, fraction),
                projectBack(1, fraction),
            )
        }),
        ...timeTicks.map(({ ageFrames, position }) =>
            createPolyline(
                projection.projectPoint(0, 1, ageFrames),
                projection.projectPoint(0, 0, ageFrames),
                { x: area.right, y: position },
            ),
        ),
    ]
    const panels = [
        createPolyline(
            projectFront(0, 0),
            projectBack(0, 0),
            projectBack(1, 0),
            projectFront(1, 0),
        ),
        createPolyline(
            projectFront(0, 0),
            projectFront(0, 1),
            projectBack(0, 1),
            projectBack(0, 0),
        ),
        createPolyline(
            projectBack(0, 0),
            projectBack(0, 1),
            projectBack(1, 1),
            projectBack(1, 0),
        ),
    ]
    const levelLabelX = area.left - LABEL_MARGIN

    return (
        <Svg aria-hidden {...size}>
            <Path
                d={`${panels.join('Z')}Z`}
                fill={colors.text}
                fillOpacity={0.025}
                stroke={colors.divider}
            />
            <Path
                d={gridLines.join('')}
                fill="none"
                stroke={colors.text}
                strokeOpacity={0.08}
            />
            <HorizontalAxis
                area={area}
                ticks={frequencyTicks}
                width={size.width}
                unit={t('plots.units.hertz')}
            />
            <PlotLabel
                x={levelLabelX}
                y={area.bottom - peakHeight - UNIT_OFFSET}
                fontSize={fontSize}
                textAnchor="end"
            >
                {t('plots.units.decibels')}
            </PlotLabel>
            {selectLabelledTicks(levelTicks).map(({ position, label }) => (
                <PlotLabel
                    key={label}
                    x={levelLabelX}
                    y={position}
                    fontSize={fontSize}
                    textAnchor="end"
                >
                    {label}
                </PlotLabel>
            ))}
            {selectLabelledTicks(timeTicks).map(({ position, label }) => (
                <PlotLabel
                    key={label}
                    x={area.right + LABEL_MARGIN}
                    y={position}
                    fontSize={fontSize}
                    textAnchor="start"
                >
                    {label}
                </PlotLabel>
            ))}
        </Svg>
    )
}

export default SurfaceAxes
