import {
    type OscilloscopeOptions,
    PATH_UNITS_PER_POINT,
    useOscilloscopePaths,
} from '@tonefall/hooks/useOscilloscopePaths'
import { phosphorColors } from '@tonefall/theme/phosphor-colors'
import React from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
    type SharedValue,
    useAnimatedProps,
} from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

const AnimatedPath = Animated.createAnimatedComponent(Path)

/** Back to front: two fading frames, then the glow and the core. Stacked strokes cost less than a blur filter. */
const STROKES = [
    { frameIndex: 2, width: 2, opacity: 0.12, color: phosphorColors.glow },
    { frameIndex: 1, width: 2, opacity: 0.26, color: phosphorColors.glow },
    { frameIndex: 0, width: 14, opacity: 0.06, color: phosphorColors.glow },
    { frameIndex: 0, width: 8, opacity: 0.13, color: phosphorColors.glow },
    { frameIndex: 0, width: 3.8, opacity: 0.5, color: phosphorColors.glow },
    { frameIndex: 0, width: 1.5, opacity: 1, color: phosphorColors.beam },
]
/** For a frame that has not been drawn. */
const BLANK_PATH = 'M0 0'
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
    const animatedProps = useAnimatedProps(() => ({
        d: paths.get()[frameIndex] ?? BLANK_PATH,
    }))

    return (
        <AnimatedPath
            animatedProps={animatedProps}
            fill="none"
            stroke={color}
            strokeWidth={PATH_UNITS_PER_POINT * width}
            strokeOpacity={brightness * opacity}
            strokeLinejoin="round"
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
