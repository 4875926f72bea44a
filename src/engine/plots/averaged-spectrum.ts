import { convertPowerToDb } from '@tonefall/dsp/decibels'
import { DECODED_POWERS } from '@tonefall/dsp/plots/level-codes'
import { findSpectrumPeak } from '@tonefall/dsp/spectrum-peak'
import type { SpectrogramHistory } from '@tonefall/engine/spectrogram-history'
import type { SpectrumPeak } from '@tonefall/types/analyzer'
import { BIN_COUNT, BIN_WIDTH_HZ } from '@tonefall/utils/audio-constants'
import type { FrequencyRange } from '@tonefall/utils/frequency-presets'

/** A time constant of 125 ms, as in Fast time weighting. */
const FRAME_WEIGHT = 0.29
/** After a longer absence the average restarts from this many frames. */
const MAX_PENDING_FRAME_COUNT = 8

/** The traces of the spectrum view, computed from the history on demand. */
export class AveragedSpectrum {
    /** Before suppression; the source of every number. */
    readonly measuredPowers = new Float32Array(BIN_COUNT)
    readonly displayedPowers = new Float32Array(BIN_COUNT)
    /** The highest displayed power of any single frame. */
    readonly heldPowers = new Float32Array(BIN_COUNT)

    private readonly history: SpectrogramHistory
    private nextFrameIndex = 0
    private averagedFrameCount = 0
    private maxHeldPower = 0

    constructor(history: SpectrogramHistory) {
        this.history = history
    }

    /** Adds the frames that arrived since the previous call. */
    update(): void {
        const endIndex = this.history.getNewestIndex() + 1
        if (endIndex - this.nextFrameIndex > MAX_PENDING_FRAME_COUNT) {
            this.nextFrameIndex = endIndex - MAX_PENDING_FRAME_COUNT
            this.averagedFrameCount = 0
        }
        while (this.nextFrameIndex < endIndex) {
            this.addFrame(this.nextFrameIndex++)
        }
    }

    resetHold(): void {
        this.heldPowers.fill(0)
        this.maxHeldPower = 0
    }

    getMaxHeldLevelDb(): number {
        return convertPowerToDb(this.maxHeldPower)
    }

    findDisplayedPeak(range: FrequencyRange): SpectrumPeak | null {
        return findSpectrumPeak(this.displayedPowers, range)
    }

    /** Returns the measured frequency and level of the highest displayed peak. */
    findMeasuredPeak(range: FrequencyRange): SpectrumPeak | null {
        const displayedPeak = this.findDisplayedPeak(range)
        return (
            displayedPeak &&
            findSpectrumPeak(this.measuredPowers, {
                minHz: displayedPeak.frequencyHz - BIN_WIDTH_HZ,
                maxHz: displayedPeak.frequencyHz + BIN_WIDTH_HZ,
            })
        )
    }

    private addFrame(frameIndex: number): void {
        const { measuredPowers, displayedPowers, heldPowers } = this
        const framePowers = this.history.getMeasuredPowers(frameIndex)
        const levelCodes = this.history.getLevelCodes(frameIndex)
        const decodedPowers = DECODED_POWERS
        const weight = Math.max(FRAME_WEIGHT, 1 / ++this.averagedFrameCount)
        const decay = 1 - weight
        for (let bin = 0, binCount = BIN_COUNT; bin < binCount; bin++) {
            const power = decodedPowers[levelCodes[bin]]
            measuredPowers[bin] =
                decay * measuredPowers[bin] + weight * framePowers[bin]
            displayedPowers[bin] = decay * displayedPowers[bin] + weight * power
            if (power > heldPowers[bin]) {
                heldPowers[bin] = power
                this.maxHeldPower = Math.max(this.maxHeldPower, power)
            }
        }
    }
}
