import { useTheme } from '@tonefall/hooks/useTheme'
import { radii } from '@tonefall/theme/metrics'
import React from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

interface FractionBarProps extends ViewProps {
    /** From 0 to 1. */
    fraction: number
    color?: string
}

const FractionBar: React.FC<FractionBarProps> = ({
    fraction,
    color,
    style,
    ...viewProps
}) => {
    const { colors } = useTheme()

    return (
        <View
            {...viewProps}
            style={[styles.track, { backgroundColor: colors.track }, style]}
        >
            <View
                style={[
                    styles.fill,
                    {
                        width: `${100 * fraction}%`,
                        backgroundColor: color ?? colors.accent,
                    },
                ]}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    track: { height: 4, borderRadius: radii.pill, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: radii.pill },
})

export default FractionBar
