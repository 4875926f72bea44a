import type { Tone } from '@tonefall/models/tone'
import {
    selectSettings,
    updateSettings,
} from '@tonefall/store/reducers/settings'
import type { PlaybackState } from '@tonefall/types/playback'
import { useCallback } from 'react'

import { usePlaybackState } from './usePlaybackState'
import { useRuntime } from './useRuntime'
import { useSetting } from './useSetting'

interface ToneGenerator {
    tone: Tone
    playbackState: PlaybackState
    /** Stores the changes and applies them to the playing tone. */
    changeTone: (changes: Partial<Tone>) => void
    playTone: () => void
    stopTone: () => void
}

export function useToneGenerator(): ToneGenerator {
    const { playbackEngine, store } = useRuntime()
    const [tone] = useSetting('tone')
    const playbackState = usePlaybackState('generator')
    const isPlaying = playbackState.status === 'playing'

    const changeTone = useCallback(
        (changes: Partial<Tone>) => {
            const changedTone = {
                ...selectSettings(store.getState()).tone,
                ...changes,
            }
            if (isPlaying) {
                playbackEngine.updateTone(changedTone)
            }
            store.dispatch(updateSettings({ tone: changedTone }))
        },
        [isPlaying, playbackEngine, store],
    )

    const stopTone = useCallback(() => playbackEngine.stop(), [playbackEngine])

    return {
        tone,
        playbackState,
        changeTone,
        playTone: () => playbackEngine.playTone(tone, 'generator'),
        stopTone,
    }
}
