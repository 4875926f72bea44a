import { DECIMATED_SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { GUITAR_STRINGS } from '@tonefall/utils/guitar-strings'
import { getNoteFrequencyHz } from '@tonefall/utils/notes'

import {
    concatenateSignals,
    createRandom,
    createWhiteNoise,
    measureRms,
    mixSignals,
} from './basic-signals'

/** Partials above the passband of the 16 kHz stream are left out. */
const MAX_PARTIAL_HZ = 7000

export interface StringToneOptions {
    durationSec: number
    /** Of the partials, the fundamental first. */
    amplitudes: number[]
    /** Of the partials, in nepers per second; 0 when absent. */
    decayRates?: number[]
    /** The stiffness coefficient B: partial n lies at n·√(1 + B·n²). */
    inharmonicity?: number
    /** Selects the phases. */
    seed?: number
    sampleRateHz?: number
}

/** A sum of decaying partials whose first lies at `frequencyHz`. */
export function createStringTone(
    frequencyHz: number,
    {
        durationSec,
        amplitudes,
        decayRates = [],
        inharmonicity = 0,
        seed = 1,
        sampleRateHz = DECIMATED_SAMPLE_RATE_HZ,
    }: StringToneOptions,
): Float32Array {
    const getRandom = createRandom(seed)
    const tone = new Float32Array(Math.round(durationSec * sampleRateHz))
    amplitudes.forEach((amplitude, partialIndex) => {
        const partial = partialIndex + 1
        const partialHz =
            frequencyHz *
            partial *
            Math.sqrt((1 + inharmonicity * partial ** 2) / (1 + inharmonicity))
        if (partialHz > MAX_PARTIAL_HZ) {
            return
        }
        const phase = 2 * Math.PI * getRandom()
        const phaseStep = (2 * Math.PI * partialHz) / sampleRateHz
        const decay = Math.exp(-(decayRates[partialIndex] ?? 0) / sampleRateHz)
        // A damped sinusoid obeys a two-term recurrence, which is much faster than `Math.sin`.
        const coefficient = 2 * decay * Math.cos(phaseStep)
        let previous = (amplitude / decay) * Math.sin(phase - phaseStep)
        let current = amplitude * Math.sin(phase)
        for (let index = 0; index < tone.length; index++) {
            tone[index] += current
            const next = coefficient * current - decay * decay * previous
            previous = current
            current = next
        }
    })
    return tone
}

/** Adds white noise at `snrDb` below the rms of the 16 kHz `signal`. */
export function addNoise(
    signal: Float32Array,
    snrDb: number,
    seed: number,
): Float32Array {
    return mixSignals(
        signal,
        createWhiteNoise(seed, {
            durationSec: signal.length / DECIMATED_SAMPLE_RATE_HZ,
            rms: measureRms(signal) * 10 ** (-snrDb / 20),
            sampleRateHz: DECIMATED_SAMPLE_RATE_HZ,
        }),
    )
}

export function delaySignal(
    signal: Float32Array,
    delaySec: number,
    sampleRateHz = DECIMATED_SAMPLE_RATE_HZ,
): Float32Array {
    const silence = new Float32Array(Math.round(delaySec * sampleRateHz))
    return concatenateSignals(silence, signal)
}

export interface StrumOptions {
    seed: number
    durationSec?: number
    a4Hz?: number
    sampleRateHz?: number
}

/**
 * Six stiff strings, E2 first, with random levels, stiffness, plucking positions and decay rates,
 * struck up to 25 ms apart. A null offset leaves its string out.
 */
export function createStrum(
    offsetsCents: (number | null)[],
    { seed, durationSec = 2.2, a4Hz, sampleRateHz }: StrumOptions,
): Float32Array {
    const getRandom = createRandom(seed)
    const getBetween = (min: number, max: number): number =>
        min + (max - min) * getRandom()
    const intervalSec = getBetween(0, 0.025)
    const partials = Array.from({ length: 18 }, (_, index) => index + 1)

    const strings = offsetsCents.flatMap((offsetCents, stringIndex) => {
        if (offsetCents === null) {
            return []
        }
        const { midiNote } = GUITAR_STRINGS[stringIndex]
        const gain = 0.02 * 10 ** (getBetween(-5, 5) / 20)
        const pluckPosition = getBetween(0.1, 0.22)
        const decayRate = getBetween(0.5, 1.5)
        const delaySec = stringIndex * intervalSec
        const tone = createStringTone(
            getNoteFrequencyHz(midiNote + offsetCents / 100, a4Hz),
            {
                durationSec: durationSec - delaySec,
                amplitudes: partials.map(
                    partial =>
                        (gain *
                            getBetween(0.5, 1.5) *
                            Math.sin(Math.PI * partial * pluckPosition)) /
                        (pluckPosition * partial ** 1.7),
                ),
                decayRates: partials.map(
                    partial =>
                        decayRate *
                        (0.8 + 0.2 * partial) *
                        getBetween(0.7, 1.4),
                ),
                inharmonicity: getBetween(1e-5, 1.5e-4),
                seed: seed + stringIndex,
                sampleRateHz,
            },
        )
        return [delaySignal(tone, delaySec, sampleRateHz)]
    })
    return mixSignals(...strings)
}
