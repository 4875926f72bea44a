import type { PlaybackState } from '@tonefall/types/playback'
import React from 'react'
import { useTranslation } from 'react-i18next'

import NoticeBanner from './NoticeBanner'

interface PlaybackNoticeProps {
    state: PlaybackState
}

/** Explains a paused or failed playback; renders nothing otherwise. */
const PlaybackNotice: React.FC<PlaybackNoticeProps> = ({ state }) => {
    const { t } = useTranslation()

    if (state.status === 'paused') {
        return (
            <NoticeBanner
                icon="pause-circle-outline"
                message={t(`common.playback.${state.reason}`)}
            />
        )
    }
    return (
        state.status === 'failed' && (
            <NoticeBanner
                isError
                icon="alert-circle-outline"
                message={t('common.playback.failed')}
            />
        )
    )
}

export default PlaybackNotice
