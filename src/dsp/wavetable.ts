import FFT from 'fft.js'

export type PeriodicWaveform = 'sine' | 'square' | 'sawtooth' | 'triangle'

/** Below the Nyquist frequency of 44.1 kHz hardware, to which the system may resample. */
const MAX_HARMONIC_FREQUENCY_HZ = 22000
const MIN_TABLE_SIZE = 4096
/** With this many entries per period of the highest harmonic, the interpolation images sum to less than −60 dBc. */
const MIN_ENTRIES_PER_PERIOD = 7

/** Fourier sine coefficients. Every waveform rises through zero at phase 0. */
const HARMONIC_AMPLITUDES: Record<
    PeriodicWaveform,
    (harmonic: number) => number
> = {
    sine: harmonic => (harmonic === 1 ? 1 : 0),
    square: harmonic => (harmonic % 2) / harmonic,
    sawtooth: harmonic => (harmonic % 2 ? 1 : -1) / harmonic,
    triangle: harmonic =>
        ((harmonic % 2) * (harmonic % 4 === 1 ? 1 : -1)) / harmonic ** 2,
}

const transformsBySize = new Map<number, FFT>()
let latestWavetable: { key: string; table: Float32Array } | null = null

/**
 * Returns one band-limited period with a peak of 1, followed by a copy of its first
 * entry for interpolation. The caller must not modify it.
 */
export function getWavetable(
    waveform: PeriodicWaveform,
    frequencyHz: number,
): Float32Array {
    const harmonicCount =
        waveform === 'sine'
            ? 1
            : Math.floor(MAX_HARMONIC_FREQUENCY_HZ / frequencyHz)
    const key = `${waveform}/${harmonicCount}`
    if (latestWavetable?.key !== key) {
        latestWavetable = {
            key,
            table: createWavetable(waveform, harmonicCount),
        }
    }
    return latestWavetable.table
}

function createWavetable(
    waveform: PeriodicWaveform,
    harmonicCount: number,
): Float32Array {
    const size = Math.max(
        MIN_TABLE_SIZE,
        2 ** Math.ceil(Math.log2(MIN_ENTRIES_PER_PERIOD * harmonicCount)),
    )
    const transform = transformsBySize.get(size) ?? new FFT(size)
    transformsBySize.set(size, transform)

    const amplitudes = new Float64Array(size)
    for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
        amplitudes[harmonic] = HARMONIC_AMPLITUDES[waveform](harmonic)
    }
    // The imaginary part of the DFT of the amplitudes is the negated sine series.
    const spectrum = new Float64Array(2 * size)
    transform.realTransform(spectrum, amplitudes)

    let peak = 0
    for (let index = 1; index < size / 2; index++) {
        peak = Math.max(peak, -spectrum[2 * index + 1])
    }
    // A sine series is odd, so the first half period determines the second.
    const table = new Float32Array(size + 1)
    for (let index = 1; index < size / 2; index++) {
        const value = -spectrum[2 * index + 1] / peak
        table[index] = value
        table[size - index] = -value
    }
    return table
}
