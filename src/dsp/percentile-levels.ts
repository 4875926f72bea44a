import { quantileSorted } from 'd3-array'

/** The levels that are exceeded 10%, 50% and 90% of the time. */
export interface PercentileLevels {
    l10DbA: number
    l50DbA: number
    l90DbA: number
}

/** Interpolates linearly between ranks. Null when `levelsDbA` is empty. */
export function computePercentileLevels(
    levelsDbA: ArrayLike<number>,
): PercentileLevels | null {
    if (levelsDbA.length === 0) {
        return null
    }
    const sortedLevels = Array.from(new Float64Array(levelsDbA).sort())
    const getExceededLevel = (fraction: number): number =>
        quantileSorted(sortedLevels, 1 - fraction)!
    return {
        l10DbA: getExceededLevel(0.1),
        l50DbA: getExceededLevel(0.5),
        l90DbA: getExceededLevel(0.9),
    }
}
