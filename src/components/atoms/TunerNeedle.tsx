import { radii } from '@tonefall/theme/metrics'
import React from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
    type SharedValue,
    useAnimatedStyle,
} from 'react-native-reanimated'

import { SCALE_RADIANS_PER_CENT } from './TunerScale'

const NEEDLE_WIDTH = 4
/** The needle is the outer part of a pointer, as a share of the scale's radius. */
const LENGTH_SHARE = 0.36

interface TunerNeedleProps {
    offsetCents: SharedValue<number>
    pivotY: number
    radius: number
    color: string
}

/** Centred horizontally in its parent. */
const TunerNeedle: React.FC<TunerNeedleProps> = ({
    offsetCents,
    pivotY,
    radius,
    color,
}) => {
    const length = LENGTH_SHARE * radius
    const centerRadius = radius + NEEDLE_WIDTH - length / 2
    const rotation = useAnimatedStyle(() => ({
        transform: [
            { rotate: `${offsetCents.get() * SCALE_RADIANS_PER_CENT}rad` },
            { translateY: -centerRadius },
        ],
    }))

    return (
        <Animated.View
            style={[
                styles.needle,
                {
                    top: pivotY - length / 2,
                    height: length,
                    backgroundColor: color,
                },
                rotation,
            ]}
        />
    )
}

const styles = StyleSheet.create({
    needle: {
        position: 'absolute',
        alignSelf: 'center',
        width: NEEDLE_WIDTH,
        borderRadius: radii.pill,
    },
})

export default TunerNeedle
