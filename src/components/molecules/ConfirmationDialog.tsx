import AppText from '@tonefall/components/atoms/AppText'
import FilledButton from '@tonefall/components/atoms/FilledButton'
import TextButton from '@tonefall/components/atoms/TextButton'
import React, { type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import AppDialog from './AppDialog'

interface ConfirmationDialogProps extends PropsWithChildren {
    isVisible: boolean
    title: string
    message?: string
    confirmLabel: string
    isDestructive?: boolean
    isDismissedByBackdrop?: boolean
    onConfirm: () => void
    onCancel: () => void
}

const ConfirmationDialog: React.FC<ConfirmationDialogProps> = ({
    message,
    confirmLabel,
    isDestructive,
    onConfirm,
    onCancel,
    children,
    ...dialogProps
}) => {
    const { t } = useTranslation()

    return (
        <AppDialog
            {...dialogProps}
            onDismiss={onCancel}
            actions={
                <>
                    <TextButton label={t('common.cancel')} onPress={onCancel} />
                    <FilledButton
                        label={confirmLabel}
                        isDestructive={isDestructive}
                        onPress={onConfirm}
                    />
                </>
            }
        >
            {message !== undefined && (
                <AppText color="mutedText">{message}</AppText>
            )}
            {children}
        </AppDialog>
    )
}

export default ConfirmationDialog
