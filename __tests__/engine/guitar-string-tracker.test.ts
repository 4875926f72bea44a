import { GuitarStringTracker } from '@tonefall/engine/guitar-string-tracker'
import { cross, range, transpose } from 'd3-array'

import {
    get95thPercentile,
    pushHops,
    trackGuitarStrings,
} from '../../test/pitch-harness'
import {
    concatenateSignals,
    createRandom,
    createWhiteNoise,
    mixSignals,
    scaleSignal,
} from '../../test/signals/basic-signals'
import {
    addNoise,
    createStringTone,
    createStrum,
    delaySignal,
} from '../../test/signals/string-signals'

const NOT_HEARD = Array(6).fill(null)
const OFFSETS_CENTS = [-12, 25, 4, -33, 18, -7]
const SILENCE = new Float32Array(3 * 16000)
const NOISE = createWhiteNoise(1, { durationSec: 3, sampleRateHz: 16000 })

/** Matches each offset within 0.5 cents. */
function matchOffsets(offsetsCents) {
    return offsetsCents.map(offset =>
        offset === null ? null : expect.closeTo(offset, 0),
    )
}

describe('accuracy', () => {
    it.each([40, 3])(
        'is 1 cent for E2 to G3 and 3 cents for B3 and E4 at the 95th percentile, within ±%d cents',
        maxOffsetCents => {
            const getRandom = createRandom(maxOffsetCents)
            const errorsByStrum = range(40).map(seed => {
                const offsetsCents = range(6).map(
                    () => maxOffsetCents * (2 * getRandom() - 1),
                )
                return trackGuitarStrings(
                    addNoise(createStrum(offsetsCents, { seed }), 30, seed),
                ).map((offset, index) =>
                    offset === null
                        ? Infinity
                        : Math.abs(offset - offsetsCents[index]),
                )
            })
            const percentilesCents =
                transpose(errorsByStrum).map(get95thPercentile)

            expect(Math.max(...percentilesCents.slice(0, 4))).toBeLessThan(1)
            expect(Math.max(...percentilesCents.slice(4))).toBeLessThan(3)
        },
    )

    it.each([415, 466])('holds with A4 at %d Hz', a4Hz => {
        const strum = createStrum(OFFSETS_CENTS, { seed: 1, a4Hz })

        expect(trackGuitarStrings(strum, a4Hz)).toEqual(
            matchOffsets(OFFSETS_CENTS),
        )
    })

    it('holds beyond the ±50 cents of the scale', () => {
        const offsetsCents = [-70, 0, 65, -80, 20, 60]

        expect(
            trackGuitarStrings(createStrum(offsetsCents, { seed: 1 })),
        ).toEqual(matchOffsets(offsetsCents))
    })

    it.each(cross(range(6), [-150, 120]))(
        'holds when string index %d is %d cents off',
        (stringIndex, offsetCents) => {
            const offsetsCents = OFFSETS_CENTS.with(stringIndex, offsetCents)

            expect(
                trackGuitarStrings(createStrum(offsetsCents, { seed: 1 })),
            ).toEqual(matchOffsets(offsetsCents))
        },
    )

    it('holds for an E2 whose fundamental the microphone removes', () => {
        const tone = createStringTone(82.407, {
            durationSec: 2.2,
            amplitudes: [0, 1, 0.6, 0.4, 0.3, 0.2],
        })

        expect(trackGuitarStrings(addNoise(tone, 30, 1))).toEqual(
            matchOffsets(NOT_HEARD.with(0, 0)),
        )
    })

    it('holds for a quiet strum', () => {
        const strum = scaleSignal(createStrum(OFFSETS_CENTS, { seed: 1 }), -50)

        expect(trackGuitarStrings(strum)).toEqual(matchOffsets(OFFSETS_CENTS))
    })
})

