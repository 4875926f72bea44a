import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import FFT from 'fft.js'

/** A 7-term Blackman–Harris window: its side lobes are 180 dB down. */
const WINDOW_COEFFICIENTS = [
    0.27105140069342, -0.43329793923448, 0.21812299954311, -0.06592544638803,
    0.01081174209837, -0.00077658482522, 0.00001388721735,
]
const MAIN_LOBE_BIN_RADIUS = 8
const SEGMENT_SIZE = 65536
const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / SEGMENT_SIZE

const transform = new FFT(SEGMENT_SIZE)
const analysisWindow = new Float64Array(SEGMENT_SIZE).map((_, index) =>
    WINDOW_COEFFICIENTS.reduce(
        (sum, coefficient, order) =>
            sum +
            coefficient *
                Math.cos((2 * Math.PI * order * index) / SEGMENT_SIZE),
        0,
    ),
)

/** Unscaled power per bin, summed over segments that overlap by 75%. Needs 1.37 s of signal. */
export function measurePowerSpectrum(signal: Float32Array): Float64Array {
    const powers = new Float64Array(SEGMENT_SIZE / 2)
    const spectrum = new Float64Array(2 * SEGMENT_SIZE)
    for (
        let offset = 0;
        offset + SEGMENT_SIZE <= signal.length;
        offset += SEGMENT_SIZE / 4
    ) {
        transform.realTransform(
            spectrum,
            analysisWindow.map((gain, index) => gain * signal[offset + index]),
        )
        powers.forEach((_, bin) => {
            powers[bin] += spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2
        })
    }
    return powers
}

/** The mean power per bin from `minHz` to `maxHz`, in dB. */
export function measureDensityDb(
    powers: Float64Array,
    minHz: number,
    maxHz: number,
): number {
    const band = powers.subarray(minHz / BIN_WIDTH_HZ, maxHz / BIN_WIDTH_HZ)
    return 10 * Math.log10(sumValues(band) / band.length)
}

/** The power of the sinusoid at `frequencyHz` relative to that at `referenceHz`. */
export function measureRelativeLevelDb(
    powers: Float64Array,
    frequencyHz: number,
    referenceHz: number,
): number {
    const power = sumValues(getMainLobe(powers, frequencyHz))
    return 10 * Math.log10(power / sumValues(getMainLobe(powers, referenceHz)))
}

/** All power outside the first `harmonicCount` harmonics, relative to the fundamental. */
export function measureResidualDb(
    powers: Float64Array,
    fundamentalHz: number,
    harmonicCount: number,
): number {
    const residual = powers.slice()
    for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
        getMainLobe(residual, harmonic * fundamentalHz).fill(0)
    }
    const fundamentalPower = sumValues(getMainLobe(powers, fundamentalHz))
    return 10 * Math.log10(sumValues(residual) / fundamentalPower)
}

/** The mean frequency between the first and the last rising zero crossing. */
export function measureFrequencyHz(signal: Float32Array): number {
    const positions: number[] = []
    signal.forEach((sample, index) => {
        const previous = signal[index - 1]
        if (previous < 0 && sample >= 0) {
            positions.push(index - 1 + previous / (previous - sample))
        }
    })
    const spanSampleCount = positions[positions.length - 1] - positions[0]
    return (SAMPLE_RATE_HZ * (positions.length - 1)) / spanSampleCount
}

export function measurePeak(signal: Float32Array): number {
    return signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)
}

/** The largest difference between neighbouring samples, with silence before the first. */
export function measureMaxStep(signal: Float32Array): number {
    return measurePeak(
        signal.map((sample, index) => sample - (signal[index - 1] ?? 0)),
    )
}

function getMainLobe(powers: Float64Array, frequencyHz: number): Float64Array {
    const bin = Math.round(frequencyHz / BIN_WIDTH_HZ)
    return powers.subarray(
        bin - MAIN_LOBE_BIN_RADIUS,
        bin + MAIN_LOBE_BIN_RADIUS + 1,
    )
}

function sumValues(values: Float64Array): number {
    return values.reduce((sum, value) => sum + value, 0)
}
