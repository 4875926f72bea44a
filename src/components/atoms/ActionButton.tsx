import { useTheme } from '@tonefall/hooks/useTheme'
import { fontFamilies } from '@tonefall/theme/fonts'
import { DISABLED_OPACITY, radii, spacing } from '@tonefall/theme/metrics'
import React from 'react'
import {
    ActivityIndicator,
    type StyleProp,
    StyleSheet,
    View,
    type ViewStyle,
} from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import AppText from './AppText'
import Icon, { type IconName } from './Icon'

export interface ActionButtonProps {
    label: string
    onPress: () => void
    mode: 'filled' | 'outlined' | 'text'
    icon?: IconName
    isDestructive?: boolean
    isDisabled?: boolean
    isLoading?: boolean
    style?: StyleProp<ViewStyle>
}

/** Paper's `Button` truncates its label to one line; this one wraps long translations and large text. */
const ActionButton: React.FC<ActionButtonProps> = ({
    label,
    onPress,
    mode,
    icon,
    isDestructive,
    isDisabled,
    isLoading,
    style,
}) => {
    const { colors } = useTheme()
    const tint = isDestructive ? colors.error : colors.accent
    const contentColor = mode === 'filled' ? colors.onAccent : tint

    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={onPress}
            style={[
                styles.button,
                mode === 'filled' && { backgroundColor: tint },
                mode === 'outlined' && [styles.outlined, { borderColor: tint }],
                isDisabled && styles.disabled,
                style,
            ]}
        >
            <View style={styles.content}>
                {isLoading ? (
                    <ActivityIndicator color={contentColor} />
                ) : (
                    icon && <Icon name={icon} size={20} color={contentColor} />
                )}
                <AppText style={[styles.label, { color: contentColor }]}>
                    {label}
                </AppText>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        minWidth: 96,
        borderRadius: radii.pill,
        justifyContent: 'center',
    },
    outlined: { borderWidth: 1 },
    disabled: { opacity: DISABLED_OPACITY },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
    },
    label: {
        flexShrink: 1,
        fontFamily: fontFamilies.bold,
        fontSize: 14,
        lineHeight: 18,
        letterSpacing: 0.6,
        textAlign: 'center',
        textTransform: 'uppercase',
    },
})

export default ActionButton
