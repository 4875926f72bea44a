import { convertPowerToDb } from '@tonefall/dsp/decibels'
import { getIntervalCents } from '@tonefall/utils/notes'
import { least, max } from 'd3-array'

import {
    getMaskingPower,
    isColliding,
    type MaskingPartial,
} from './partial-masking'
import { selectNear, type SpectralComponent } from './strum-spectrum'

/** A component farther than this from a predicted partial is not that partial. */
export const MAX_DEVIATION_CENTS = 8
/** A whole tone, plus the stretch of a stiff string. */
const SEARCH_RADIUS_CENTS = 230
const NEIGHBORHOOD_RADIUS_CENTS = 90
/** Components 60 dB below the strongest peak are ignored. */
const MIN_POWER_RATIO = 1e-6

/** A spectral component near one partial of an open string. */
export interface PartialCandidate {
    /** From the partial of an ideal string at the nominal pitch. */
    offsetCents: number
    /** The power over that of the strum's strongest peak. */
    powerRatio: number
    /** The power over that of the strongest component in its neighborhood. */
    dominance: number
    /** The level above the power that the lower strings explain. */
    excessDb: number
    /** A partial of a lower string lies near this component. */
    isColliding: boolean
    /** This is the component nearest to a partial of a lower string. */
    isClaimed: boolean
    /** A higher string has a partial here when the guitar is in tune. */
    isShared: boolean
}

interface SearchContext {
    components: SpectralComponent[]
    lowerPartials: MaskingPartial[]
    maxPeakPower: number
}

/** Describes each of `components` that may be the partial at `harmonic`. */
export function findCandidates(
    harmonic: { frequencyHz: number; isShared: boolean },
    { components, lowerPartials, maxPeakPower }: SearchContext,
): PartialCandidate[] {
    const minPower = MIN_POWER_RATIO * maxPeakPower
    const nearComponents = selectNear(
        components,
        harmonic.frequencyHz,
        SEARCH_RADIUS_CENTS,
    ).filter(({ power }) => power > minPower)
    const nearPartials = selectNear(
        lowerPartials,
        harmonic.frequencyHz,
        SEARCH_RADIUS_CENTS + NEIGHBORHOOD_RADIUS_CENTS,
    )
    const claimedComponents = nearPartials.map(({ frequencyHz }) =>
        least(
            selectNear(nearComponents, frequencyHz, MAX_DEVIATION_CENTS),
            component => Math.abs(component.frequencyHz - frequencyHz),
        ),
    )
    return nearComponents.map(component => {
        const { frequencyHz, power } = component
        const neighborhood = selectNear(
            nearComponents,
            frequencyHz,
            NEIGHBORHOOD_RADIUS_CENTS,
        )
        const maskingPower = getMaskingPower(nearPartials, frequencyHz)
        return {
            offsetCents: getIntervalCents(frequencyHz, harmonic.frequencyHz),
            powerRatio: power / maxPeakPower,
            dominance:
                power / (max(neighborhood, other => other.power) ?? power),
            excessDb: convertPowerToDb(power / (maskingPower + minPower)),
            isColliding: nearPartials.some(partial =>
                isColliding(partial.frequencyHz, frequencyHz),
            ),
            isClaimed: claimedComponents.includes(component),
            isShared: harmonic.isShared,
        }
    })
}
