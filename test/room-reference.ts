import { SWEEP_AMPLITUDE } from '@tonefall/dsp/room-test/sweep'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { mean } from 'd3-array'
import FFT from 'fft.js'

const TRANSFORM_SIZE = 2 ** 18
const fft = new FFT(TRANSFORM_SIZE)

function transformResponse(impulseResponse: Float32Array): Float64Array {
    const input = new Float32Array(TRANSFORM_SIZE)
    input.set(impulseResponse)
    const spectrum = new Float64Array(2 * TRANSFORM_SIZE)
    fft.realTransform(spectrum, input)
    return spectrum
}

/** The sweep's level through the noise-free `impulseResponse`, power-averaged over a sixth of an octave. */
export function computeTrueLevelsDb(
    impulseResponse: Float32Array,
    frequenciesHz: number[],
): number[] {
    const spectrum = transformResponse(impulseResponse)
    const getIndex = (frequencyHz: number): number =>
        2 * Math.round((frequencyHz * TRANSFORM_SIZE) / SAMPLE_RATE_HZ)
    return frequenciesHz.map(frequencyHz => {
        const band = spectrum.subarray(
            getIndex(frequencyHz * 2 ** (-1 / 12)),
            getIndex(frequencyHz * 2 ** (1 / 12)),
        )
        const gainPower = 2 * (mean(band, part => part * part) ?? 0)
        return 94 + 10 * Math.log10((gainPower * SWEEP_AMPLITUDE ** 2) / 2)
    })
}
