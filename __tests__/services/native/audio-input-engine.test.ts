import { AnalyzerEngine } from '@tonefall/engine/analyzer-engine'
import { NativeAudioInputAdapter } from '@tonefall/services/native/audio-input'

import { flushMicrotasks } from '../../../test/fakes/fake-audio-input'
import {
    FakeNativeAudioInput,
    SUPPORTED_SOURCES,
} from '../../../test/fakes/fake-native-audio-input'
import { createSine } from '../../../test/signals/basic-signals'

async function startEngine(nativeModule: FakeNativeAudioInput) {
    const engine = new AnalyzerEngine({
        audioInput: new NativeAudioInputAdapter(nativeModule),
        soundClassifier: { classify: async () => [] },
    })
    engine.start()
    await flushMicrotasks()
    return engine
}

function createTone(levelDbfs: number, sampleRateHz?: number) {
    return createSine(1000, {
        durationSec: 1.5,
        rms: 10 ** (levelDbfs / 20),
        sampleRateHz,
    })
}

describe('AnalyzerEngine on the native audio input', () => {
    it.each([
        ['androidUnprocessed', -36, 94],
        ['androidBasic', -22.35, 90],
        ['ios', -26, 94],
    ])(
        'on %s reads a 1 kHz sine at %d dBFS rms as %d dBA without overload',
        async (phone, levelDbfs, expectedLevelDbA) => {
            const nativeModule = new FakeNativeAudioInput(
                SUPPORTED_SOURCES[phone],
            )
            const engine = await startEngine(nativeModule)

            await nativeModule.feed(createTone(levelDbfs))

            const reading = engine.getLevelReading()
            expect(reading.levelDbA).toBeCloseTo(expectedLevelDbA, 1)
            expect(reading.isOverloaded).toBe(false)
        },
    )

    it('marks a sine that reaches full scale as overloaded', async () => {
        const nativeModule = new FakeNativeAudioInput()
        const engine = await startEngine(nativeModule)

        await nativeModule.feed(createTone(20 * Math.log10(Math.SQRT1_2)))

        expect(engine.getLevelReading().isOverloaded).toBe(true)
    })

    it('finds the peak at 1,000 Hz after the hardware rate changes to 44.1 kHz', async () => {
        const nativeModule = new FakeNativeAudioInput(SUPPORTED_SOURCES.ios)
        const engine = await startEngine(nativeModule)
        let peakFrequencyHz
        engine.events.on('spectrum', ({ peak }) => {
            peakFrequencyHz = peak?.frequencyHz
        })

        nativeModule.onReopened.emit({
            sampleRateHz: 44100,
            externalMicrophoneName: '',
        })
        await nativeModule.feed(createTone(-26, 44100))

        expect(peakFrequencyHz).toBeCloseTo(1000, 0)
    })

    it('shows the denied state if the native module rejects with denied', async () => {
        const nativeModule = new FakeNativeAudioInput()
        nativeModule.startErrorCode = 'denied'

        const engine = await startEngine(nativeModule)

        expect(engine.getCaptureState()).toEqual({ status: 'denied' })
    })

    it('pauses for a call and resumes when it ends', async () => {
        const nativeModule = new FakeNativeAudioInput()
        const engine = await startEngine(nativeModule)

        nativeModule.onInterrupted.emit('call')
        await flushMicrotasks()
        expect(engine.getCaptureState()).toEqual({
            status: 'interrupted',
            reason: 'call',
        })

        nativeModule.onInterruptionEnded.emit()
        await flushMicrotasks()
        expect(engine.getCaptureState().status).toBe('running')
    })
})
