import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

import { getSinc } from './windows'

/** Zero crossings on each side of the sinc kernel. */
const ZERO_CROSSING_COUNT = 20
/** A multiple of the phase count of every common rate, so that those are exact. */
const PHASE_COUNT = 1920

/** Converts a stream of any rate to 48 kHz with a Blackman-windowed sinc, without delay. */
export class Resampler {
    private readonly inputRateHz: number
    /** Cut-off relative to the input's Nyquist frequency. */
    private readonly cutoff: number
    private readonly tapCount: number
    /** Created on first use: 44.1 kHz needs only 160 of the phases. */
    private readonly kernels = new Map<number, Float64Array>()
    private readonly history: Float32Array
    private readonly output: Float32Array
    private historyLength: number
    /** The next output's first tap within `history`, in 1/48,000 of a sample. */
    private position = 0

    constructor(inputRateHz: number, maxInputLength: number) {
        this.inputRateHz = Math.round(inputRateHz)
        this.cutoff = Math.min(1, SAMPLE_RATE_HZ / inputRateHz)
        this.tapCount = 2 * Math.ceil(ZERO_CROSSING_COUNT / this.cutoff)
        this.history = new Float32Array(this.tapCount + maxInputLength)
        this.historyLength = this.tapCount / 2 - 1
        this.output = new Float32Array(
            Math.ceil((maxInputLength * SAMPLE_RATE_HZ) / this.inputRateHz),
        )
    }

    /** The next call reuses the result's buffer. */
    resample(samples: Float32Array): Float32Array {
        const { history, output, tapCount } = this
        const outputRateHz = SAMPLE_RATE_HZ
        const phasesPerPosition = PHASE_COUNT / outputRateHz
        history.set(samples, this.historyLength)
        this.historyLength += samples.length

        const endPosition = (this.historyLength - tapCount + 1) * outputRateHz
        let outputCount = 0
        while (this.position < endPosition) {
            const firstIndex = Math.floor(this.position / outputRateHz)
            const kernel = this.getKernel(
                Math.round(
                    phasesPerPosition *
                        (this.position - firstIndex * outputRateHz),
                ),
            )
            let sum = 0
            for (let tap = 0; tap < tapCount; tap++) {
                sum += kernel[tap] * history[firstIndex + tap]
            }
            output[outputCount++] = sum
            this.position += this.inputRateHz
        }
        const consumedCount = Math.floor(this.position / SAMPLE_RATE_HZ)
        history.copyWithin(0, consumedCount, this.historyLength)
        this.historyLength -= consumedCount
        this.position -= consumedCount * SAMPLE_RATE_HZ
        return output.subarray(0, outputCount)
    }

    private getKernel(phase: number): Float64Array {
        let kernel = this.kernels.get(phase)
        if (!kernel) {
            kernel = this.createKernel(phase / PHASE_COUNT)
            this.kernels.set(phase, kernel)
        }
        return kernel
    }

    /** The taps for an output that lies `fraction` of a sample after an input sample. */
    private createKernel(fraction: number): Float64Array {
        const halfWidth = this.tapCount / 2
        const kernel = new Float64Array(this.tapCount).map((_, tap) => {
            const distance = tap - (halfWidth - 1) - fraction
            const windowAngle = (Math.PI * distance) / halfWidth
            return (
                getSinc(this.cutoff * distance) *
                (0.42 +
                    0.5 * Math.cos(windowAngle) +
                    0.08 * Math.cos(2 * windowAngle))
            )
        })
        const dcGain = kernel.reduce((sum, weight) => sum + weight)
        return kernel.map(weight => weight / dcGain)
    }
}
