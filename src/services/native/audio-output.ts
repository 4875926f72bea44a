import type {
    AudioOutput,
    AudioOutputEvents,
    PlaybackInterruptionReason,
    PlaybackPosition,
} from '@tonefall/types/audio-output'
import { encodePcmBase64 } from '@tonefall/utils/pcm-base64'
import EventEmitter from 'eventemitter3'

import { convertAudioStartError } from './audio-start-error'
import type { Spec } from './specs/NativeAudioOutput'

export class NativeAudioOutputAdapter implements AudioOutput {
    readonly events = new EventEmitter<AudioOutputEvents>()
    /** While false, events of an earlier stream that are still in transit are dropped. */
    private isOpen = false
    private stopCount = 0

    constructor(private readonly nativeModule: Spec) {
        nativeModule.onCompleted(() => {
            if (this.isOpen) {
                this.isOpen = false
                this.events.emit('completed')
            }
        })
        nativeModule.onInterrupted(reason => {
            if (this.isOpen) {
                this.isOpen = false
                this.events.emit(
                    'interrupted',
                    reason as PlaybackInterruptionReason,
                )
            }
        })
    }

    async start(): Promise<void> {
        const { stopCount } = this
        this.isOpen = false
        try {
            await this.nativeModule.start()
        } catch (error) {
            throw convertAudioStartError(error)
        }
        this.isOpen = stopCount === this.stopCount
    }

    play(samples: Float32Array, startSampleIndex: number): void {
        if (this.isOpen) {
            this.nativeModule.play(encodePcmBase64(samples), startSampleIndex)
        }
    }

    finish(): void {
        if (this.isOpen) {
            this.nativeModule.finish()
        }
    }

    getPosition(): PlaybackPosition {
        return this.nativeModule.getPosition()
    }

    stop(): Promise<void> {
        this.stopCount++
        this.isOpen = false
        return this.nativeModule.stop()
    }
}
