import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

/** 20 dB. Deconvolved noise peaks about 14 dB above its mean power, and so does a click. */
const MIN_PEAK_TO_MEAN_POWER = 100
/** ISO 3382-1 starts an impulse response 20 dB below its peak. */
const ONSET_TO_PEAK_POWER = 0.01
/** Five standard deviations, so that noise does not start it. */
const MIN_ONSET_TO_MEAN_POWER = 25
/** A reflection can be stronger than the direct sound. */
const MAX_ONSET_TO_PEAK_SAMPLE_COUNT = 0.15 * SAMPLE_RATE_HZ

/** Returns the index at which the direct sound arrives, or null when no impulse stands out from the noise. */
export function findOnsetIndex(impulseResponse: Float32Array): number | null {
    let peakIndex = 0
    let peakPower = 0
    let energy = 0
    for (let index = 0; index < impulseResponse.length; index++) {
        const power = impulseResponse[index] * impulseResponse[index]
        energy += power
        if (power > peakPower) {
            peakPower = power
            peakIndex = index
        }
    }
    const meanPower = energy / impulseResponse.length
    if (peakPower <= MIN_PEAK_TO_MEAN_POWER * meanPower) {
        return null
    }
    const thresholdPower = Math.max(
        ONSET_TO_PEAK_POWER * peakPower,
        MIN_ONSET_TO_MEAN_POWER * meanPower,
    )
    let onsetIndex = Math.max(0, peakIndex - MAX_ONSET_TO_PEAK_SAMPLE_COUNT)
    while (impulseResponse[onsetIndex] ** 2 < thresholdPower) {
        onsetIndex++
    }
    return onsetIndex
}
