import { useChromeFontScale } from '@tonefall/hooks/useChromeFontScale'
import { useTheme } from '@tonefall/hooks/useTheme'
import {
    type AxisTick,
    estimateTextWidth,
    type PlotArea,
    selectFittingTicks,
} from '@tonefall/utils/axis-ticks'
import React from 'react'
import { G, Path } from 'react-native-svg'

import PlotLabel, { PLOT_LABEL_FONT_SIZE } from './PlotLabel'

/** Space that the axis needs below the plot area. */
export const HORIZONTAL_AXIS_HEIGHT = 24

const EDGE_MARGIN = 4

interface HorizontalAxisProps {
    area: PlotArea
    ticks: AxisTick[]
    /** Width of the SVG; labels stay inside it. */
    width: number
    /** Drawn at the right edge. Omit it when the labels carry the unit. */
    unit?: string
    hasGrid?: boolean
}

/** Labels below `area`, with grid lines or tick marks. A label that would be clipped or overlap another is omitted. */
const HorizontalAxis: React.FC<HorizontalAxisProps> = ({
    area,
    ticks,
    width,
    unit,
    hasGrid = false,
}) => {
    const { colors } = useTheme()
    const fontSize = PLOT_LABEL_FONT_SIZE * useChromeFontScale()
    const getLabelWidth = (label: string): number =>
        estimateTextWidth(label, fontSize)
    const labelY = area.bottom + HORIZONTAL_AXIS_HEIGHT / 2 + 1
    const unitWidth = unit ? getLabelWidth(unit) + 2 * EDGE_MARGIN : 0
    const labelledTicks = selectFittingTicks(
        ticks,
        { start: 0, end: width - unitWidth },
        getLabelWidth,
    )
    const lineEndY = hasGrid ? area.top : area.bottom

    return (
        <G>
            <Path
                d={ticks
                    .map(
                        ({ position }) =>
                            `M${position} ${area.bottom + 3}V${lineEndY}`,
                    )
                    .join('')}
                stroke={hasGrid ? colors.divider : colors.mutedText}
            />
            {labelledTicks.map(({ position, label }) => (
                <PlotLabel
                    key={position}
                    x={position}
                    y={labelY}
                    fontSize={fontSize}
                >
                    {label}
                </PlotLabel>
            ))}
            {unit !== undefined && (
                <PlotLabel
                    x={width - EDGE_MARGIN}
                    y={labelY}
                    fontSize={fontSize}
                    textAnchor="end"
                >
                    {unit}
                </PlotLabel>
            )}
        </G>
    )
}

export default HorizontalAxis
