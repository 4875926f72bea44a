import AppText from '@tonefall/components/atoms/AppText'
import TextButton from '@tonefall/components/atoms/TextButton'
import React, { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppDialog from './AppDialog'
import LinkRow from './LinkRow'
import type { Option } from './OptionMenu'
import OptionRow from './OptionRow'

interface ChoiceRowProps<Value> {
    title: string
    message?: string
    options: Option<Value>[]
    selectedValue: Value
    onSelect: (value: Value) => void
}

/** A row that shows the selected option and opens a dialog with all of them. */
const ChoiceRow = <Value,>({
    title,
    message,
    options,
    selectedValue,
    onSelect,
}: ChoiceRowProps<Value>): ReactNode => {
    const { t } = useTranslation()
    const [isOpen, setIsOpen] = useState(false)
    const closeDialog = (): void => setIsOpen(false)

    const selectValue = (value: Value): void => {
        closeDialog()
        onSelect(value)
    }

    return (
        <>
            <LinkRow
                title={title}
                value={
                    options.find(({ value }) => value === selectedValue)?.label
                }
                onPress={() => setIsOpen(true)}
            />
            <AppDialog
                isVisible={isOpen}
                title={title}
                onDismiss={closeDialog}
                actions={
                    <TextButton
                        label={t('common.cancel')}
                        onPress={closeDialog}
                    />
                }
            >
                {message !== undefined && (
                    <AppText color="mutedText">{message}</AppText>
                )}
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
            </AppDialog>
        </>
    )
}

export default ChoiceRow
