import type { Biquad } from './biquad-cascade'
import { designButterworthBandPass } from './butterworth'

/** Order 3 misses the class 1 mask in the bands next to the Nyquist frequency. */
const ORDER = 4

/** One band of the filter bank, with the squaring that follows it in the same loop. */
export class BandFilter {
    private readonly sections: Biquad[]
    private readonly gain: number
    private state = [0, 0, 0, 0, 0, 0, 0, 0]

    constructor(
        lowerEdgeHz: number,
        upperEdgeHz: number,
        sampleRateHz: number,
    ) {
        this.sections = designButterworthBandPass({
            lowerEdgeHz,
            upperEdgeHz,
            sampleRateHz,
            order: ORDER,
        })
        this.gain = this.sections.reduce((product, { b0 }) => product * b0, 1)
    }

    measureMeanSquare(samples: Float32Array): number {
        // The four sections share one loop, because array accesses dominate on Hermes.
        const { a1: a11, a2: a12 } = this.sections[0]
        const { a1: a21, a2: a22 } = this.sections[1]
        const { a1: a31, a2: a32 } = this.sections[2]
        const { a1: a41, a2: a42 } = this.sections[3]
        let [s11, s12, s21, s22, s31, s32, s41, s42] = this.state
        const sampleCount = samples.length
        let energy = 0

        // Transposed direct form II with the numerator 1 − z⁻² and negated states.
        for (let index = 0; index < sampleCount; index++) {
            const input = samples[index]
            const output1 = input - s11
            s11 = a11 * output1 + s12
            s12 = input + a12 * output1
            const output2 = output1 - s21
            s21 = a21 * output2 + s22
            s22 = output1 + a22 * output2
            const output3 = output2 - s31
            s31 = a31 * output3 + s32
            s32 = output2 + a32 * output3
            const output4 = output3 - s41
            s41 = a41 * output4 + s42
            s42 = output3 + a42 * output4
            energy += output4 * output4
        }
        this.state = [s11, s12, s21, s22, s31, s32, s41, s42]
        return (this.gain * this.gain * energy) / sampleCount
    }
}
