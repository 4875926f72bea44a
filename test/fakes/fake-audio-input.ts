import {
    type AudioInput,
    type AudioInputEvents,
    BUILT_IN_MICROPHONE_ID,
    type CaptureFormat,
    type CaptureInterruptionReason,
} from '@tonefall/types/audio-input'
import { HOP_SIZE, SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { DeviceError, type DeviceErrorCode } from '@tonefall/utils/device-error'
import EventEmitter from 'eventemitter3'

/** A microphone that delivers the samples passed to `feed`. */
export class FakeAudioInput implements AudioInput {
    readonly events = new EventEmitter<AudioInputEvents>()
    format: CaptureFormat
    /** While set, `start` rejects with this code. */
    startErrorCode: DeviceErrorCode | null = null
    startCount = 0
    openCaptureCount = 0

    constructor(format: Partial<CaptureFormat> = {}) {
        this.format = {
            source: 'synthetic',
            sampleRateHz: SAMPLE_RATE_HZ,
            sensitivityGainDb: 0,
            microphoneId: BUILT_IN_MICROPHONE_ID,
            ...format,
        }
    }

    async start(): Promise<CaptureFormat> {
        this.startCount++
        if (this.startErrorCode) {
            throw new DeviceError(this.startErrorCode)
        }
        this.openCaptureCount++
        return this.format
    }

    async stop(): Promise<void> {
        this.openCaptureCount = Math.max(0, this.openCaptureCount - 1)
    }

    /** Emits `samples` while capture is open, and lets pending promises settle after each block. */
    async feed(
        samples: Float32Array,
        blockSize: number = HOP_SIZE,
    ): Promise<void> {
        for (
            let offset = 0;
            offset < samples.length && this.openCaptureCount > 0;
            offset += blockSize
        ) {
            this.events.emit(
                'samples',
                samples.subarray(offset, offset + blockSize),
            )
            await flushMicrotasks()
        }
    }

    changeFormat(format: Partial<CaptureFormat>): void {
        this.format = { ...this.format, ...format }
        this.events.emit('formatChanged', this.format)
    }

    interrupt(reason: CaptureInterruptionReason): void {
        this.events.emit('interrupted', reason)
    }

    endInterruption(): void {
        this.events.emit('interruptionEnded')
    }
}

const MICROTASK_TURN_COUNT = 20

/** Settles short promise chains without a timer, so that it also works under fake timers. */
export async function flushMicrotasks(): Promise<void> {
    for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn++) {
        await Promise.resolve()
    }
}
