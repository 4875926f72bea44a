import { phosphorColors } from '@tonefall/theme/phosphor-colors'
import type { PlotSize } from '@tonefall/types/plots'
import { range } from 'd3-array'
import React, { useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, {
    Defs,
    LinearGradient,
    Path,
    RadialGradient,
    Rect,
    Stop,
} from 'react-native-svg'

const SCAN_LINE_PITCH = 3

/** Scan lines, a vignette and a reflection, drawn over the beam. */
const OscilloscopeGlass: React.FC<PlotSize> = ({ width, height }) => {
    const vignetteId = useId()
    const reflectionId = useId()
    const scanLines = range(0.5, height, SCAN_LINE_PITCH).map(
        y => `M0 ${y}H${width}`,
    )

    return (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Defs>
                <RadialGradient id={vignetteId} cx="50%" cy="50%" r="72%">
                    <Stop
                        offset={0.6}
                        stopColor={phosphorColors.shadow}
                        stopOpacity={0}
                    />
                    <Stop
                        offset={1}
                        stopColor={phosphorColors.shadow}
                        stopOpacity={0.45}
                    />
                </RadialGradient>
                <LinearGradient
                    id={reflectionId}
                    x1="0"
                    y1="0"
                    x2="0.15"
                    y2="1"
                >
                    <Stop
                        offset={0}
                        stopColor={phosphorColors.reflection}
                        stopOpacity={0.045}
                    />
                    <Stop
                        offset={0.45}
                        stopColor={phosphorColors.reflection}
                        stopOpacity={0}
                    />
                </LinearGradient>
            </Defs>
            <Path
                d={scanLines.join('')}
                stroke={phosphorColors.shadow}
                strokeOpacity={0.2}
            />
            <Rect width={width} height={height} fill={`url(#${vignetteId})`} />
            <Rect
                width={width}
                height={height}
                fill={`url(#${reflectionId})`}
            />
        </Svg>
    )
}

export default React.memo(OscilloscopeGlass)
