import type { FrequencyWeighting } from '@tonefall/types/analyzer'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

import type { Biquad } from './biquad-cascade'
import { convertDbToPower } from './decibels'

/** 1.33 ms: the greatest common divisor of a hop and an SPL sample. */
export const SEGMENT_SIZE = 64

interface WeightingDesign {
    /** Four first-order high-pass stages. A stage at 0 Hz passes every frequency. */
    highPassPolesHz: [number, number, number, number]
    lowPass: Biquad
    /** Makes the response 0 dB at 1 kHz. */
    normalizationDb: number
}

/**
 * The double pole at 12,194 Hz, fitted by least squares to within 0.07 dB up
 * to 20 kHz. Its bilinear transform would be 6 dB low at 16 kHz.
 */
const FITTED_LOW_PASS: Biquad = {
    b0: 0.50043144,
    b1: -0.0269132637,
    b2: -0.0776553644,
    a1: -0.745312891,
    a2: 0.141242306,
}

/** The poles of A and C are those of IEC 61672-1. Z only rejects DC. */
const DESIGNS: Record<FrequencyWeighting, WeightingDesign> = {
    A: {
        highPassPolesHz: [20.599, 20.599, 107.653, 737.862],
        lowPass: FITTED_LOW_PASS,
        normalizationDb: 2.0,
    },
    C: {
        highPassPolesHz: [20.599, 20.599, 0, 0],
        lowPass: FITTED_LOW_PASS,
        normalizationDb: 0.062,
    },
    Z: {
        highPassPolesHz: [1, 0, 0, 0],
        lowPass: { b0: 1, b1: 0, b2: 0, a1: 0, a2: 0 },
        normalizationDb: 0,
    },
}

/** A frequency weighting at 48 kHz, with the squaring that follows it in the same loop. */
export class WeightingFilter {
    private readonly poles: number[]
    private readonly lowPass: Biquad
    private readonly powerScale: number
    private state: number[] | null = null

    constructor(weighting: FrequencyWeighting) {
        const { highPassPolesHz, lowPass, normalizationDb } = DESIGNS[weighting]
        // The bilinear transform of a stage is (1 + pole)/2 · (1 − z⁻¹) / (1 − pole·z⁻¹).
        this.poles = highPassPolesHz.map(poleHz => {
            const halfAngle = (Math.PI * poleHz) / SAMPLE_RATE_HZ
            return (1 - halfAngle) / (1 + halfAngle)
        })
        const gain = this.poles.reduce(
            (product, pole) => (product * (1 + pole)) / 2,
            1,
        )
        this.lowPass = lowPass
        this.powerScale = gain * gain * convertDbToPower(normalizationDb)
    }

    /** Writes the weighted mean square of each `SEGMENT_SIZE` samples to `meanSquares`. */
    measureSegments(samples: Float32Array, meanSquares: Float64Array): void {
        const [pole1, pole2, pole3, pole4] = this.poles
        const { b0, b1, b2, a1, a2 } = this.lowPass
        const scale = this.powerScale / SEGMENT_SIZE
        // Starting from the first sample keeps a DC offset from acting as a step.
        let [input, stage1, stage2, stage3, stage4, delay1, delay2] = this
            .state ?? [samples[0], 0, 0, 0, 0, 0, 0]

        for (let segment = 0; segment < meanSquares.length; segment++) {
            const endIndex = (segment + 1) * SEGMENT_SIZE
            let energy = 0
            for (
                let index = segment * SEGMENT_SIZE;
                index < endIndex;
                index++
            ) {
                const sample = samples[index]
                const next1 = sample - input + pole1 * stage1
                const next2 = next1 - stage1 + pole2 * stage2
                const next3 = next2 - stage2 + pole3 * stage3
                stage4 = next3 - stage3 + pole4 * stage4
                input = sample
                stage1 = next1
                stage2 = next2
                stage3 = next3
                const output = b0 * stage4 + delay1
                delay1 = b1 * stage4 - a1 * output + delay2
                delay2 = b2 * stage4 - a2 * output
                energy += output * output
            }
            meanSquares[segment] = energy * scale
        }
        this.state = [input, stage1, stage2, stage3, stage4, delay1, delay2]
    }
}
