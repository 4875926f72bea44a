import { createArtClip } from '@tonefall/dsp/art-clip'
import type { PlaybackOwner, PlaybackState } from '@tonefall/types/playback'
import type { ArtGrid } from '@tonefall/utils/art-grid'
import { PRESET_RANGES } from '@tonefall/utils/frequency-presets'
import { useCallback, useEffect, useState } from 'react'

import { usePlaybackState } from './usePlaybackState'
import { useRuntime } from './useRuntime'
import { useSetting } from './useSetting'

/** Lets the last columns arrive through the microphone, and the whole picture be seen. */
const COMPLETION_DURATION_MS = 2500

interface ArtPlayback {
    state: PlaybackState
    /** True for a moment after the picture has played to its end. */
    hasJustCompleted: boolean
    play: () => void
    /** Also clears a paused or failed state; never stops another feature's sound. */
    stop: () => void
}

/** Plays `grid` over the current preset's range. A change of either stops the playback. */
export function useArtPlayback(grid: ArtGrid): ArtPlayback {
    const { playbackEngine } = useRuntime()
    const [preset] = useSetting('preset')
    const state = usePlaybackState('art')
    const [hasJustCompleted, setHasJustCompleted] = useState(false)

    const play = (): void => {
        setHasJustCompleted(false)
        playbackEngine.playClip(
            createArtClip(grid, PRESET_RANGES[preset]),
            'art',
        )
    }

    const stop = useCallback(() => {
        setHasJustCompleted(false)
        const currentState = playbackEngine.getState()
        if (currentState.status !== 'idle' && currentState.owner === 'art') {
            playbackEngine.stop()
        }
    }, [playbackEngine])

    useEffect(() => stop, [stop, grid, preset])

    useEffect(() => {
        const markCompleted = (owner: PlaybackOwner): void =>
            setHasJustCompleted(owner === 'art')
        playbackEngine.events.on('completed', markCompleted)
        return () => void playbackEngine.events.off('completed', markCompleted)
    }, [playbackEngine])

    useEffect(() => {
        if (hasJustCompleted) {
            const timer = setTimeout(
                () => setHasJustCompleted(false),
                COMPLETION_DURATION_MS,
            )
            return () => clearTimeout(timer)
        }
    }, [hasJustCompleted])

    return { state, hasJustCompleted, play, stop }
}
