import type { Biquad } from './biquad-cascade'

interface BandPassSpecification {
    /** The -3 dB frequencies. */
    lowerEdgeHz: number
    upperEdgeHz: number
    sampleRateHz: number
    /** Order of the low-pass prototype, which equals the number of sections. */
    order: number
}

/**
 * Designs a Butterworth band-pass by the bilinear transform with prewarped
 * edges. Every section has the numerator b0·(1 − z⁻²).
 */
export function designButterworthBandPass({
    lowerEdgeHz,
    upperEdgeHz,
    sampleRateHz,
    order,
}: BandPassSpecification): Biquad[] {
    const nyquistHz = sampleRateHz / 2
    if (lowerEdgeHz <= 0 || upperEdgeHz <= lowerEdgeHz) {
        throw new RangeError(
            `lowerEdgeHz (${lowerEdgeHz}) must lie between 0 and upperEdgeHz (${upperEdgeHz})`,
        )
    }
    if (upperEdgeHz >= nyquistHz) {
        throw new RangeError(
            `upperEdgeHz (${upperEdgeHz}) must be below ${nyquistHz}`,
        )
    }
    const lowerEdge = Math.tan((Math.PI * lowerEdgeHz) / sampleRateHz)
    const upperEdge = Math.tan((Math.PI * upperEdgeHz) / sampleRateHz)
    const bandwidth = upperEdge - lowerEdge
    const centerSquared = lowerEdge * upperEdge

    const sections: Biquad[] = []
    for (let pair = 0; pair < Math.floor(order / 2); pair++) {
        // The prototype pole p maps to the roots of s² − p·bandwidth·s + center².
        const angle = (Math.PI * (2 * pair + 1)) / (2 * order)
        const meanReal = (-Math.sin(angle) * bandwidth) / 2
        const meanImaginary = (Math.cos(angle) * bandwidth) / 2
        const [rootReal, rootImaginary] = getComplexSquareRoot(
            meanReal ** 2 - meanImaginary ** 2 - centerSquared,
            2 * meanReal * meanImaginary,
        )
        for (const sign of [1, -1]) {
            const real = meanReal + sign * rootReal
            const imaginary = meanImaginary + sign * rootImaginary
            sections.push(
                createSection(bandwidth, -2 * real, real ** 2 + imaginary ** 2),
            )
        }
    }
    if (order % 2 === 1) {
        sections.push(createSection(bandwidth, bandwidth, centerSquared))
    }
    return sections
}

function getComplexSquareRoot(
    real: number,
    imaginary: number,
): [number, number] {
    const magnitude = Math.sqrt(Math.hypot(real, imaginary))
    const angle = Math.atan2(imaginary, real) / 2
    return [magnitude * Math.cos(angle), magnitude * Math.sin(angle)]
}

/** The bilinear transform of gain·s / (s² + linearTerm·s + constantTerm). */
function createSection(
    gain: number,
    linearTerm: number,
    constantTerm: number,
): Biquad {
    const a0 = 1 + linearTerm + constantTerm
    return {
        b0: gain / a0,
        b1: 0,
        b2: -gain / a0,
        a1: (2 * (constantTerm - 1)) / a0,
        a2: (1 - linearTerm + constantTerm) / a0,
    }
}
