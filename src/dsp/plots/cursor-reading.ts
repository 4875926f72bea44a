import { convertPowerToDb } from '@tonefall/dsp/decibels'
import { findSpectrumPeak } from '@tonefall/dsp/spectrum-peak'
import type { SpectrumPeak } from '@tonefall/types/analyzer'
import type { FrequencyAxis } from '@tonefall/types/plots'
import { BIN_WIDTH_HZ } from '@tonefall/utils/audio-constants'
import { getAxisFrequencyHz } from '@tonefall/utils/frequency-axis'

/** A finger cannot be placed on one bin. */
export const SNAP_DISTANCE = 6

/**
 * Returns the interpolated peak near `fraction` of an axis that is
 * `axisLength` points long, or else the bin at that position.
 */
export function readCursorLevel(
    binPowers: Float32Array,
    axis: FrequencyAxis,
    fraction: number,
    axisLength: number,
): SpectrumPeak {
    const snapFraction = SNAP_DISTANCE / axisLength
    const frequencyHz = getAxisFrequencyHz(axis, fraction)
    const peak = findSpectrumPeak(binPowers, {
        minHz: getAxisFrequencyHz(axis, Math.max(0, fraction - snapFraction)),
        maxHz: getAxisFrequencyHz(axis, Math.min(1, fraction + snapFraction)),
    })
    return (
        peak ?? {
            frequencyHz,
            levelDb: convertPowerToDb(
                binPowers[Math.round(frequencyHz / BIN_WIDTH_HZ)],
            ),
        }
    )
}
