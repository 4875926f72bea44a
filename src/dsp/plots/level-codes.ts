import { convertDbToPower } from '@tonefall/dsp/decibels'

/**
 * Pictures store a level as one byte, from −35 dB (below the bins of a quiet
 * room) to 135 dB.
 */
export const MIN_CODED_LEVEL_DB = -35
export const MAX_CODED_LEVEL_DB = 135
const MAX_CODE = 255
const DB_PER_CODE = (MAX_CODED_LEVEL_DB - MIN_CODED_LEVEL_DB) / MAX_CODE

/** The clamped array rounds each code and maps a power of 0 to code 0. */
export function encodePowers(
    binPowers: Float32Array,
    codes: Uint8ClampedArray,
): void {
    const log = Math.log
    const scale = 10 / Math.LN10 / DB_PER_CODE
    const offset = -MIN_CODED_LEVEL_DB / DB_PER_CODE
    for (let bin = 0, binCount = binPowers.length; bin < binCount; bin++) {
        codes[bin] = scale * log(binPowers[bin]) + offset
    }
}

export function decodeLevelDb(code: number): number {
    return MIN_CODED_LEVEL_DB + DB_PER_CODE * code
}

/** Power by level code. */
export const DECODED_POWERS = Float32Array.from(
    { length: MAX_CODE + 1 },
    (_, code) => convertDbToPower(decodeLevelDb(code)),
)
