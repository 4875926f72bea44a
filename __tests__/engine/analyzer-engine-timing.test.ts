import { pairs } from 'd3-array'

import { ScriptedClassifier } from '../../dev/scripted-classifier'
import { createStartedEngine } from '../../test/engine-harness'
import { expectWithin } from '../../test/expect-within'
import { createSine } from '../../test/signals/basic-signals'

const HOUR_MS = 3600000
const HOP_DURATION_MS = 2048 / 48

function createHops(hopCount) {
    return createSine(750, { durationSec: (hopCount * 2048) / 48000 })
}

function createTone(durationSec) {
    return createSine(1000, { durationSec })
}

describe('drawing', () => {
    it.each([
        [512, 12],
        [2048, 12],
        [8192, 3],
    ])(
        'blocks of %d samples draw 12 hops %d times',
        async (blockSize, expectedCount) => {
            const harness = await createStartedEngine()
            const draws = harness.collectEvents('draw')

            await harness.feed(createHops(12), blockSize)

            expect(draws).toHaveLength(expectedCount)
        },
    )

    it('measures every queued hop after a stall, and draws only the last few', async () => {
        const harness = await createStartedEngine()
        await harness.feed(createHops(1))
        const draws = harness.collectEvents('draw')
        const frames = harness.collectEvents('spectrum')

        harness.timeMs += 50 * HOP_DURATION_MS
        for (let queuedCount = 50; queuedCount > 0; queuedCount--) {
            // A queued block arrives without any time passing.
            harness.timeMs -= HOP_DURATION_MS
            await harness.feed(createHops(1))
        }

        expect(frames).toHaveLength(50)
        expectWithin(draws.length, 4, 1)
    })

    it('draws again about a second after the clock is set forward', async () => {
        const harness = await createStartedEngine()
        await harness.feed(createHops(1))
        harness.timeMs += HOUR_MS
        await harness.feed(createHops(25))
        const draws = harness.collectEvents('draw')

        await harness.feed(createHops(10))

        expect(draws).toHaveLength(10)
    })
})

describe('a JS thread at half the needed speed', () => {
    async function feedAtHalfSpeed(harness, backlogSec) {
        const hop = createHops(1)
        for (
            let lagMs = 0;
            lagMs < backlogSec * 1000;
            lagMs += HOP_DURATION_MS
        ) {
            harness.timeMs += HOP_DURATION_MS
            await harness.feed(hop)
        }
    }

    it('skips most drawing and no measurement', async () => {
        const harness = await createStartedEngine()
        const draws = harness.collectEvents('draw')
        const readings = harness.collectEvents('level')

        await feedAtHalfSpeed(harness, 4)

        expect(readings).toHaveLength(Math.ceil(4000 / HOP_DURATION_MS))
        expect(draws.length).toBeLessThan(readings.length / 3)
    })

    it('restarts the capture within the session once 5 s are queued', async () => {
        const harness = await createStartedEngine()
        await feedAtHalfSpeed(harness, 4.5)
        const { id } = harness.engine.getSession()
        expect(harness.audioInput.startCount).toBe(1)

        await feedAtHalfSpeed(harness, 1)

        expect(harness.audioInput.startCount).toBe(2)
        expect(harness.engine.getSession().id).toBe(id)
    })
})

describe('a change of the wall clock', () => {
    async function measureAcrossClockChange(changeMs) {
        const harness = await createStartedEngine({
            soundClassifier: new ScriptedClassifier([{ Dog: 0.9 }]),
        })
        const samples = harness.collectEvents('splSample')
        const detections = harness.collectEvents('detection')
        await harness.feed(createTone(1))
        harness.timeMs += changeMs
        await harness.feed(createTone(21.1))
        const timesMs = samples.map(({ t }) => Date.parse(t))
        return { harness, timesMs, detections }
    }

    it('forward is followed, without adding to the measured time', async () => {
        const { harness, timesMs } = await measureAcrossClockChange(HOUR_MS)

        expectWithin(timesMs.at(-1), harness.timeMs - 600, 50)
        expect(harness.engine.getSession().durationSec).toBe(22)
    })

    it('forward does not stretch a detection', async () => {
        const { detections } = await measureAcrossClockChange(HOUR_MS)

        const durationsMs = detections.map(
            ({ startedAt, endedAt }) =>
                Date.parse(endedAt) - Date.parse(startedAt),
        )
        expect(Math.max(...durationsMs)).toBeLessThan(22000)
    })

    it("backward leaves the session's samples evenly spaced", async () => {
        const { timesMs } = await measureAcrossClockChange(-HOUR_MS)

        const stepsMs = pairs(timesMs, (earlier, later) => later - earlier)
        expect(new Set(stepsMs)).toEqual(new Set([500]))
    })

    it('backward is followed by the next session', async () => {
        const { harness } = await measureAcrossClockChange(-HOUR_MS)
        const expectedStartMs = harness.timeMs

        harness.engine.startNewSession()
        await harness.feed(createTone(0.6))

        const { startedAt } = harness.engine.getSession()
        expectWithin(Date.parse(startedAt), expectedStartMs, 1)
    })
})

describe('memory', () => {
    /** Counts the values that are reachable from `root`. */
    function countValues(root) {
        const objects = new Set([root])
        let count = 0
        for (const object of objects) {
            if (ArrayBuffer.isView(object)) {
                count += object.length
                continue
            }
            const values = object.values
                ? [...object.values()]
                : Object.values(object)
            count += values.length
            values
                .filter(value => typeof value === 'object' && value !== null)
                .forEach(value => objects.add(value))
        }
        return count
    }

    it('holds no more values after three minutes than after one', async () => {
        const harness = await createStartedEngine({
            soundClassifier: new ScriptedClassifier([{ Dog: 0.9 }, {}, {}, {}]),
        })
        const tone = createTone(32)
        const counts = []

        for (let index = 0; index < 6; index++) {
            await harness.feed(tone)
            counts.push(countValues(harness.engine))
        }

        expect(counts[5]).toBe(counts[1])
    })
})
