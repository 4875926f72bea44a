import type {
    AudioOutput,
    AudioOutputEvents,
    PlaybackInterruptionReason,
    PlaybackPosition,
} from '@tonefall/types/audio-output'
import { DeviceError, type DeviceErrorCode } from '@tonefall/utils/device-error'
import EventEmitter from 'eventemitter3'

/** A loudspeaker whose position moves only through `advance`. It records the latest stream. */
export class FakeAudioOutput implements AudioOutput {
    readonly events = new EventEmitter<AudioOutputEvents>()
    /** While set, `start` rejects with this code. */
    startErrorCode: DeviceErrorCode | null = null
    /** While set, `start` settles only after this promise. */
    startDelay: Promise<void> | null = null
    /** Samples that the device has consumed ahead of the audible one. */
    deviceBufferSampleCount = 0
    isOpen = false
    startCount = 0
    playCount = 0
    /** Samples of silence played because the queue was empty. */
    underrunSampleCount = 0

    private streamSamples = new Float32Array(0)
    private endSampleIndex = 0
    private playedSampleIndex = 0
    private replaceableSampleIndex = 0
    private isFinishing = false

    async start(): Promise<void> {
        this.startCount++
        if (this.startDelay) {
            await this.startDelay
        }
        if (this.startErrorCode) {
            throw new DeviceError(this.startErrorCode)
        }
        if (this.isOpen) {
            throw new Error('start was called while a stream is open.')
        }
        this.isOpen = true
        this.isFinishing = false
        this.endSampleIndex = 0
        this.playedSampleIndex = 0
        this.replaceableSampleIndex = 0
    }

    play(samples: Float32Array, startSampleIndex: number): void {
        if (!this.isOpen) {
            throw new Error('play was called while the stream is closed.')
        }
        if (startSampleIndex > this.endSampleIndex) {
            throw new RangeError(
                `startSampleIndex ${startSampleIndex} is past the end of the queue, ${this.endSampleIndex}.`,
            )
        }
        this.playCount++
        this.isFinishing = false
        const firstIndex = Math.max(
            startSampleIndex,
            this.replaceableSampleIndex,
        )
        const acceptedSamples = samples.subarray(firstIndex - startSampleIndex)
        this.endSampleIndex = firstIndex + acceptedSamples.length
        if (this.endSampleIndex > this.streamSamples.length) {
            const grownSamples = new Float32Array(2 * this.endSampleIndex)
            grownSamples.set(this.streamSamples)
            this.streamSamples = grownSamples
        }
        this.streamSamples.set(acceptedSamples, firstIndex)
    }

    finish(): void {
        this.isFinishing = true
    }

    getPosition(): PlaybackPosition {
        return {
            playedSampleIndex: this.playedSampleIndex,
            replaceableSampleIndex: this.replaceableSampleIndex,
        }
    }

    async stop(): Promise<void> {
        this.isOpen = false
    }

    /** Plays the next `sampleCount` samples and returns them, with zeros where nothing was queued. */
    advance(sampleCount: number): Float32Array {
        const samples = new Float32Array(sampleCount)
        if (!this.isOpen) {
            return samples
        }
        const startIndex = this.playedSampleIndex
        const endIndex = Math.min(startIndex + sampleCount, this.endSampleIndex)
        samples.set(this.streamSamples.subarray(startIndex, endIndex))
        this.playedSampleIndex = endIndex
        this.replaceableSampleIndex = Math.min(
            endIndex + this.deviceBufferSampleCount,
            this.endSampleIndex,
        )
        if (!this.isFinishing) {
            this.underrunSampleCount += sampleCount - (endIndex - startIndex)
        } else if (endIndex === this.endSampleIndex) {
            this.isOpen = false
            this.events.emit('completed')
        }
        return samples
    }

    /** Everything that the latest stream has played so far. */
    getPlayedSamples(): Float32Array {
        return this.streamSamples.slice(0, this.playedSampleIndex)
    }

    interrupt(reason: PlaybackInterruptionReason): void {
        this.isOpen = false
        this.events.emit('interrupted', reason)
    }
}
