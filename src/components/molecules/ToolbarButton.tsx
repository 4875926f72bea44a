import AppText from '@tonefall/components/atoms/AppText'
import Touchable from '@tonefall/components/atoms/Touchable'
import { MIN_TOUCH_TARGET } from '@tonefall/theme/metrics'
import React, { type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

interface ToolbarButtonProps {
    icon: ReactNode
    label: string
    accessibilityLabel?: string
    isLabelShown: boolean
    isDisabled?: boolean
    onPress: () => void
}

const ToolbarButton: React.FC<ToolbarButtonProps> = ({
    icon,
    label,
    accessibilityLabel = label,
    isLabelShown,
    isDisabled,
    onPress,
}) => (
    <Touchable
        aria-label={accessibilityLabel}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.button}
    >
        <View style={styles.icon}>{icon}</View>
        {isLabelShown && (
            <AppText
                variant="footnote"
                color="mutedText"
                numberOfLines={1}
                allowFontScaling={false}
            >
                {label}
            </AppText>
        )}
    </Touchable>
)

const styles = StyleSheet.create({
    button: {
        minWidth: MIN_TOUCH_TARGET,
        minHeight: MIN_TOUCH_TARGET,
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
    },
    icon: { height: 24, justifyContent: 'center' },
})

export default ToolbarButton
