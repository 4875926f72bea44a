/**
 * An order-8 elliptic low-pass: within ±0.015 dB up to 0.15 of the input rate
 * (7.2 kHz at 48 kHz), and 73 dB down from 0.2 (9.5 kHz). Each row is
 * [b1, a1, a2] of a section with b0 = b2 = 1. The coefficients are those of
 * `scipy.signal.ellip(8, 0.03, 73, 7200, fs=48000, output='sos')`.
 */
const SECTIONS = [
    [1.60912306966, -1.17409543536, 0.376277954064],
    [0.231105311865, -1.12199639319, 0.547223278671],
    [-0.431682393917, -1.07424980627, 0.75364112551],
    [-0.653796290803, -1.07675260639, 0.92301258572],
]
/** The sections' common gain, which centres the ripple on 0 dB. */
const GAIN = 0.00290249547948

/** Low-pass filters a stream and keeps every `factor`-th sample. */
export class Decimator {
    private readonly factor: number
    private readonly output: Float32Array
    private state = [0, 0, 0, 0, 0, 0, 0, 0]
    private nextOutputIndex = 0

    constructor(factor: 2 | 3, maxInputLength: number) {
        this.factor = factor
        this.output = new Float32Array(Math.ceil(maxInputLength / factor))
    }

    /** The next call reuses the result's buffer. */
    decimate(samples: Float32Array): Float32Array {
        // The four sections share one loop, because array accesses dominate on Hermes.
        const [b11, a11, a12] = SECTIONS[0]
        const [b21, a21, a22] = SECTIONS[1]
        const [b31, a31, a32] = SECTIONS[2]
        const [b41, a41, a42] = SECTIONS[3]
        let [s11, s12, s21, s22, s31, s32, s41, s42] = this.state
        const { factor, output } = this
        const gain = GAIN
        const sampleCount = samples.length
        let nextOutputIndex = this.nextOutputIndex
        let outputCount = 0

        for (let index = 0; index < sampleCount; index++) {
            const input = samples[index]
            const output1 = input + s11
            s11 = b11 * input - a11 * output1 + s12
            s12 = input - a12 * output1
            const output2 = output1 + s21
            s21 = b21 * output1 - a21 * output2 + s22
            s22 = output1 - a22 * output2
            const output3 = output2 + s31
            s31 = b31 * output2 - a31 * output3 + s32
            s32 = output2 - a32 * output3
            const output4 = output3 + s41
            s41 = b41 * output3 - a41 * output4 + s42
            s42 = output3 - a42 * output4
            if (index === nextOutputIndex) {
                output[outputCount++] = gain * output4
                nextOutputIndex += factor
            }
        }
        this.state = [s11, s12, s21, s22, s31, s32, s41, s42]
        this.nextOutputIndex = nextOutputIndex - sampleCount
        return output.subarray(0, outputCount)
    }
}
