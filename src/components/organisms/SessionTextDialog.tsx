import ConfirmationDialog from '@tonefall/components/molecules/ConfirmationDialog'
import FormField from '@tonefall/components/molecules/FormField'
import React, { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

/** A session is one record of a storage page, so its text is limited. */
const MAX_LENGTHS = { name: 100, note: 2000 }

interface SessionText {
    name: string
    note: string
}

interface SessionTextDialogProps {
    text: SessionText
    onSave: (text: SessionText) => void
    onCancel: () => void
}

const SessionTextDialog: React.FC<SessionTextDialogProps> = ({
    text,
    onSave,
    onCancel,
}) => {
    const { t } = useTranslation()
    const {
        control,
        handleSubmit,
        formState: { isDirty },
    } = useForm({ defaultValues: text })
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)

    if (isConfirmingDiscard) {
        return (
            <ConfirmationDialog
                isVisible
                isDestructive
                title={t('session.edit.discardTitle')}
                confirmLabel={t('session.edit.discard')}
                onConfirm={onCancel}
                onCancel={() => setIsConfirmingDiscard(false)}
            />
        )
    }
    return (
        <ConfirmationDialog
            isVisible
            isDismissedByBackdrop={false}
            title={t('session.edit.title')}
            confirmLabel={t('common.save')}
            onConfirm={handleSubmit(({ name, note }) =>
                onSave({ name: name.trim(), note: note.trim() }),
            )}
            onCancel={isDirty ? () => setIsConfirmingDiscard(true) : onCancel}
        >
            <FormField
                autoFocus
                control={control}
                name="name"
                label={t('session.edit.name')}
                maxLength={MAX_LENGTHS.name}
            />
            <FormField
                multiline
                control={control}
                name="note"
                label={t('session.edit.note')}
                maxLength={MAX_LENGTHS.note}
            />
        </ConfirmationDialog>
    )
}

export default SessionTextDialog
