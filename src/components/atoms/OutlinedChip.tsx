import { useTheme } from '@tonefall/hooks/useTheme'
import { MIN_TOUCH_TARGET, radii, spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from './AppText'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

interface OutlinedChipProps {
    label: string
    onPress: () => void
    /** Set on toggles and choices only; a selected chip is filled. */
    isSelected?: boolean
    isDisabled?: boolean
    icon?: IconName
    trailingIcon?: IconName
    accessibilityLabel?: string
    maxFontSizeMultiplier?: number
}

/** The outline is 36 pt high inside a 44 pt touch target. */
const OutlinedChip: React.FC<OutlinedChipProps> = ({
    label,
    onPress,
    isSelected,
    isDisabled,
    icon,
    trailingIcon,
    accessibilityLabel = label,
    maxFontSizeMultiplier,
}) => {
    const { colors } = useTheme()
    const contentColor = isSelected ? 'onAccent' : 'accent'

    return (
        <Touchable
            aria-label={accessibilityLabel}
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.target}
        >
            <View
                style={[
                    styles.chip,
                    { borderColor: colors.accent },
                    isSelected && { backgroundColor: colors.accent },
                ]}
            >
                {icon && (
                    <Icon name={icon} size={18} color={colors[contentColor]} />
                )}
                <AppText
                    variant="control"
                    color={contentColor}
                    maxFontSizeMultiplier={maxFontSizeMultiplier}
                    style={styles.label}
                >
                    {label}
                </AppText>
                {trailingIcon && (
                    <Icon
                        name={trailingIcon}
                        size={18}
                        color={colors[contentColor]}
                    />
                )}
            </View>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    target: {
        minWidth: MIN_TOUCH_TARGET,
        maxWidth: '100%',
        paddingVertical: spacing.xs,
    },
    chip: {
        minHeight: MIN_TOUCH_TARGET - 2 * spacing.xs,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        borderWidth: 1,
        borderRadius: radii.control,
    },
    label: { flexShrink: 1 },
})

export default OutlinedChip
