import { clamp } from '@tonefall/utils/clamp'
import { mean } from 'd3-array'

/** The time resolution of a power envelope. */
export const ENVELOPE_STEP_SEC = 0.001

/** The envelope's final 0.5 s estimate the noise. */
const NOISE_STEP_COUNT = 500
const SMOOTHING_STEP_COUNT = 100
const SEARCH_STEP_COUNT = 10
/** ISO 3382: T20 spans −5 to −25 dB. */
const RANGE_START_RATIO = 10 ** (-5 / 10)
const RANGE_SPAN_RATIO = 10 ** (-20 / 10)
/** What follows the direct sound more than 45 dB below it is the measurement's own residue. */
const MIN_REVERBERANT_ENERGY_RATIO = 10 ** (-45 / 10)
/** A power decay of 60 dB lasts this many time constants. */
const TIME_CONSTANTS_PER_60_DB = Math.log(1e6)

export interface Decay {
    /** Null when the decay range is too small or the decay is not exponential. */
    reverberationTimeSec: number | null
    /** The time from the envelope's start at which the decay meets the noise. */
    endSec: number
}

interface DecayFit {
    /** In envelope steps. */
    timeConstant: number
    /** 1 − r², as in ISO 3382-2. */
    nonlinearity: number
}

/** The end of the first interval from `startIndex` on in which the decay averages no more than `noisePower`. */
function findDecayEndIndex(
    envelope: Float64Array,
    startIndex: number,
    noisePower: number,
): number {
    const lastIndex = envelope.length - NOISE_STEP_COUNT - SMOOTHING_STEP_COUNT
    const thresholdSum = 2 * noisePower * SMOOTHING_STEP_COUNT
    let index = startIndex
    for (; index < lastIndex; index += SEARCH_STEP_COUNT) {
        let sum = 0
        for (let offset = 0; offset < SMOOTHING_STEP_COUNT; offset++) {
            sum += envelope[index + offset]
        }
        if (sum <= thresholdSum) {
            break
        }
    }
    return index + SMOOTHING_STEP_COUNT
}

/** Schroeder's backward integral, less the noise, starting from the energy that the noise hides. */
function integrateBackward(
    envelope: Float64Array,
    noisePower: number,
    hiddenEnergy: number,
): Float64Array {
    const curve = new Float64Array(envelope.length + 1)
    curve[envelope.length] = hiddenEnergy
    for (let index = envelope.length - 1; index >= 0; index--) {
        curve[index] = curve[index + 1] + envelope[index] - noisePower
    }
    return curve
}

/** Fits a decay by least squares to the 20 dB of `curve` below `startEnergy`; null when it has none. */
function fitDecay(curve: Float64Array, startEnergy: number): DecayFit | null {
    const startIndex = curve.findIndex(energy => energy <= startEnergy)
    const endIndex = curve.findIndex(
        energy => energy <= startEnergy * RANGE_SPAN_RATIO,
    )
    if (endIndex - startIndex < 2) {
        return null
    }
    const logEnergies = curve.slice(startIndex, endIndex).map(Math.log)
    const meanIndex = (logEnergies.length - 1) / 2
    const meanLogEnergy = mean(logEnergies) ?? 0
    let indexVariation = 0
    let energyVariation = 0
    let covariation = 0
    logEnergies.forEach((logEnergy, index) => {
        indexVariation += (index - meanIndex) ** 2
        energyVariation += (logEnergy - meanLogEnergy) ** 2
        covariation += (index - meanIndex) * (logEnergy - meanLogEnergy)
    })
    if (covariation >= 0) {
        return null
    }
    return {
        timeConstant: -indexVariation / covariation,
        nonlinearity: 1 - covariation ** 2 / (indexVariation * energyVariation),
    }
}

/**
 * Rejects a fit that ends too near the noise, or that a disturbance has bent. Both
 * limits depend on `independentSampleCount`, the product of bandwidth
 * and time constant, which sets how much a decay fluctuates by itself.
 */
function isReliableFit(
    nonlinearity: number,
    rangeEndToNoiseRatio: number,
    independentSampleCount: number,
): boolean {
    // From 13 dB for a short decay in a narrow band, to 3 dB.
    const minRatio = clamp(30 / Math.sqrt(independentSampleCount), 2, 20)
    const maxNonlinearity = Math.min(0.025 + 0.3 / independentSampleCount, 0.1)
    return rangeEndToNoiseRatio >= minRatio && nonlinearity <= maxNonlinearity
}

/**
 * Measures T20 on the power `envelope` of one band of an impulse response.
 *
 * The fit never starts before `directEndIndex`: a phone's speaker is so close to
 * its microphone that the direct sound alone can span the standard range.
 */
export function measureDecay(
    envelope: Float64Array,
    directEndIndex: number,
    bandwidthHz: number,
): Decay {
    const noisePower = mean(envelope.subarray(-NOISE_STEP_COUNT)) ?? 0
    const endIndex = findDecayEndIndex(envelope, directEndIndex, noisePower)
    const decayEnvelope = envelope.subarray(0, endIndex)
    const endSec = endIndex * ENVELOPE_STEP_SEC
    const unmeasurableDecay = { reverberationTimeSec: null, endSec }

    // The second pass adds the tail that the first pass's decay rate predicts below the noise.
    let timeConstant = 0
    let nonlinearity = 0
    let startEnergy = 0
    for (let pass = 0; pass < 2; pass++) {
        const hiddenEnergy =
            (noisePower * SMOOTHING_STEP_COUNT) /
            Math.expm1(SMOOTHING_STEP_COUNT / timeConstant)
        const curve = integrateBackward(decayEnvelope, noisePower, hiddenEnergy)
        startEnergy = Math.min(
            RANGE_START_RATIO * curve[0],
            curve[directEndIndex],
        )
        const fit =
            startEnergy > MIN_REVERBERANT_ENERGY_RATIO * curve[0]
                ? fitDecay(curve, startEnergy)
                : null
        if (!fit) {
            return unmeasurableDecay
        }
        timeConstant = fit.timeConstant
        nonlinearity = fit.nonlinearity
    }

    const rangeEndPower = (startEnergy * RANGE_SPAN_RATIO) / timeConstant
    const timeConstantSec = timeConstant * ENVELOPE_STEP_SEC
    if (
        !isReliableFit(
            nonlinearity,
            rangeEndPower / noisePower,
            bandwidthHz * timeConstantSec,
        )
    ) {
        return unmeasurableDecay
    }
    return {
        reverberationTimeSec: TIME_CONSTANTS_PER_60_DB * timeConstantSec,
        endSec,
    }
}
