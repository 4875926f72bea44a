import NoticeBanner from '@tonefall/components/molecules/NoticeBanner'
import { useCaptureState } from '@tonefall/hooks/useCaptureState'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import React from 'react'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'

interface CaptureNoticeProps {
    style?: StyleProp<ViewStyle>
}

/** Explains an interrupted, denied or failed capture in a banner; renders nothing otherwise. */
const CaptureNotice: React.FC<CaptureNoticeProps> = ({ style }) => {
    const { t } = useTranslation()
    const { analyzerEngine, services } = useRuntime()
    const state = useCaptureState()
    const retryAction = {
        label: t('common.retry'),
        onPress: () => analyzerEngine.start(),
    }

    switch (state.status) {
        case 'interrupted':
            return (
                <NoticeBanner
                    icon={
                        state.reason === 'call'
                            ? 'phone-in-talk-outline'
                            : 'microphone-off'
                    }
                    message={t(`permission.interrupted.${state.reason}`)}
                    action={retryAction}
                    style={style}
                />
            )
        case 'denied':
            return (
                <NoticeBanner
                    icon="microphone-off"
                    message={t('permission.denied.short')}
                    action={{
                        label: t('permission.denied.openSettings'),
                        onPress: () =>
                            services.microphonePermission.openSettings(),
                    }}
                    style={style}
                />
            )
        case 'failed':
            return (
                <NoticeBanner
                    isError
                    icon="microphone-question"
                    message={t('permission.failed.title')}
                    action={retryAction}
                    style={style}
                />
            )
        default:
            return null
    }
}

export default CaptureNotice
