import { useFormatters } from '@tonefall/hooks/useFormatters'
import React from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import ConfirmationDialog from './ConfirmationDialog'
import NumberField from './NumberField'

interface NumberDialogProps {
    label: string
    unit: string
    range: { min: number; max: number }
    initialValue: number
    onSubmit: (value: number) => void
    /** Called on cancel, and after `onSubmit`. */
    onClose: () => void
}

/** Asks for one number within `range`. It is visible while mounted. */
const NumberDialog: React.FC<NumberDialogProps> = ({
    label,
    unit,
    range,
    initialValue,
    onSubmit,
    onClose,
}) => {
    const { t } = useTranslation()
    const { formatTrimmedNumber, parseNumber } = useFormatters()
    const { control, handleSubmit } = useForm({
        defaultValues: { text: formatTrimmedNumber(initialValue) },
    })

    const submitForm = handleSubmit(({ text }) => {
        onSubmit(parseNumber(text))
        onClose()
    })

    return (
        <ConfirmationDialog
            isVisible
            isDismissedByBackdrop={false}
            title={label}
            confirmLabel={t('common.done')}
            onConfirm={() => submitForm()}
            onCancel={onClose}
        >
            <NumberField
                autoFocus
                control={control}
                name="text"
                label={label}
                unit={unit}
                range={range}
                onSubmitEditing={() => submitForm()}
            />
        </ConfirmationDialog>
    )
}

export default NumberDialog
