import { max, range } from 'd3-array'

import { findCandidates } from './partial-candidates'
import {
    estimateEnvelope,
    isColliding,
    type MaskingPartial,
} from './partial-masking'
import {
    fitPartialSeries,
    getPartialOffsetCents,
    matchPartials,
} from './partial-series'
import { isStringHeard } from './string-presence'
import {
    MAX_FREQUENCY_HZ,
    selectNear,
    type SpectralComponent,
    type StrumSpectrum,
} from './strum-spectrum'

/** Collisions are resolved for this many lowest partials, within this distance of the harmonic. */
const RESOLVED_PARTIAL_COUNT = 3
const RESOLVED_RADIUS_CENTS = 90
const MIN_GUITAR_POWER_SHARE = 0.3

function isHarmonicOf(frequencyHz: number, fundamentalHz: number): boolean {
    return isColliding(
        frequencyHz,
        Math.round(frequencyHz / fundamentalHz) * fundamentalHz,
    )
}

/**
 * Finds the open strings in the spectrum of one strum. Every partial of B3 and E4 coincides with one
 * of E2 or A2, so each string that is found masks its partials before the next is searched.
 */
export class StringEstimator {
    private readonly spectrum: StrumSpectrum
    private readonly nominalsHz: number[]
    private readonly maxPeakPower: number
    private readonly heardPartials: MaskingPartial[] = []
    private heardStringCount = 0
    private components: SpectralComponent[]

    /** `nominalsHz` are the pitches of the strings, in ascending order. */
    constructor(spectrum: StrumSpectrum, nominalsHz: number[]) {
        this.spectrum = spectrum
        this.nominalsHz = nominalsHz
        this.maxPeakPower = max(spectrum.peaks, ({ power }) => power) ?? 0
        this.components = spectrum.peaks
    }

    /** Call for each of `nominalsHz` in turn. Returns null when the string is not heard. */
    estimateFrequencyHz(nominalHz: number): number | null {
        const harmonics = range(1, MAX_FREQUENCY_HZ / nominalHz).map(
            partial => ({
                frequencyHz: partial * nominalHz,
                isShared: this.nominalsHz.some(
                    higherHz =>
                        higherHz > nominalHz &&
                        isHarmonicOf(partial * nominalHz, higherHz),
                ),
            }),
        )
        const isOvertone = this.nominalsHz.some(
            lowerHz => lowerHz < nominalHz && isHarmonicOf(nominalHz, lowerHz),
        )
        if (isOvertone) {
            harmonics
                .slice(0, RESOLVED_PARTIAL_COUNT)
                .forEach(({ frequencyHz }) =>
                    this.resolveCollisions(frequencyHz),
                )
        }

        const candidates = harmonics.map(harmonic =>
            findCandidates(harmonic, {
                components: this.components,
                lowerPartials: this.heardPartials,
                maxPeakPower: this.maxPeakPower,
            }),
        )
        const series = fitPartialSeries(candidates)
        if (!series) {
            return null
        }
        const partials = harmonics.map(({ frequencyHz, isShared }, index) => {
            const offsetCents = getPartialOffsetCents(series, index + 1)
            const partialHz = frequencyHz * 2 ** (offsetCents / 1200)
            const power = this.spectrum.getPowerNear(partialHz)
            return { frequencyHz: partialHz, power, isShared }
        })
        const fundamentalHz = partials[0].frequencyHz
        const string = {
            matches: matchPartials(series, candidates),
            isColliding: this.isNearHeardPartial(fundamentalHz),
        }
        if (!isStringHeard(string, this.heardStringCount)) {
            return null
        }
        this.heardPartials.push(...estimateEnvelope(partials))
        this.heardStringCount++
        return fundamentalHz
    }

    /** Whether the strings found so far account for the sound, unlike chance peaks of speech or noise. */
    isGuitarSound(): boolean {
        const stringPeaks = this.spectrum.peaks.filter(({ frequencyHz }) =>
            this.isNearHeardPartial(frequencyHz),
        )
        return this.spectrum.getPowerShare(stringPeaks) > MIN_GUITAR_POWER_SHARE
    }

    private isNearHeardPartial(frequencyHz: number): boolean {
        return this.heardPartials.some(partial =>
            isColliding(partial.frequencyHz, frequencyHz),
        )
    }

    /** Splits the peaks near `harmonicHz` that overlap a partial of a lower string. */
    private resolveCollisions(harmonicHz: number): void {
        const { spectrum } = this
        const overlappedPeaks = selectNear(
            spectrum.peaks,
            harmonicHz,
            RESOLVED_RADIUS_CENTS,
        ).filter(peak =>
            this.heardPartials.some(({ frequencyHz }) =>
                spectrum.isWithinPeak(frequencyHz, peak),
            ),
        )
        this.components = this.components.flatMap(component =>
            overlappedPeaks.includes(component)
                ? spectrum.resolvePeak(component)
                : [component],
        )
    }
}
