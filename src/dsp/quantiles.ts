// d3's `median` and `quantile` return undefined on Hermes, whose `TypedArray.from`
// reads an iterable as empty (facebook/hermes 1881). `quantileSorted` is unaffected.

import { quantileSorted } from 'd3-array'

/** Interpolates linearly between ranks. Each result is undefined when `values` is empty. */
export function computeQuantiles(
    values: ArrayLike<number>,
    fractions: number[],
): (number | undefined)[] {
    const sortedValues = Array.from(new Float64Array(values).sort())
    return fractions.map(fraction => quantileSorted(sortedValues, fraction))
}

export function computeMedian(values: ArrayLike<number>): number | undefined {
    return computeQuantiles(values, [0.5])[0]
}
