import { computeQuantiles } from './quantiles'

/** The levels that are exceeded 10%, 50% and 90% of the time. */
export interface PercentileLevels {
    l10DbA: number
    l50DbA: number
    l90DbA: number
}

/** Null when `levelsDbA` is empty. */
export function computePercentileLevels(
    levelsDbA: ArrayLike<number>,
): PercentileLevels | null {
    if (levelsDbA.length === 0) {
        return null
    }
    const [l10DbA, l50DbA, l90DbA] = computeQuantiles(
        levelsDbA,
        [0.9, 0.5, 0.1],
    ) as number[]
    return { l10DbA, l50DbA, l90DbA }
}
