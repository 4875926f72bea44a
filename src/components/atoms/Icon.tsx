import MaterialDesignIcons, {
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static'
import { useTheme } from '@tonefall/hooks/useTheme'
import React from 'react'

export type IconName = MaterialDesignIconsIconName

interface IconProps {
    name: IconName
    size?: number
    color?: string
}

/** Decorative: the control around it carries the label. */
const Icon: React.FC<IconProps> = ({ name, size = 24, color }) => {
    const { colors } = useTheme()

    return (
        <MaterialDesignIcons
            aria-hidden
            name={name}
            size={size}
            color={color ?? colors.text}
        />
    )
}

export default Icon
