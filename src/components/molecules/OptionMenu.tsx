import { useTheme } from '@tonefall/hooks/useTheme'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Menu } from 'react-native-paper'

import OptionRow, { type OptionRowProps } from './OptionRow'

const MENU_WIDTH = 272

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
    const { t } = useTranslation()
    const { colors } = useTheme()
    const windowWidth = useWindowDimensions().width
    const [isOpen, setIsOpen] = useState(false)

    const selectValue = (value: Value): void => {
        setIsOpen(footer !== undefined)
        onSelect(value)
    }

    const anchor = renderAnchor(() => setIsOpen(true))
    // Paper aligns a menu with either edge of its anchor, and a narrow window may have room for neither.
    const centeredPosition = windowWidth < 2 * MENU_WIDTH && {
        left: (windowWidth - MENU_WIDTH) / 2,
    }

    if (!isOpen) {
        return anchor
    }
    return (
        <Menu
            visible
            anchor={anchor}
            style={centeredPosition}
            onDismiss={() => setIsOpen(false)}
            overlayAccessibilityLabel={t('common.close')}
            contentStyle={[styles.menu, { borderColor: colors.divider }]}
        >
            <View role="radiogroup" style={styles.options}>
                {options.map(({ value, ...option }) => (
                    <OptionRow
                        key={option.label}
                        {...option}
                        isSelected={value === selectedValue}
                        onPress={() => selectValue(value)}
                    />
                ))}
                {footer}
            </View>
        </Menu>
    )
}

const styles = StyleSheet.create({
    menu: { borderRadius: radii.card, borderWidth: 1 },
    options: { width: MENU_WIDTH, paddingHorizontal: spacing.lg },
})

export default OptionMenu
