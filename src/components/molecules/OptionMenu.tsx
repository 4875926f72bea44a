import React, { type ReactNode, useState } from 'react'

import AppMenu from './AppMenu'
import OptionList, { type OptionListProps } from './OptionList'

interface OptionMenuProps<Value> extends OptionListProps<Value> {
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
            <OptionList
                options={options}
                selectedValue={selectedValue}
                onSelect={selectValue}
            />
            {footer}
        </AppMenu>
    )
}

export default OptionMenu
