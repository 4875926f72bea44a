import type { CodegenTypes, TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export type NativeCaptureFormat = {
    sampleRateHz: number
    /** Port type and product name; empty for the built-in microphone. */
    externalMicrophoneName: string
}

export interface Spec extends TurboModule {
    /** Android: `voiceRecognition`, and `unprocessed` if supported. iOS: `measurement`. */
    getSupportedSources(): string[]
    /** Rejects with the code `denied`, `busy` or `unavailable`. */
    start(source: string): Promise<NativeCaptureFormat>
    stop(): Promise<void>

    /** Mono samples as base64 of little-endian float32. */
    readonly onSamples: CodegenTypes.EventEmitter<string>
    /** Capture was reopened after a route change, possibly in the same format. */
    readonly onReopened: CodegenTypes.EventEmitter<NativeCaptureFormat>
    /** Carries a `CaptureInterruptionReason`. The microphone is already released. */
    readonly onInterrupted: CodegenTypes.EventEmitter<string>
    readonly onInterruptionEnded: CodegenTypes.EventEmitter<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioInput')
