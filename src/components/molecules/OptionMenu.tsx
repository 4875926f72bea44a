import React, { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import AppMenu from './AppMenu'
import OptionRow, { type OptionRowProps } from './OptionRow'

export interface Option<Value> extends Omit<
    OptionRowProps,
    'isSelected' | 'onPress'
> {
    value: Value
}

interface OptionMenuProps<Value> {
    options: Option<Value>[]
    selectedValue: Value
    onSelect: (value: Value) => void
    renderAnchor: (openMenu: () => void) => ReactNode
    /** Further controls below the options. With them, a selection leaves the menu open. */
    footer?: ReactNode
}

/** A single-choice menu that opens beside its anchor. */
const OptionMenu = <Value,>({
    options,
    selectedValue,
    onSelect,
    renderAnchor,
    footer,
}: OptionMenuProps<Value>): ReactNode => {
    const [isOpen, setIsOpen] = useState(false)

    const selectValue = (value: Value): void => {
        setIsOpen(footer !== undefined)
        onSelect(value)
    }

    return (
        <AppMenu
            isOpen={isOpen}
            anchor={renderAnchor(() => setIsOpen(true))}
            onDismiss={() => setIsOpen(false)}
        >
            <View role="radiogroup">
                {options.map(({ value, ...option }) => (
                    <OptionRow
                        key={option.label}
                        {...option}
                        isSelected={value === selectedValue}
                        onPress={() => selectValue(value)}
                    />
                ))}
            </View>
            {footer}
        </AppMenu>
    )
}

export default OptionMenu
