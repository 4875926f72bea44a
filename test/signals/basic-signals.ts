import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

export interface SignalOptions {
    durationSec: number
    rms?: number
    sampleRateHz?: number
}

export function createSine(
    frequencyHz: number,
    { durationSec, rms = 0.1, sampleRateHz = SAMPLE_RATE_HZ }: SignalOptions,
): Float32Array {
    const phaseStep = (2 * Math.PI * frequencyHz) / sampleRateHz
    return new Float32Array(Math.round(durationSec * sampleRateHz)).map(
        (_, index) => rms * Math.SQRT2 * Math.sin(phaseStep * index),
    )
}

/** Returns a seeded generator of uniform values in (0, 1): the Park–Miller recurrence. */
export function createRandom(seed: number): () => number {
    const modulus = 2147483647
    let state = (seed * 1103515245 + 12345) % modulus
    return () => {
        state = (state * 48271) % modulus
        return state / modulus
    }
}

/** Gaussian white noise by the Box–Muller transform. */
export function createWhiteNoise(
    seed: number,
    { durationSec, rms = 0.1, sampleRateHz = SAMPLE_RATE_HZ }: SignalOptions,
): Float32Array {
    const getRandom = createRandom(seed)
    return new Float32Array(Math.round(durationSec * sampleRateHz)).map(
        () =>
            rms *
            Math.sqrt(-2 * Math.log(getRandom())) *
            Math.cos(2 * Math.PI * getRandom()),
    )
}

/** The result is as long as the longest signal. */
export function mixSignals(...signals: Float32Array[]): Float32Array {
    const mix = new Float32Array(
        Math.max(...signals.map(({ length }) => length)),
    )
    for (const signal of signals) {
        signal.forEach((sample, index) => (mix[index] += sample))
    }
    return mix
}

export function concatenateSignals(...signals: Float32Array[]): Float32Array {
    const result = new Float32Array(
        signals.reduce((sum, { length }) => sum + length, 0),
    )
    let offset = 0
    for (const signal of signals) {
        result.set(signal, offset)
        offset += signal.length
    }
    return result
}

export function scaleSignal(
    signal: Float32Array,
    gainDb: number,
): Float32Array {
    const gain = 10 ** (gainDb / 20)
    return signal.map(sample => sample * gain)
}

export function measureRms(signal: Float32Array): number {
    return Math.sqrt(
        signal.reduce((sum, sample) => sum + sample * sample, 0) /
            signal.length,
    )
}
