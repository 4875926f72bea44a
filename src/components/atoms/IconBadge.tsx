import { useTheme } from '@tonefall/hooks/useTheme'
import { applyOpacity } from '@tonefall/theme/colors'
import { radii } from '@tonefall/theme/metrics'
import React from 'react'
import { StyleSheet, View } from 'react-native'

import Icon, { type IconName } from './Icon'

interface IconBadgeProps {
    icon: IconName
    /** A six-digit hex colour; the secondary accent by default. */
    color?: string
    size?: number
}

const IconBadge: React.FC<IconBadgeProps> = ({ icon, color, size = 40 }) => {
    const { colors } = useTheme()
    const tint = color ?? colors.secondaryAccent

    return (
        <View
            style={[
                styles.badge,
                {
                    width: size,
                    height: size,
                    backgroundColor: applyOpacity(tint, 0.14),
                },
            ]}
        >
            <Icon name={icon} size={Math.round(size * 0.55)} color={tint} />
        </View>
    )
}

const styles = StyleSheet.create({
    badge: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
})

export default IconBadge
