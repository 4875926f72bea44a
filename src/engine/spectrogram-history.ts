import { encodePowers } from '@tonefall/dsp/plots/level-codes'
import type { SpectrumFrame } from '@tonefall/types/analyzer'
import { BIN_COUNT, HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'

/** A scrubber that reaches back 60 s still has a full screen of frames behind it. */
const HISTORY_DURATION_SEC = 72
const FRAME_CAPACITY = Math.ceil(HISTORY_DURATION_SEC / HOP_DURATION_SEC)

/**
 * A ring buffer of every bin of the latest frames. A frame index counts from
 * the first frame ever appended, so it stays valid as the buffer wraps.
 */
export class SpectrogramHistory {
    private readonly measuredPowers = new Float32Array(
        FRAME_CAPACITY * BIN_COUNT,
    )
    private readonly levelCodes = new Uint8ClampedArray(
        FRAME_CAPACITY * BIN_COUNT,
    )
    private readonly timesMs = new Float64Array(FRAME_CAPACITY)
    private readonly peakLevelsDb = new Float32Array(FRAME_CAPACITY)
    private frameCount = 0

    append(
        { timeMs, binPowers, peak }: SpectrumFrame,
        displayedPowers: Float32Array,
    ): void {
        const frameIndex = this.frameCount++
        this.timesMs[frameIndex % FRAME_CAPACITY] = timeMs
        this.getMeasuredPowers(frameIndex).set(binPowers)
        this.peakLevelsDb[frameIndex % FRAME_CAPACITY] =
            peak?.levelDb ?? -Infinity
        encodePowers(displayedPowers, this.getLevelCodes(frameIndex))
    }

    getOldestIndex(): number {
        return Math.max(0, this.frameCount - FRAME_CAPACITY)
    }

    /** Returns −1 while the history is empty. */
    getNewestIndex(): number {
        return this.frameCount - 1
    }

    hasFrame(frameIndex: number): boolean {
        return (
            frameIndex >= this.getOldestIndex() && frameIndex < this.frameCount
        )
    }

    getTimeMs(frameIndex: number): number {
        return this.timesMs[frameIndex % FRAME_CAPACITY]
    }

    /** Returns −Infinity for digital silence. */
    getPeakLevelDb(frameIndex: number): number {
        return this.peakLevelsDb[frameIndex % FRAME_CAPACITY]
    }

    /** Returns a view of the powers before noise suppression. */
    getMeasuredPowers(frameIndex: number): Float32Array {
        const offset = (frameIndex % FRAME_CAPACITY) * BIN_COUNT
        return this.measuredPowers.subarray(offset, offset + BIN_COUNT)
    }

    /** Returns a view of the levels after Auto suppression, as level codes. */
    getLevelCodes(frameIndex: number): Uint8ClampedArray {
        const offset = (frameIndex % FRAME_CAPACITY) * BIN_COUNT
        return this.levelCodes.subarray(offset, offset + BIN_COUNT)
    }

    /** Returns the level codes of the frames in a buffer of their own, one row per frame. */
    copyLevelCodes(firstIndex: number, lastIndex: number): Uint8Array {
        const rows = new Uint8ClampedArray(
            (lastIndex - firstIndex + 1) * BIN_COUNT,
        )
        for (let index = firstIndex; index <= lastIndex; index++) {
            rows.set(
                this.getLevelCodes(index),
                (index - firstIndex) * BIN_COUNT,
            )
        }
        return new Uint8Array(rows.buffer)
    }

    /** Returns the latest frame at or before `timeMs`, or else the oldest frame. */
    findFrameIndex(timeMs: number): number {
        const oldestIndex = this.getOldestIndex()
        let frameIndex = this.getNewestIndex()
        // A backward scan stays correct for recent times after a clock change.
        while (
            frameIndex > oldestIndex &&
            this.getTimeMs(frameIndex) > timeMs
        ) {
            frameIndex--
        }
        return frameIndex
    }
}
