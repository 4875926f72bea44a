import type { LevelRange, PlotSize } from '@tonefall/types/plots'
import { getLevelFraction } from '@tonefall/utils/level-axis'

import type { BinColumns } from './bin-columns'
import { decodeLevelDb } from './level-codes'

// Coordinates are whole points, because Hermes formats integers much faster than fractions.

/** The ends of a filled path lie this far outside the plot, which hides their stroke. */
const OUTSIDE_MARGIN = 4

/** Returns the SVG path of a spectrum with frequency to the right. It can be filled and stroked. */
export function createSpectrumPath(
    columns: BinColumns,
    binPowers: Float32Array,
    { minDb, maxDb }: LevelRange,
    { width, height }: PlotSize,
): string {
    const { fractions } = columns
    const powers = columns.findMaxima(binPowers)
    const pointsPerDb = height / (maxDb - minDb)
    const bottom = height + OUTSIDE_MARGIN
    const coordinates: number[] = []
    for (let column = 0; column < powers.length; column++) {
        const y = pointsPerDb * (maxDb - 10 * Math.log10(powers[column]))
        coordinates.push(
            Math.round(width * fractions[column]),
            Math.round(y < bottom ? y : bottom),
        )
    }
    const left = Math.min(coordinates[0], -OUTSIDE_MARGIN)
    const right = width + OUTSIDE_MARGIN
    return `M${left} ${bottom}V${coordinates[1]}L${coordinates.join(' ')}H${right}V${bottom}`
}

/** Returns the SVG path of the waterfall's strip, with frequency upward and level to the right. */
export function createStripPath(
    columns: BinColumns,
    levelCodes: Uint8ClampedArray,
    range: LevelRange,
    { width, height }: PlotSize,
): string {
    const { fractions } = columns
    const codes = columns.findMaxima(levelCodes)
    const coordinates: number[] = []
    for (let column = 0; column < codes.length; column++) {
        const fraction = getLevelFraction(range, decodeLevelDb(codes[column]))
        coordinates.push(
            Math.round(width * fraction),
            Math.round(height * (1 - fractions[column])),
        )
    }
    const bottom = Math.max(coordinates[1], height + OUTSIDE_MARGIN)
    return `M${-OUTSIDE_MARGIN} ${bottom}H${coordinates[0]}L${coordinates.join(' ')}V${-OUTSIDE_MARGIN}H${-OUTSIDE_MARGIN}`
}
