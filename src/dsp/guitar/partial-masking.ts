import { computeMedian } from '@tonefall/dsp/quantiles'
import { getIntervalCents } from '@tonefall/utils/notes'
import { sum } from 'd3-array'

/** Partials of two strings within this distance may be confused. */
const COLLISION_CENTS = 12
/** The envelope at a partial is the median of this many unshared partials on either side. */
const NEIGHBOR_COUNT = 2
/** At this distance from its predicted frequency, a partial masks half of its envelope power. */
const MASKING_RADIUS_CENTS = 8

export interface MeasuredPartial {
    frequencyHz: number
    power: number
    /** A higher string has a partial here when the guitar is in tune. */
    isShared: boolean
}

export interface MaskingPartial {
    frequencyHz: number
    /** The power that the partial is expected to have without any other string. */
    envelopePower: number
}

export function isColliding(aHz: number, bHz: number): boolean {
    return Math.abs(getIntervalCents(aHz, bHz)) < COLLISION_CENTS
}

/**
 * Predicts the power of each of a string's `partials` from its neighbors, because its measured power
 * may include a higher string.
 */
export function estimateEnvelope(
    partials: MeasuredPartial[],
): MaskingPartial[] {
    const unshared = partials.filter(({ isShared }) => !isShared)
    return partials.map(({ frequencyHz }) => {
        const below = unshared.filter(other => other.frequencyHz < frequencyHz)
        const above = unshared.filter(other => other.frequencyHz > frequencyHz)
        const neighbors = [
            ...below.slice(-NEIGHBOR_COUNT),
            ...above.slice(0, NEIGHBOR_COUNT),
        ]
        const logPower = computeMedian(
            neighbors.map(({ power }) => Math.log(power)),
        )
        return { frequencyHz, envelopePower: Math.exp(logPower ?? -Infinity) }
    })
}

/** Returns the power that `partials` explain at `frequencyHz`. */
export function getMaskingPower(
    partials: MaskingPartial[],
    frequencyHz: number,
): number {
    return sum(partials, partial => {
        const distanceCents = getIntervalCents(frequencyHz, partial.frequencyHz)
        return (
            partial.envelopePower /
            (1 + (distanceCents / MASKING_RADIUS_CENTS) ** 4)
        )
    })
}
