/** H(z) = (b0 + b1·z⁻¹ + b2·z⁻²) / (1 + a1·z⁻¹ + a2·z⁻²) */
export interface Biquad {
    b0: number
    b1: number
    b2: number
    a1: number
    a2: number
}

/** Any number of sections in transposed direct form II. The state carries over between calls. */
export class BiquadCascade {
    private readonly sections: readonly Biquad[]
    private readonly states: Float64Array

    constructor(sections: readonly Biquad[]) {
        this.sections = sections
        this.states = new Float64Array(2 * sections.length)
    }

    filterInPlace(samples: Float32Array | Float64Array): void {
        const { sections, states } = this
        const sampleCount = samples.length
        for (let section = 0; section < sections.length; section++) {
            const { b0, b1, b2, a1, a2 } = sections[section]
            let state1 = states[2 * section]
            let state2 = states[2 * section + 1]
            for (let index = 0; index < sampleCount; index++) {
                const input = samples[index]
                const output = b0 * input + state1
                state1 = b1 * input - a1 * output + state2
                state2 = b2 * input - a2 * output
                samples[index] = output
            }
            states[2 * section] = state1
            states[2 * section + 1] = state2
        }
    }
}
