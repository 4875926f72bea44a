import { createRoomTestClip } from '@tonefall/dsp/room-test/sweep'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import FFT from 'fft.js'

import { createWhiteNoise, measureRms } from './basic-signals'

/** One cycle of the 50 Hz spacing of a modal room's resonances. */
const MODAL_PERIOD_SAMPLE_COUNT = SAMPLE_RATE_HZ / 50

interface RoomOptions {
    seed: number
    reverberationTimeSec: number
    /** Energy of the direct sound relative to the reverberation. */
    directToReverberantDb?: number
    /**
     * `diffuse` is Gaussian noise, whose own T20 scatters around the nominal time
     * as a real room's does. `modal` has evenly spaced resonances that decay smoothly.
     */
    field?: 'diffuse' | 'modal'
}

/** A direct impulse and an exponentially decaying tail, with a total gain of −10 dB. */
export function createRoomImpulseResponse({
    seed,
    reverberationTimeSec,
    directToReverberantDb = -5,
    field = 'diffuse',
}: RoomOptions): Float32Array {
    const noise = createWhiteNoise(seed, {
        durationSec: 1.5 * reverberationTimeSec,
    })
    const period = field === 'modal' ? MODAL_PERIOD_SAMPLE_COUNT : noise.length
    const response = noise.map(
        (_, index) =>
            noise[index % period] *
            10 ** ((-3 * index) / (reverberationTimeSec * SAMPLE_RATE_HZ)),
    )
    const measureNorm = (): number =>
        measureRms(response) * Math.sqrt(response.length)
    response[0] = measureNorm() * 10 ** (directToReverberantDb / 20)
    const gain = Math.sqrt(0.1) / measureNorm()
    return response.map(sample => sample * gain)
}

const CONVOLUTION_SIZE = 2 ** 19
let sweepTransform: { fft: FFT; spectrum: Float64Array } | undefined

function transformSignal(fft: FFT, signal: Float32Array): Float64Array {
    const input = new Float32Array(fft.size)
    input.set(signal)
    const spectrum = new Float64Array(2 * fft.size)
    fft.realTransform(spectrum, input)
    return spectrum
}

function transformSweep(): { fft: FFT; spectrum: Float64Array } {
    const fft = new FFT(CONVOLUTION_SIZE)
    const sweep = new Float32Array(CONVOLUTION_SIZE)
    createRoomTestClip().readSamples(0, sweep)
    return { fft, spectrum: transformSignal(fft, sweep) }
}

/** What a microphone records from the moment the room test starts playing; 10.9 s long. */
export function simulateRoomCapture(
    impulseResponse: Float32Array,
    { latencySec = 0, noiseRms = 0, noiseSeed = 1000 } = {},
): Float32Array {
    sweepTransform ??= transformSweep()
    const { fft, spectrum: sweep } = sweepTransform
    const product = transformSignal(fft, impulseResponse)
    for (let index = 0; index <= CONVOLUTION_SIZE; index += 2) {
        const real = product[index]
        const imaginary = product[index + 1]
        product[index] = real * sweep[index] - imaginary * sweep[index + 1]
        product[index + 1] = real * sweep[index + 1] + imaginary * sweep[index]
    }
    fft.completeSpectrum(product)
    const convolution = new Float64Array(2 * CONVOLUTION_SIZE)
    fft.inverseTransform(convolution, product)

    const capture = createWhiteNoise(noiseSeed, {
        durationSec: CONVOLUTION_SIZE / SAMPLE_RATE_HZ,
        rms: noiseRms,
    })
    const latencySampleCount = Math.round(latencySec * SAMPLE_RATE_HZ)
    for (let index = latencySampleCount; index < capture.length; index++) {
        capture[index] += convolution[2 * (index - latencySampleCount)]
    }
    return capture
}
