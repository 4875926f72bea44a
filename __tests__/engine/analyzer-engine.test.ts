import { ScriptedClassifier } from '../../dev/scripted-classifier'
import { createStartedEngine } from '../../test/engine-harness'
import { expectWithin } from '../../test/expect-within'
import {
    createSine,
    createWhiteNoise,
    mixSignals,
} from '../../test/signals/basic-signals'

const TONE = createSine(1000, { durationSec: 1.1 })

describe('spectrum', () => {
    it('acceptance check 2: a 1 kHz sine peaks at 1,000 ±1 Hz, at its own level', async () => {
        const harness = await createStartedEngine()
        const frames = harness.collectEvents('spectrum')

        await harness.feed(TONE)

        expect(frames).toHaveLength(24)
        for (const { peak } of frames) {
            expectWithin(peak.frequencyHz, 1000, 1)
            expectWithin(peak.levelDb, 74, 0.05)
        }
    })

    it('keeps the peak when the input changes from 48 to 16 kHz', async () => {
        const harness = await createStartedEngine()
        await harness.feed(TONE)
        const frames = harness.collectEvents('spectrum')

        harness.audioInput.changeFormat({ sampleRateHz: 16000 })
        await harness.feed(
            createSine(1000, { durationSec: 1, sampleRateHz: 16000 }),
        )

        expect(frames.length).toBeGreaterThan(20)
        frames.forEach(({ peak }) => expectWithin(peak.frequencyHz, 1000, 1))
    })

    it('searches for the peak within the preset', async () => {
        const harness = await createStartedEngine({
            options: { preset: 'birding' },
        })
        const frames = harness.collectEvents('spectrum')

        await harness.feed(
            mixSignals(
                createSine(200, { durationSec: 0.1, rms: 0.3 }),
                createSine(5000, { durationSec: 0.1, rms: 0.01 }),
            ),
        )

        expectWithin(frames[0].peak.frequencyHz, 5000, 1)
    })

    it('applies the calibration to spectrum and bands', async () => {
        const harness = await createStartedEngine({
            options: { calibrationOffsetsDb: { 'built-in': -7 } },
        })
        const frames = harness.collectEvents('spectrum')
        const bandLevels = harness.collectEvents('bandLevels')

        await harness.feed(TONE)

        expectWithin(frames.at(-1).peak.levelDb, 67, 0.05)
        expectWithin(bandLevels.at(-1).levelsDb[5], 67, 0.1)
    })

    it('switches to third-octave bands while running', async () => {
        const harness = await createStartedEngine()
        const bandLevels = harness.collectEvents('bandLevels')
        await harness.feed(TONE)

        harness.engine.configure({ bandResolution: 'thirdOctave' })
        await harness.feed(TONE)

        const { nominalCentersHz, levelsDb } = bandLevels.at(-1)
        expect(levelsDb).toHaveLength(30)
        expectWithin(levelsDb[nominalCentersHz.indexOf(1000)], 74, 0.1)
    })
})

describe('pitch and recognition', () => {
    it('reports the pitch of 44.1 kHz input', async () => {
        const harness = await createStartedEngine({
            format: { sampleRateHz: 44100 },
        })
        const readings = harness.collectEvents('pitch')

        await harness.feed(
            createSine(440, { durationSec: 0.5, sampleRateHz: 44100 }),
        )

        expectWithin(readings.at(-1).frequencyHz, 440, 0.1)
    })

    it('gives a detection the calibrated peak level', async () => {
        const harness = await createStartedEngine({
            soundClassifier: new ScriptedClassifier([{ Dog: 0.9 }]),
            options: { calibrationOffsetsDb: { 'built-in': 3 } },
        })
        const detections = harness.collectEvents('detection')

        await harness.feed(TONE)

        expect(detections[0].label).toBe('Dog')
        expectWithin(detections[0].peakDb, 77, 0.1)
    })

    it('clears the labels and classifies nothing more after a pause', async () => {
        const soundClassifier = new ScriptedClassifier([{ Dog: 0.9 }])
        const harness = await createStartedEngine({ soundClassifier })
        const labelUpdates = harness.collectEvents('recognizedSounds')
        await harness.feed(TONE)

        harness.engine.pause()
        harness.audioInput.events.emit('samples', TONE)

        expect(soundClassifier.callCount).toBe(1)
        expect(labelUpdates.at(-1)).toEqual([])
    })
})

describe('input blocks', () => {
    async function collectResults(sampleRateHz, blockSize) {
        const options = { durationSec: 1.2, sampleRateHz }
        const signal = mixSignals(
            createSine(220, options),
            createWhiteNoise(1, { ...options, rms: 0.01 }),
        )
        signal[5000] = 1
        const soundClassifier = new ScriptedClassifier()
        const harness = await createStartedEngine({
            soundClassifier,
            format: { sampleRateHz },
        })
        const [frames, levels, pitches, splSamples] = [
            'spectrum',
            'level',
            'pitch',
            'splSample',
        ].map(name => harness.collectEvents(name))

        await harness.feed(signal, blockSize)

        return {
            levels,
            pitches,
            peaks: frames.map(({ timeMs, peak }) => ({ timeMs, peak })),
            splSamples: splSamples.map(({ t, dbA }) => ({ t, dbA })),
            classifierInput: soundClassifier.latestSamples,
        }
    }

    it.each([
        [48000, 7],
        [48000, 480],
        [48000, 19200],
        [44100, 7],
        [44100, 4410],
    ])(
        'at %d Hz, blocks of %d give the results of blocks of 2,048',
        async (sampleRateHz, blockSize) => {
            expect(await collectResults(sampleRateHz, blockSize)).toEqual(
                await collectResults(sampleRateHz, 2048),
            )
        },
    )

    it('discards the rest of a block when a listener pauses', async () => {
        const harness = await createStartedEngine()
        const hops = harness.collectEvents('samples')
        harness.engine.events.on('samples', () => harness.engine.pause())

        await harness.feed(TONE, TONE.length)

        expect(hops).toHaveLength(1)
    })
})
