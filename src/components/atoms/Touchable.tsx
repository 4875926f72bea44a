import { DISABLED_OPACITY } from '@tonefall/theme/metrics'
import React from 'react'
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from 'react-native'

interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>
}

/** A button by default; dims while pressed or disabled. */
const Touchable: React.FC<TouchableProps> = ({ style, ...pressableProps }) => (
    <Pressable
        role="button"
        {...pressableProps}
        style={({ pressed }) => [
            style,
            pressed && styles.pressed,
            pressableProps.disabled && styles.disabled,
        ]}
    />
)

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: DISABLED_OPACITY },
})

export default Touchable
