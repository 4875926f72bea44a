import React from 'react'
import Animated, {
    type SharedValue,
    useAnimatedProps,
} from 'react-native-reanimated'
import { Path, type PathProps } from 'react-native-svg'

/** A valid path that draws nothing. */
export const EMPTY_PATH = 'M0 0'

const AnimatedPath = Animated.createAnimatedComponent(Path)

interface LivePathProps extends Omit<PathProps, 'd'> {
    path: SharedValue<string>
}

/**
 * An SVG path that changes without a React render. Unfilled by default. Put it
 * in an `Svg` without text: Android redraws the whole `Svg` on every change,
 * and builds the typeface of each label again.
 */
const LivePath: React.FC<LivePathProps> = ({ path, ...pathProps }) => {
    const animatedProps = useAnimatedProps(() => ({ d: path.get() }))

    return (
        <AnimatedPath
            fill="none"
            strokeLinejoin="round"
            {...pathProps}
            animatedProps={animatedProps}
        />
    )
}

export default LivePath
