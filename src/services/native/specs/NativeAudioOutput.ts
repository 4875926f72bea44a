import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export type NativePlaybackPosition = {
    playedSampleIndex: number
    replaceableSampleIndex: number
}

/** The methods and events have the semantics of `AudioOutput` in src/types/audio-output.ts. */
export interface Spec extends TurboModule {
    /** Rejects with the code `busy` or `unavailable`. */
    start(): Promise<void>
    /** `samplesBase64` holds 48 kHz mono samples as little-endian float32. */
    play(samplesBase64: string, startSampleIndex: number): void
    finish(): void
    getPosition(): NativePlaybackPosition
    stop(): Promise<void>

    readonly onCompleted: CodegenTypes.EventEmitter<void>
    /** Carries a `PlaybackInterruptionReason`. */
    readonly onInterrupted: CodegenTypes.EventEmitter<string>
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioOutput')
