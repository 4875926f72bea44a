import { createHannWindow } from '@tonefall/dsp/windows'

const SEGMENT_SIZE = 1024
const MAX_SHIFT = 1216
export const REFINEMENT_FRAME_SIZE = SEGMENT_SIZE + MAX_SHIFT

/** Keeps the phase advance unambiguous: partial k tolerates a period error of 1 / (16·k). */
const MAX_SHIFT_PERIOD_COUNT = 8
const MAX_PARTIAL_COUNT = 48
/** Partials are added, lowest first, until they hold this share of the signal's power. */
const SUFFICIENT_POWER_SHARE = 0.5
/** Below this share the segments hold different sounds, as at an onset. */
const MIN_POWER_SHARE = 0.25

/** A partial below this share of the signal's power is absent. */
const MIN_PARTIAL_SHARE = 0.001

const HANN_WINDOW = createHannWindow(SEGMENT_SIZE)

/** The Goertzel recurrence: the DFT of `segment` at `phaseStep` radians per sample. */
function transformAt(
    segment: Float32Array,
    phaseStep: number,
): { magnitude: number; phase: number } {
    const coefficient = 2 * Math.cos(phaseStep)
    let current = 0
    let previous = 0
    for (let index = 0; index < SEGMENT_SIZE; index++) {
        const next = segment[index] + coefficient * current - previous
        previous = current
        current = next
    }
    const real = current - previous * Math.cos(phaseStep)
    const imaginary = previous * Math.sin(phaseStep)
    return {
        magnitude: Math.hypot(real, imaginary),
        phase: Math.atan2(imaginary, real),
    }
}

function getGreatestCommonDivisor(a: number, b: number): number {
    return b === 0 ? a : getGreatestCommonDivisor(b, a % b)
}

/** Writes the windowed samples from `startIndex` on into `segment`, and returns their energy. */
function readSegment(
    frame: Float32Array,
    startIndex: number,
    segment: Float32Array,
): number {
    const weights = HANN_WINDOW
    let energy = 0
    for (let index = 0; index < SEGMENT_SIZE; index++) {
        const sample = frame[startIndex + index] * weights[index]
        segment[index] = sample
        energy += sample * sample
    }
    return energy
}

/**
 * Refines a period from the phase advance of the lowest partials between two segments that lie a
 * whole number of periods apart. The upper partials of a stiff string are sharp, and they dominate
 * the position of YIN's dip.
 *
 * A short period falls between integer lags, so YIN may select a multiple of it. Only every second
 * (or third, ...) partial is then present, and the period is divided accordingly.
 */
export class PeriodRefiner {
    private readonly earlySegment = new Float32Array(SEGMENT_SIZE)
    private readonly lateSegment = new Float32Array(SEGMENT_SIZE)

    /** Returns `period` itself when the partials are too weak in either segment. */
    refinePeriod(frame: Float32Array, period: number): number {
        const periodCount = Math.min(
            MAX_SHIFT_PERIOD_COUNT,
            Math.floor(MAX_SHIFT / period),
        )
        const shift = Math.round(periodCount * period)
        const energy = Math.max(
            readSegment(frame, MAX_SHIFT - shift, this.earlySegment),
            readSegment(frame, MAX_SHIFT, this.lateSegment),
        )
        // The squared magnitude of a Hann-windowed sine that holds all of `energy`.
        const totalPower = (energy * SEGMENT_SIZE) / 3
        const partialCount = Math.min(MAX_PARTIAL_COUNT, period / 2)

        let powerSum = 0
        let weightSum = 0
        let weightedErrorSum = 0
        let periodMultiple = 0
        for (let partial = 1; partial <= partialCount; partial++) {
            const phaseStep = (2 * Math.PI * partial) / period
            const late = transformAt(this.lateSegment, phaseStep)
            if (late.magnitude ** 2 < MIN_PARTIAL_SHARE * totalPower) {
                continue
            }
            const early = transformAt(this.earlySegment, phaseStep)
            const expectedAdvance = phaseStep * shift
            const excess = late.phase - early.phase - expectedAdvance
            const wrappedExcess = Math.atan2(Math.sin(excess), Math.cos(excess))
            const power = early.magnitude * late.magnitude
            const weight = power * partial * partial
            powerSum += power
            weightSum += weight
            weightedErrorSum += (weight * wrappedExcess) / expectedAdvance
            periodMultiple = getGreatestCommonDivisor(partial, periodMultiple)
            if (
                periodMultiple === 1 &&
                powerSum > SUFFICIENT_POWER_SHARE * totalPower
            ) {
                break
            }
        }
        return powerSum > MIN_POWER_SHARE * totalPower
            ? period / (1 + weightedErrorSum / weightSum) / periodMultiple
            : period
    }
}
