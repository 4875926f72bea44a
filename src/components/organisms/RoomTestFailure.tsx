import type { IconName } from '@tonefall/components/atoms/Icon'
import OutlinedButton from '@tonefall/components/atoms/OutlinedButton'
import TextButton from '@tonefall/components/atoms/TextButton'
import StatusMessage from '@tonefall/components/molecules/StatusMessage'
import type { RoomTestFailureReason } from '@tonefall/engine/room-test-runner'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import React from 'react'
import { useTranslation } from 'react-i18next'

const FAILURE_ICONS: Record<RoomTestFailureReason, IconName> = {
    clipping: 'volume-minus',
    lowSignal: 'volume-plus',
    interrupted: 'pause-circle-outline',
    denied: 'microphone-off',
    microphoneFailed: 'microphone-question',
    playbackFailed: 'volume-off',
}

interface RoomTestFailureProps {
    reason: RoomTestFailureReason
    /** Omitted when there is no earlier result. */
    onShowLastResult?: () => void
}

const RoomTestFailure: React.FC<RoomTestFailureProps> = ({
    reason,
    onShowLastResult,
}) => {
    const { t } = useTranslation()
    const { services } = useRuntime()

    return (
        <StatusMessage
            icon={FAILURE_ICONS[reason]}
            title={t(`roomTest.failures.${reason}.title`)}
            message={t(`roomTest.failures.${reason}.message`)}
        >
            {reason === 'denied' && (
                <OutlinedButton
                    label={t('permission.denied.openSettings')}
                    onPress={() => services.microphonePermission.openSettings()}
                />
            )}
            {onShowLastResult && (
                <TextButton
                    label={t('roomTest.showLastResult')}
                    onPress={onShowLastResult}
                />
            )}
        </StatusMessage>
    )
}

export default RoomTestFailure
