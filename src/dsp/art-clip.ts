import type { AudioClip } from '@tonefall/types/playback'
import {
    ART_ROW_COUNT,
    type ArtGrid,
    MAX_BRIGHTNESS,
} from '@tonefall/utils/art-grid'
import { HOP_SIZE, SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import type { FrequencyRange } from '@tonefall/utils/frequency-presets'
import FFT from 'fft.js'

/** Every partial completes whole cycles in one column, so its phase is continuous between columns. */
const PARTIAL_SPACING_HZ = SAMPLE_RATE_HZ / HOP_SIZE
/**
 * The analysis bin between two partials reads cos(step / 2) of their level, so a
 * small step fills an area evenly. A smaller one would raise the crest factor.
 */
const PHASE_STEP = Math.PI / 3
/** The rms of the loudest column: −20 dBFS. */
const MAX_COLUMN_RMS = 0.1
/** −1.4 dBFS. */
const MAX_PEAK_AMPLITUDE = 0.85

interface Sinusoid {
    binIndex: number
    row: number
    real: number
    imaginary: number
}

/**
 * Returns one unit phasor per bin of `range`. The phase steps follow the signs
 * of the Rudin–Shapiro sequence, so that the partials sum to noise, not a click.
 */
function createPartials({ minHz, maxHz }: FrequencyRange): Sinusoid[] {
    const partials: Sinusoid[] = []
    let phase = 0
    for (
        let binIndex = Math.ceil(minHz / PARTIAL_SPACING_HZ);
        binIndex * PARTIAL_SPACING_HZ < maxHz;
        binIndex++
    ) {
        const fraction =
            (binIndex * PARTIAL_SPACING_HZ - minHz) / (maxHz - minHz)
        phase += getRudinShapiroSign(binIndex) * PHASE_STEP
        partials.push({
            binIndex,
            row: ART_ROW_COUNT - 1 - Math.floor(fraction * ART_ROW_COUNT),
            real: Math.cos(phase),
            imaginary: Math.sin(phase),
        })
    }
    return partials
}

/** −1 when `index` has an odd number of adjacent pairs of set bits. */
function getRudinShapiroSign(index: number): number {
    let sign = 1
    for (let pairs = index & (index >> 1); pairs > 0; pairs &= pairs - 1) {
        sign = -sign
    }
    return sign
}

function findMaxColumnRms(
    { columnCount, cells }: ArtGrid,
    partials: Sinusoid[],
): number {
    const partialCounts = new Uint16Array(ART_ROW_COUNT)
    partials.forEach(({ row }) => partialCounts[row]++)
    let maxSquareSum = 0
    for (let column = 0; column < columnCount; column++) {
        let squareSum = 0
        for (let row = 0; row < ART_ROW_COUNT; row++) {
            const amplitude = cells[row * columnCount + column]
            squareSum += partialCounts[row] * amplitude * amplitude
        }
        maxSquareSum = Math.max(maxSquareSum, squareSum)
    }
    return Math.sqrt(maxSquareSum / 2)
}

/** Scales `samples` down if any exceeds `MAX_PEAK_AMPLITUDE`. */
function limitPeak(samples: Float32Array): Float32Array {
    let peak = 0
    for (let index = 0; index < samples.length; index++) {
        const magnitude = samples[index] < 0 ? -samples[index] : samples[index]
        peak = magnitude > peak ? magnitude : peak
    }
    return peak > MAX_PEAK_AMPLITUDE
        ? samples.map(sample => (sample * MAX_PEAK_AMPLITUDE) / peak)
        : samples
}

/** Returns a function that synthesizes one period of a column by an inverse FFT; silence outside the grid. */
function createColumnSynthesizer(
    grid: ArtGrid,
    range: FrequencyRange,
): (column: number) => Float32Array {
    const { columnCount, cells } = grid
    const partials = createPartials(range)
    // The lower bound keeps the gain finite for a black grid.
    const maxColumnRms = Math.max(
        findMaxColumnRms(grid, partials),
        1 / MAX_BRIGHTNESS,
    )
    // The factor `HOP_SIZE` cancels the normalization of the inverse transform.
    const gain = (HOP_SIZE * MAX_COLUMN_RMS) / maxColumnRms
    const fft = new FFT(HOP_SIZE)
    const spectrum = new Float64Array(2 * HOP_SIZE)
    const analyticSignal = new Float64Array(2 * HOP_SIZE)

    return column => {
        const period = new Float32Array(HOP_SIZE)
        if (column < 0 || column >= columnCount) {
            return period
        }
        for (const { binIndex, row, real, imaginary } of partials) {
            const amplitude = gain * cells[row * columnCount + column]
            spectrum[2 * binIndex] = amplitude * real
            spectrum[2 * binIndex + 1] = amplitude * imaginary
        }
        fft.inverseTransform(analyticSignal, spectrum)
        for (let index = 0; index < HOP_SIZE; index++) {
            period[index] = analyticSignal[2 * index]
        }
        return limitPeak(period)
    }
}

/**
 * Plays `grid` over `range`, one column per hop. Consecutive columns crossfade,
 * so column `c` is a Hann-windowed frame of two hops that starts at hop `c`.
 */
export function createArtClip(grid: ArtGrid, range: FrequencyRange): AudioClip {
    const synthesizeColumn = createColumnSynthesizer(grid, range)
    const fadeIn = new Float32Array(HOP_SIZE).map(
        (_, index) => 0.5 - 0.5 * Math.cos((Math.PI * index) / HOP_SIZE),
    )
    let loadedColumn = -1
    let previousPeriod = synthesizeColumn(-1)
    let currentPeriod = previousPeriod

    function loadColumn(column: number): void {
        previousPeriod =
            column === loadedColumn + 1
                ? currentPeriod
                : synthesizeColumn(column - 1)
        currentPeriod = synthesizeColumn(column)
        loadedColumn = column
    }

    return {
        sampleCount: (grid.columnCount + 1) * HOP_SIZE,
        readSamples(startSampleIndex, output) {
            let outputIndex = 0
            while (outputIndex < output.length) {
                const sampleIndex = startSampleIndex + outputIndex
                const column = Math.floor(sampleIndex / HOP_SIZE)
                if (column !== loadedColumn) {
                    loadColumn(column)
                }
                const start = sampleIndex % HOP_SIZE
                const end = Math.min(
                    HOP_SIZE,
                    start + output.length - outputIndex,
                )
                for (let index = start; index < end; index++) {
                    const previous = previousPeriod[index]
                    output[outputIndex++] =
                        previous +
                        fadeIn[index] * (currentPeriod[index] - previous)
                }
            }
        },
    }
}
