import type { Tone } from '@tonefall/models/tone'
import type {
    AudioOutput,
    PlaybackInterruptionReason,
} from '@tonefall/types/audio-output'
import type {
    AudioClip,
    PlaybackEvents,
    PlaybackOwner,
    PlaybackState,
} from '@tonefall/types/playback'
import { getDeviceErrorCode } from '@tonefall/utils/device-error'
import EventEmitter from 'eventemitter3'

import { PlaybackQueue, REFILL_INTERVAL_MS } from './playback-queue'

type PlaybackSource = { tone: Tone } | { clip: AudioClip }

/**
 * Plays one tone or clip at a time. Only `playTone` and `playClip` start sound:
 * nothing resumes by itself after an interruption or the background.
 */
export class PlaybackEngine {
    readonly events = new EventEmitter<PlaybackEvents>()

    private readonly audioOutput: AudioOutput
    private state: PlaybackState = { status: 'idle' }
    /** What should be audible; null unless the status is `playing`. */
    private source: PlaybackSource | null = null
    /** Exists while a stream is open, which includes its fade-out. */
    private queue: PlaybackQueue | null = null
    private isOpeningStream = false
    private isAppActive = true
    private refillTimer: ReturnType<typeof setInterval> | undefined
    private hasChangedSinceRefill = false
    private deferredTone: Tone | null = null

    constructor({ audioOutput }: { audioOutput: AudioOutput }) {
        this.audioOutput = audioOutput
        audioOutput.events.on('completed', this.handleCompletion, this)
        audioOutput.events.on('interrupted', this.handleInterruption, this)
    }

    getState(): PlaybackState {
        return this.state
    }

    playTone(tone: Tone, owner: PlaybackOwner): void {
        this.playSource({ tone }, owner)
    }

    playClip(clip: AudioClip, owner: PlaybackOwner): void {
        this.playSource({ clip }, owner)
    }

    /**
     * Changes the playing tone; has no effect otherwise. A change renders the whole
     * queue again, so at most one is applied per refill and the latest one wins.
     */
    updateTone(tone: Tone): void {
        if (!this.source || !('tone' in this.source)) {
            return
        }
        this.source = { tone }
        if (this.hasChangedSinceRefill) {
            this.deferredTone = tone
        } else if (this.queue?.canSplice()) {
            this.hasChangedSinceRefill = true
            this.queue.changeTone(tone)
        }
    }

    /** Also clears a paused or failed state. */
    stop(): void {
        if (this.state.status !== 'idle') {
            this.endPlayback({ status: 'idle' })
        }
    }

    setAppActive(isActive: boolean): void {
        this.isAppActive = isActive
        if (!isActive && this.state.status === 'playing') {
            const { owner } = this.state
            this.endPlayback({ status: 'paused', owner, reason: 'background' })
        }
    }

    /** The audible position within the playing clip or sweep; 0 when nothing plays. */
    getPositionSec(): number {
        return this.source && this.queue ? this.queue.getPositionSec() : 0
    }

    /** Fills `output`, at most 0.3 s long, with the latest audible samples. */
    readPlayedSamples(output: Float32Array): void {
        if (this.queue) {
            this.queue.readPlayedSamples(output)
        } else {
            output.fill(0)
        }
    }

    /** Fades out what is playing, and unsubscribes from `audioOutput`. */
    dispose(): void {
        this.setAppActive(false)
        this.audioOutput.events.off('completed', this.handleCompletion, this)
        this.audioOutput.events.off(
            'interrupted',
            this.handleInterruption,
            this,
        )
    }

    private playSource(source: PlaybackSource, owner: PlaybackOwner): void {
        if (!this.isAppActive) {
            this.setState({ status: 'paused', owner, reason: 'background' })
            return
        }
        this.source = source
        if (this.queue?.canSplice()) {
            this.startSource(this.queue, source)
        } else if (!this.isOpeningStream) {
            void this.openStream()
        }
        this.setState({ status: 'playing', owner })
    }

    /** Plays whichever source is current once the device is ready, or closes the stream again. */
    private async openStream(): Promise<void> {
        const isPreviousStreamOpen = this.queue !== null
        this.isOpeningStream = true
        this.queue = null
        this.stopRefilling()
        try {
            do {
                if (isPreviousStreamOpen) {
                    await this.audioOutput.stop()
                }
                await this.audioOutput.start()
                if (this.source) {
                    this.queue = new PlaybackQueue(this.audioOutput)
                    this.startSource(this.queue, this.source)
                    return
                }
                await this.audioOutput.stop()
                // A press during that `stop` needs a new stream.
            } while (this.source)
        } catch (error) {
            this.handleInterruption(
                getDeviceErrorCode(error) === 'busy' ? 'call' : 'error',
            )
        } finally {
            this.isOpeningStream = false
        }
    }

    private startSource(queue: PlaybackQueue, source: PlaybackSource): void {
        this.stopRefilling()
        if ('tone' in source) {
            queue.playTone(source.tone)
        } else {
            queue.playClip(source.clip)
        }
        this.refillTimer = setInterval(
            () => this.refillQueue(queue),
            REFILL_INTERVAL_MS,
        )
    }

    private refillQueue(queue: PlaybackQueue): void {
        const tone = this.deferredTone
        this.deferredTone = null
        this.hasChangedSinceRefill = false
        if (tone) {
            this.updateTone(tone)
        } else {
            queue.refill()
        }
    }

    private stopRefilling(): void {
        clearInterval(this.refillTimer)
        this.deferredTone = null
        this.hasChangedSinceRefill = false
    }

    /** Needs no timer, because timers do not run in the background. */
    private endPlayback(state: PlaybackState): void {
        if (this.source) {
            this.queue?.fadeOut()
        }
        this.source = null
        this.stopRefilling()
        this.setState(state)
    }

    private handleCompletion(): void {
        // Without a queue, the event belongs to a stream that is being replaced.
        if (!this.queue) {
            return
        }
        this.queue = null
        const completedState = this.state
        if (completedState.status === 'playing') {
            this.events.emit('completed', completedState.owner)
            // A listener may have started another source.
            if (this.state === completedState) {
                this.endPlayback({ status: 'idle' })
            }
        }
    }

    private handleInterruption(reason: PlaybackInterruptionReason): void {
        this.queue = null
        if (this.state.status === 'playing') {
            const { owner } = this.state
            this.endPlayback(
                reason === 'error'
                    ? { status: 'failed', owner }
                    : { status: 'paused', owner, reason },
            )
        }
    }

    private setState(state: PlaybackState): void {
        this.state = state
        this.events.emit('state', state)
    }
}
