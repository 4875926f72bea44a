import { NativeAudioOutputAdapter } from '@tonefall/services/native/audio-output'

import {
    createFakeNativeEvent,
    createNativeError,
} from '../../../test/fakes/fake-native-event'

function createAdapter() {
    const nativeModule = {
        start: jest.fn(async () => {}),
        play: jest.fn(),
        finish: jest.fn(),
        getPosition: jest.fn(),
        stop: jest.fn(async () => {}),
        onCompleted: createFakeNativeEvent<void>(),
        onInterrupted: createFakeNativeEvent<string>(),
    }
    const adapter = new NativeAudioOutputAdapter(nativeModule)
    const events = []
    adapter.events
        .on('completed', () => events.push('completed'))
        .on('interrupted', reason => events.push(reason))
    return { nativeModule, adapter, events }
}

async function createStartedAdapter() {
    const context = createAdapter()
    await context.adapter.start()
    return context
}

describe('NativeAudioOutputAdapter', () => {
    it('sends samples as base64 float32 with their start index', async () => {
        const { nativeModule, adapter } = await createStartedAdapter()
        const samples = Float32Array.of(0.5, -0.25)

        adapter.play(samples, 4800)

        expect(nativeModule.play).toHaveBeenCalledWith(
            Buffer.from(samples.buffer).toString('base64'),
            4800,
        )
    })

    it('rejects start with busy during a call', async () => {
        const { nativeModule, adapter } = createAdapter()
        nativeModule.start.mockRejectedValue(createNativeError('busy'))

        await expect(adapter.start()).rejects.toMatchObject({
            name: 'DeviceError',
            code: 'busy',
        })
    })

    it('emits completed when the finished stream has drained', async () => {
        const { nativeModule, adapter, events } = await createStartedAdapter()
        nativeModule.finish.mockImplementation(nativeModule.onCompleted.emit)

        adapter.finish()

        expect(events).toEqual(['completed'])
    })

    it('emits the reason of an interruption', async () => {
        const { nativeModule, events } = await createStartedAdapter()

        nativeModule.onInterrupted.emit('headphonesUnplugged')

        expect(events).toEqual(['headphonesUnplugged'])
    })

    it('sends no samples after an interruption', async () => {
        const { nativeModule, adapter } = await createStartedAdapter()

        nativeModule.onInterrupted.emit('call')
        adapter.play(new Float32Array(480), 0)

        expect(nativeModule.play).not.toHaveBeenCalled()
    })

    it('drops a completion that arrives after stop', async () => {
        const { nativeModule, adapter, events } = await createStartedAdapter()

        await adapter.stop()
        nativeModule.onCompleted.emit()

        expect(events).toEqual([])
    })

    it("drops the previous stream's completion while the next one opens", async () => {
        const { nativeModule, adapter, events } = await createStartedAdapter()

        const start = adapter.start()
        nativeModule.onCompleted.emit()
        await start

        expect(events).toEqual([])
    })

    it('stays closed if stop precedes the end of start', async () => {
        const { nativeModule, adapter } = createAdapter()

        await Promise.all([adapter.start(), adapter.stop()])
        adapter.play(new Float32Array(480), 0)

        expect(nativeModule.play).not.toHaveBeenCalled()
    })
})
