import type { AudioClip } from '@tonefall/types/playback'
import {
    ART_ROW_COUNT,
    type ArtGrid,
    MAX_BRIGHTNESS,
} from '@tonefall/utils/art-grid'
import {
    BIN_COUNT,
    BIN_WIDTH_HZ,
    HOP_SIZE,
} from '@tonefall/utils/audio-constants'
import type { FrequencyRange } from '@tonefall/utils/frequency-presets'
import { range as createRange } from 'd3-array'
import FFT from 'fft.js'

import { findPeakAmplitude } from './peak-amplitude'
import { getRaisedCosine } from './windows'

/**
 * The partials lie on every second analysis bin. Each then completes whole
 * cycles in one column, so its phase is continuous between columns.
 */
const BINS_PER_PARTIAL = 2
/**
 * The analysis bin between two partials reads cos(step / 2) of their level, so a
 * small step fills an area evenly. A smaller one would raise the crest factor.
 */
const PHASE_STEP = Math.PI / 4
/**
 * A partial's amplitude weights the brightness at its own bin, and one and two
 * bins away. The weights sum to 1, and are fitted to undo the blur of the
 * analysis window, which is wider than a row of the Speech and Music presets.
 */
const CENTER_WEIGHT = 0.8
const NEAR_WEIGHT = 0.3
const FAR_WEIGHT = -0.2
/** The rms of the loudest column: −20 dBFS. */
const MAX_COLUMN_RMS = 0.1
/** −1.4 dBFS. */
const MAX_PEAK_AMPLITUDE = 0.85

interface Sinusoid {
    /** The analysis bin. */
    bin: number
    real: number
    imaginary: number
}

/** The rows of the analysis bins from `firstBin` on. */
interface BinRows {
    firstBin: number
    rows: number[]
}

function mapBinsToRows({ minHz, maxHz }: FrequencyRange): BinRows {
    const firstBin = Math.ceil(minHz / BIN_WIDTH_HZ)
    const rows = createRange(firstBin, maxHz / BIN_WIDTH_HZ).map(bin => {
        const fraction = (bin * BIN_WIDTH_HZ - minHz) / (maxHz - minHz)
        return ART_ROW_COUNT - 1 - Math.floor(fraction * ART_ROW_COUNT)
    })
    return { firstBin, rows }
}

/**
 * Returns one unit phasor per partial. The phase steps follow the signs of the
 * Rudin–Shapiro sequence, so that the partials sum to noise, not a click.
 */
function createPartials({ firstBin, rows }: BinRows): Sinusoid[] {
    let phase = 0
    return createRange(firstBin, firstBin + rows.length)
        .filter(bin => bin % BINS_PER_PARTIAL === 0)
        .map(bin => {
            phase += getRudinShapiroSign(bin / BINS_PER_PARTIAL) * PHASE_STEP
            return { bin, real: Math.cos(phase), imaginary: Math.sin(phase) }
        })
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
    { rows }: BinRows,
): number {
    const partialCounts = new Float32Array(ART_ROW_COUNT)
    rows.forEach(row => (partialCounts[row] += 1 / BINS_PER_PARTIAL))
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

/** A negative result inverts the partial, which cancels the leakage of its neighbour. */
function sharpenBrightness(brightnesses: Uint8Array, bin: number): number {
    return (
        CENTER_WEIGHT * brightnesses[bin] +
        NEAR_WEIGHT * (brightnesses[bin - 1] + brightnesses[bin + 1]) +
        FAR_WEIGHT * (brightnesses[bin - 2] + brightnesses[bin + 2])
    )
}

/** Scales `samples` down if any exceeds `MAX_PEAK_AMPLITUDE`. */
function limitPeak(samples: Float32Array): Float32Array {
    const peak = findPeakAmplitude(samples)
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
    const binRows = mapBinsToRows(range)
    const { firstBin, rows } = binRows
    const partials = createPartials(binRows)
    // The lower bound keeps the gain finite for a black grid.
    const maxColumnRms = Math.max(
        findMaxColumnRms(grid, binRows),
        1 / MAX_BRIGHTNESS,
    )
    // The factor `HOP_SIZE` cancels the normalization of the inverse transform.
    const gain = (HOP_SIZE * MAX_COLUMN_RMS) / maxColumnRms
    const fft = new FFT(HOP_SIZE)
    const binBrightnesses = new Uint8Array(BIN_COUNT)
    const spectrum = new Float64Array(2 * HOP_SIZE)
    const analyticSignal = new Float64Array(2 * HOP_SIZE)

    return column => {
        const period = new Float32Array(HOP_SIZE)
        if (column < 0 || column >= columnCount) {
            return period
        }
        for (let index = 0; index < rows.length; index++) {
            binBrightnesses[firstBin + index] =
                cells[rows[index] * columnCount + column]
        }
        for (const { bin, real, imaginary } of partials) {
            const amplitude = gain * sharpenBrightness(binBrightnesses, bin)
            const offset = (2 * bin) / BINS_PER_PARTIAL
            spectrum[offset] = amplitude * real
            spectrum[offset + 1] = amplitude * imaginary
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
    const fadeIn = new Float32Array(HOP_SIZE).map((_, index) =>
        getRaisedCosine(index / HOP_SIZE),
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
