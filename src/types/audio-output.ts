import type EventEmitter from 'eventemitter3'

export type PlaybackInterruptionReason =
    'call' | 'headphonesUnplugged' | 'error'

/** Sample indices count from 0 at `AudioOutput.start`. */
export interface PlaybackPosition {
    /** Index of the sample that is audible now. */
    playedSampleIndex: number
    /** First index that the device has not consumed; `play` can replace samples from here on. */
    replaceableSampleIndex: number
}

export interface AudioOutputEvents {
    /** The last sample queued before `finish` was played and the stream is closed. */
    completed: () => void
    /** The stream is closed. */
    interrupted: (reason: PlaybackInterruptionReason) => void
}

/** A 48 kHz mono stream. An empty queue plays silence and does not advance the position. */
export interface AudioOutput {
    readonly events: EventEmitter<AudioOutputEvents>
    /** Opens an empty stream. Rejects with a `DeviceError`: `busy` or `unavailable`. */
    start(): Promise<void>
    /**
     * Discards the queue from `startSampleIndex` on and appends a copy of `samples`.
     * `startSampleIndex` is at most the end of the queue. Samples before
     * `replaceableSampleIndex` are skipped. Cancels a preceding `finish`.
     */
    play(samples: Float32Array, startSampleIndex: number): void
    /** Marks the end of the queue as the end of the stream. */
    finish(): void
    getPosition(): PlaybackPosition
    /** Closes the stream at once, without a `completed` event. Has no effect when closed. */
    stop(): Promise<void>
}
