import { useTheme } from '@tonefall/hooks/useTheme'
import { radii, spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

const Card: React.FC<ViewProps> = ({ style, ...viewProps }) => {
    const { colors } = useTheme()

    return (
        <View
            {...viewProps}
            style={[styles.card, { backgroundColor: colors.surface }, style]}
        />
    )
}

const styles = StyleSheet.create({
    card: { padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
})

export default Card
