import { getIntervalCents } from '@tonefall/utils/notes'
import { least, max, range } from 'd3-array'

import {
    fitPartialSeries,
    getPartialOffsetCents,
    matchPartials,
    MAX_DEVIATION_CENTS,
    type PartialCandidate,
} from './partial-series'
import {
    type FittedString,
    isColliding,
    isStringHeard,
    RESOLVED_PARTIAL_COUNT,
} from './string-presence'
import {
    MAX_FREQUENCY_HZ,
    type SpectralComponent,
    type StrumSpectrum,
} from './strum-spectrum'

/** Strings are searched within 90 cents of their nominal pitch. */
const SEARCH_RATIO = 2 ** (90 / 1200)
/** Peaks 45 dB below the strongest are ignored. */
const MIN_PEAK_POWER_RATIO = 3e-5
const MIN_GUITAR_POWER_SHARE = 0.3

function isInSearchRange(frequencyHz: number, centerHz: number): boolean {
    return (
        frequencyHz > centerHz / SEARCH_RATIO &&
        frequencyHz < centerHz * SEARCH_RATIO
    )
}

function isHarmonicOf(frequencyHz: number, fundamentalHz: number): boolean {
    return isColliding(
        frequencyHz,
        Math.round(frequencyHz / fundamentalHz) * fundamentalHz,
    )
}

/** Returns the component nearest to a predicted partial, unless it deviates too far. */
function findComponentAt(
    components: SpectralComponent[],
    partialHz: number,
): SpectralComponent | undefined {
    const getDeviationCents = ({ frequencyHz }: SpectralComponent): number =>
        Math.abs(getIntervalCents(frequencyHz, partialHz))
    return least(
        components.filter(
            component => getDeviationCents(component) < MAX_DEVIATION_CENTS,
        ),
        getDeviationCents,
    )
}

/**
 * Finds the open strings in the spectrum of one strum. Every partial of B3 and E4 coincides with one
 * of E2 or A2, so each string that is found claims its partials before the next is searched.
 */
export class StringEstimator {
    private readonly spectrum: StrumSpectrum
    private readonly nominalsHz: number[]
    private readonly maxPower: number
    private readonly heardStrings: FittedString[] = []
    private components: SpectralComponent[]

    /** `nominalsHz` are the pitches of the strings, in ascending order. */
    constructor(spectrum: StrumSpectrum, nominalsHz: number[]) {
        this.spectrum = spectrum
        this.nominalsHz = nominalsHz
        this.maxPower = max(spectrum.peaks, ({ power }) => power) ?? 0
        this.components = spectrum.peaks.filter(
            ({ power }) => power > MIN_PEAK_POWER_RATIO * this.maxPower,
        )
    }

    /** Call for each of `nominalsHz` in turn. Returns null when the string is not heard. */
    estimateFrequencyHz(nominalHz: number): number | null {
        const partials = range(1, MAX_FREQUENCY_HZ / nominalHz)
        const lowerPartialsHz = this.getHeardPartialsHz()
        const isOvertone = this.nominalsHz.some(
            lowerHz => lowerHz < nominalHz && isHarmonicOf(nominalHz, lowerHz),
        )
        if (isOvertone) {
            for (const partial of partials.slice(0, RESOLVED_PARTIAL_COUNT)) {
                this.resolveCollisions(partial * nominalHz, lowerPartialsHz)
            }
        }
        const candidates = partials.map(partial =>
            this.findCandidates(nominalHz, partial, lowerPartialsHz),
        )
        const series = fitPartialSeries(candidates)
        if (!series) {
            return null
        }

        const string = {
            offsetCents: series.offsetCents,
            partialsHz: partials.map(
                partial =>
                    partial *
                    nominalHz *
                    2 ** (getPartialOffsetCents(series, partial) / 1200),
            ),
            matches: matchPartials(series, candidates),
        }
        if (!isStringHeard(string, this.heardStrings, this.maxPower)) {
            return null
        }
        this.heardStrings.push(string)
        return string.partialsHz[0]
    }

    /** Whether the strings found so far account for the sound, unlike chance peaks of speech or noise. */
    isGuitarSound(): boolean {
        const partialsHz = this.getHeardPartialsHz()
        const stringPeaks = this.spectrum.peaks.filter(({ frequencyHz }) =>
            partialsHz.some(partialHz => isColliding(partialHz, frequencyHz)),
        )
        return this.spectrum.getPowerShare(stringPeaks) > MIN_GUITAR_POWER_SHARE
    }

    private getHeardPartialsHz(): number[] {
        return this.heardStrings.flatMap(({ partialsHz }) => partialsHz)
    }

    /** Splits the peaks near `harmonicHz` that overlap a partial of a lower string. */
    private resolveCollisions(
        harmonicHz: number,
        lowerPartialsHz: number[],
    ): void {
        const { spectrum } = this
        this.components = this.components.flatMap(component =>
            isInSearchRange(component.frequencyHz, harmonicHz) &&
            spectrum.peaks.includes(component) &&
            lowerPartialsHz.some(partialHz =>
                spectrum.isWithinPeak(partialHz, component),
            )
                ? spectrum.resolvePeak(component)
                : [component],
        )
    }

    private findCandidates(
        nominalHz: number,
        partial: number,
        lowerPartialsHz: number[],
    ): PartialCandidate[] {
        const harmonicHz = partial * nominalHz
        const components = this.components.filter(({ frequencyHz }) =>
            isInSearchRange(frequencyHz, harmonicHz),
        )
        const maxPower = max(components, ({ power }) => power) ?? 0
        const claimed = lowerPartialsHz
            .filter(partialHz => isInSearchRange(partialHz, harmonicHz))
            .map(partialHz => findComponentAt(components, partialHz))
        const isSharedWithHigherString = this.nominalsHz.some(
            higherHz =>
                higherHz > nominalHz && isHarmonicOf(harmonicHz, higherHz),
        )
        return components.map(component => ({
            offsetCents: getIntervalCents(component.frequencyHz, harmonicHz),
            power: component.power,
            relativePower: component.power / maxPower,
            isClaimed: isSharedWithHigherString || claimed.includes(component),
        }))
    }
}
