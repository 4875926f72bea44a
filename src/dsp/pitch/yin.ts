// YIN: de Cheveigné and Kawahara, "YIN, a fundamental frequency estimator for speech and music" (2002).

import { clamp } from '@tonefall/utils/clamp'

const MIN_LAG = 2
/** Just above the period of 40 Hz at 16 kHz. */
const MAX_LAG = 404
const WINDOW_SIZE = 512
export const YIN_FRAME_SIZE = WINDOW_SIZE + MAX_LAG + 1

/**
 * The lag scan sums the difference function over these window indices only. The sum is zero at the
 * period for any subset, and the golden-ratio spacing keeps the subset from aliasing with a tone.
 */
const SCAN_INDICES = Array.from({ length: 40 }, (_, index) =>
    Math.floor(((index * 0.618034) % 1) * WINDOW_SIZE),
)
/** A scanned dip below this normalized difference is measured over the whole window. */
const SCAN_THRESHOLD = 0.4
/** The scan ends at this multiple of the selected period, but not below `PRECISE_LAG`. */
const MAX_PERIOD_MULTIPLE = 4.5
/** From this lag on, the interpolation error is a negligible share of the period. */
const PRECISE_LAG = 48

/** A longer period is selected when its aperiodicity is below `RATIO · selected − MARGIN`. */
const REPLACEMENT_RATIO = 0.6
const REPLACEMENT_MARGIN = 0.008

export interface PeriodEstimate {
    /** In samples. */
    period: number
    /** The normalized difference at `period`: 0 for a periodic signal, near 1 for noise. */
    aperiodicity: number
}

/** Fits a parabola through the normalized differences at `lag − 1`, `lag` and `lag + 1`. */
function interpolateDip(
    lag: number,
    before: number,
    center: number,
    after: number,
): PeriodEstimate {
    if (center >= before || center > after) {
        return { period: lag, aperiodicity: center }
    }
    const offset = (before - after) / (2 * (before - 2 * center + after))
    return {
        period: lag + offset,
        aperiodicity: Math.max(0, center - ((before - after) * offset) / 4),
    }
}

function measureDifference(frame: Float32Array, lag: number): number {
    let sum = 0
    for (let index = 0; index < WINDOW_SIZE; index++) {
        const delta = frame[index] - frame[index + lag]
        sum += delta * delta
    }
    return sum / WINDOW_SIZE
}

/** Descends from `startLag` to the nearest minimum of the whole window's difference function. */
function measureDip(
    frame: Float32Array,
    startLag: number,
    meanDifference: number,
): PeriodEstimate {
    const measure = (lag: number): number =>
        measureDifference(frame, lag) / meanDifference
    let lag = startLag
    let before = measure(lag - 1)
    let center = measure(lag)
    let after = measure(lag + 1)
    while (before < center && lag > MIN_LAG) {
        lag--
        after = center
        center = before
        before = measure(lag - 1)
    }
    while (after < center && lag < MAX_LAG) {
        lag++
        before = center
        center = after
        after = measure(lag + 1)
    }
    return interpolateDip(lag, before, center, after)
}

function scanDifference(frame: Float32Array, lag: number): number {
    const indices = SCAN_INDICES
    const indexCount = indices.length
    let sum = 0
    for (let position = 0; position < indexCount; position++) {
        const index = indices[position]
        const delta = frame[index] - frame[index + lag]
        sum += delta * delta
    }
    return sum / indexCount
}

/** Measures a short `period` again at its largest multiple up to `PRECISE_LAG`. */
function measureAtMultiple(frame: Float32Array, period: number): number {
    const multiple = Math.floor(PRECISE_LAG / period)
    return multiple > 1
        ? measureDip(frame, Math.round(multiple * period), 1).period / multiple
        : period
}

/**
 * Returns the shortest period that no longer one explains clearly better, or null without a dip.
 * YIN's absolute threshold would select half the period when the second partial dominates.
 */
export function estimatePeriod(frame: Float32Array): PeriodEstimate | null {
    let selected: PeriodEstimate | null = null
    let maxAperiodicity = SCAN_THRESHOLD
    let lastLag = MAX_LAG
    let before = scanDifference(frame, MIN_LAG - 1)
    let center = scanDifference(frame, MIN_LAG)
    let differenceSum = before

    for (let lag = MIN_LAG; lag <= lastLag && maxAperiodicity > 0; lag++) {
        const after = scanDifference(frame, lag + 1)
        differenceSum += center
        const mean = differenceSum / lag
        const isCandidate =
            center < before &&
            center <= after &&
            center < mean &&
            interpolateDip(lag, before / mean, center / mean, after / mean)
                .aperiodicity < Math.min(SCAN_THRESHOLD, 2 * maxAperiodicity)
        const dip = isCandidate ? measureDip(frame, lag, mean) : null
        if (dip && dip.aperiodicity < maxAperiodicity) {
            selected = dip
            maxAperiodicity =
                REPLACEMENT_RATIO * dip.aperiodicity - REPLACEMENT_MARGIN
            lastLag = clamp(
                MAX_PERIOD_MULTIPLE * dip.period,
                PRECISE_LAG,
                MAX_LAG,
            )
        }
        before = center
        center = after
    }
    return (
        selected && {
            ...selected,
            period: measureAtMultiple(frame, selected.period),
        }
    )
}
