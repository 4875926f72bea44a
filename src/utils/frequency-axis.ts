import type { FrequencyAxis } from '@tonefall/types/plots'
import { ticks } from 'd3-array'

import { clamp } from './clamp'
import type { FrequencyRange } from './frequency-presets'

/** About ten FFT bins. */
const MIN_ZOOM_SPAN_HZ = 120
/** Below this ratio of its limits, a logarithmic axis has too few round values. */
const MIN_LOGARITHMIC_TICK_RATIO = 8
/** In order of precedence for a label. */
const LABELLED_MANTISSAS = [1, 2, 5]
const UNLABELLED_MANTISSAS = [3, 4, 6, 7, 8, 9]
const DECADES_HZ = [10, 100, 1000, 10000]

interface FrequencyTick {
    frequencyHz: number
    isLabelled: boolean
}

export interface ZoomStep {
    /** Above 1 narrows the range. */
    factor: number
    /** The frequency at `fromFraction` of the axis moves to `toFraction`. */
    fromFraction: number
    toFraction: number
}

/** A measured frequency is shown with one decimal below 1 kHz, and with none above. */
export function getFrequencyFractionDigits(frequencyHz: number): number {
    return frequencyHz < 1000 ? 1 : 0
}

/** Returns 0 at `minHz` and 1 at `maxHz`. */
export function getAxisFraction(
    { minHz, maxHz, scale }: FrequencyAxis,
    frequencyHz: number,
): number {
    return scale === 'linear'
        ? (frequencyHz - minHz) / (maxHz - minHz)
        : Math.log(frequencyHz / minHz) / Math.log(maxHz / minHz)
}

export function getAxisFrequencyHz(
    { minHz, maxHz, scale }: FrequencyAxis,
    fraction: number,
): number {
    return scale === 'linear'
        ? minHz + fraction * (maxHz - minHz)
        : minHz * (maxHz / minHz) ** fraction
}

/** Returns the range after `step`, within `fullAxis`, or null if it is all of `fullAxis`. */
export function zoomRange(
    fullAxis: FrequencyAxis,
    range: FrequencyRange,
    step: ZoomStep,
): FrequencyRange | null {
    // A pinch's scale is a ratio of finger distances, which can be 0.
    if (!Object.values(step).every(Number.isFinite)) {
        return range
    }
    const start = getAxisFraction(fullAxis, range.minHz)
    const span = getAxisFraction(fullAxis, range.maxHz) - start
    const maxFactor = Math.max(
        1,
        (range.maxHz - range.minHz) / MIN_ZOOM_SPAN_HZ,
    )
    const zoomedSpan = span / Math.min(step.factor, maxFactor)
    if (zoomedSpan > 0.999) {
        return null
    }
    const anchor = start + step.fromFraction * span
    const zoomedStart = clamp(
        anchor - step.toFraction * zoomedSpan,
        0,
        1 - zoomedSpan,
    )
    return {
        minHz: getAxisFrequencyHz(fullAxis, zoomedStart),
        maxHz: getAxisFrequencyHz(fullAxis, zoomedStart + zoomedSpan),
    }
}

/** Returns round frequencies, in order of precedence for a label. */
export function getFrequencyTicks(
    { minHz, maxHz, scale }: FrequencyAxis,
    linearTickCount: number,
): FrequencyTick[] {
    if (scale === 'linear' || maxHz / minHz < MIN_LOGARITHMIC_TICK_RATIO) {
        return ticks(minHz, maxHz, linearTickCount).map(frequencyHz => ({
            frequencyHz,
            isLabelled: true,
        }))
    }
    return [...LABELLED_MANTISSAS, ...UNLABELLED_MANTISSAS]
        .flatMap(mantissa =>
            DECADES_HZ.map(decadeHz => ({
                frequencyHz: mantissa * decadeHz,
                isLabelled: LABELLED_MANTISSAS.includes(mantissa),
            })),
        )
        .filter(
            ({ frequencyHz }) => frequencyHz >= minHz && frequencyHz <= maxHz,
        )
}
