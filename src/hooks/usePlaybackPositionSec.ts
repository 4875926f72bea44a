import { useEffect, useState } from 'react'

import { useRuntime } from './useRuntime'

const UPDATE_INTERVAL_MS = 125

/**
 * The audible position in the playing clip or sweep; 0 unless `isActive`. It has its own
 * timer, because the readout clock stops with capture and playback does not.
 */
export function usePlaybackPositionSec(isActive: boolean): number {
    const { playbackEngine } = useRuntime()
    const [positionSec, setPositionSec] = useState(0)

    useEffect(() => {
        if (!isActive) {
            return undefined
        }
        const timer = setInterval(
            () => setPositionSec(playbackEngine.getPositionSec()),
            UPDATE_INTERVAL_MS,
        )
        return () => {
            clearInterval(timer)
            setPositionSec(0)
        }
    }, [isActive, playbackEngine])

    return isActive ? positionSec : 0
}
