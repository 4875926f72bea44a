import {
    type AudioInput,
    type AudioInputEvents,
    BUILT_IN_MICROPHONE_ID,
    type CaptureFormat,
    type CaptureInterruptionReason,
} from '@tonefall/types/audio-input'
import type { MicrophonePermission } from '@tonefall/types/services'
import {
    HOP_DURATION_SEC,
    HOP_SIZE,
    SAMPLE_RATE_HZ,
} from '@tonefall/utils/audio-constants'
import { DeviceError } from '@tonefall/utils/device-error'
import EventEmitter from 'eventemitter3'

import { openBrowserMicrophone } from './browser-microphone'

const FORMAT: CaptureFormat = {
    source: 'synthetic',
    sampleRateHz: SAMPLE_RATE_HZ,
    sensitivityGainDb: 0,
    microphoneId: BUILT_IN_MICROPHONE_ID,
}
/** The part of the app's own playback that reaches the simulated microphone. */
const LOOPBACK_GAIN = 0.1
const MAX_BLOCKS_PER_TICK = 48

type Source = 'microphone' | { samples: Float32Array; isLooping: boolean }

/** Delivers a signal in real time, mixed with the app's own playback, or the browser's microphone. */
export class PreviewAudioInput implements AudioInput {
    readonly events = new EventEmitter<AudioInputEvents>()
    private sampleIndex = 0
    private isCallActive = false
    private closeSource: (() => void) | null = null

    constructor(
        private source: Source,
        private readonly permission: MicrophonePermission,
        private readonly readLoopbackSamples: (output: Float32Array) => void,
    ) {}

    async start(): Promise<CaptureFormat> {
        if ((await this.permission.getStatus()) !== 'granted') {
            throw new DeviceError('denied')
        }
        if (this.isCallActive) {
            throw new DeviceError('busy')
        }
        this.closeSource =
            this.source === 'microphone'
                ? await openBrowserMicrophone(samples =>
                      this.events.emit('samples', samples),
                  )
                : this.startTimer()
        return FORMAT
    }

    async stop(): Promise<void> {
        this.closeSource?.()
        this.closeSource = null
    }

    setSource(source: Source): void {
        const needsRestart =
            source === 'microphone' || this.source === 'microphone'
        this.source = source
        this.sampleIndex = 0
        if (needsRestart) {
            this.interrupt('routeChange')
        }
    }

    interrupt(reason: CaptureInterruptionReason): void {
        this.isCallActive = reason === 'call'
        this.stop()
        this.events.emit('interrupted', reason)
    }

    endInterruption(): void {
        this.isCallActive = false
        this.events.emit('interruptionEnded')
    }

    async skipAhead(durationSec: number): Promise<void> {
        for (
            let timeSec = 0;
            timeSec < durationSec;
            timeSec += HOP_DURATION_SEC
        ) {
            this.emitBlock()
            await Promise.resolve()
        }
    }

    private startTimer(): () => void {
        const blockDurationMs = 1000 * HOP_DURATION_SEC
        let deliveredUntilMs = performance.now()
        const timer = setInterval(() => {
            const nowMs = performance.now()
            deliveredUntilMs = Math.max(
                deliveredUntilMs,
                nowMs - MAX_BLOCKS_PER_TICK * blockDurationMs,
            )
            for (
                ;
                deliveredUntilMs + blockDurationMs <= nowMs;
                deliveredUntilMs += blockDurationMs
            ) {
                this.emitBlock()
            }
        }, blockDurationMs / 4)
        return () => clearInterval(timer)
    }

    private emitBlock(): void {
        if (this.source === 'microphone' || !this.closeSource) {
            return
        }
        const { samples, isLooping } = this.source
        const block = new Float32Array(HOP_SIZE)
        this.readLoopbackSamples(block)
        for (let index = 0; index < HOP_SIZE; index++, this.sampleIndex++) {
            const sourceSample =
                samples[
                    isLooping
                        ? this.sampleIndex % samples.length
                        : this.sampleIndex
                ] ?? 0
            block[index] = sourceSample + LOOPBACK_GAIN * block[index]
        }
        this.events.emit('samples', block)
    }
}
