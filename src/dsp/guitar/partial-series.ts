import { cross, greatest, range } from 'd3-array'

/** A spectral component near one partial of an open string. */
export interface PartialCandidate {
    /** From the partial of an ideal string at the nominal pitch. */
    offsetCents: number
    power: number
    /** `power` over that of the strongest candidate for the same partial. */
    relativePower: number
    /** A partial of a lower string accounts for this component. */
    isClaimed: boolean
}

/** The partials of a stiff string: partial n lies `stretchCents · (n² − 1)` above its harmonic. */
export interface PartialSeries {
    offsetCents: number
    stretchCents: number
}

/** The partials of a real string scatter around their series by about this much. */
const SCATTER_CENTS = 3
export const MAX_DEVIATION_CENTS = 8
/** Inharmonicity coefficients from 0 to 3·10⁻⁴. */
const STRETCHES_CENTS = range(0, 0.26, 0.01)
const CLAIMED_WEIGHT = 0.4
/** Each series that is tried passes through a candidate for one of this many lowest partials. */
const ANCHOR_PARTIAL_COUNT = 4

export function getPartialOffsetCents(
    series: PartialSeries,
    partial: number,
): number {
    return series.offsetCents + series.stretchCents * (partial * partial - 1)
}

function getWeight({ isClaimed, relativePower }: PartialCandidate): number {
    return (
        (isClaimed ? CLAIMED_WEIGHT : 1) * Math.sqrt(Math.sqrt(relativePower))
    )
}

/** Each partial votes with its best candidate. The cusp of the kernel makes the fit a median. */
function scoreSeries(
    series: PartialSeries,
    candidates: PartialCandidate[][],
): number {
    let score = 0
    for (let partial = 1; partial <= candidates.length; partial++) {
        const expectedCents = getPartialOffsetCents(series, partial)
        const partialCandidates = candidates[partial - 1]
        let vote = 0
        for (let index = 0; index < partialCandidates.length; index++) {
            const candidate = partialCandidates[index]
            const deviationCents = Math.abs(
                candidate.offsetCents - expectedCents,
            )
            if (deviationCents < 2 * MAX_DEVIATION_CENTS) {
                vote = Math.max(
                    vote,
                    getWeight(candidate) *
                        Math.exp(-deviationCents / SCATTER_CENTS),
                )
            }
        }
        score += vote / Math.sqrt(partial)
    }
    return score
}

/**
 * Finds the series that the most partials agree on: the guitar's body detunes single partials, the
 * lowest ones most. `candidates` has one list per partial, the fundamental first.
 */
export function fitPartialSeries(
    candidates: PartialCandidate[][],
): PartialSeries | null {
    const trials = candidates
        .slice(0, ANCHOR_PARTIAL_COUNT)
        .flatMap((anchors, index) =>
            cross(anchors, STRETCHES_CENTS, (anchor, stretchCents) => ({
                offsetCents:
                    anchor.offsetCents - stretchCents * ((index + 1) ** 2 - 1),
                stretchCents,
            })),
        )
    return greatest(trials, series => scoreSeries(series, candidates)) ?? null
}

/** Returns, for each partial, its candidates that lie on the series. */
export function matchPartials(
    series: PartialSeries,
    candidates: PartialCandidate[][],
): PartialCandidate[][] {
    return candidates.map((partialCandidates, index) =>
        partialCandidates.filter(
            ({ offsetCents }) =>
                Math.abs(
                    offsetCents - getPartialOffsetCents(series, index + 1),
                ) < MAX_DEVIATION_CENTS,
        ),
    )
}
