import type { Tone } from '@tonefall/models/tone'
import type { AudioClip } from '@tonefall/types/playback'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

import {
    createPinkNoiseGenerator,
    createWhiteNoiseGenerator,
    type NoiseGenerator,
} from './noise-generators'
import { MAX_OUTPUT_AMPLITUDE } from './output-shaping'
import { getWavetable } from './wavetable'

/** A tone with a position and a phase in an output stream. */
export interface ScheduledTone {
    tone: Tone
    /** Stream index of the tone's first sample. */
    originSampleIndex: number
    startPhaseCycles: number
}

/** The instantaneous frequency `timeSec` into a sweep. */
export function getSweepFrequencyHz(tone: Tone, timeSec: number): number {
    const frequencyRatio = tone.sweepEndHz / tone.sweepStartHz
    return tone.sweepStartHz * frequencyRatio ** (timeSec / tone.sweepSec)
}

/** The cycles that `tone` completes in its first `sampleCount` samples. */
export function getCycleCount(tone: Tone, sampleCount: number): number {
    const timeSec = sampleCount / SAMPLE_RATE_HZ
    if (tone.waveform !== 'sweep') {
        return tone.freqHz * timeSec
    }
    const growthPerSec =
        Math.log(tone.sweepEndHz / tone.sweepStartHz) / tone.sweepSec
    return growthPerSec === 0
        ? tone.sweepStartHz * timeSec
        : (tone.sweepStartHz * Math.expm1(growthPerSec * timeSec)) /
              growthPerSec
}

/** A sweep ends after `sweepSec`; every other waveform has an infinite `sampleCount`. */
export function createToneClip(scheduledTone: ScheduledTone): AudioClip {
    const { tone, originSampleIndex } = scheduledTone
    const amplitude = (MAX_OUTPUT_AMPLITUDE * tone.volume) / 100
    switch (tone.waveform) {
        case 'white':
            return createNoiseClip(
                createWhiteNoiseGenerator(originSampleIndex, amplitude),
            )
        case 'pink':
            return createNoiseClip(
                createPinkNoiseGenerator(originSampleIndex, amplitude),
            )
        case 'sweep':
            return createSweepClip(scheduledTone, amplitude)
        default:
            return createPeriodicClip(
                scheduledTone,
                amplitude,
                getWavetable(tone.waveform, tone.freqHz),
            )
    }
}

/** Noise has no position: each read continues the previous one. */
function createNoiseClip(generateNoise: NoiseGenerator): AudioClip {
    return {
        sampleCount: Infinity,
        readSamples: (_startSampleIndex, output) => generateNoise(output),
    }
}

function createPeriodicClip(
    { tone, startPhaseCycles }: ScheduledTone,
    amplitude: number,
    wavetable: Float32Array,
): AudioClip {
    return {
        sampleCount: Infinity,
        readSamples(startSampleIndex, output) {
            const size = wavetable.length - 1
            const step = size * getCycleCount(tone, 1)
            const phaseCycles =
                startPhaseCycles + getCycleCount(tone, startSampleIndex)
            let position = size * (phaseCycles - Math.floor(phaseCycles))
            for (let index = 0, count = output.length; index < count; index++) {
                if (position >= size) {
                    position -= size
                }
                const entryIndex = position | 0
                const entry = wavetable[entryIndex]
                const slope = wavetable[entryIndex + 1] - entry
                output[index] =
                    amplitude * (entry + slope * (position - entryIndex))
                position += step
            }
        },
    }
}

function createSweepClip(
    { tone, startPhaseCycles }: ScheduledTone,
    amplitude: number,
): AudioClip {
    const sampleCount = Math.round(tone.sweepSec * SAMPLE_RATE_HZ)
    return {
        sampleCount,
        readSamples(startSampleIndex, output) {
            // The phase steps of a logarithmic sweep form a geometric sequence.
            const stepRatio =
                getSweepFrequencyHz(tone, 1 / SAMPLE_RATE_HZ) /
                tone.sweepStartHz
            let step =
                2 *
                Math.PI *
                getCycleCount(tone, 1) *
                stepRatio ** startSampleIndex
            const phaseCycles =
                startPhaseCycles + getCycleCount(tone, startSampleIndex)
            let phase = 2 * Math.PI * (phaseCycles % 1)
            const count = Math.min(
                output.length,
                sampleCount - startSampleIndex,
            )
            const { sin } = Math
            output.fill(0)
            for (let index = 0; index < count; index++) {
                output[index] = amplitude * sin(phase)
                phase += step
                step *= stepRatio
            }
        },
    }
}
