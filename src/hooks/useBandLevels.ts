import { NOMINAL_CENTERS_HZ } from '@tonefall/dsp/band-analyzer'
import type { BandLevels, BandResolution } from '@tonefall/types/analyzer'
import { useMemo, useReducer } from 'react'

import { useAnalyzerEvent } from './useAnalyzerEvent'
import { useAnalyzerReading } from './useAnalyzerReading'

export interface HeldBandLevels {
    centersHz: readonly number[]
    levelsDb: number[]
    /** The highest level of each band since the last reset. */
    peakLevelsDb: number[]
}

function createSilentLevels(resolution: BandResolution): HeldBandLevels {
    const centersHz = NOMINAL_CENTERS_HZ[resolution]
    return {
        centersHz,
        levelsDb: centersHz.map(() => -Infinity),
        peakLevelsDb: centersHz.map(() => -Infinity),
    }
}

/**
 * Runs the band analysis, with peak hold, while `isActive`. `levels` is updated
 * in place on every hop, and the component renders on every readout tick.
 */
export function useBandLevels(
    resolution: BandResolution,
    isActive: boolean,
): { levels: HeldBandLevels; resetPeaks: () => void } {
    const heldLevels = useMemo(
        () => createSilentLevels(resolution),
        [resolution],
    )

    const holdLevels = ({ nominalCentersHz, levelsDb }: BandLevels): void => {
        if (nominalCentersHz === heldLevels.centersHz) {
            heldLevels.levelsDb = Array.from(levelsDb)
            heldLevels.peakLevelsDb = heldLevels.peakLevelsDb.map(
                (peakDb, bandIndex) => Math.max(peakDb, levelsDb[bandIndex]),
            )
        }
    }
    useAnalyzerEvent('bandLevels', holdLevels, isActive)
    useAnalyzerReading('bandLevels', () => heldLevels.levelsDb, isActive)

    const [, requestRender] = useReducer(
        (renderCount: number) => renderCount + 1,
        0,
    )
    const resetPeaks = (): void => {
        heldLevels.peakLevelsDb = heldLevels.levelsDb
        requestRender()
    }

    return { levels: heldLevels, resetPeaks }
}
