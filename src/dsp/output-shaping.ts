import { getRaisedCosine } from './windows'

/** −1 dBFS: the peak at full volume, and the limit of all output. */
export const MAX_OUTPUT_AMPLITUDE = 10 ** (-1 / 20)

/** 10 ms: the length of every start, stop and change. */
export const RAMP_SAMPLE_COUNT = 480

/** A raised cosine from exactly 0 to exactly 1. */
const RAMP_GAINS = Float32Array.from(
    { length: RAMP_SAMPLE_COUNT },
    (_, index) => getRaisedCosine(index / (RAMP_SAMPLE_COUNT - 1)),
)

/** Makes `samples` start as `outgoingSamples` and turn into themselves over one ramp. */
export function applyCrossfade(
    samples: Float32Array,
    outgoingSamples: Float32Array,
): void {
    const count = Math.min(samples.length, RAMP_SAMPLE_COUNT)
    for (let index = 0; index < count; index++) {
        const gain = RAMP_GAINS[index]
        samples[index] =
            gain * samples[index] + (1 - gain) * outgoingSamples[index]
    }
}

/** Applies the part of the final ramp that falls in `samples`. The signal ends `remainingSampleCount` samples after their start. */
export function applyFadeOut(
    samples: Float32Array,
    remainingSampleCount: number,
): void {
    const firstIndex = Math.max(0, remainingSampleCount - RAMP_SAMPLE_COUNT)
    for (let index = firstIndex; index < samples.length; index++) {
        samples[index] *= RAMP_GAINS[remainingSampleCount - 1 - index]
    }
}

export function limitSamples(samples: Float32Array, limit: number): void {
    const negativeLimit = -limit
    for (let index = 0, count = samples.length; index < count; index++) {
        const sample = samples[index]
        if (sample > limit) {
            samples[index] = limit
        } else if (sample < negativeLimit) {
            samples[index] = negativeLimit
        }
    }
}
