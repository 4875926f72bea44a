import { NativeAudioInputAdapter } from '@tonefall/services/native/audio-input'
import { DeviceError } from '@tonefall/utils/device-error'

import {
    FakeNativeAudioInput,
    SUPPORTED_SOURCES,
} from '../../../test/fakes/fake-native-audio-input'

const BLOCK = Float32Array.of(0.25, -1, 0.5)

function createAdapter(supportedSources?: string[]) {
    const nativeModule = new FakeNativeAudioInput(supportedSources)
    const adapter = new NativeAudioInputAdapter(nativeModule)
    const events = []
    adapter.events
        .on('samples', samples => events.push(['samples', [...samples]]))
        .on('formatChanged', format => events.push(['formatChanged', format]))
        .on('interrupted', reason => events.push(['interrupted', reason]))
        .on('interruptionEnded', () => events.push(['interruptionEnded']))
    return { nativeModule, adapter, events }
}

async function createStartedAdapter() {
    const context = createAdapter()
    await context.adapter.start()
    return context
}

describe('start', () => {
    it.each([
        ['androidUnprocessed', 'unprocessed', 36],
        ['androidBasic', 'voiceRecognition', 18.35],
        ['ios', 'measurement', 26],
    ])(
        'on %s opens the source %s with a gain of %d dB',
        async (phone, source, sensitivityGainDb) => {
            const { nativeModule, adapter } = createAdapter(
                SUPPORTED_SOURCES[phone],
            )

            const format = await adapter.start()

            expect(nativeModule.openSource).toBe(source)
            expect(format).toEqual({
                source,
                sensitivityGainDb,
                sampleRateHz: 48000,
                microphoneId: 'built-in',
            })
        },
    )

    it.each([
        ['denied', 'denied'],
        ['busy', 'busy'],
        ['unavailable', 'unavailable'],
        ['EUNSPECIFIED', 'unavailable'],
    ])('maps the native code %s to %s', async (nativeCode, code) => {
        const { nativeModule, adapter } = createAdapter()
        nativeModule.startErrorCode = nativeCode

        const error = await adapter.start().catch(reason => reason)

        expect(error).toBeInstanceOf(DeviceError)
        expect(error.code).toBe(code)
    })

    it('rejects with unavailable if no source has a known gain', async () => {
        const { adapter } = createAdapter(['camcorder'])

        await expect(adapter.start()).rejects.toMatchObject({
            code: 'unavailable',
        })
    })
})

describe('events', () => {
    it('emits decoded blocks', async () => {
        const { nativeModule, events } = await createStartedAdapter()

        await nativeModule.feed(BLOCK)

        expect(events).toEqual([['samples', [0.25, -1, 0.5]]])
    })

    it.each([
        [
            { sampleRateHz: 44100, externalMicrophoneName: '' },
            { sampleRateHz: 44100, microphoneId: 'built-in' },
        ],
        [
            { sampleRateHz: 48000, externalMicrophoneName: 'usb:UMIK-1' },
            { sampleRateHz: 48000, microphoneId: 'usb:UMIK-1' },
        ],
    ])('reports a reopening with %j', async (nativeFormat, expectedFormat) => {
        const { nativeModule, events } = await createStartedAdapter()

        nativeModule.onReopened.emit(nativeFormat)

        expect(events).toEqual([
            [
                'formatChanged',
                {
                    source: 'unprocessed',
                    sensitivityGainDb: 36,
                    ...expectedFormat,
                },
            ],
        ])
    })

    it('ignores a reopening in the same format', async () => {
        const { nativeModule, events } = await createStartedAdapter()

        nativeModule.onReopened.emit({ ...nativeModule.format })

        expect(events).toEqual([])
    })

    it('emits no samples after an interruption', async () => {
        const { nativeModule, events } = await createStartedAdapter()

        nativeModule.onInterrupted.emit('call')
        await nativeModule.feed(BLOCK)

        expect(events).toEqual([['interrupted', 'call']])
    })

    it('emits only the end of an interruption after stop', async () => {
        const { nativeModule, adapter, events } = await createStartedAdapter()

        await adapter.stop()
        await nativeModule.feed(BLOCK)
        nativeModule.onInterrupted.emit('call')
        nativeModule.onInterruptionEnded.emit()

        expect(events).toEqual([['interruptionEnded']])
    })

    it('emits no samples if stop precedes the end of start', async () => {
        const { nativeModule, adapter, events } = createAdapter()

        await Promise.all([adapter.start(), adapter.stop()])
        await nativeModule.feed(BLOCK)

        expect(events).toEqual([])
    })
})
