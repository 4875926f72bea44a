import { sessionSchema } from '@tonefall/models/session'

import { ScriptedClassifier } from '../../dev/scripted-classifier'
import {
    createStartedEngine,
    HARNESS_START_TIME_MS,
} from '../../test/engine-harness'
import { expectWithin } from '../../test/expect-within'
import {
    concatenateSignals,
    createSine,
} from '../../test/signals/basic-signals'

/** Two SPL samples at 74 dBA. */
const TONE = createSine(1000, { durationSec: 1.1 })
const DOG_CATEGORY_ID = 69

function getOffsetMs(time) {
    return Date.parse(time) - HARNESS_START_TIME_MS
}

describe('sessions', () => {
    it('emits an SPL sample for each half second', async () => {
        const harness = await createStartedEngine()
        const samples = harness.collectEvents('splSample')

        await harness.feed(createSine(1000, { durationSec: 2.1 }))

        expect(samples.map(({ t }) => getOffsetMs(t))).toEqual([
            0, 500, 1000, 1500,
        ])
        samples.forEach(({ dbA }) => expectWithin(dbA, 74, 0.02))
    })

    it('emits a valid session from the first SPL sample on', async () => {
        const harness = await createStartedEngine({
            options: { preset: 'speech' },
        })
        const sessions = harness.collectEvents('session')

        await harness.feed(TONE)

        expect(sessionSchema.parse(sessions[0])).toMatchObject({
            startedAt: new Date(HARNESS_START_TIME_MS).toISOString(),
            endedAt: null,
            preset: 'speech',
            calibrationOffsetDb: null,
            durationSec: 0.5,
        })
    })

    it.each([
        ['a pause', engine => engine.pause(), engine => engine.start()],
        [
            'the background',
            engine => engine.setAppActive(false),
            engine => engine.setAppActive(true),
        ],
    ])(
        'continues across a minute of %s, with a gap',
        async (_, stop, resume) => {
            const harness = await createStartedEngine()
            const samples = harness.collectEvents('splSample')
            await harness.feed(TONE)

            stop(harness.engine)
            harness.timeMs += 60000
            resume(harness.engine)
            await harness.waitUntilSettled()
            await harness.feed(TONE)

            expect(samples.map(({ t }) => getOffsetMs(t))).toEqual([
                0, 500, 61100, 61600,
            ])
            expect(harness.engine.getSession()).toMatchObject({
                id: samples[0].sessionId,
                durationSec: 2,
            })
        },
    )

    it('continues when the screen is mounted again, as on rotation', async () => {
        const harness = await createStartedEngine()
        const samples = harness.collectEvents('splSample')

        await harness.feed(createSine(1000, { durationSec: 10 }))
        harness.engine.configure({ calibrationOffsetsDb: {} })
        harness.engine.start()
        await harness.feed(createSine(1000, { durationSec: 10.1 }))

        expect(harness.audioInput.startCount).toBe(1)
        expect(samples).toHaveLength(40)
        expect(new Set(samples.map(({ sessionId }) => sessionId)).size).toBe(1)
    })

    it.each([
        ['"New session"', ({ engine }) => engine.startNewSession()],
        [
            'a new offset',
            ({ engine }) =>
                engine.configure({ calibrationOffsetsDb: { 'built-in': 0 } }),
        ],
        [
            'another microphone',
            ({ audioInput }) =>
                audioInput.changeFormat({ microphoneId: 'usb' }),
        ],
    ])('ends on %s', async (_, endSession) => {
        const harness = await createStartedEngine()
        await harness.feed(TONE)
        const sessions = harness.collectEvents('session')

        endSession(harness)

        expect(sessions.map(({ endedAt }) => getOffsetMs(endedAt))).toEqual([
            1000,
        ])
        expect(harness.engine.getSession()).toBeNull()
        expect(harness.engine.getRecentSplSamples()).toEqual([])
    })

    it('takes the lowest SPL sample as the minimum until the Fast level has settled', async () => {
        const harness = await createStartedEngine()
        const [quietBurst, loudBurst] = [0.01, 0.1].map(rms =>
            createSine(1000, { durationSec: 0.25, rms }),
        )
        const silence = new Float32Array(12000)

        await harness.feed(
            concatenateSignals(
                quietBurst,
                silence,
                loudBurst,
                silence,
                silence,
            ),
        )

        expectWithin(harness.engine.getSession().minDbA, 54 - 3, 0.1)
    })

    it('does not emit a session without samples', async () => {
        const harness = await createStartedEngine()
        const sessions = harness.collectEvents('session')
        await harness.feed(TONE.subarray(0, 12000))

        harness.engine.startNewSession()

        expect(sessions).toEqual([])
    })

    it('applies an offset only to its own microphone', async () => {
        const harness = await createStartedEngine({
            options: { calibrationOffsetsDb: { 'built-in': 5 } },
        })
        const levelsDbA = []

        for (const microphoneId of ['built-in', 'usb', 'built-in']) {
            harness.audioInput.changeFormat({ microphoneId })
            await harness.feed(TONE)
            levelsDbA.push(Math.round(harness.engine.getSession().leqDbA))
        }

        expect(levelsDbA).toEqual([79, 74, 79])
    })

    it('keeps the last 60 s of SPL samples', async () => {
        const harness = await createStartedEngine()

        await harness.feed(createSine(1000, { durationSec: 62.1 }))

        const samples = harness.engine.getRecentSplSamples()
        expect(samples).toHaveLength(120)
        expect(getOffsetMs(samples[0].t)).toBe(2000)
    })

    it("splits the energy between a recognized sound and the app's playback", async () => {
        const harness = await createStartedEngine({
            soundClassifier: new ScriptedClassifier([{ Dog: 0.9 }]),
        })

        await harness.feed(createSine(1000, { durationSec: 3.1 }))
        harness.engine.setPlaybackActive(true)
        await harness.feed(createSine(1000, { durationSec: 1 }))

        const { noiseSources } = harness.engine.getSession()
        expect(noiseSources.map(({ source }) => source)).toEqual([
            DOG_CATEGORY_ID,
            'playback',
        ])
        expectWithin(noiseSources[0].sharePercent, 75, 0.5)
    })

    it('logs no window that starts within 0.5 s after playback', async () => {
        const harness = await createStartedEngine({
            soundClassifier: new ScriptedClassifier([{ Dog: 0.9 }]),
        })
        const detections = harness.collectEvents('detection')
        harness.engine.setPlaybackActive(true)
        await harness.feed(createSine(1000, { durationSec: 0.9 }))

        harness.engine.setPlaybackActive(false)
        await harness.feed(createSine(1000, { durationSec: 2 }))

        // Windows start every 0.5 s.
        expectWithin(getOffsetMs(detections[0].startedAt), 1500, 1)
    })
})
