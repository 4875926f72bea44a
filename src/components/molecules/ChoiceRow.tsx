import AppText from '@tonefall/components/atoms/AppText'
import TextButton from '@tonefall/components/atoms/TextButton'
import React, { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import AppDialog from './AppDialog'
import LinkRow from './LinkRow'
import OptionList, { type OptionListProps } from './OptionList'

interface ChoiceRowProps<Value> extends OptionListProps<Value> {
    title: string
    message?: string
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
                <OptionList
                    options={options}
                    selectedValue={selectedValue}
                    onSelect={selectValue}
                />
            </AppDialog>
        </>
    )
}

export default ChoiceRow
