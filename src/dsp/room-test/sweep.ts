import { MAX_OUTPUT_AMPLITUDE } from '@tonefall/dsp/output-shaping'
import { createToneClip } from '@tonefall/dsp/tone-clip'
import { applyTaper } from '@tonefall/dsp/windows'
import type { Tone } from '@tonefall/models/tone'
import type { AudioClip } from '@tonefall/types/playback'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

/** Its peak of −11.5 dBFS leaves the phone's own microphone some headroom. */
const SWEEP: Tone = {
    waveform: 'sweep',
    freqHz: 20,
    sweepStartHz: 20,
    sweepEndHz: 20000,
    sweepSec: 5,
    volume: 30,
}
/** Lets the output route start before the sweep does. */
const LEADING_SILENCE_SEC = 0.3
/** Holds the playback latency, the decay, and then the noise alone. */
const TRAILING_SILENCE_SEC = 3.5
const FADE_IN_SEC = 0.25
const FADE_OUT_SEC = 0.05

export const SWEEP_AMPLITUDE = (MAX_OUTPUT_AMPLITUDE * SWEEP.volume) / 100
export const ROOM_TEST_DURATION_SEC =
    LEADING_SILENCE_SEC + SWEEP.sweepSec + TRAILING_SILENCE_SEC
export const ROOM_TEST_SAMPLE_COUNT = Math.round(
    ROOM_TEST_DURATION_SEC * SAMPLE_RATE_HZ,
)

function synthesizeSweep(): Float32Array {
    const clip = createToneClip({
        tone: SWEEP,
        originSampleIndex: 0,
        startPhaseCycles: 0,
    })
    const samples = new Float32Array(clip.sampleCount)
    clip.readSamples(0, samples)
    applyTaper(
        samples,
        FADE_IN_SEC * SAMPLE_RATE_HZ,
        FADE_OUT_SEC * SAMPLE_RATE_HZ,
    )
    return samples
}

/** The logarithmic sweep with its leading and trailing silence. */
export function createRoomTestClip(): AudioClip {
    const samples = new Float32Array(ROOM_TEST_SAMPLE_COUNT)
    samples.set(synthesizeSweep(), LEADING_SILENCE_SEC * SAMPLE_RATE_HZ)
    return {
        sampleCount: ROOM_TEST_SAMPLE_COUNT,
        readSamples(startSampleIndex, output) {
            const endSampleIndex = startSampleIndex + output.length
            output.fill(0)
            output.set(samples.subarray(startSampleIndex, endSampleIndex))
        },
    }
}

/**
 * The signal whose cross-correlation with the sweep is a unit impulse (Farina's
 * inverse filter, not reversed in time). The sweep's power spectrum falls as
 * 1/f, so each sample is weighted by its instantaneous frequency.
 */
export function createInverseSweep(): Float32Array {
    const samples = synthesizeSweep()
    const growthPerSec =
        Math.log(SWEEP.sweepEndHz / SWEEP.sweepStartHz) / SWEEP.sweepSec
    const growthPerSample = Math.exp(growthPerSec / SAMPLE_RATE_HZ)
    let weight =
        (4 * growthPerSec * SWEEP.sweepStartHz) /
        (SAMPLE_RATE_HZ * SWEEP_AMPLITUDE) ** 2
    for (let index = 0; index < samples.length; index++) {
        samples[index] *= weight
        weight *= growthPerSample
    }
    return samples
}
