import { SpectrumAnalyzer } from '@tonefall/dsp/spectrum-analyzer'
import type { AudioClip } from '@tonefall/types/playback'
import { ART_ROW_COUNT, type ArtGrid } from '@tonefall/utils/art-grid'
import { BIN_WIDTH_HZ, HOP_SIZE } from '@tonefall/utils/audio-constants'
import type { FrequencyRange } from '@tonefall/utils/frequency-presets'
import { deviation, mean, range as createRange } from 'd3-array'

export function readClip(clip: AudioClip): Float32Array {
    const samples = new Float32Array(clip.sampleCount)
    clip.readSamples(0, samples)
    return samples
}

/** Returns the bin powers of each frame of two hops; frame `c` starts at hop `c`. */
export function computeSpectrogram(samples: Float32Array): Float32Array[] {
    const analyzer = new SpectrumAnalyzer()
    return createRange(0, samples.length, HOP_SIZE)
        .map(offset =>
            analyzer
                .analyzeHop(samples.subarray(offset, offset + HOP_SIZE))
                .slice(),
        )
        .slice(1)
}

function getAllBins({ minHz, maxHz }: FrequencyRange): number[] {
    return createRange(Math.ceil(minHz / BIN_WIDTH_HZ), maxHz / BIN_WIDTH_HZ)
}

/**
 * Pearson's correlation of a spectrogram's linear magnitude with `grid`, over
 * every bin of `range`. `binPowersByColumn` holds the frame aligned with each column.
 */
export function correlateWithGrid(
    binPowersByColumn: Float32Array[],
    { columnCount, cells }: ArtGrid,
    range: FrequencyRange,
): number {
    const rowHeightHz = (range.maxHz - range.minHz) / ART_ROW_COUNT
    const magnitudes: number[] = []
    const brightnesses: number[] = []
    for (const bin of getAllBins(range)) {
        const row =
            Math.ceil((range.maxHz - bin * BIN_WIDTH_HZ) / rowHeightHz) - 1
        for (let column = 0; column < columnCount; column++) {
            magnitudes.push(Math.sqrt(binPowersByColumn[column][bin]))
            brightnesses.push(cells[row * columnCount + column])
        }
    }
    const meanProduct = mean(
        magnitudes,
        (magnitude, index) => magnitude * brightnesses[index],
    )!
    const covariance = meanProduct - mean(magnitudes)! * mean(brightnesses)!
    return covariance / (deviation(magnitudes)! * deviation(brightnesses)!)
}
