import { max, sum } from 'd3-array'

import type { PartialCandidate } from './partial-candidates'

/** A string is at most 28 dB below the strongest peak. */
const MIN_STRING_POWER_RATIO = 1.5e-3
/** A component 45 dB below the strongest peak may be noise, so it does not prove a string. */
const MIN_SIGNIFICANT_POWER_RATIO = 3e-5
/** A weaker component beside a claimed one may be an artefact of resolving their peak. */
const MIN_DOMINANCE = 0.05

/** As many as E4 has in the spectrum, so that all strings need the same evidence. */
const EVIDENCE_PARTIAL_COUNT = 7
/** A partial this far below the lower strings' envelopes is no evidence. */
const MIN_EXCESS_DB = -12
/** Resonances of the body can raise partial n by this level over n, without a second string. */
const RESONANCE_GAIN_DB = 18
/** Added for a partial that no other string accounts for. */
const OWN_PARTIAL_BONUS_DB = 3
/** Keeps one stray peak from deciding. */
const MAX_PARTIAL_EVIDENCE_DB = 25

/** With this many lower strings heard, the sound is taken for a strum of all strings. */
const FULL_STRUM_STRING_COUNT = 3
const MIN_EVIDENCE_IN_FULL_STRUM_DB = 60
const MIN_EVIDENCE_OTHERWISE_DB = 85

interface FittedString {
    /** The candidates on the string's series: one list per partial, the fundamental first. */
    matches: PartialCandidate[][]
    /** The fundamental lies near a partial of a lower string. */
    isColliding: boolean
}

/** Includes the second partial, because phone microphones attenuate the lowest fundamentals. */
function getStringPowerRatio(matches: PartialCandidate[][]): number {
    return sum(matches.slice(0, 2).flat(), ({ powerRatio }) => powerRatio)
}

function isSignificant({ powerRatio }: PartialCandidate): boolean {
    return powerRatio > MIN_SIGNIFICANT_POWER_RATIO
}

function isOwnPartial(match: PartialCandidate): boolean {
    return (
        !match.isClaimed && !match.isShared && match.dominance > MIN_DOMINANCE
    )
}

/** Without a fundamental, an odd partial must rule out a string one octave higher. */
function hasOwnPartials(matches: PartialCandidate[][]): boolean {
    const hasOwnPartial = (partial: number): boolean =>
        matches[partial - 1].some(
            match => isOwnPartial(match) && isSignificant(match),
        )
    return (
        hasOwnPartial(1) ||
        (hasOwnPartial(2) && (hasOwnPartial(3) || hasOwnPartial(5)))
    )
}

function getEvidenceDb(match: PartialCandidate, partial: number): number {
    if (match.isShared) {
        return 0
    }
    const evidenceDb =
        match.excessDb -
        MIN_EXCESS_DB -
        RESONANCE_GAIN_DB / partial +
        (isOwnPartial(match) ? OWN_PARTIAL_BONUS_DB : 0)
    return Math.min(MAX_PARTIAL_EVIDENCE_DB, Math.max(0, evidenceDb))
}

/**
 * Sums the levels of the partials relative to the envelopes of the lower strings. The upper partials
 * tell the most: partial 7 of E4 competes with partials 21 of A2 and 28 of E2, which are weak.
 */
function sumEvidenceDb(matches: PartialCandidate[][]): number {
    return sum(matches.slice(0, EVIDENCE_PARTIAL_COUNT), (candidates, index) =>
        max(candidates, match => getEvidenceDb(match, index + 1)),
    )
}

/** Tells a sounding string from noise and from the partials of other strings. */
export function isStringHeard(
    { matches, isColliding }: FittedString,
    lowerStringCount: number,
): boolean {
    if (getStringPowerRatio(matches) < MIN_STRING_POWER_RATIO) {
        return false
    }
    if (!isColliding && hasOwnPartials(matches)) {
        return true
    }
    const hasFundamental = matches[0].some(isSignificant)
    const minEvidenceDb =
        lowerStringCount >= FULL_STRUM_STRING_COUNT
            ? MIN_EVIDENCE_IN_FULL_STRUM_DB
            : MIN_EVIDENCE_OTHERWISE_DB
    return hasFundamental && sumEvidenceDb(matches) > minEvidenceDb
}
