import { NoiseAttribution } from '@tonefall/engine/noise-attribution'
import fc from 'fast-check'

import { getCategoryId } from '../../test/category-ids'
import { detectionFactory } from '../../test/factories/detection-factory'

const DOG_ID = getCategoryId('Dog')
const RAIN_ID = getCategoryId('Rain')
const DOG = { categoryId: DOG_ID, confidence: 0.8 }
const RAIN = { categoryId: RAIN_ID, confidence: 0.5 }

/** Adds one SPL sample per step, and after it the window that starts with that sample. */
function createAttribution(steps) {
    const attribution = new NoiseAttribution()
    steps.forEach(
        ({ dbA = 60, sounds = [], isPlaybackActive = false }, index) => {
            const startTimeMs = index * 500
            attribution.addSplSample({ startTimeMs, dbA, isPlaybackActive })
            attribution.addWindow({
                startTimeMs,
                endTimeMs: startTimeMs + 975,
                loggedSounds: sounds,
            })
        },
    )
    return attribution
}

function getShares(steps) {
    return createAttribution(steps)
        .getNoiseSources()
        .map(({ source, sharePercent }) => [source, Math.round(sharePercent)])
}

describe('NoiseAttribution', () => {
    it('has no sources without samples', () => {
        expect(getShares([])).toEqual([])
    })

    it('weights by energy and ranks the largest share first', () => {
        expect(getShares([{ dbA: 60 }, { dbA: 70, sounds: [DOG] }])).toEqual([
            [DOG_ID, 91],
            ['unidentified', 9],
        ])
    })

    it('counts a window for both half seconds that it covers', () => {
        expect(getShares([{ sounds: [DOG] }, {}, {}, {}, {}])).toEqual([
            ['unidentified', 60],
            [DOG_ID, 40],
        ])
    })

    it("uses the scores of the covering windows, not a sound's best score", () => {
        const steps = Array(20).fill({ sounds: [RAIN] })
        steps[0] = { sounds: [{ ...RAIN, confidence: 0.99 }] }
        steps[5] = { sounds: [DOG, RAIN] }

        expect(getShares(steps)).toEqual([
            [RAIN_ID, 90],
            [DOG_ID, 10],
        ])
    })

    it("counts the app's own playback separately", () => {
        expect(getShares([{ sounds: [DOG], isPlaybackActive: true }])).toEqual([
            ['playback', 100],
        ])
    })

    it("reports the Leq of a source's half seconds", () => {
        const [source] = createAttribution([
            { dbA: 60, sounds: [DOG] },
            { dbA: 70, sounds: [DOG] },
        ]).getNoiseSources()

        expect(source.levelDbA).toBeCloseTo(10 * Math.log10(5.5e6), 6)
    })

    it('counts an extended detection as one event', () => {
        const attribution = createAttribution([{ sounds: [DOG] }])
        const [first, second] = detectionFactory.buildList(2, {
            categoryId: DOG_ID,
        })

        for (const detection of [first, first, second]) {
            attribution.addDetection(detection)
        }

        expect(attribution.getNoiseSources()[0].eventCount).toBe(2)
    })

    it('revises a half second when its window arrives late', () => {
        const attribution = createAttribution([{}, {}, {}])
        attribution.getNoiseSources()

        attribution.addWindow({
            startTimeMs: 0,
            endTimeMs: 975,
            loggedSounds: [DOG],
        })

        expect(attribution.getNoiseSources()[0]).toMatchObject({
            source: DOG_ID,
            sharePercent: expect.closeTo(200 / 3),
        })
    })

    it('has shares that add up to 100 for any session', () => {
        const step = fc.record({
            dbA: fc.integer({ min: -20, max: 130 }),
            sounds: fc.subarray([DOG, RAIN]),
            isPlaybackActive: fc.boolean(),
        })

        fc.assert(
            fc.property(
                fc.array(step, { minLength: 1, size: 'medium' }),
                steps => {
                    const totalPercent = createAttribution(steps)
                        .getNoiseSources()
                        .reduce(
                            (sum, { sharePercent }) => sum + sharePercent,
                            0,
                        )

                    expect(totalPercent).toBeCloseTo(100, 6)
                },
            ),
        )
    })
})
