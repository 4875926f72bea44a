import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import Touchable from '@tonefall/components/atoms/Touchable'
import { useTheme } from '@tonefall/hooks/useTheme'
import { spacing } from '@tonefall/theme/metrics'
import React, { type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

export interface OptionRowProps {
    label: string
    description?: string
    /** Drawn at the end of the row. */
    preview?: ReactNode
    isSelected: boolean
    onPress: () => void
}

const OptionRow: React.FC<OptionRowProps> = ({
    label,
    description,
    preview,
    isSelected,
    onPress,
}) => {
    const { colors } = useTheme()

    return (
        <Touchable
            role="radio"
            aria-label={label}
            accessibilityHint={description}
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.row}
        >
            <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? colors.accent : colors.mutedText}
            />
            <View style={styles.text}>
                <AppText variant="rowTitle">{label}</AppText>
                {description !== undefined && (
                    <AppText variant="caption" color="mutedText">
                        {description}
                    </AppText>
                )}
            </View>
            {preview}
        </Touchable>
    )
}

const styles = StyleSheet.create({
    row: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.sm,
    },
    text: { flex: 1 },
})

export default OptionRow
