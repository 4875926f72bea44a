import { BiquadCascade } from '@tonefall/dsp/biquad-cascade'
import { designButterworthBandPass } from '@tonefall/dsp/butterworth'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

import { type Decay, ENVELOPE_STEP_SEC, measureDecay } from './schroeder-decay'

export const REVERBERATION_BANDS_HZ = [125, 250, 500, 1000, 2000, 4000, 8000]

const FILTER_ORDER = 3
const STEP_SAMPLE_COUNT = ENVELOPE_STEP_SEC * SAMPLE_RATE_HZ
/** Includes the ringing of a small speaker. */
const DIRECT_SOUND_DURATION_SEC = 0.01

/** Filters backward in time, so that the filter rings before the direct sound and not into the decay. */
function filterOctaveBand(
    impulseResponse: Float32Array,
    centerHz: number,
): Float32Array {
    const sections = designButterworthBandPass({
        lowerEdgeHz: centerHz / Math.SQRT2,
        upperEdgeHz: centerHz * Math.SQRT2,
        sampleRateHz: SAMPLE_RATE_HZ,
        order: FILTER_ORDER,
    })
    const samples = impulseResponse.slice().reverse()
    new BiquadCascade(sections).filterInPlace(samples)
    return samples.reverse()
}

function computePowerEnvelope(samples: Float32Array): Float64Array {
    const stepCount = Math.floor(samples.length / STEP_SAMPLE_COUNT)
    return new Float64Array(stepCount).map((_, step) => {
        const end = (step + 1) * STEP_SAMPLE_COUNT
        let sum = 0
        for (let index = end - STEP_SAMPLE_COUNT; index < end; index++) {
            sum += samples[index] * samples[index]
        }
        return sum
    })
}

/** Measures T20 in the octave around `centerHz`. The direct sound arrives at `onsetIndex`. */
export function measureBandDecay(
    impulseResponse: Float32Array,
    onsetIndex: number,
    centerHz: number,
): Decay {
    const envelope = computePowerEnvelope(
        filterOctaveBand(impulseResponse, centerHz),
    )
    const directEndSec = onsetIndex / SAMPLE_RATE_HZ + DIRECT_SOUND_DURATION_SEC
    return measureDecay(
        envelope,
        Math.ceil(directEndSec / ENVELOPE_STEP_SEC),
        centerHz / Math.SQRT2,
    )
}
