import type { IconName } from '@tonefall/components/atoms/Icon'
import OutlinedButton from '@tonefall/components/atoms/OutlinedButton'
import TextButton from '@tonefall/components/atoms/TextButton'
import StatusMessage from '@tonefall/components/molecules/StatusMessage'
import type { RoomTestFailureReason } from '@tonefall/engine/room-test-runner'
import { useAnnouncement } from '@tonefall/hooks/useAnnouncement'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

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
    const title = t(`roomTest.failures.${reason}.title`)
    useAnnouncement(title)

    return (
        <View aria-live="polite" style={styles.fill}>
            <StatusMessage
                icon={FAILURE_ICONS[reason]}
                title={title}
                message={t(`roomTest.failures.${reason}.message`)}
            >
                {reason === 'denied' && (
                    <OutlinedButton
                        label={t('permission.denied.openSettings')}
                        onPress={() =>
                            services.microphonePermission.openSettings()
                        }
                    />
                )}
                {onShowLastResult && (
                    <TextButton
                        label={t('roomTest.showLastResult')}
                        onPress={onShowLastResult}
                    />
                )}
            </StatusMessage>
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
})

export default RoomTestFailure
