import SwitchIndicator from '@tonefall/components/atoms/SwitchIndicator'
import Touchable from '@tonefall/components/atoms/Touchable'
import React from 'react'
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native'

import ListRow, { type ListRowProps } from './ListRow'

interface SwitchRowProps
    extends
        Omit<ListRowProps, 'trailing'>,
        Pick<
            AccessibilityProps,
            'accessibilityActions' | 'onAccessibilityAction'
        > {
    isOn: boolean
    onChange: (isOn: boolean) => void
    style?: StyleProp<ViewStyle>
}

const SwitchRow: React.FC<SwitchRowProps> = ({
    title,
    description,
    leading,
    isOn,
    onChange,
    ...touchableProps
}) => (
    <Touchable
        {...touchableProps}
        role="switch"
        aria-label={title}
        accessibilityHint={description}
        aria-checked={isOn}
        onPress={() => onChange(!isOn)}
    >
        <ListRow
            title={title}
            description={description}
            leading={leading}
            trailing={<SwitchIndicator isOn={isOn} />}
        />
    </Touchable>
)

export default SwitchRow
