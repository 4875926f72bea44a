import { mean } from 'd3-array'

import { createStartedEngine } from '../../test/engine-harness'
import { expectWithin } from '../../test/expect-within'
import {
    concatenateSignals,
    createSine,
} from '../../test/signals/basic-signals'

/** A 1 kHz sine; the default rms reads 74 dBA. */
function createTone(durationSec, rms = 0.1) {
    return createSine(1000, { durationSec, rms })
}

function createSilence(durationSec) {
    return new Float32Array(durationSec * 48000)
}

async function measureSignal(signal, harnessOptions) {
    const harness = await createStartedEngine(harnessOptions)
    await harness.feed(signal)
    return harness.engine.getLevelReading()
}

describe('levels', () => {
    it('reads a 1 kHz sine of rms 0.1 as 74 dBA, unaffected by start-up', async () => {
        const reading = await measureSignal(createTone(2))

        for (const name of ['levelDbA', 'minDbA', 'maxDbA', 'leqDbA']) {
            expectWithin(reading[name], 74, 0.05)
        }
    })

    it('reads -36 dBFS as 94 dBA without overload at a sensitivity gain of 36 dB', async () => {
        const reading = await measureSignal(createTone(1, 10 ** (-36 / 20)), {
            format: { sensitivityGainDb: 36 },
        })

        expectWithin(reading.levelDbA, 94, 0.05)
        expect(reading.isOverloaded).toBe(false)
    })

    it('acceptance check 4: an offset of +5 dB raises the live reading by 5', async () => {
        const harness = await createStartedEngine()
        await harness.feed(createTone(1))

        harness.engine.configure({ calibrationOffsetsDb: { 'built-in': 5 } })

        expectWithin(harness.engine.getLevelReading().levelDbA, 79, 0.05)
    })

    it('gives the Leq, minimum and maximum of a signal that alternates between 74 and 54 dBA', async () => {
        const cycle = [createTone(2, 0.1), createTone(2, 0.01)]

        const reading = await measureSignal(
            concatenateSignals(...cycle, ...cycle, createTone(0.1, 0.01)),
        )

        const expectedLeqDbA = 10 * Math.log10(mean([10 ** 7.4, 10 ** 5.4]))
        expectWithin(reading.leqDbA, expectedLeqDbA, 0.02)
        expectWithin(reading.minDbA, 54, 0.05)
        expectWithin(reading.maxDbA, 74, 0.05)
    })

    it('holds the Fast maximum of a 10 ms burst that ends within a hop', async () => {
        const reading = await measureSignal(
            concatenateSignals(
                createSilence(1),
                createTone(0.01),
                createSilence(1),
            ),
        )

        expectWithin(reading.maxDbA, 74 - 11.1, 0.15)
    })

    it.each([
        ['A', 74 - 19.1],
        ['C', 74 - 0.3],
        ['Z', 74],
    ])(
        'shows 100 Hz with %s-weighting at %d dB and keeps the statistics in dBA',
        async (frequencyWeighting, expectedDb) => {
            const reading = await measureSignal(
                createSine(100, { durationSec: 1.1 }),
                {
                    options: { frequencyWeighting },
                },
            )

            expectWithin(reading.weightedLevelDb, expectedDb, 0.15)
            expectWithin(reading.leqDbA, 74 - 19.1, 0.15)
        },
    )

    it('shows the Slow level 2 dB low one second after the onset', async () => {
        const reading = await measureSignal(createTone(1), {
            options: { timeWeighting: 'slow' },
        })

        expectWithin(reading.weightedLevelDb, 72, 0.1)
    })
})

describe('digital silence', () => {
    it('has no level', async () => {
        expect(await measureSignal(createSilence(2))).toEqual({
            levelDbA: null,
            weightedLevelDb: null,
            minDbA: null,
            maxDbA: null,
            leqDbA: null,
            elapsedSec: 0,
            isOverloaded: false,
        })
    })

    it.each([0.02, 0.3, 2])(
        'of %d s does not set the minimum',
        async gapSec => {
            const reading = await measureSignal(
                concatenateSignals(
                    createTone(1),
                    createSilence(gapSec),
                    createTone(1),
                ),
            )

            expectWithin(reading.minDbA, 74, 0.1)
        },
    )

    it('counts toward neither the Leq nor the elapsed time', async () => {
        const reading = await measureSignal(
            concatenateSignals(createTone(1), createSilence(3)),
        )

        expectWithin(reading.leqDbA, 74, 0.05)
        expect(reading.elapsedSec).toBe(1)
    })
})

describe('faulty input', () => {
    const clippedTone = createTone(0.6, 2).map(sample =>
        Math.max(-1, Math.min(32767 / 32768, sample)),
    )

    it('marks an overload for one second', async () => {
        const harness = await createStartedEngine()

        await harness.feed(concatenateSignals(clippedTone, createTone(0.9)))
        expect(harness.engine.getLevelReading().isOverloaded).toBe(true)

        await harness.feed(createTone(0.2))
        expect(harness.engine.getLevelReading().isOverloaded).toBe(false)
    })

    it('keeps the overload in the session', async () => {
        const harness = await createStartedEngine()

        await harness.feed(concatenateSignals(clippedTone, createTone(2)))

        expect(harness.engine.getSession().hasOverload).toBe(true)
    })

    it.each([NaN, Infinity, -Infinity, 1e38])(
        'measures on after a sample of %d',
        async corruptSample => {
            const signal = createTone(1.1)
            signal[10000] = corruptSample

            const reading = await measureSignal(signal)

            expectWithin(reading.levelDbA, 74, 0.05)
            expectWithin(reading.maxDbA, 74, 0.05)
        },
    )

    it('does not count a DC offset', async () => {
        const signal = createTone(1.1, 0.001).map(sample => sample + 0.3)

        const reading = await measureSignal(signal)

        expectWithin(reading.maxDbA, 34, 0.05)
    })

    function collectNumbers(value) {
        if (typeof value === 'object' && value !== null) {
            return Object.values(value).flatMap(collectNumbers)
        }
        return typeof value === 'number' ? [value] : []
    }

    it.each([
        ['NaN', new Float32Array(24000).fill(NaN)],
        ['clipping', clippedTone],
        ['DC', new Float32Array(48000).fill(0.5)],
        ['the smallest floats', new Float32Array(24000).fill(1e-44)],
    ])('emits only finite numbers during and after %s', async (_, signal) => {
        const harness = await createStartedEngine({
            format: { sensitivityGainDb: 36 },
        })
        const numbers = []
        for (const name of [
            'spectrum',
            'level',
            'bandLevels',
            'pitch',
            'guitarStrings',
            'splSample',
            'session',
        ]) {
            harness.engine.events.on(name, value =>
                numbers.push(...collectNumbers(value)),
            )
        }

        await harness.feed(concatenateSignals(signal, createTone(0.6)))

        expect(numbers.length).toBeGreaterThan(0)
        expect(numbers.filter(value => !Number.isFinite(value))).toEqual([])
    })
})
