import FilledButton from '@tonefall/components/atoms/FilledButton'
import OutlinedButton from '@tonefall/components/atoms/OutlinedButton'
import StatusMessage from '@tonefall/components/molecules/StatusMessage'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import type { PermissionStatus } from '@tonefall/types/services'
import React, { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

const MicrophoneBlockedMessage: React.FC = () => {
    const { t } = useTranslation()
    const { analyzerEngine, services } = useRuntime()
    const { microphonePermission } = services
    const [status, setStatus] = useState<PermissionStatus>('blocked')

    useEffect(() => {
        microphonePermission.getStatus().then(setStatus)
    }, [microphonePermission])

    const requestPermission = async (): Promise<void> => {
        const newStatus = await microphonePermission.request()
        setStatus(newStatus)
        if (newStatus === 'granted') {
            analyzerEngine.start()
        }
    }

    return (
        <StatusMessage
            icon="microphone-off"
            title={t('permission.denied.title')}
            message={t('permission.denied.message')}
        >
            <FilledButton
                label={t('permission.denied.openSettings')}
                onPress={() => microphonePermission.openSettings()}
            />
            {status === 'requestable' && (
                <OutlinedButton
                    label={t('permission.denied.allow')}
                    onPress={requestPermission}
                />
            )}
        </StatusMessage>
    )
}

export default MicrophoneBlockedMessage
