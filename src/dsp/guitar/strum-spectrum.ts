import { computeMedian } from '@tonefall/dsp/quantiles'
import { least, max, range, sum } from 'd3-array'
import FFT from 'fft.js'

import { fitDampedSinusoids } from './pole-fit'

const MIN_FREQUENCY_HZ = 60
/** The end of the decimator's passband. */
export const MAX_FREQUENCY_HZ = 2400
/** The noise floor is the median power of blocks of this many bins. */
const NOISE_BLOCK_SIZE = 96
/** A noise bin exceeds 12 times the median with a probability of 2⁻¹². */
const MIN_PEAK_TO_NOISE_RATIO = 12
/** Converts the median power of Hann-windowed noise to its mean power without a window. */
const UNWINDOWED_NOISE_RATIO = 8 / 3 / Math.LN2
const HANN_BANDWIDTH_BINS = 1.5
const FIT_RADIUS_BINS = 6
/** Half the width of the Hann window's main lobe. */
const PEAK_RADIUS_BINS = 2.5
/** `getPowerNear` searches 4 cents on either side. */
const NEAR_RATIO = 2 ** (4 / 1200)

export interface SpectralComponent {
    frequencyHz: number
    power: number
}

/** Returns the `items` within `radiusCents` of `centerHz`. */
export function selectNear<Item extends { frequencyHz: number }>(
    items: Item[],
    centerHz: number,
    radiusCents: number,
): Item[] {
    const ratio = 2 ** (radiusCents / 1200)
    const minHz = centerHz / ratio
    const maxHz = centerHz * ratio
    return items.filter(
        ({ frequencyHz }) => frequencyHz > minHz && frequencyHz < maxHz,
    )
}

/** The power that `bin` of the interleaved DFT `values` would have under a Hann window. */
function getWindowedPower(values: number[], bin: number): number {
    const index = 2 * bin
    const real = values[index] / 2 - (values[index - 2] + values[index + 2]) / 4
    const imaginary =
        values[index + 1] / 2 - (values[index - 1] + values[index + 3]) / 4
    return real * real + imaginary * imaginary
}

/** Fits a parabola through the logarithms of the three powers around `bin`. */
function interpolatePeakBin(powers: number[], bin: number): number {
    const before = Math.log(powers[bin - 1] / powers[bin])
    const after = Math.log(powers[bin + 1] / powers[bin])
    return bin + (before - after) / (2 * (before + after))
}

/** The spectrum of one analysis window of a strum. */
export class StrumSpectrum {
    /** Local maxima above the noise floor, in ascending frequency. */
    readonly peaks: SpectralComponent[]
    private readonly values: number[]
    private readonly powers: number[]
    private readonly binWidthHz: number
    private readonly noisePowers: number[]
    private readonly totalPower: number

    /** The length of `samples` is a power of two. */
    constructor(samples: Float32Array, sampleRateHz: number) {
        const fft = new FFT(samples.length)
        this.binWidthHz = sampleRateHz / samples.length
        this.values = fft.createComplexArray()
        fft.realTransform(this.values, samples)

        const powers = range(samples.length / 2).map(bin =>
            bin > 0 ? getWindowedPower(this.values, bin) : 0,
        )
        this.powers = powers
        const firstBin = Math.round(MIN_FREQUENCY_HZ / this.binWidthHz)
        const endBin = Math.round(MAX_FREQUENCY_HZ / this.binWidthHz)
        this.totalPower = sum(powers.slice(firstBin))
        this.noisePowers = range(0, endBin, NOISE_BLOCK_SIZE).map(
            bin =>
                computeMedian(powers.slice(bin, bin + NOISE_BLOCK_SIZE)) ?? 0,
        )
        this.peaks = range(firstBin, endBin)
            .filter(
                bin =>
                    powers[bin] > powers[bin - 1] &&
                    powers[bin] >= powers[bin + 1] &&
                    powers[bin] >
                        MIN_PEAK_TO_NOISE_RATIO * this.getNoisePower(bin),
            )
            .map(bin => ({
                frequencyHz: interpolatePeakBin(powers, bin) * this.binWidthHz,
                power: powers[bin],
            }))
    }

    /** Returns the share of the window's power, from 0 to 1, that lies in `peaks`. */
    getPowerShare(peaks: SpectralComponent[]): number {
        return (
            (HANN_BANDWIDTH_BINS * sum(peaks, ({ power }) => power)) /
            this.totalPower
        )
    }

    /** Returns the power of the strongest bin around `frequencyHz`, which may be noise. */
    getPowerNear(frequencyHz: number): number {
        const bin = frequencyHz / this.binWidthHz
        const firstBin = Math.floor(bin / NEAR_RATIO)
        const lastBin = Math.ceil(bin * NEAR_RATIO)
        return max(this.powers.slice(firstBin, lastBin + 1)) ?? 0
    }

    isWithinPeak(frequencyHz: number, peak: SpectralComponent): boolean {
        return (
            Math.abs(frequencyHz - peak.frequencyHz) <
            PEAK_RADIUS_BINS * this.binWidthHz
        )
    }

    /** Separates one of `peaks` into the sinusoids that overlap in it. */
    resolvePeak(peak: SpectralComponent): SpectralComponent[] {
        const peakBin = peak.frequencyHz / this.binWidthHz
        const firstBin = Math.round(peakBin) - FIT_RADIUS_BINS
        const lastBin = Math.round(peakBin) + FIT_RADIUS_BINS
        const noisePower = this.getNoisePower(peakBin)
        const components = fitDampedSinusoids(
            this.values.slice(2 * firstBin, 2 * (lastBin + 1)),
            UNWINDOWED_NOISE_RATIO * noisePower,
        )
            .filter(
                ({ bin }) =>
                    Math.abs(firstBin + bin - peakBin) < PEAK_RADIUS_BINS,
            )
            .map(({ bin, values }) => ({
                frequencyHz: (firstBin + bin) * this.binWidthHz,
                power: getWindowedPower(values, Math.round(bin)),
            }))
            .filter(
                ({ frequencyHz, power }) =>
                    power > MIN_PEAK_TO_NOISE_RATIO * noisePower &&
                    peak ===
                        least(this.peaks, other =>
                            Math.abs(other.frequencyHz - frequencyHz),
                        ),
            )
        return components.length > 0 ? components : [peak]
    }

    private getNoisePower(bin: number): number {
        return this.noisePowers[Math.floor(bin / NOISE_BLOCK_SIZE)]
    }
}
