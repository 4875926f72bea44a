import type { PlaybackInterruptionReason } from './audio-output'

/** The feature that started the playback. */
export type PlaybackOwner = 'generator' | 'referenceTone' | 'art' | 'roomTest'

export type PlaybackPauseReason = PlaybackInterruptionReason | 'background'

export type PlaybackState =
    | { status: 'idle' }
    | { status: 'playing' | 'failed'; owner: PlaybackOwner }
    | { status: 'paused'; owner: PlaybackOwner; reason: PlaybackPauseReason }

/** A finite 48 kHz signal that is synthesized on demand. */
export interface AudioClip {
    readonly sampleCount: number
    /** Fills `output` with the samples from `startSampleIndex` on; zeros past the end. */
    readSamples(startSampleIndex: number, output: Float32Array): void
}

export interface PlaybackEvents {
    state: (state: PlaybackState) => void
    /** A clip or sweep played to its end. Precedes the `idle` state. */
    completed: (owner: PlaybackOwner) => void
}
