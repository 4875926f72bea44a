import { ColorRangeTracker } from '@tonefall/dsp/plots/color-range-tracker'
import { NoiseSuppressor } from '@tonefall/dsp/plots/noise-suppressor'
import type { Detection } from '@tonefall/models/detection'
import { DEFAULT_SETTINGS, type Settings } from '@tonefall/models/settings'
import type { AnalyzerEvents, SpectrumFrame } from '@tonefall/types/analyzer'
import type { DetectionMark, LevelRange } from '@tonefall/types/plots'
import { HOP_SIZE } from '@tonefall/utils/audio-constants'
import { PRESET_RANGES } from '@tonefall/utils/frequency-presets'
import EventEmitter from 'eventemitter3'

import { SpectrogramHistory } from './spectrogram-history'

export type SpectrogramOptions = Pick<
    Settings,
    'preset' | 'suppressionMode' | 'suppressionThresholdDb'
>

interface SpectrogramEvents {
    /** There are new frames, or the history is to be drawn differently. */
    draw: () => void
    /** Readings are out of date for a reason other than a new frame. */
    refresh: () => void
}

/** 8 s of history set the color range of a new preset. */
const COLOR_RANGE_REPLAY_FRAME_COUNT = 188
const RECENT_SAMPLE_COUNT = 3 * HOP_SIZE

/** Holds what the plots draw, so that it continues while no plot is on screen. */
export class SpectrogramEngine {
    readonly events = new EventEmitter<SpectrogramEvents>()
    readonly history = new SpectrogramHistory()
    /** The latest samples in pascals before calibration, oldest first. */
    readonly recentSamples = new Float32Array(RECENT_SAMPLE_COUNT)

    private readonly noiseSuppressor = new NoiseSuppressor()
    private options: SpectrogramOptions = DEFAULT_SETTINGS
    private colorRangeTracker = this.createColorRangeTracker()
    private detectionMarks: readonly DetectionMark[] = []
    private isPlaybackActive = false

    constructor(analyzerEvents: EventEmitter<AnalyzerEvents>) {
        analyzerEvents.on('samples', samples => this.addSamples(samples))
        analyzerEvents.on('spectrum', frame => this.addFrame(frame))
        analyzerEvents.on('detection', detection => this.addMark(detection))
        analyzerEvents.on('draw', () => this.events.emit('draw'))
        analyzerEvents.on('captureState', () => this.noiseSuppressor.reset())
    }

    configure(options: SpectrogramOptions): void {
        const previousOptions = this.options
        this.options = options
        if (options.preset !== previousOptions.preset) {
            this.colorRangeTracker = this.createColorRangeTracker()
        }
        if (options.suppressionMode !== previousOptions.suppressionMode) {
            this.noiseSuppressor.reset()
        }
        this.requestRedraw()
    }

    /** Suppression is bypassed during playback, because Auto removes any steady tone. */
    setPlaybackActive(isActive: boolean): void {
        this.isPlaybackActive = isActive
        this.requestRedraw()
    }

    /**
     * Returns the levels of the first and last color. The range follows the
     * measured levels, so that Auto darkens the picture. Manual raises the range,
     * which equals subtracting its threshold and keeps the labels true.
     */
    getColorRange(): LevelRange {
        const { minDb, maxDb } = this.colorRangeTracker.getRange()
        const thresholdDb =
            this.getActiveMode() === 'manual'
                ? this.options.suppressionThresholdDb
                : 0
        return { minDb: minDb + thresholdDb, maxDb: maxDb + thresholdDb }
    }

    /** Returns the same array until a mark changes. */
    getDetectionMarks(): readonly DetectionMark[] {
        return this.detectionMarks
    }

    /** Redraws the plots and refreshes their readings, also while capture is paused. */
    requestRedraw(): void {
        this.events.emit('draw')
        this.events.emit('refresh')
    }

    private getActiveMode(): Settings['suppressionMode'] {
        return this.isPlaybackActive ? 'off' : this.options.suppressionMode
    }

    private addSamples(samples: Float32Array): void {
        this.recentSamples.copyWithin(0, samples.length)
        this.recentSamples.set(samples, RECENT_SAMPLE_COUNT - samples.length)
    }

    private addFrame(frame: SpectrumFrame): void {
        const { binPowers } = frame
        const displayedPowers =
            this.getActiveMode() === 'auto'
                ? this.noiseSuppressor.suppress(binPowers)
                : binPowers
        this.history.append(frame, displayedPowers)
        this.colorRangeTracker.addFrame(binPowers)
    }

    private addMark(detection: Detection): void {
        const { history } = this
        const { id, categoryId, confidence, startedAt, endedAt } = detection
        const otherMarks = this.detectionMarks.filter(
            mark => mark.id !== id && history.hasFrame(mark.endFrameIndex),
        )
        this.detectionMarks = [
            ...otherMarks,
            {
                id,
                categoryId,
                confidence,
                startFrameIndex: history.findFrameIndex(Date.parse(startedAt)),
                endFrameIndex: history.findFrameIndex(Date.parse(endedAt)),
            },
        ]
    }

    private createColorRangeTracker(): ColorRangeTracker {
        const { history, options } = this
        const tracker = new ColorRangeTracker(PRESET_RANGES[options.preset])
        const newestIndex = history.getNewestIndex()
        const firstIndex = Math.max(
            history.getOldestIndex(),
            newestIndex - COLOR_RANGE_REPLAY_FRAME_COUNT,
        )
        for (let index = firstIndex; index <= newestIndex; index++) {
            tracker.addFrame(history.getMeasuredPowers(index))
        }
        return tracker
    }
}
