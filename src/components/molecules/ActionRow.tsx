import Icon, { type IconName } from '@tonefall/components/atoms/Icon'
import Touchable from '@tonefall/components/atoms/Touchable'
import { useTheme } from '@tonefall/hooks/useTheme'
import React from 'react'

import ListRow from './ListRow'

interface ActionRowProps {
    icon: IconName
    label: string
    description?: string
    isDestructive?: boolean
    isDisabled?: boolean
    onPress: () => void
}

/** A command in a menu or a dialog. */
const ActionRow: React.FC<ActionRowProps> = ({
    icon,
    label,
    description,
    isDestructive,
    isDisabled,
    onPress,
}) => {
    const { colors } = useTheme()

    return (
        <Touchable
            aria-label={label}
            accessibilityHint={description}
            disabled={isDisabled}
            onPress={onPress}
        >
            <ListRow
                title={label}
                description={description}
                leading={
                    <Icon
                        name={icon}
                        color={isDestructive ? colors.error : colors.mutedText}
                    />
                }
            />
        </Touchable>
    )
}

export default ActionRow
