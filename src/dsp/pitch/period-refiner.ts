const SEGMENT_SIZE = 1024
const MAX_SHIFT = 1216
export const REFINEMENT_FRAME_SIZE = SEGMENT_SIZE + MAX_SHIFT

/** Keeps the phase advance unambiguous: partial k tolerates a period error of 1 / (16·k). */
const MAX_SHIFT_PERIOD_COUNT = 8
const MAX_PARTIAL_COUNT = 8
/** Partials are added, lowest first, until they hold this share of the signal's power. */
const MIN_POWER_SHARE = 0.3

const HANN_WINDOW = new Float32Array(SEGMENT_SIZE).map(
    (_, index) => Math.sin((Math.PI * index) / SEGMENT_SIZE) ** 2,
)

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
        for (let partial = 1; partial <= partialCount; partial++) {
            const phaseStep = (2 * Math.PI * partial) / period
            const early = transformAt(this.earlySegment, phaseStep)
            const late = transformAt(this.lateSegment, phaseStep)
            const expectedAdvance = phaseStep * shift
            const excess = late.phase - early.phase - expectedAdvance
            const wrappedExcess = Math.atan2(Math.sin(excess), Math.cos(excess))
            const power = early.magnitude * late.magnitude
            const weight = power * partial * partial
            powerSum += power
            weightSum += weight
            weightedErrorSum += (weight * wrappedExcess) / expectedAdvance
            if (powerSum > MIN_POWER_SHARE * totalPower) {
                return period / (1 + weightedErrorSum / weightSum)
            }
        }
        return period
    }
}
