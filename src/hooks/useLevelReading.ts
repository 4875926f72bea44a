import type { LevelReading } from '@tonefall/types/analyzer'
import { useEffect, useState } from 'react'

import { useRuntime } from './useRuntime'

/** Returns the analyzer's levels, updated on each readout tick while `isActive`. */
export function useLevelReading(isActive: boolean): LevelReading {
    const { analyzerEngine, readoutClock } = useRuntime()
    const [reading, setReading] = useState(() =>
        analyzerEngine.getLevelReading(),
    )

    useEffect(() => {
        if (!isActive) {
            return
        }
        const updateReading = (): void =>
            setReading(analyzerEngine.getLevelReading())
        updateReading()
        return readoutClock.subscribe(updateReading)
    }, [analyzerEngine, readoutClock, isActive])

    return reading
}
