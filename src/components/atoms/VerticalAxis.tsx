import { useTheme } from '@tonefall/hooks/useTheme'
import {
    type AxisTick,
    type PlotArea,
    selectFittingTicks,
} from '@tonefall/utils/axis-ticks'
import React from 'react'
import { G, Path } from 'react-native-svg'

import PlotLabel, { PLOT_LABEL_FONT_SIZE } from './PlotLabel'

const LABEL_MARGIN = 6
const UNIT_CENTER_Y = 10

interface VerticalAxisProps {
    area: PlotArea
    ticks: AxisTick[]
    /** Drawn in the top left corner of the SVG. */
    unit: string
    hasGrid?: boolean
}

/** Labels left of `area`, with grid lines or tick marks. A label that would overlap another is omitted. */
const VerticalAxis: React.FC<VerticalAxisProps> = ({
    area,
    ticks,
    unit,
    hasGrid = true,
}) => {
    const { colors } = useTheme()
    const labelX = area.left - LABEL_MARGIN
    const labelledTicks = selectFittingTicks(
        ticks,
        {
            start: UNIT_CENTER_Y + 8,
            end: area.bottom + PLOT_LABEL_FONT_SIZE / 2,
        },
        () => PLOT_LABEL_FONT_SIZE,
    )
    const lineEndX = hasGrid ? area.right : area.left

    return (
        <G>
            <Path
                d={ticks
                    .map(
                        ({ position }) =>
                            `M${area.left - 3} ${position}H${lineEndX}`,
                    )
                    .join('')}
                stroke={hasGrid ? colors.divider : colors.mutedText}
            />
            <PlotLabel x={labelX} y={UNIT_CENTER_Y} textAnchor="end">
                {unit}
            </PlotLabel>
            {labelledTicks.map(({ position, label }) => (
                <PlotLabel
                    key={position}
                    x={labelX}
                    y={position}
                    textAnchor="end"
                >
                    {label}
                </PlotLabel>
            ))}
        </G>
    )
}

export default VerticalAxis
