import FilledButton from '@tonefall/components/atoms/FilledButton'
import ScreenFrame from '@tonefall/components/molecules/ScreenFrame'
import StatusMessage from '@tonefall/components/molecules/StatusMessage'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import React, { useEffect } from 'react'
import type { FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

/** Replaces the app after an unexpected error. It has no audio controls, so it stops all audio. */
const RecoveryScreen: React.FC<FallbackProps> = ({ resetErrorBoundary }) => {
    const { t } = useTranslation()
    const { analyzerEngine, playbackEngine, storage } = useRuntime()

    useEffect(() => {
        analyzerEngine.pause()
        playbackEngine.stop()
        storage.flush()
    }, [analyzerEngine, playbackEngine, storage])

    const restartApp = (): void => {
        analyzerEngine.start()
        resetErrorBoundary()
    }

    return (
        <ScreenFrame>
            <StatusMessage
                icon="alert-circle-outline"
                title={t('common.crash.title')}
                message={t('common.crash.message')}
            >
                <FilledButton
                    label={t('common.crash.restart')}
                    onPress={restartApp}
                />
            </StatusMessage>
        </ScreenFrame>
    )
}

export default RecoveryScreen
