import { BinColumns } from '@tonefall/dsp/plots/bin-columns'
import { decodeLevelDb } from '@tonefall/dsp/plots/level-codes'
import { SURFACE_FRAME_COUNT } from '@tonefall/dsp/plots/surface-projection'
import type { SpectrogramHistory } from '@tonefall/engine/spectrogram-history'
import type { FrequencyAxis } from '@tonefall/types/plots'
import { clamp } from '@tonefall/utils/clamp'

const COLUMN_COUNT = 112
const FRAMES_PER_SLICE = 2

export interface SurfaceSlice {
    frameIndex: number
    levelsDb: Float32Array
}

/** Reduces the latest history to the cross-sections of the 3D view. */
export class SurfaceSlices {
    readonly columnFractions: number[]

    private readonly history: SpectrogramHistory
    private readonly columns: BinColumns
    private slicesByFrameIndex = new Map<number, SurfaceSlice>()

    constructor(history: SpectrogramHistory, axis: FrequencyAxis) {
        this.history = history
        this.columns = new BinColumns(axis, COLUMN_COUNT)
        this.columnFractions = this.columns.fractions.map(fraction =>
            clamp(fraction, 0, 1),
        )
    }

    /** Returns a slice for every second frame and for the newest frame, oldest first. */
    getSlices(): SurfaceSlice[] {
        const newestIndex = this.history.getNewestIndex()
        const oldestIndex = Math.max(
            this.history.getOldestIndex(),
            newestIndex - SURFACE_FRAME_COUNT,
        )
        const slices = new Map<number, SurfaceSlice>()
        for (let index = oldestIndex; index <= newestIndex; index++) {
            if (index % FRAMES_PER_SLICE === 0 || index === newestIndex) {
                slices.set(
                    index,
                    this.slicesByFrameIndex.get(index) ??
                        this.createSlice(index),
                )
            }
        }
        this.slicesByFrameIndex = slices
        return Array.from(slices.values())
    }

    /** Takes the louder of the frame and its predecessor, so that no transient is skipped. */
    private createSlice(frameIndex: number): SurfaceSlice {
        const { columns, history } = this
        const previousIndex = Math.max(frameIndex - 1, history.getOldestIndex())
        const previousCodes = columns
            .findMaxima(history.getLevelCodes(previousIndex))
            .slice()
        const codes = columns
            .findMaxima(history.getLevelCodes(frameIndex))
            .map((code, column) => Math.max(code, previousCodes[column]))
        // Raising a dip toward its neighbors smooths the noise and lowers no peak.
        const levelsDb = codes.map((code, column) => {
            const neighborMean =
                ((codes[column - 1] ?? code) + (codes[column + 1] ?? code)) / 2
            return decodeLevelDb(Math.max(code, (code + neighborMean) / 2))
        })
        return { frameIndex, levelsDb }
    }
}
