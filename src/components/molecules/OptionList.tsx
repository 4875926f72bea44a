import React, { type ReactNode } from 'react'
import { View } from 'react-native'

import OptionRow, { type OptionRowProps } from './OptionRow'

interface Option<Value> extends Omit<OptionRowProps, 'isSelected' | 'onPress'> {
    value: Value
}

export interface OptionListProps<Value> {
    options: Option<Value>[]
    selectedValue: Value
    onSelect: (value: Value) => void
}

const OptionList = <Value,>({
    options,
    selectedValue,
    onSelect,
}: OptionListProps<Value>): ReactNode => (
    <View role="radiogroup">
        {options.map(({ value, ...option }) => (
            <OptionRow
                key={option.label}
                {...option}
                isSelected={value === selectedValue}
                onPress={() => onSelect(value)}
            />
        ))}
    </View>
)

export default OptionList
