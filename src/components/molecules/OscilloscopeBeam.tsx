import LivePath, { EMPTY_PATH } from '@tonefall/components/atoms/LivePath'
import {
    type OscilloscopeOptions,
    PATH_UNITS_PER_POINT,
    useOscilloscopePaths,
} from '@tonefall/hooks/useOscilloscopePaths'
import { phosphorColors } from '@tonefall/theme/phosphor-colors'
import React from 'react'
import { StyleSheet } from 'react-native'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import Svg from 'react-native-svg'

/** Back to front: two fading frames, then the glow and the core. Stacked strokes cost less than a blur filter. */
const STROKES = [
    { frameIndex: 2, width: 2, opacity: 0.12, color: phosphorColors.glow },
    { frameIndex: 1, width: 2, opacity: 0.26, color: phosphorColors.glow },
    { frameIndex: 0, width: 14, opacity: 0.06, color: phosphorColors.glow },
    { frameIndex: 0, width: 8, opacity: 0.13, color: phosphorColors.glow },
    { frameIndex: 0, width: 3.8, opacity: 0.5, color: phosphorColors.glow },
    { frameIndex: 0, width: 1.5, opacity: 1, color: phosphorColors.beam },
]
const IDLE_BRIGHTNESS = 0.45

interface BeamStrokeProps {
    paths: SharedValue<string[]>
    stroke: (typeof STROKES)[number]
    brightness: number
}

const BeamStroke: React.FC<BeamStrokeProps> = ({
    paths,
    stroke: { frameIndex, width, opacity, color },
    brightness,
}) => {
    const path = useDerivedValue(() => paths.get()[frameIndex] ?? EMPTY_PATH)

    return (
        <LivePath
            path={path}

            stroke={color}
            strokeWidth={PATH_UNITS_PER_POINT * width}
            strokeOpacity={brightness * opacity}
        />
    )
}

const OscilloscopeBeam: React.FC<OscilloscopeOptions> = options => {
    const { width, height, isPlaying } = options
    const paths = useOscilloscopePaths(options)

    return (
        <Svg
            width={width}
            height={height}
            viewBox={`0 0 ${PATH_UNITS_PER_POINT * width} ${PATH_UNITS_PER_POINT * height}`}
            style={StyleSheet.absoluteFill}
        >
            {STROKES.map((stroke, strokeIndex) => (
                <BeamStroke
                    key={strokeIndex}
                    paths={paths}
                    stroke={stroke}
                    brightness={isPlaying ? 1 : IDLE_BRIGHTNESS}
                />
            ))}
        </Svg>
    )
}

export default React.memo(OscilloscopeBeam)
