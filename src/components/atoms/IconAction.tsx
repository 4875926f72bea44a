import { useTheme } from '@tonefall/hooks/useTheme'
import type { ColorToken } from '@tonefall/theme/colors'
import { MIN_TOUCH_TARGET } from '@tonefall/theme/metrics'
import React from 'react'
import { StyleSheet } from 'react-native'
import { IconButton } from 'react-native-paper'

import type { IconName } from './Icon'

interface IconActionProps {
    icon: IconName
    /** Spoken by screen readers. */
    label: string
    onPress: () => void
    color?: ColorToken
    isDisabled?: boolean
}

const IconAction: React.FC<IconActionProps> = ({
    icon,
    label,
    onPress,
    color = 'text',
    isDisabled,
}) => {
    const { colors } = useTheme()

    return (
        <IconButton
            icon={icon}
            iconColor={colors[color]}
            accessibilityLabel={label}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.button}
        />
    )
}

const styles = StyleSheet.create({
    button: {
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        borderRadius: MIN_TOUCH_TARGET / 2,
        margin: 0,
    },
})

export default IconAction
