import { getIntervalCents } from '@tonefall/utils/notes'
import { median, sum } from 'd3-array'

import type { PartialCandidate } from './partial-series'

/** The lowest partials, whose collisions are resolved and that count as evidence of a string. */
export const RESOLVED_PARTIAL_COUNT = 3
/** Partials of two strings within this distance may be confused. */
const COLLISION_CENTS = 12
/** A string is at most 28 dB below the strongest peak. */
const MIN_STRING_POWER_RATIO = 1.5e-3
/** A weaker component beside a claimed one may be an artefact of resolving their peak. */
const MIN_RELATIVE_POWER = 0.05
/** With this many lower strings heard, the sound is taken for a strum of all strings. */
const FULL_STRUM_STRING_COUNT = 3
/** A string within this distance of the lower strings' median offset is in tune with them. */
const MAX_RELATIVE_OFFSET_CENTS = 15
/**
 * In a full strum, a colliding string needs this many partials of its own, or this power relative to
 * the lower strings. A collision is expected when the strings are in tune with each other, and a
 * coincidence otherwise.
 */
const REQUIRED_EVIDENCE = {
    expected: { ownPartialCount: 1, powerRatio: 0.063 },
    coincidental: { ownPartialCount: 2, powerRatio: 0.16 },
}

export interface FittedString {
    offsetCents: number
    /** This list and `matches` have one entry per partial, the fundamental first. */
    partialsHz: number[]
    matches: PartialCandidate[][]
}

export function isColliding(aHz: number, bHz: number): boolean {
    return Math.abs(getIntervalCents(aHz, bHz)) < COLLISION_CENTS
}

/** Includes the second partial, because phone microphones attenuate the lowest fundamentals. */
function getStringPower({ matches }: FittedString): number {
    return sum(matches.slice(0, 2).flat(), ({ power }) => power)
}

/** Equalizes the spectral slope, so that one cancelled partial changes the sum little. */
function getEqualizedPower({ matches }: FittedString): number {
    return sum(
        matches.slice(0, RESOLVED_PARTIAL_COUNT),
        (candidates, index) =>
            (index + 1) ** 2 * sum(candidates, ({ power }) => power),
    )
}

function countOwnPartials({ matches }: FittedString): number {
    return matches
        .slice(0, RESOLVED_PARTIAL_COUNT)
        .filter(candidates =>
            candidates.some(
                ({ isClaimed, relativePower }) =>
                    !isClaimed && relativePower > MIN_RELATIVE_POWER,
            ),
        ).length
}

/** Tells a sounding string from noise and from the partials of `lowerStrings`. */
export function isStringHeard(
    string: FittedString,
    lowerStrings: FittedString[],
    maxPeakPower: number,
): boolean {
    if (getStringPower(string) < MIN_STRING_POWER_RATIO * maxPeakPower) {
        return false
    }

    const ownPartialCount = countOwnPartials(string)
    const hasCollision = lowerStrings.some(({ partialsHz }) =>
        partialsHz.some(partialHz =>
            isColliding(partialHz, string.partialsHz[0]),
        ),
    )
    if (!hasCollision) {
        return ownPartialCount > 0
    }
    if (lowerStrings.length < FULL_STRUM_STRING_COUNT) {
        return ownPartialCount === RESOLVED_PARTIAL_COUNT
    }
    const typicalOffsetCents =
        median(lowerStrings, ({ offsetCents }) => offsetCents) ?? 0
    const typicalPower = median(lowerStrings, getEqualizedPower) ?? 0
    const required =
        Math.abs(string.offsetCents - typicalOffsetCents) <
        MAX_RELATIVE_OFFSET_CENTS
            ? REQUIRED_EVIDENCE.expected
            : REQUIRED_EVIDENCE.coincidental
    return (
        ownPartialCount >= required.ownPartialCount ||
        (string.matches[0].length > 0 &&
            getEqualizedPower(string) > required.powerRatio * typicalPower)
    )
}
