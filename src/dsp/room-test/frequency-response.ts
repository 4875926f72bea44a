import { convertPowerToDb } from '@tonefall/dsp/decibels'
import { applyTaper } from '@tonefall/dsp/windows'
import type { RoomTestResult } from '@tonefall/models/room-test'
import {
    ONE_PASCAL_LEVEL_DB,
    SAMPLE_RATE_HZ,
} from '@tonefall/utils/audio-constants'
import { clamp } from '@tonefall/utils/clamp'
import { range } from 'd3-array'
import FFT from 'fft.js'

import { SWEEP_AMPLITUDE } from './sweep'

/** 1.4 s, in which a reverberation time of 4 s delivers 99% of its energy. */
const MAX_WINDOW_SAMPLE_COUNT = 65536
const MIN_WINDOW_SAMPLE_COUNT = 0.3 * SAMPLE_RATE_HZ
const NOISE_SAMPLE_COUNT = SAMPLE_RATE_HZ
const TAPER_SAMPLE_COUNT = 0.04 * SAMPLE_RATE_HZ
const BAND_EDGE_RATIO = 2 ** (1 / 12)
/** 13 dB. */
const MIN_SIGNAL_TO_NOISE_RATIO = 20

/** Sixth-octave centres from 39 Hz to 16 kHz, inside the sweep's fades. */
const RESPONSE_FREQUENCIES_HZ = range(-28, 25).map(
    sixthIndex => 1000 * 2 ** (sixthIndex / 6),
)

/** The mean squared spectral magnitude of a tapered `segment` in each sixth-octave band. */
function measureBandPowers(fft: FFT, segment: Float32Array): number[] {
    const input = new Float32Array(fft.size)
    input.set(segment)
    applyTaper(
        input.subarray(0, segment.length),
        TAPER_SAMPLE_COUNT,
        TAPER_SAMPLE_COUNT,
    )
    const spectrum = new Float64Array(2 * input.length)
    fft.realTransform(spectrum, input)

    const binWidthHz = SAMPLE_RATE_HZ / input.length
    return RESPONSE_FREQUENCIES_HZ.map(frequencyHz => {
        // Bin k spans k to k + 1 on this axis; the edge bins count in part.
        const start = frequencyHz / BAND_EDGE_RATIO / binWidthHz + 0.5
        const end = (frequencyHz * BAND_EDGE_RATIO) / binWidthHz + 0.5
        let sum = 0
        for (let bin = Math.floor(start); bin < end; bin++) {
            const overlap = Math.min(end, bin + 1) - Math.max(start, bin)
            const real = spectrum[2 * bin]
            const imaginary = spectrum[2 * bin + 1]
            sum += overlap * (real * real + imaginary * imaginary)
        }
        return sum / (end - start)
    })
}

/**
 * The level that the sweep reached in each band, from the first `decayEndSec`
 * of `impulseResponse`, less the noise that its last second shows.
 */
export function measureFrequencyResponse(
    impulseResponse: Float32Array,
    decayEndSec: number,
): RoomTestResult['response'] {
    const windowSampleCount = clamp(
        Math.round(decayEndSec * SAMPLE_RATE_HZ) + TAPER_SAMPLE_COUNT,
        MIN_WINDOW_SAMPLE_COUNT,
        MAX_WINDOW_SAMPLE_COUNT,
    )
    const fft = new FFT(MAX_WINDOW_SAMPLE_COUNT)
    const bandPowers = measureBandPowers(
        fft,
        impulseResponse.subarray(0, windowSampleCount),
    )
    const noisePowers = measureBandPowers(
        fft,
        impulseResponse.subarray(-NOISE_SAMPLE_COUNT),
    )
    const sweepPower = SWEEP_AMPLITUDE ** 2 / 2
    return RESPONSE_FREQUENCIES_HZ.map((frequencyHz, index) => {
        const noisePower =
            (noisePowers[index] * windowSampleCount) / NOISE_SAMPLE_COUNT
        const signalPower = bandPowers[index] - noisePower
        const levelDb =
            signalPower > MIN_SIGNAL_TO_NOISE_RATIO * noisePower
                ? ONE_PASCAL_LEVEL_DB +
                  convertPowerToDb(signalPower * sweepPower)
                : null
        return { frequencyHz, levelDb }
    })
}
