import { BIN_COUNT, FFT_SIZE, HOP_SIZE } from '@tonefall/utils/audio-constants'
import FFT from 'fft.js'

import { createHannWindow } from './windows'

const HANN_WINDOW = createHannWindow(FFT_SIZE)
/** Converts the squared magnitude of a sine's bin to the sine's mean square. */
const SINE_POWER_SCALE = 2 / (FFT_SIZE / 2) ** 2

/** Power spectra of Hann-windowed frames that overlap by 50%. */
export class SpectrumAnalyzer {
    private readonly fft = new FFT(FFT_SIZE)
    private readonly previousHop = new Float32Array(HOP_SIZE)
    private readonly frame = new Float64Array(FFT_SIZE)
    private readonly spectrum = this.fft.createComplexArray()
    private readonly binPowers = new Float32Array(BIN_COUNT)

    /**
     * Analyzes the previous hop (zeros at first) followed by `hop`. A sine
     * reads its mean square times `powerScale`. The next call reuses the result.
     */
    analyzeHop(hop: Float32Array, powerScale: number = 1): Float32Array {
        const { previousHop, frame, spectrum, binPowers } = this
        const hannWindow = HANN_WINDOW
        const hopSize = hop.length
        for (let index = 0; index < hopSize; index++) {
            const weight = hannWindow[index]
            frame[index] = previousHop[index] * weight
            frame[index + hopSize] = hop[index] * (1 - weight)
        }
        previousHop.set(hop)

        this.fft.realTransform(spectrum, frame)

        const scale = SINE_POWER_SCALE * powerScale
        const binCount = binPowers.length
        for (let bin = 0; bin < binCount; bin++) {
            const real = spectrum[2 * bin]
            const imaginary = spectrum[2 * bin + 1]
            binPowers[bin] = (real * real + imaginary * imaginary) * scale
        }
        return binPowers
    }
}
