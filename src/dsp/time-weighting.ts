import type { TimeWeighting } from '@tonefall/types/analyzer'

/** The exponential time constants of IEC 61672-1. */
export const TIME_CONSTANTS_SEC: Record<TimeWeighting, number> = {
    fast: 0.125,
    slow: 1,
}

/** The factor `k` of `average += k · (meanSquare − average)`, for steps of `stepDurationSec`. */
export function getSmoothingFactor(
    timeWeighting: TimeWeighting,
    stepDurationSec: number,
): number {
    return 1 - Math.exp(-stepDurationSec / TIME_CONSTANTS_SEC[timeWeighting])
}
