import type { PlaybackOwner, PlaybackState } from '@tonefall/types/playback'
import { useCallback, useSyncExternalStore } from 'react'

import { useRuntime } from './useRuntime'

const IDLE_STATE: PlaybackState = { status: 'idle' }

/** Returns the state of `owner`'s playback: idle while another owner plays. */
export function usePlaybackState(owner: PlaybackOwner): PlaybackState {
    const { playbackEngine } = useRuntime()
    const subscribe = useCallback(
        (listener: () => void) => {
            playbackEngine.events.on('state', listener)
            return () => playbackEngine.events.off('state', listener)
        },
        [playbackEngine],
    )
    return useSyncExternalStore(subscribe, () => {
        const state = playbackEngine.getState()
        return state.status !== 'idle' && state.owner === owner
            ? state
            : IDLE_STATE
    })
}
