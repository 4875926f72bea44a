import { AnalyzerEngine } from '@tonefall/engine/analyzer-engine'
import type { AnalyzerEvents, AnalyzerOptions } from '@tonefall/types/analyzer'
import type { CaptureFormat } from '@tonefall/types/audio-input'
import type { SoundClassifier } from '@tonefall/types/services'
import { HOP_SIZE } from '@tonefall/utils/audio-constants'
import type EventEmitter from 'eventemitter3'

import { FakeAudioInput, flushMicrotasks } from './fakes/fake-audio-input'

export const HARNESS_START_TIME_MS = Date.UTC(2026, 0, 15, 12)

interface HarnessOptions {
    format?: Partial<CaptureFormat>
    options?: Partial<AnalyzerOptions>
    /** By default no category scores. */
    soundClassifier?: SoundClassifier
}

type EventName = keyof AnalyzerEvents
type EventValue<Name extends EventName> = EventEmitter.EventArgs<
    AnalyzerEvents,
    Name
>[0]

/** An engine on a fake microphone, with a wall clock that advances with the fed samples. */
export class EngineHarness {
    readonly audioInput: FakeAudioInput
    readonly engine: AnalyzerEngine
    /** The wall clock. Add to it to let time pass without samples. */
    timeMs = HARNESS_START_TIME_MS

    constructor({
        format,
        options = {},
        soundClassifier = { classify: async () => [] },
    }: HarnessOptions = {}) {
        this.audioInput = new FakeAudioInput(format)
        // Registered first, so that the engine sees each block arrive as it ends.
        this.audioInput.events.on('samples', ({ length }) => {
            this.timeMs += (1000 * length) / this.audioInput.format.sampleRateHz
        })
        this.engine = new AnalyzerEngine({
            audioInput: this.audioInput,
            soundClassifier,
            getTimeMs: () => this.timeMs,
        })
        this.engine.configure(options)
    }

    /** Feeds `samples` and awaits recognition after each block, so that no window is skipped. */
    async feed(
        samples: Float32Array,
        blockSize: number = HOP_SIZE,
    ): Promise<void> {
        for (let offset = 0; offset < samples.length; offset += blockSize) {
            const block = samples.subarray(offset, offset + blockSize)
            await this.audioInput.feed(block, blockSize)
            await this.engine.waitUntilRecognitionIdle()
        }
    }

    /** Returns an array that receives the first argument of each later event. */
    collectEvents<Name extends EventName>(name: Name): EventValue<Name>[] {
        const values: EventValue<Name>[] = []
        const listener = (value: EventValue<Name>): number => values.push(value)
        this.engine.events.on(
            name,
            listener as EventEmitter.EventListener<AnalyzerEvents, Name>,
        )
        return values
    }

    /** Resolves once the pending `start` and `stop` calls have settled. */
    async waitUntilSettled(): Promise<void> {
        await flushMicrotasks()
    }
}

export async function createStartedEngine(
    options?: HarnessOptions,
): Promise<EngineHarness> {
    const harness = new EngineHarness(options)
    harness.engine.start()
    await harness.waitUntilSettled()
    return harness
}
