import {
    type AudioInput,
    type AudioInputEvents,
    BUILT_IN_MICROPHONE_ID,
    type CaptureFormat,
    type CaptureInterruptionReason,
} from '@tonefall/types/audio-input'
import { PcmBase64Decoder } from '@tonefall/utils/pcm-base64'
import EventEmitter from 'eventemitter3'

import { convertAudioStartError } from './audio-start-error'
import type { NativeCaptureFormat, Spec } from './specs/NativeAudioInput'

type CaptureSource = Pick<CaptureFormat, 'source' | 'sensitivityGainDb'>

/** In order of preference. The gain raises the level of a 94 dB SPL tone to 0 dBFS, which is 1 Pa. */
const CAPTURE_SOURCES: readonly CaptureSource[] = [
    // Android compatibility definition: 94 dB SPL reads −36 dBFS.
    { source: 'unprocessed', sensitivityGainDb: 36 },
    // Android compatibility definition: 90 dB SPL reads −22.35 dBFS.
    { source: 'voiceRecognition', sensitivityGainDb: 18.35 },
    // Provisional: Apple publishes no sensitivity.
    { source: 'measurement', sensitivityGainDb: 26 },
]

export class NativeAudioInputAdapter implements AudioInput {
    readonly events = new EventEmitter<AudioInputEvents>()
    private readonly decoder = new PcmBase64Decoder()
    /** Null while stopped, when events that are still in transit are dropped. */
    private format: CaptureFormat | null = null
    private stopCount = 0

    constructor(private readonly nativeModule: Spec) {
        nativeModule.onSamples(base64 => {
            if (this.format) {
                this.events.emit('samples', this.decoder.decode(base64))
            }
        })
        nativeModule.onReopened(format => this.updateFormat(format))
        nativeModule.onInterrupted(reason => {
            if (this.format) {
                this.format = null
                this.events.emit(
                    'interrupted',
                    reason as CaptureInterruptionReason,
                )
            }
        })
        nativeModule.onInterruptionEnded(() => {
            this.events.emit('interruptionEnded')
        })
    }

    async start(): Promise<CaptureFormat> {
        const { stopCount } = this
        try {
            const source = selectSource(this.nativeModule.getSupportedSources())
            const format = createFormat(
                source,
                await this.nativeModule.start(source.source),
            )
            if (stopCount === this.stopCount) {
                this.format = format
            }
            return format
        } catch (error) {
            throw convertAudioStartError(error)
        }
    }

    stop(): Promise<void> {
        this.stopCount++
        this.format = null
        return this.nativeModule.stop()
    }

    private updateFormat(nativeFormat: NativeCaptureFormat): void {
        if (!this.format) {
            return
        }
        const format = createFormat(this.format, nativeFormat)
        if (
            format.sampleRateHz !== this.format.sampleRateHz ||
            format.microphoneId !== this.format.microphoneId
        ) {
            this.format = format
            this.events.emit('formatChanged', format)
        }
    }
}

function selectSource(supportedSources: string[]): CaptureSource {
    const selectedSource = CAPTURE_SOURCES.find(({ source }) =>
        supportedSources.includes(source),
    )
    if (!selectedSource) {
        throw new Error(
            `supportedSources has no known entry: [${supportedSources}]`,
        )
    }
    return selectedSource
}

function createFormat(
    { source, sensitivityGainDb }: CaptureSource,
    { sampleRateHz, externalMicrophoneName }: NativeCaptureFormat,
): CaptureFormat {
    return {
        source,
        sensitivityGainDb,
        sampleRateHz,
        microphoneId: externalMicrophoneName || BUILT_IN_MICROPHONE_ID,
    }
}
