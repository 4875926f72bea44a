import { limitSamples } from './output-shaping'

/** Fills `output` with the next samples. */
export type NoiseGenerator = (output: Float32Array) => void

const INT32_TO_UNIT_SCALE = 2 ** -31
/** 2³² divided by the golden ratio: spreads neighbouring seeds over the state space. */
const SEED_MULTIPLIER = 0x9e3779b9

/** RMS of the pink filter's output for uniform input within ±1. */
const PINK_FILTER_RMS = 1.7625
/** Fewer than one sample in 100,000 exceeds this multiple of the RMS and is limited. */
const PINK_CREST_FACTOR = 4.5

/** Uniform noise within ±`amplitude`, from Marsaglia's xorshift32. */
export function createWhiteNoiseGenerator(
    seed: number,
    amplitude: number,
): NoiseGenerator {
    const scale = amplitude * INT32_TO_UNIT_SCALE
    let savedState = Math.imul(seed, SEED_MULTIPLIER) | 1
    return output => {
        let state = savedState
        for (let index = 0, count = output.length; index < count; index++) {
            state ^= state << 13
            state ^= state >>> 17
            state ^= state << 5
            output[index] = state * scale
        }
        savedState = state
    }
}

/**
 * 1/f noise within ±`amplitude`: white noise through Paul Kellet's parallel bank
 * of six one-pole filters.
 */
export function createPinkNoiseGenerator(
    seed: number,
    amplitude: number,
): NoiseGenerator {
    const generateWhiteNoise = createWhiteNoiseGenerator(seed, 1)
    const gain = amplitude / (PINK_FILTER_RMS * PINK_CREST_FACTOR)
    const savedState = new Float64Array(7)
    return output => {
        generateWhiteNoise(output)
        let [pole0, pole1, pole2, pole3, pole4, pole5, delayed] = savedState
        for (let index = 0, count = output.length; index < count; index++) {
            const white = output[index]
            pole0 = 0.99886 * pole0 + 0.0555179 * white
            pole1 = 0.99332 * pole1 + 0.0750759 * white
            pole2 = 0.969 * pole2 + 0.153852 * white
            pole3 = 0.8665 * pole3 + 0.3104856 * white
            pole4 = 0.55 * pole4 + 0.5329522 * white
            pole5 = -0.7616 * pole5 - 0.016898 * white
            const poleSum = pole0 + pole1 + pole2 + pole3 + pole4 + pole5
            output[index] = gain * (poleSum + delayed + 0.5362 * white)
            delayed = 0.115926 * white
        }
        savedState.set([pole0, pole1, pole2, pole3, pole4, pole5, delayed])
        limitSamples(output, amplitude)
    }
}
