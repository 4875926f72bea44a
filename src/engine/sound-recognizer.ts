import { findPeakAmplitude } from '@tonefall/dsp/peak-amplitude'
import type { Detection } from '@tonefall/models/detection'
import { DEFAULT_SETTINGS } from '@tonefall/models/settings'
import type { AnalyzerOptions } from '@tonefall/types/analyzer'
import type {
    RecognitionWindow,
    RecognizedSound,
} from '@tonefall/types/recognition'
import type { SoundClassifier } from '@tonefall/types/services'
import EventEmitter from 'eventemitter3'

import { DetectionMerger } from './detection-merger'
import {
    type HopInfo,
    RecognitionWindower,
    type WindowInfo,
} from './recognition-windower'
import { selectSounds } from './sound-selection'

const SILENCE_CATEGORY_ID = 494
const TARGET_PEAK = 0.5
/** 20 dB. More would turn the noise of a quiet room into labels. */
const MAX_GAIN = 10

type RecognizerOptions = Pick<
    AnalyzerOptions,
    'detectionMinConfidence' | 'disabledCategoryIds'
>

interface RecognizerEvents {
    /** The labels to show now, highest confidence first. */
    recognizedSounds: (sounds: RecognizedSound[]) => void
    /** A detection began or was extended; the same `id` replaces the earlier value. */
    detection: (detection: Detection) => void
    window: (recognitionWindow: RecognitionWindow) => void
}

/** Classifies the 16 kHz stream. A window that completes during a `classify` call is skipped. */
export class SoundRecognizer {
    readonly events = new EventEmitter<RecognizerEvents>()
    private readonly soundClassifier: SoundClassifier
    private readonly merger = new DetectionMerger()
    private readonly windower = new RecognitionWindower((samples, info) => {
        this.pendingCall ??= this.recognizeWindow(normalizePeak(samples), info)
    })
    private minConfidence = DEFAULT_SETTINGS.detectionMinConfidence
    private disabledCategoryIds = new Set<number>()
    private pendingCall: Promise<void> | null = null
    /** Identifies results of windows that precede the last `reset`. */
    private resetCount = 0

    constructor(soundClassifier: SoundClassifier) {
        this.soundClassifier = soundClassifier
    }

    configure(options: RecognizerOptions): void {
        this.minConfidence = options.detectionMinConfidence
        this.disabledCategoryIds = new Set(options.disabledCategoryIds)
    }

    /** `samples` is one hop at 16 kHz, in pascals. */
    push(samples: Float32Array, hop: HopInfo): void {
        this.windower.push(samples, hop)
    }

    /** Closes the open detections, clears the labels and discards a pending result. */
    reset(): void {
        this.resetCount++
        this.windower.reset()
        this.merger.reset()
        this.events.emit('recognizedSounds', [])
    }

    /** Resolves when no `classify` call is pending. */
    async waitUntilIdle(): Promise<void> {
        await this.pendingCall
    }

    private async recognizeWindow(
        samples: Float32Array,
        info: WindowInfo,
    ): Promise<void> {
        const { resetCount } = this
        const scores = await this.getScores(samples)
        this.pendingCall = null
        if (resetCount === this.resetCount) {
            this.emitResults(scores, info)
        }
    }

    /** A failed call has no scores: the labels clear and the next window is tried. */
    private async getScores(samples: Float32Array): Promise<number[]> {
        try {
            return await this.soundClassifier.classify(samples)
        } catch {
            return []
        }
    }

    private emitResults(scores: number[], info: WindowInfo): void {
        const sounds = selectSounds(
            scores,
            this.minConfidence,
            this.disabledCategoryIds,
        )
        const loggedSounds = info.overlapsPlayback
            ? []
            : sounds.filter(sound => sound.categoryId !== SILENCE_CATEGORY_ID)

        this.events.emit('recognizedSounds', sounds)
        this.events.emit('window', {
            startTimeMs: info.startTimeMs,
            endTimeMs: info.endTimeMs,
            loggedSounds,
        })
        for (const sound of loggedSounds) {
            this.events.emit('detection', this.merger.mergeSound(sound, info))
        }
    }
}

/** Returns a copy that peaks at `TARGET_PEAK`, or lower where that would exceed `MAX_GAIN`. */
function normalizePeak(samples: Float32Array): Float32Array {
    const sampleCount = samples.length
    const gain = Math.min(MAX_GAIN, TARGET_PEAK / findPeakAmplitude(samples))
    const normalized = new Float32Array(sampleCount)
    for (let index = 0; index < sampleCount; index++) {
        normalized[index] = samples[index] * gain
    }
    return normalized
}
