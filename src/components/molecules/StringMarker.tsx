import Icon from '@tonefall/components/atoms/Icon'
import { useTheme } from '@tonefall/hooks/useTheme'
import { radii } from '@tonefall/theme/metrics'
import { TUNING_APPEARANCES } from '@tonefall/theme/tuning-appearance'
import type { TuningStatus } from '@tonefall/utils/tuning'
import React from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
    useAnimatedStyle,
    useDerivedValue,
    withTiming,
} from 'react-native-reanimated'

export const STRING_MARKER_SIZE = 32
const STEM_WIDTH = 4

interface StringMarkerProps {
    x: number
    /** Of 0 cents. */
    originY: number
    y: number
    /** Null when the string is not heard. */
    status: TuningStatus | null
}

/** A disc that slides to its string's offset, on a stem from 0 cents. */
const StringMarker: React.FC<StringMarkerProps> = ({
    x,
    originY,
    y,
    status,
}) => {
    const { colors } = useTheme()
    const appearance = status && TUNING_APPEARANCES[status]
    const color = appearance ? colors[appearance.color] : colors.track
    const distance = useDerivedValue(() => withTiming(y - originY))
    const stemStyle = useAnimatedStyle(() => ({
        top: originY + Math.min(0, distance.get()),
        height: Math.abs(distance.get()),
    }))
    const discStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: distance.get() }],
    }))

    return (
        <>
            <Animated.View
                style={[
                    styles.stem,
                    { left: x - STEM_WIDTH / 2, backgroundColor: color },
                    stemStyle,
                ]}
            />
            <Animated.View
                style={[
                    styles.disc,
                    {
                        left: x - STRING_MARKER_SIZE / 2,
                        top: originY - STRING_MARKER_SIZE / 2,
                        borderColor: color,
                        backgroundColor: appearance ? color : colors.surface,
                    },
                    discStyle,
                ]}
            >
                <Icon
                    name={appearance?.icon ?? 'minus'}
                    size={20}
                    color={appearance ? colors.onAccent : colors.mutedText}
                />
            </Animated.View>
        </>
    )
}

const styles = StyleSheet.create({
    stem: { position: 'absolute', width: STEM_WIDTH, borderRadius: radii.pill },
    disc: {
        position: 'absolute',
        width: STRING_MARKER_SIZE,
        height: STRING_MARKER_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: radii.pill,
    },
})

export default StringMarker
