import type {
    NativeCaptureFormat,
    Spec,
} from '@tonefall/services/native/specs/NativeAudioInput'
import { HOP_SIZE, SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

import { createFakeNativeEvent, createNativeError } from './fake-native-event'

/** What `getSupportedSources` reports on each kind of phone. */
export const SUPPORTED_SOURCES = {
    androidUnprocessed: ['voiceRecognition', 'unprocessed'],
    androidBasic: ['voiceRecognition'],
    ios: ['measurement'],
}

/** The native `AudioInput` TurboModule, for `NativeAudioInputAdapter`. */
export class FakeNativeAudioInput implements Spec {
    readonly onSamples = createFakeNativeEvent<string>()
    readonly onReopened = createFakeNativeEvent<NativeCaptureFormat>()
    readonly onInterrupted = createFakeNativeEvent<string>()
    readonly onInterruptionEnded = createFakeNativeEvent<void>()

    format: NativeCaptureFormat = {
        sampleRateHz: SAMPLE_RATE_HZ,
        externalMicrophoneName: '',
    }
    /** While set, `start` rejects with this code. */
    startErrorCode: string | null = null
    /** The source of the open capture. */
    openSource: string | null = null

    constructor(
        private readonly supportedSources = SUPPORTED_SOURCES.androidUnprocessed,
    ) {}

    getSupportedSources(): string[] {
        return this.supportedSources
    }

    async start(source: string): Promise<NativeCaptureFormat> {
        if (this.startErrorCode) {
            throw createNativeError(this.startErrorCode)
        }
        this.openSource = source
        return this.format
    }

    async stop(): Promise<void> {
        this.openSource = null
    }

    /** Emits full-scale `samples` as base64 blocks and awaits `onBlockEmitted` after each. */
    async feed(
        samples: Float32Array,
        onBlockEmitted: () => Promise<void> = async () => {},
    ): Promise<void> {
        for (let offset = 0; offset < samples.length; offset += HOP_SIZE) {
            const block = samples.slice(offset, offset + HOP_SIZE)
            this.onSamples.emit(Buffer.from(block.buffer).toString('base64'))
            await onBlockEmitted()
        }
    }
}
