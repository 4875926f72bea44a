import { useTheme } from '@tonefall/hooks/useTheme'
import { radii } from '@tonefall/theme/metrics'
import React from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

const TRACK_WIDTH = 44
const THUMB_SIZE = 20
const THUMB_INSET = 3
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET

interface SwitchIndicatorProps {
    isOn: boolean
}

/** The picture of a switch. The pressable row around it carries the role and the state. */
const SwitchIndicator: React.FC<SwitchIndicatorProps> = ({ isOn }) => {
    const { colors } = useTheme()
    const thumbPosition = useAnimatedStyle(() => ({
        transform: [
            {
                translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
                    duration: 140,
                }),
            },
        ],
    }))

    return (
        <View
            style={[
                styles.track,
                { backgroundColor: isOn ? colors.accent : colors.track },
            ]}
        >
            <Animated.View
                style={[
                    styles.thumb,
                    {
                        backgroundColor: isOn
                            ? colors.onAccent
                            : colors.mutedText,
                    },
                    thumbPosition,
                ]}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    track: {
        width: TRACK_WIDTH,
        padding: THUMB_INSET,
        borderRadius: radii.pill,
    },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
})

export default SwitchIndicator
