import type { SpectrumPeak } from '@tonefall/types/analyzer'
import { BIN_COUNT, BIN_WIDTH_HZ } from '@tonefall/utils/audio-constants'
import { clamp } from '@tonefall/utils/clamp'
import type { FrequencyRange } from '@tonefall/utils/frequency-presets'

import { convertPowerToDb } from './decibels'
import { getSinc } from './windows'

/**
 * The highest local maximum within `range`, interpolated between bins. The
 * slope of a tone outside the range is no maximum. Null when there is none.
 */
export function findSpectrumPeak(
    binPowers: Float32Array,
    range: FrequencyRange,
): SpectrumPeak | null {
    const lastBin = getInteriorBin(range.maxHz)
    let peakBin = 0
    let peakPower = 0
    for (let bin = getInteriorBin(range.minHz); bin <= lastBin; bin++) {
        const power = binPowers[bin]
        if (
            power > peakPower &&
            power >= binPowers[bin - 1] &&
            power >= binPowers[bin + 1]
        ) {
            peakBin = bin
            peakPower = power
        }
    }
    return peakPower > 0 ? interpolatePeak(binPowers, peakBin) : null
}

/** The nearest bin that has two neighbours. */
function getInteriorBin(frequencyHz: number): number {
    return clamp(Math.round(frequencyHz / BIN_WIDTH_HZ), 1, BIN_COUNT - 2)
}

/** Both formulas follow from the Hann window's transform, and are exact for a steady sine. */
function interpolatePeak(binPowers: Float32Array, bin: number): SpectrumPeak {
    const lower = Math.sqrt(binPowers[bin - 1])
    const center = Math.sqrt(binPowers[bin])
    const upper = Math.sqrt(binPowers[bin + 1])
    const offset = (2 * (upper - lower)) / (lower + 2 * center + upper)
    const windowGain = getSinc(offset) / (1 - offset * offset)
    return {
        frequencyHz: (bin + offset) * BIN_WIDTH_HZ,
        levelDb: convertPowerToDb((center / windowGain) ** 2),
    }
}
