import { cross, greatest, range } from 'd3-array'

import {
    MAX_DEVIATION_CENTS,
    type PartialCandidate,
} from './partial-candidates'

/** The partials of a stiff string: partial n lies `stretchCents · (n² − 1)` above its harmonic. */
export interface PartialSeries {
    offsetCents: number
    stretchCents: number
}

interface Vote {
    offsetCents: number
    weight: number
}

/** The partials of a real string scatter around their series by about this much. */
const SCATTER_CENTS = 3
const VOTE_RADIUS_CENTS = 16
/** The guitar's body detunes the fundamental more than the other partials. */
const MAX_FUNDAMENTAL_DEVIATION_CENTS = 16
/** Inharmonicity coefficients from 0 to 3·10⁻⁴. */
const STRETCHES_CENTS = range(0, 0.26, 0.01)
/** Each series that is tried passes through a candidate for one of this many lowest partials. */
const ANCHOR_PARTIAL_COUNT = 4
/** 45 dB below the strongest peak. */
const MIN_ANCHOR_POWER_RATIO = 3e-5

/** Halfway from G3 to B3. */
const MAX_OFFSET_CENTS = 200
/**
 * Most strings lie 200 cents from an octave of another, so a series beyond this offset needs several
 * anchors, and a fundamental of its own at most 30 dB below the strongest peak.
 */
const FAR_OFFSET_CENTS = 90
const MIN_FAR_ANCHOR_COUNT = 3
const MIN_FAR_FUNDAMENTAL_POWER_RATIO = 1e-3

/** The weight of a candidate rises from `MASKED_WEIGHT` to 1 over this excess. */
const UNMASKED_EXCESS_DB = 12
const MASKED_WEIGHT = 0.3
/** For a candidate that was resolved from the partials of the lower strings. */
const MIN_UNCLAIMED_WEIGHT = 0.65
const SHARED_WEIGHT = 0.4
/** Partial n has the weight 1 / (n + this), because upper partials often match other strings by chance. */
const PARTIAL_WEIGHT_OFFSET = 3
/** Without a fundamental, the partials may be those of a string one octave higher. */
const MISSING_FUNDAMENTAL_WEIGHT = 0.5

export function getPartialOffsetCents(
    series: PartialSeries,
    partial: number,
): number {
    return series.offsetCents + series.stretchCents * (partial * partial - 1)
}

/** Returns the `candidates` for `partial` that lie on `series`. */
function selectMatches(
    series: PartialSeries,
    partial: number,
    candidates: PartialCandidate[],
): PartialCandidate[] {
    const expectedCents = getPartialOffsetCents(series, partial)
    const maxDeviationCents =
        partial === 1 ? MAX_FUNDAMENTAL_DEVIATION_CENTS : MAX_DEVIATION_CENTS
    return candidates.filter(
        ({ offsetCents }) =>
            Math.abs(offsetCents - expectedCents) < maxDeviationCents,
    )
}

/** Trusts a candidate less when it is weak, or when another string may account for it. */
function createVote(candidate: PartialCandidate): Vote {
    const { offsetCents, excessDb, dominance, isClaimed, isShared } = candidate
    const excessWeight =
        MASKED_WEIGHT + ((1 - MASKED_WEIGHT) * excessDb) / UNMASKED_EXCESS_DB
    const minWeight = isClaimed ? MASKED_WEIGHT : MIN_UNCLAIMED_WEIGHT
    return {
        offsetCents,
        weight:
            Math.min(1, Math.max(minWeight, excessWeight)) *
            (isShared ? SHARED_WEIGHT : 1) *
            dominance ** 0.25,
    }
}

/** Each partial casts its best vote. The cusp of the kernel makes the fit a median. */
function sumVotes(series: PartialSeries, votes: Vote[][]): number {
    let total = 0
    for (let partial = 1; partial <= votes.length; partial++) {
        const expectedCents = getPartialOffsetCents(series, partial)
        const partialVotes = votes[partial - 1]
        let bestVote = 0
        for (let index = 0; index < partialVotes.length; index++) {
            const { offsetCents, weight } = partialVotes[index]
            const deviationCents = Math.abs(offsetCents - expectedCents)
            if (deviationCents < VOTE_RADIUS_CENTS) {
                bestVote = Math.max(
                    bestVote,
                    weight * Math.exp(-deviationCents / SCATTER_CENTS),
                )
            }
        }
        total += bestVote / (partial + PARTIAL_WEIGHT_OFFSET)
    }
    return total
}

/** Returns, for each partial, its candidates that lie on the series. */
export function matchPartials(
    series: PartialSeries,
    candidates: PartialCandidate[][],
): PartialCandidate[][] {
    return candidates.map((partialCandidates, index) =>
        selectMatches(series, index + 1, partialCandidates),
    )
}

function isInRange(
    series: PartialSeries,
    anchors: PartialCandidate[][],
): boolean {
    const distanceCents = Math.abs(series.offsetCents)
    if (distanceCents < FAR_OFFSET_CENTS) {
        return true
    }
    const matches = matchPartials(series, anchors)
    return (
        distanceCents < MAX_OFFSET_CENTS &&
        matches.filter(list => list.length > 0).length >=
            MIN_FAR_ANCHOR_COUNT &&
        matches[0].some(
            ({ isColliding, powerRatio }) =>
                !isColliding && powerRatio > MIN_FAR_FUNDAMENTAL_POWER_RATIO,
        )
    )
}

/** Returns a series through each anchor for each stretch. */
function createTrials(candidates: PartialCandidate[][]): PartialSeries[] {
    const anchors = candidates
        .slice(0, ANCHOR_PARTIAL_COUNT)
        .map(list =>
            list.filter(
                ({ powerRatio }) => powerRatio > MIN_ANCHOR_POWER_RATIO,
            ),
        )
    return anchors
        .flatMap((partialAnchors, index) =>
            cross(partialAnchors, STRETCHES_CENTS, (anchor, stretchCents) => ({
                offsetCents:
                    anchor.offsetCents - stretchCents * ((index + 1) ** 2 - 1),
                stretchCents,
            })),
        )
        .filter(series => isInRange(series, anchors))
}

/**
 * Finds the series that the most partials agree on: the guitar's body detunes single partials, the
 * lowest ones most. `candidates` has one list per partial, the fundamental first.
 */
export function fitPartialSeries(
    candidates: PartialCandidate[][],
): PartialSeries | null {
    const votes = candidates.map(list => list.map(createVote))
    const scoreSeries = (series: PartialSeries): number => {
        const hasFundamental =
            selectMatches(series, 1, candidates[0]).length > 0
        return (
            sumVotes(series, votes) *
            (hasFundamental ? 1 : MISSING_FUNDAMENTAL_WEIGHT)
        )
    }
    return greatest(createTrials(candidates), scoreSeries) ?? null
}
