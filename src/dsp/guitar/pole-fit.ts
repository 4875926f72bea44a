// The unwindowed DFT of a decaying sinusoid is r / (bin − pole) near its frequency, with a complex
// residue r and pole = frequency + i·damping. Fitting such terms separates sinusoids that lie within
// one bin of each other. Complex vectors are interleaved: [real, imaginary, real, ...].

import { multiplyVectors } from '@tonefall/dsp/multiply-vectors'
import { maxIndex, range } from 'd3-array'

import { type Complex, solveLeastSquares } from './least-squares'

const MAX_POLE_COUNT = 4
const MAX_ITERATION_COUNT = 8
const MAX_STEP_BINS = 0.4
const CONVERGED_STEP_BINS = 0.02
/** Keeps the pole of a steady sinusoid off the bins, where its term is infinite. */
const MIN_DAMPING_BINS = 0.002
/** The damping of a typical guitar partial. */
const INITIAL_DAMPING_BINS = 0.4
/** A further pole is kept when it reduces the residual energy to this share. */
const MAX_RESIDUAL_SHARE = 0.4
/** No pole is added once the residual is 45 dB below the bins. */
const NEGLIGIBLE_ENERGY_SHARE = 3e-5
/**
 * Two poles can cancel each other to imitate one sinusoid whose decay is not exponential. Their
 * energies then exceed that of the bins by more than this ratio.
 */
const MAX_ENERGY_RATIO = 8

interface Pole {
    bin: number
    dampingBins: number
}

export interface DampedSinusoid extends Pole {
    /** The DFT of this sinusoid alone, at the fitted bins. */
    values: number[]
}

const ONE: Complex = { real: 1, imaginary: 0 }

function measureEnergy(values: number[]): number {
    return multiplyVectors(values, values)
}

/** Returns `residue / (bin − pole)` for each bin. */
function createTerm(
    pole: Pole,
    binCount: number,
    { real, imaginary } = ONE,
): number[] {
    const term = []
    for (let bin = 0; bin < binCount; bin++) {
        const distance = bin - pole.bin
        const norm = distance * distance + pole.dampingBins * pole.dampingBins
        const x = distance / norm
        const y = pole.dampingBins / norm
        term.push(real * x - imaginary * y, real * y + imaginary * x)
    }
    return term
}

/** The derivative of a term by its pole is the term's square. */
function differentiateTerm(term: number[]): number[] {
    const derivative = []
    for (let index = 0; index < term.length; index += 2) {
        const x = term[index]
        const y = term[index + 1]
        derivative.push(x * x - y * y, 2 * x * y)
    }
    return derivative
}

/** One Gauss–Newton step: the pole moves by the coefficient of the derivative over the residue. */
function movePole(pole: Pole, residue: Complex, slope: Complex): Pole {
    const norm = residue.real ** 2 + residue.imaginary ** 2
    const binStep =
        (slope.real * residue.real + slope.imaginary * residue.imaginary) / norm
    const dampingStep =
        (slope.imaginary * residue.real - slope.real * residue.imaginary) / norm
    const scale = Math.min(1, MAX_STEP_BINS / Math.hypot(binStep, dampingStep))
    return {
        bin: pole.bin + scale * binStep,
        dampingBins: Math.max(
            MIN_DAMPING_BINS,
            pole.dampingBins + scale * dampingStep,
        ),
    }
}

/** Iterates from `initialPoles`. A constant column absorbs the leakage of distant sinusoids. */
function fitPoles(
    initialPoles: Pole[],
    values: number[],
): { sinusoids: DampedSinusoid[]; residual: number[] } {
    const binCount = values.length / 2
    const constant = values.map((_, index) => 1 - (index % 2))
    let poles = initialPoles
    let terms = poles.map(pole => createTerm(pole, binCount))
    let isConverged = poles.length === 0
    for (
        let iteration = 0;
        iteration < MAX_ITERATION_COUNT && !isConverged;
        iteration++
    ) {
        const columns = terms.concat(terms.map(differentiateTerm), [constant])
        const { coefficients } = solveLeastSquares(columns, values)
        const previous = poles
        poles = previous.map((pole, index) =>
            movePole(
                pole,
                coefficients[index],
                coefficients[previous.length + index],
            ),
        )
        terms = poles.map(pole => createTerm(pole, binCount))
        isConverged = poles.every(
            ({ bin, dampingBins }, index) =>
                Math.hypot(
                    bin - previous[index].bin,
                    dampingBins - previous[index].dampingBins,
                ) < CONVERGED_STEP_BINS,
        )
    }

    const { coefficients, residual } = solveLeastSquares(
        terms.concat([constant]),
        values,
    )
    const sinusoids = poles.map((pole, index) => ({
        ...pole,
        values: createTerm(pole, binCount, coefficients[index]),
    }))
    return { sinusoids, residual }
}

function findStrongestBin(values: number[]): number {
    return maxIndex(range(values.length / 2), bin =>
        Math.hypot(values[2 * bin], values[2 * bin + 1]),
    )
}

/**
 * Decomposes consecutive bins of an unwindowed DFT into decaying sinusoids. Poles are added where
 * the residual is largest, until it is within `noisePower` per bin or stops falling.
 */
export function fitDampedSinusoids(
    values: number[],
    noisePower: number,
): DampedSinusoid[] {
    const energy = measureEnergy(values)
    const targetEnergy = Math.max(
        (noisePower * values.length) / 2,
        NEGLIGIBLE_ENERGY_SHARE * energy,
    )
    let plausibleSinusoids: DampedSinusoid[] = []
    let fit = fitPoles([], values)
    while (
        fit.sinusoids.length < MAX_POLE_COUNT &&
        measureEnergy(fit.residual) > targetEnergy
    ) {
        const addedPole = {
            bin: findStrongestBin(fit.residual),
            dampingBins: INITIAL_DAMPING_BINS,
        }
        const nextFit = fitPoles([...fit.sinusoids, addedPole], values)
        const residualShare =
            measureEnergy(nextFit.residual) / measureEnergy(fit.residual)
        if (fit.sinusoids.length > 0 && residualShare > MAX_RESIDUAL_SHARE) {
            break
        }
        fit = nextFit
        if (
            fit.sinusoids.every(
                sinusoid =>
                    measureEnergy(sinusoid.values) < MAX_ENERGY_RATIO * energy,
            )
        ) {
            plausibleSinusoids = fit.sinusoids
        }
    }
    return plausibleSinusoids
}
