import FilledButton from '@tonefall/components/atoms/FilledButton'
import StatusMessage from '@tonefall/components/molecules/StatusMessage'
import { useCaptureState } from '@tonefall/hooks/useCaptureState'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import React, { type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import MicrophoneBlockedMessage from './MicrophoneBlockedMessage'

/** Replaces its children with an explanation while the microphone is denied or has failed. */
const CaptureGate: React.FC<PropsWithChildren> = ({ children }) => {
    const { t } = useTranslation()
    const { analyzerEngine } = useRuntime()
    const { status } = useCaptureState()

    if (status === 'denied') {
        return <MicrophoneBlockedMessage />
    }
    if (status === 'failed') {
        return (
            <StatusMessage
                icon="microphone-question"
                title={t('permission.failed.title')}
                message={t('permission.failed.message')}
            >
                <FilledButton
                    label={t('common.retry')}
                    onPress={() => analyzerEngine.start()}
                />
            </StatusMessage>
        )
    }
    return children
}

export default CaptureGate
