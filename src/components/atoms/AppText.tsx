import { useTheme } from '@tonefall/hooks/useTheme'
import type { ColorToken } from '@tonefall/theme/colors'
import { textStyles, type TextVariant } from '@tonefall/theme/fonts'
import React from 'react'
import { Text, type TextProps } from 'react-native'

interface AppTextProps extends TextProps {
    variant?: TextVariant
    color?: ColorToken
}

const AppText: React.FC<AppTextProps> = ({
    variant = 'body',
    color = 'text',
    style,
    ...textProps
}) => {
    const { colors } = useTheme()

    return (
        <Text
            {...textProps}
            style={[textStyles[variant], { color: colors[color] }, style]}
        />
    )
}

export default AppText
