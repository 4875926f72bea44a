import { convertPowerToDb } from '@tonefall/dsp/decibels'
import type { LevelRange } from '@tonefall/types/plots'
import { BIN_WIDTH_HZ, HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import type { FrequencyRange } from '@tonefall/utils/frequency-presets'

import { MIN_CODED_LEVEL_DB } from './level-codes'

const INITIAL_RANGE: LevelRange = { minDb: 0, maxDb: 60 }
const MIN_SPAN_DB = 45
const MAX_SPAN_DB = 75
/** Places the background just above the darkest color. */
const BACKGROUND_MARGIN_DB = 6
const MEDIAN_SAMPLE_COUNT = 63

const BACKGROUND_RISE_SEC = 5
const BACKGROUND_FALL_SEC = 1.5
const PEAK_RISE_SEC = 0.25
const PEAK_FALL_SEC = 4
/** A peak keeps its color for most of the time that it is on screen. */
const PEAK_HOLD_SEC = 5

/** Follows the background (the median bin) and the loudest bin of a frequency range. */
export class ColorRangeTracker {
    private readonly firstBin: number
    private readonly lastBin: number
    private readonly medianSamples = new Float32Array(MEDIAN_SAMPLE_COUNT)
    private frameCount = 0
    private backgroundDb = 0
    private peakDb = 0
    private heldPeakDb = -Infinity
    private heldPeakAgeSec = 0

    constructor({ minHz, maxHz }: FrequencyRange) {
        this.firstBin = Math.ceil(minHz / BIN_WIDTH_HZ)
        this.lastBin = Math.floor(maxHz / BIN_WIDTH_HZ)
    }

    /** A frame of digital silence leaves the range unchanged. */
    addFrame(binPowers: Float32Array): void {
        const framePeakDb = convertPowerToDb(this.findMaxPower(binPowers))
        if (framePeakDb <= MIN_CODED_LEVEL_DB) {
            return
        }
        const medianDb = Math.max(
            convertPowerToDb(this.estimateMedianPower(binPowers)),
            MIN_CODED_LEVEL_DB,
        )
        this.frameCount++
        this.holdPeak(framePeakDb)
        this.backgroundDb = this.smoothLevel(
            this.backgroundDb,
            medianDb,
            medianDb > this.backgroundDb
                ? BACKGROUND_RISE_SEC
                : BACKGROUND_FALL_SEC,
        )
        this.peakDb = this.smoothLevel(
            this.peakDb,
            this.heldPeakDb,
            this.heldPeakDb > this.peakDb ? PEAK_RISE_SEC : PEAK_FALL_SEC,
        )
    }

    getRange(): LevelRange {
        if (this.frameCount === 0) {
            return INITIAL_RANGE
        }
        const minDb = Math.max(
            this.backgroundDb - BACKGROUND_MARGIN_DB,
            this.peakDb - MAX_SPAN_DB,
            MIN_CODED_LEVEL_DB,
        )
        return { minDb, maxDb: Math.max(this.peakDb, minDb + MIN_SPAN_DB) }
    }

    private holdPeak(framePeakDb: number): void {
        this.heldPeakAgeSec += HOP_DURATION_SEC
        if (
            framePeakDb > this.heldPeakDb ||
            this.heldPeakAgeSec > PEAK_HOLD_SEC
        ) {
            this.heldPeakDb = framePeakDb
            this.heldPeakAgeSec = 0
        }
    }

    /** Starts as a running mean, so that the first frames already have contrast. */
    private smoothLevel(
        levelDb: number,
        targetDb: number,
        timeConstantSec: number,
    ): number {
        const weight = Math.max(
            HOP_DURATION_SEC / timeConstantSec,
            1 / this.frameCount,
        )
        return levelDb + weight * (targetDb - levelDb)
    }

    private findMaxPower(binPowers: Float32Array): number {
        const { firstBin, lastBin } = this
        let maxPower = 0
        for (let bin = firstBin; bin <= lastBin; bin++) {
            const power = binPowers[bin]
            if (power > maxPower) {
                maxPower = power
            }
        }
        return maxPower
    }

    private estimateMedianPower(binPowers: Float32Array): number {
        const { firstBin, lastBin, medianSamples } = this
        const binStep = (lastBin - firstBin) / (MEDIAN_SAMPLE_COUNT - 1)
        for (let index = 0; index < MEDIAN_SAMPLE_COUNT; index++) {
            medianSamples[index] =
                binPowers[Math.round(firstBin + index * binStep)]
        }
        return medianSamples.sort()[(MEDIAN_SAMPLE_COUNT - 1) / 2]
    }
}
