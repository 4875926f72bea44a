import { useTheme } from '@tonefall/hooks/useTheme'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { MIN_TOUCH_TARGET, radii, spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from './AppText'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

interface PlotButtonProps {
    accessibilityLabel: string
    onPress: () => void
    label?: string
    icon?: IconName
    color?: 'text' | 'accent' | 'secondaryAccent'
}

/** A low-contrast button for the footer of a plot, in a 44 pt touch target. */
const PlotButton: React.FC<PlotButtonProps> = ({
    accessibilityLabel,
    onPress,
    label,
    icon,
    color = 'text',
}) => {
    const { colors } = useTheme()

    return (
        <Touchable
            aria-label={accessibilityLabel}
            onPress={onPress}
            style={styles.target}
        >
            <View style={[styles.content, { backgroundColor: colors.divider }]}>
                {icon && <Icon name={icon} size={16} color={colors[color]} />}
                {label && (
                    <AppText
                        variant="control"
                        color={color}
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                        style={styles.label}
                    >
                        {label}
                    </AppText>
                )}
            </View>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    target: {
        minWidth: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        flexShrink: 1,
        justifyContent: 'center',
    },
    content: {
        height: 28,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
    },
    label: { flexShrink: 1 },
})

export default PlotButton