describe('undetected strings', () => {
    it.each([
        ['silence', SILENCE],
        ['white noise', NOISE],
    ])('are all six in %s', (_name, signal) => {
        expect(trackGuitarStrings(signal)).toEqual(NOT_HEARD)
    })

    it.each(range(6))(
        'include string index %d when the strum omits it',
        stringIndex => {
            const offsetsCents = OFFSETS_CENTS.with(stringIndex, null)

            expect(
                trackGuitarStrings(
                    addNoise(createStrum(offsetsCents, { seed: 1 }), 30, 1),
                ),
            ).toEqual(matchOffsets(offsetsCents))
        },
    )

    it.each([4, 5])(
        'include an omitted string index %d although lower strings in tune have all its partials',
        stringIndex => {
            const offsetsCents = [0, 0, 0, 0, 0, 0].with(stringIndex, null)

            const readingsCents = range(12).map(
                seed =>
                    trackGuitarStrings(
                        addNoise(createStrum(offsetsCents, { seed }), 30, seed),
                    )[stringIndex],
            )

            expect(readingsCents).toEqual(Array(12).fill(null))
        },
    )

    it.each([
        [2, 190],
        [3, 190],
        [4, -190],
        [5, -190],
    ])(
        'include the string an octave below when only string index %d sounds, %d cents off',
        (stringIndex, offsetCents) => {
            const offsetsCents = NOT_HEARD.with(stringIndex, offsetCents)

            expect(
                trackGuitarStrings(
                    addNoise(createStrum(offsetsCents, { seed: 1 }), 30, 1),
                ),
            ).toEqual(matchOffsets(offsetsCents))
        },
    )

    it.each(range(6))(
        'are the other five when only string index %d sounds',
        stringIndex => {
            const offsetsCents = NOT_HEARD.with(stringIndex, 0)

            expect(
                trackGuitarStrings(
                    addNoise(createStrum(offsetsCents, { seed: 1 }), 30, 1),
                ),
            ).toEqual(matchOffsets(offsetsCents))
        },
    )
})

describe('the reading', () => {
    const strum = createStrum(OFFSETS_CENTS, { seed: 1 })

    it('first appears within 1.2 s of the strum', () => {
        expect(
            trackGuitarStrings(strum.subarray(0, 1.2 * 16000)),
        ).not.toContain(null)
    })

    it('keeps a string that decays before the final reading', () => {
        const dampedE4 = createStringTone(329.628 * 2 ** (40 / 1200), {
            durationSec: 2.2,
            amplitudes: [0.1, 0.05, 0.03],
            decayRates: [8.5, 8.5, 8.5],
        })
        const lowerStrings = createStrum(OFFSETS_CENTS.with(5, null), {
            seed: 1,
        })

        const offsetsCents = trackGuitarStrings(
            mixSignals(lowerStrings, dampedE4),
        )

        expect(offsetsCents[5]).toBeCloseTo(40, -1)
    })

    it('drops a string of the previous strum that the next one omits', () => {
        const nextOffsetsCents = OFFSETS_CENTS.with(4, null)
        const signal = concatenateSignals(
            strum,
            createStrum(nextOffsetsCents, { seed: 1 }),
        )

        expect(trackGuitarStrings(signal)).toEqual(
            matchOffsets(nextOffsetsCents),
        )
    })

    it('follows a strum that starts in background noise', () => {
        const signal = mixSignals(
            scaleSignal(NOISE, -40),
            delaySignal(strum, 0.6),
        )

        expect(trackGuitarStrings(signal)).toEqual(matchOffsets(OFFSETS_CENTS))
    })

    it('holds through silence and a burst of noise', () => {
        const signal = concatenateSignals(strum, SILENCE, NOISE)

        expect(trackGuitarStrings(signal)).toEqual(matchOffsets(OFFSETS_CENTS))
    })

    it('is replaced by a strum that interrupts the previous one', () => {
        const nextOffsetsCents = [1, -2, 30, 0, -20, 15]
        const signal = concatenateSignals(
            strum.subarray(0, 1.3 * 16000),
            createStrum(nextOffsetsCents, { seed: 1 }),
        )

        expect(trackGuitarStrings(signal)).toEqual(
            matchOffsets(nextOffsetsCents),
        )
    })

    it('is converted when A4 changes afterwards', () => {
        const onReadings = jest.fn()
        const tracker = new GuitarStringTracker(onReadings)
        pushHops(tracker, strum)

        tracker.setA4Hz(440 * 2 ** (10 / 1200))
        pushHops(tracker, SILENCE)

        expect(onReadings.mock.lastCall[0][0]).toEqual({
            noteName: 'E2',
            offsetCents: expect.closeTo(-22, 0),
        })
    })
})
