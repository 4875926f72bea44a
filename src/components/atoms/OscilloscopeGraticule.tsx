import {
    HORIZONTAL_DIVISION_COUNT,
    VERTICAL_DIVISION_COUNT,
} from '@tonefall/dsp/oscilloscope-scale'
import { phosphorColors } from '@tonefall/theme/phosphor-colors'
import type { PlotSize } from '@tonefall/types/plots'
import { range } from 'd3-array'
import React, { useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg'

const TICKS_PER_DIVISION = 5
const TICK_LENGTH = 5

/** The inner positions that cut `length` into `count` equal parts. */
function divideLength(length: number, count: number): number[] {
    return range(1, count).map(index => (index * length) / count)
}

const OscilloscopeGraticule: React.FC<PlotSize> = ({ width, height }) => {
    const gradientId = useId()
    const gridLines = [
        ...divideLength(width, HORIZONTAL_DIVISION_COUNT).map(
            x => `M${x} 0V${height}`,
        ),
        ...divideLength(height, VERTICAL_DIVISION_COUNT).map(
            y => `M0 ${y}H${width}`,
        ),
    ]
    const axes = [
        `M${width / 2} 0V${height}M0 ${height / 2}H${width}`,
        ...divideLength(
            width,
            HORIZONTAL_DIVISION_COUNT * TICKS_PER_DIVISION,
        ).map(x => `M${x} ${(height - TICK_LENGTH) / 2}v${TICK_LENGTH}`),
        ...divideLength(
            height,
            VERTICAL_DIVISION_COUNT * TICKS_PER_DIVISION,
        ).map(y => `M${(width - TICK_LENGTH) / 2} ${y}h${TICK_LENGTH}`),
    ]

    return (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Defs>
                <RadialGradient id={gradientId} cx="50%" cy="50%" r="70%">
                    <Stop offset={0} stopColor={phosphorColors.screenCenter} />
                    <Stop offset={1} stopColor={phosphorColors.screenEdge} />
                </RadialGradient>
            </Defs>
            <Rect width={width} height={height} fill={`url(#${gradientId})`} />
            <Path
                d={gridLines.join('')}
                stroke={phosphorColors.glow}
                strokeOpacity={0.26}
                strokeWidth={0.75}
            />
            <Path
                d={axes.join('')}
                stroke={phosphorColors.glow}
                strokeOpacity={0.42}
                strokeWidth={0.75}
            />
        </Svg>
    )
}

export default React.memo(OscilloscopeGraticule)
