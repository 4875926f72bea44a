import {
    createRoomTestClip,
    ROOM_TEST_SAMPLE_COUNT,
} from '@tonefall/dsp/room-test/sweep'
import type { RoomTestResult } from '@tonefall/models/room-test'
import type { CaptureState } from '@tonefall/types/analyzer'
import type { CaptureFormat } from '@tonefall/types/audio-input'
import type { PlaybackState } from '@tonefall/types/playback'
import EventEmitter from 'eventemitter3'
import { v4 as createUuid } from 'uuid'

import type { AnalyzerEngine } from './analyzer-engine'
import type { PlaybackEngine } from './playback-engine'
import { analyzeRoomCapture } from './room-analysis'

const MIN_PROGRESS_STEP = 0.02

export type RoomTestFailureReason =
    | 'clipping'
    | 'lowSignal'
    | 'interrupted'
    | 'denied'
    | 'microphoneFailed'
    | 'playbackFailed'

/** `progress` runs from 0 to 1 in each phase. */
export type RoomTestState =
    | { status: 'idle' }
    | { status: 'measuring' | 'analyzing'; progress: number }
    | { status: 'completed'; result: RoomTestResult }
    | { status: 'failed'; reason: RoomTestFailureReason }

interface RoomTestDependencies {
    analyzerEngine: AnalyzerEngine
    playbackEngine: PlaybackEngine
}

interface Recording {
    format: CaptureFormat
    samples: Float32Array
    sampleCount: number
}

const CAPTURE_FAILURE_REASONS: Partial<
    Record<CaptureState['status'], RoomTestFailureReason>
> = {
    denied: 'denied',
    failed: 'microphoneFailed',
    interrupted: 'interrupted',
}

/** Plays the sweep, records it and analyzes it. The recording exists only in memory, for one run. */
export class RoomTestRunner {
    readonly events = new EventEmitter<{
        state: (state: RoomTestState) => void
    }>()

    private readonly analyzerEngine: AnalyzerEngine
    private readonly playbackEngine: PlaybackEngine
    private state: RoomTestState = { status: 'idle' }
    private releaseCapture: (() => void) | null = null
    /** Exists from the start of the sweep to the end of the measuring phase. */
    private recording: Recording | null = null
    /** Incremented on cancel, so that an outdated analysis stops. */
    private runId = 0

    constructor({ analyzerEngine, playbackEngine }: RoomTestDependencies) {
        this.analyzerEngine = analyzerEngine
        this.playbackEngine = playbackEngine
    }

    getState(): RoomTestState {
        return this.state
    }

    start(): void {
        this.cancel()
        this.setState({ status: 'measuring', progress: 0 })
        this.releaseCapture = this.analyzerEngine.requestCapture()
        this.analyzerEngine.events.on('captureState', this.handleCaptureState)
        this.handleCaptureState(this.analyzerEngine.getCaptureState())
    }

    cancel(): void {
        this.runId++
        this.stopMeasuring()
        if (this.state.status !== 'idle') {
            this.setState({ status: 'idle' })
        }
    }

    private readonly handleCaptureState = (state: CaptureState): void => {
        const failureReason = CAPTURE_FAILURE_REASONS[state.status]
        if (failureReason) {
            this.fail(failureReason)
        } else if (this.recording) {
            // A pause or another microphone breaks the recording's time axis.
            if (
                state.status !== 'running' ||
                state.format !== this.recording.format
            ) {
                this.fail('interrupted')
            }
        } else if (state.status === 'running') {
            this.startSweep(state.format)
        }
    }

    private startSweep(format: CaptureFormat): void {
        const samples = new Float32Array(ROOM_TEST_SAMPLE_COUNT)
        this.recording = { format, samples, sampleCount: 0 }
        this.analyzerEngine.events.on('samples', this.handleSamples)
        this.playbackEngine.events.on('state', this.handlePlaybackState)
        this.playbackEngine.events.on('completed', this.unsubscribeFromPlayback)
        this.playbackEngine.playClip(createRoomTestClip(), 'roomTest')
    }

    private readonly handlePlaybackState = (state: PlaybackState): void => {
        if (state.status === 'failed') {
            this.fail('playbackFailed')
        } else if (state.status !== 'playing' || state.owner !== 'roomTest') {
            this.fail('interrupted')
        }
    }

    /** The clip may end shortly before the recording does, which is no interruption. */
    private readonly unsubscribeFromPlayback = (): void => {
        this.playbackEngine.events.off('state', this.handlePlaybackState)
        this.playbackEngine.events.off(
            'completed',
            this.unsubscribeFromPlayback,
        )
    }

    private readonly handleSamples = (
        hop: Float32Array,
        isClipped: boolean,
    ): void => {
        const { recording } = this
        if (!recording) {
            return
        }
        if (isClipped) {
            this.fail('clipping')
            return
        }
        const { samples, sampleCount } = recording
        samples.set(hop.subarray(0, samples.length - sampleCount), sampleCount)
        recording.sampleCount += hop.length
        if (recording.sampleCount < samples.length) {
            this.reportProgress(recording.sampleCount / samples.length)
        } else {
            this.stopMeasuring()
            void this.analyze(samples)
        }
    }

    private async analyze(samples: Float32Array): Promise<void> {
        const { runId } = this
        const isCancelled = (): boolean => runId !== this.runId
        this.setState({ status: 'analyzing', progress: 0 })
        const measurement = await analyzeRoomCapture(samples, {
            onProgress: progress => this.reportProgress(progress),
            isCancelled,
        })
        if (isCancelled()) {
            return
        }
        if (!measurement) {
            this.fail('lowSignal')
            return
        }
        const measuredAt = new Date().toISOString()
        const result = { id: createUuid(), measuredAt, ...measurement }
        this.setState({ status: 'completed', result })
    }

    private reportProgress(progress: number): void {
        const { state } = this
        if (
            'progress' in state &&
            progress - state.progress >= MIN_PROGRESS_STEP
        ) {
            this.setState({ ...state, progress })
        }
    }

    private fail(reason: RoomTestFailureReason): void {
        this.stopMeasuring()
        this.setState({ status: 'failed', reason })
    }

    private stopMeasuring(): void {
        this.analyzerEngine.events.off('captureState', this.handleCaptureState)
        this.analyzerEngine.events.off('samples', this.handleSamples)
        this.unsubscribeFromPlayback()
        const playback = this.playbackEngine.getState()
        if (playback.status !== 'idle' && playback.owner === 'roomTest') {
            this.playbackEngine.stop()
        }
        this.releaseCapture?.()
        this.releaseCapture = null
        this.recording = null
    }

    private setState(state: RoomTestState): void {
        this.state = state
        this.events.emit('state', state)
    }
}
