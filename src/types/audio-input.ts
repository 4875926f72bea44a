import type EventEmitter from 'eventemitter3'

/** The `microphoneId` of the phone's own microphone. */
export const BUILT_IN_MICROPHONE_ID = 'built-in'

export interface CaptureFormat {
    source: 'unprocessed' | 'voiceRecognition' | 'measurement' | 'synthetic'
    sampleRateHz: number
    /** Gain that converts full-scale samples to pascals. */
    sensitivityGainDb: number
    /** Stable across launches: calibration offsets are stored under it. */
    microphoneId: string
}

/** `silenced`: the system or another app took the microphone. */
export type CaptureInterruptionReason =
    'call' | 'silenced' | 'routeChange' | 'error'

export interface AudioInputEvents {
    /** Mono samples within ±1, in blocks of any length. The listener must not retain the block. */
    samples: (samples: Float32Array) => void
    /** The sample rate or the microphone changed; later blocks have this format. */
    formatChanged: (format: CaptureFormat) => void
    /** No further samples arrive until `stop` and then `start` are called. */
    interrupted: (reason: CaptureInterruptionReason) => void
    /** The cause of an interruption ended. Also emitted after `stop`; it may never arrive. */
    interruptionEnded: () => void
}

export interface AudioInput {
    readonly events: EventEmitter<AudioInputEvents>
    /**
     * Opens the microphone without prompting for permission. Rejects with a
     * `DeviceError`: `denied`, `busy` (a call is active) or `unavailable`.
     */
    start(): Promise<CaptureFormat>
    /** Resolves once the microphone is released. Has no effect when stopped. */
    stop(): Promise<void>
}
