import { useChromeFontScale } from '@tonefall/hooks/useChromeFontScale'
import { useTheme } from '@tonefall/hooks/useTheme'
import {
    type AxisTick,
    estimateTextWidth,
    type PlotArea,
    selectFittingTicks,
} from '@tonefall/utils/axis-ticks'
import { clamp } from '@tonefall/utils/clamp'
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

/** Enlarges the labels by `fontScale`, or as far as the longest fits in `maxWidth`. */
function fitFontSize(
    labels: string[],
    maxWidth: number,
    fontScale: number,
): number {
    const widthPerFontSize = Math.max(
        ...labels.map(label => estimateTextWidth(label, 1)),
    )
    return clamp(
        maxWidth / widthPerFontSize,
        PLOT_LABEL_FONT_SIZE,
        fontScale * PLOT_LABEL_FONT_SIZE,
    )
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
    const fontSize = fitFontSize(
        [unit, ...ticks.map(({ label }) => label)],
        labelX,
        useChromeFontScale(),
    )
    const labelledTicks = selectFittingTicks(
        ticks,
        {
            start: UNIT_CENTER_Y + 8,
            end: area.bottom + fontSize / 2,
        },
        () => fontSize,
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
            <PlotLabel
                x={labelX}
                y={UNIT_CENTER_Y}
                fontSize={fontSize}
                textAnchor="end"
            >
                {unit}
            </PlotLabel>
            {labelledTicks.map(({ position, label }) => (
                <PlotLabel
                    key={position}
                    x={labelX}
                    y={position}
                    fontSize={fontSize}
                    textAnchor="end"
                >
                    {label}
                </PlotLabel>
            ))}
        </G>
    )
}

export default VerticalAxis
