import { NOMINAL_CENTERS_HZ } from '@tonefall/dsp/band-analyzer'
import type { BandLevels, BandResolution } from '@tonefall/types/analyzer'
import { useCallback, useRef } from 'react'

import { useAnalyzerEvent } from './useAnalyzerEvent'
import { useRuntime } from './useRuntime'

export interface HeldBandLevels {
    centersHz: readonly number[]
    levelsDb: number[]
    /** The highest level of each band since the last reset. */
    peakLevelsDb: number[]
}

interface LiveBandLevels {
    /** Returns the levels of the latest hop. It changes only with `resolution`. */
    readLevels: () => HeldBandLevels
    resetPeaks: () => void
}

function createSilentLevels(centersHz: readonly number[]): HeldBandLevels {
    const levelsDb = centersHz.map(() => -Infinity)
    return { centersHz, levelsDb, peakLevelsDb: levelsDb }
}

/** Runs the band analysis, with peak hold, while `isActive`. */
export function useBandLevels(
    resolution: BandResolution,
    isActive: boolean,
): LiveBandLevels {
    const { spectrogramEngine } = useRuntime()
    const centersHz = NOMINAL_CENTERS_HZ[resolution]
    const latestLevels = useRef<HeldBandLevels | null>(null)

    const readLevels = useCallback(
        () =>
            latestLevels.current?.centersHz === centersHz
                ? latestLevels.current
                : createSilentLevels(centersHz),
        [centersHz],
    )

    const holdLevels = ({ nominalCentersHz, levelsDb }: BandLevels): void => {
        if (nominalCentersHz === centersHz) {
            latestLevels.current = {
                centersHz,
                levelsDb: Array.from(levelsDb),
                peakLevelsDb: readLevels().peakLevelsDb.map(
                    (peakDb, bandIndex) =>
                        Math.max(peakDb, levelsDb[bandIndex]),
                ),
            }
        }
    }
    useAnalyzerEvent('bandLevels', holdLevels, isActive)

    const resetPeaks = (): void => {
        const levels = readLevels()
        latestLevels.current = { ...levels, peakLevelsDb: levels.levelsDb }
        spectrogramEngine.requestRedraw()
    }

    return { readLevels, resetPeaks }
}
