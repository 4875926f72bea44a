import type { Session, SplSample } from '@tonefall/models/session'
import { DEFAULT_SETTINGS } from '@tonefall/models/settings'
import type {
    AnalyzerEvents,
    AnalyzerOptions,
    CaptureState,
    LevelReading,
} from '@tonefall/types/analyzer'
import {
    type AudioInput,
    BUILT_IN_MICROPHONE_ID,
} from '@tonefall/types/audio-input'
import type { SoundClassifier } from '@tonefall/types/services'
import { HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import EventEmitter from 'eventemitter3'

import { CaptureClock } from './capture-clock'
import { CaptureController } from './capture-controller'
import { CaptureStream, type HopSignals } from './capture-stream'
import { FrequencyAnalysis } from './frequency-analysis'
import { LiveLevels } from './live-levels'
import { type Calibration, MeasurementSession } from './measurement-session'
import { SoundRecognizer } from './sound-recognizer'

const DEFAULT_OPTIONS: AnalyzerOptions = {
    preset: DEFAULT_SETTINGS.preset,
    calibrationOffsetsDb: {},
    frequencyWeighting: DEFAULT_SETTINGS.frequencyWeighting,
    timeWeighting: DEFAULT_SETTINGS.timeWeighting,
    bandResolution: DEFAULT_SETTINGS.bandResolution,
    a4Hz: DEFAULT_SETTINGS.a4Hz,
    detectionMinConfidence: DEFAULT_SETTINGS.detectionMinConfidence,
    disabledCategoryIds: [],
}

/** The fade-out, the latency of both devices and the room's echo reach the microphone for about 0.5 s after playback ends. */
const PLAYBACK_TAIL_HOP_COUNT = Math.ceil(0.5 / HOP_DURATION_SEC)

interface AnalyzerDependencies {
    audioInput: AudioInput
    soundClassifier: SoundClassifier
    getTimeMs?: () => number
}

/** Runs the microphone's samples through every analysis, hop by hop, and emits the results. */
export class AnalyzerEngine {
    readonly events = new EventEmitter<AnalyzerEvents>()
    private readonly audioInput: AudioInput
    private readonly getTimeMs: () => number
    private readonly capture: CaptureController
    private readonly clock: CaptureClock
    private readonly recognizer: SoundRecognizer
    private readonly frequencyAnalysis = new FrequencyAnalysis(this.events)
    private options = DEFAULT_OPTIONS
    private microphoneId = BUILT_IN_MICROPHONE_ID
    private session = new MeasurementSession(this.getCalibration())
    private liveLevels = new LiveLevels()
    private stream: CaptureStream | null = null
    private isPlaybackActive = false
    private hopCountSincePlayback = Infinity

    constructor({
        audioInput,
        soundClassifier,
        getTimeMs = () => Date.now(),
    }: AnalyzerDependencies) {
        this.audioInput = audioInput
        this.getTimeMs = getTimeMs
        this.clock = new CaptureClock(getTimeMs)
        this.capture = new CaptureController(audioInput, state =>
            this.handleCaptureState(state),
        )
        audioInput.events.on('samples', this.handleBlock, this)

        this.recognizer = new SoundRecognizer(soundClassifier)
        this.recognizer.events
            .on('window', result => this.session.attribution.addWindow(result))
            .on('recognizedSounds', sounds =>
                this.events.emit('recognizedSounds', sounds),
            )
            .on('detection', detection => {
                this.session.attribution.addDetection(detection)
                this.events.emit('detection', detection)
            })
    }

    configure(options: Partial<AnalyzerOptions>): void {
        this.options = { ...this.options, ...options }
        this.recognizer.configure(this.options)
        this.applyCalibration()
    }

    getCaptureState(): CaptureState {
        return this.capture.getState()
    }

    /** The user's start. It also retries after a denial, a failure or an interruption. */
    start(): void {
        this.capture.start()
    }

    pause(): void {
        this.capture.pause()
    }

    /** Capture runs, even if the user paused it, until the returned function is called. */
    requestCapture(): () => void {
        return this.capture.requestCapture()
    }

    /** The microphone is closed while the app is in the background. */
    setAppActive(isActive: boolean): void {
        this.capture.setAppActive(isActive)
    }

    setPlaybackActive(isActive: boolean): void {
        this.isPlaybackActive = isActive
    }

    startNewSession(): void {
        const finalRecord = this.session.createFinalRecord()
        this.session = new MeasurementSession(this.getCalibration())
        this.clock.resynchronize()
        this.recognizer.reset()
        if (finalRecord) {
            this.events.emit('session', finalRecord)
        }
        this.events.emit('level', this.getLevelReading())
    }

    /** Null until the session has an SPL sample. */
    getSession(): Session | null {
        return this.session.createRecord()
    }

    /** While capture is stopped, the current levels are those of its last hop. */
    getLevelReading(): LevelReading {
        const { liveLevels, session, options } = this
        return {
            ...session.getLevels(),
            levelDbA: session.convertToOptionalLevelDb(
                liveLevels.getMeanSquare('A', 'fast'),
            ),
            weightedLevelDb: session.convertToOptionalLevelDb(
                liveLevels.getMeanSquare(
                    options.frequencyWeighting,
                    options.timeWeighting,
                ),
            ),
            isOverloaded: liveLevels.isOverloaded(),
        }
    }

    /** The current or most recent microphone. */
    getMicrophoneId(): string {
        return this.microphoneId
    }

    /** The last 60 s that the session measured. */
    getRecentSplSamples(): readonly SplSample[] {
        return this.session.getRecentSamples()
    }

    /** Resolves when no `classify` call is pending. */
    waitUntilRecognitionIdle(): Promise<void> {
        return this.recognizer.waitUntilIdle()
    }

    /** Unsubscribes from `audioInput`. Resolves when the microphone is closed and no `classify` call is pending. */
    async dispose(): Promise<void> {
        this.audioInput.events.off('samples', this.handleBlock, this)
        await this.capture.dispose()
        await this.recognizer.waitUntilIdle()
    }

    private getCalibration(): Calibration {
        const { microphoneId } = this
        const offsetDb = this.options.calibrationOffsetsDb[microphoneId]
        return { microphoneId, calibrationOffsetDb: offsetDb ?? null }
    }

    /** A session has one microphone and one offset. */
    private applyCalibration(): void {
        const current = this.session.calibration
        const next = this.getCalibration()
        if (
            next.microphoneId !== current.microphoneId ||
            next.calibrationOffsetDb !== current.calibrationOffsetDb
        ) {
            this.startNewSession()
        }
    }

    private handleCaptureState(state: CaptureState): void {
        if (this.stream) {
            this.stream.close()
            this.stream = null
            this.recognizer.reset()
        }
        if (state.status === 'running') {
            this.stream = new CaptureStream(state.format, signals =>
                this.analyzeHop(signals),
            )
            this.liveLevels = new LiveLevels()
            this.hopCountSincePlayback = Infinity
            this.frequencyAnalysis.markGap()
            this.session.markGap()
            this.clock.resume()
            this.microphoneId = state.format.microphoneId
            this.applyCalibration()
        }
        this.events.emit('captureState', state)
    }

    private handleBlock(block: Float32Array): void {
        if (this.stream?.push(block, this.getTimeMs())) {
            this.events.emit('draw')
        }
        if (this.stream?.isOverrun()) {
            // Stopping discards the queued blocks, which bounds the backlog.
            this.capture.restart()
        }
    }

    private analyzeHop(signals: HopSignals): void {
        const { events, liveLevels, options, session } = this
        if (this.clock.advanceHop()) {
            this.recognizer.reset()
        }
        this.hopCountSincePlayback = this.isPlaybackActive
            ? 0
            : this.hopCountSincePlayback + 1
        const hop = {
            ...signals,
            endTimeMs: this.clock.getHopEndTimeMs(),
            isPlaybackActive:
                this.hopCountSincePlayback <= PLAYBACK_TAIL_HOP_COUNT,
        }

        liveLevels.addHop(hop, options.frequencyWeighting)
        this.recognizer.push(hop.decimatedSamples, {
            endTimeMs: hop.endTimeMs,
            levelDbA: session.convertToLevelDb(
                liveLevels.getHopMaxMeanSquare(),
            ),
            isPlaybackActive: hop.isPlaybackActive,
        })
        const splSample = session.addHop(
            hop,
            liveLevels.aWeightedMeter,
            options.preset,
        )
        const record = splSample && session.createRecord()
        if (splSample && record) {
            events.emit('splSample', splSample)
            events.emit('session', record)
        }
        events.emit('level', this.getLevelReading())
        this.frequencyAnalysis.analyzeHop(hop, options, session.powerScale)
        events.emit('samples', hop.samples, hop.isClipped)
    }
}
