import { PitchTracker } from '@tonefall/engine/pitch-tracker'
import { findNearestNote } from '@tonefall/utils/notes'
import { range } from 'd3-array'

import {
    get95thPercentile,
    measurePitchErrorsCents,
    pushHops,
    trackPitch,
} from '../../test/pitch-harness'
import {
    concatenateSignals,
    createSine,
    createWhiteNoise,
    mixSignals,
    scaleSignal,
} from '../../test/signals/basic-signals'
import { addNoise, createStringTone } from '../../test/signals/string-signals'

const ONE_SECOND = { durationSec: 1, sampleRateHz: 16000 }
const SAWTOOTH_AMPLITUDES = range(1, 13).map(partial => 1 / partial)
const TIMBRES = [
    ['sine', [1]],
    ['sawtooth', SAWTOOTH_AMPLITUDES],
    ['square', [1, 0, 1 / 3, 0, 1 / 5, 0, 1 / 7]],
    ['weak fundamental', [0.1, 1, 0.6, 0.4, 0.3]],
    ['missing fundamental', [0, 1, 0.8, 0.6, 0.4]],
]
/** 41 to 1,976 Hz, evenly spaced in pitch. */
const FREQUENCIES_HZ = range(60).map(index => 41 * (1976 / 41) ** (index / 59))

function measureErrorsAcrossRange(amplitudes, snrDb) {
    return FREQUENCIES_HZ.flatMap((frequencyHz, seed) => {
        const tone = createStringTone(frequencyHz, {
            durationSec: 0.3,
            amplitudes,
            seed,
        })
        return measurePitchErrorsCents(addNoise(tone, snrDb, seed), frequencyHz)
    })
}

/** Returns the note names in order of appearance, once the first 0.17 s have passed. */
function listNoteNames(signal) {
    const names = trackPitch(signal)
        .slice(4)
        .flatMap(reading =>
            reading ? findNearestNote(reading.frequencyHz).noteName : [],
        )
    return [...new Set(names)]
}

describe.each(TIMBRES)('a %s from 41 to 1,976 Hz', (_timbre, amplitudes) => {
    it('reads within 0.5 cents when clean', () => {
        expect(
            Math.max(...measureErrorsAcrossRange(amplitudes, Infinity)),
        ).toBeLessThan(0.5)
    })

    it('reads within 1.5 cents at the 95th percentile, with at most 1% octave errors, at 20 dB SNR', () => {
        const errorsCents = measureErrorsAcrossRange(amplitudes, 20)
        const wrongNoteCount = errorsCents.filter(error => error > 50).length

        expect(get95thPercentile(errorsCents)).toBeLessThan(1.5)
        expect(wrongNoteCount / errorsCents.length).toBeLessThanOrEqual(0.01)
    })
})

describe('octave', () => {
    it('is G3 for a dominant second partial, and then G4 for that partial alone', () => {
        const signal = concatenateSignals(
            createStringTone(196, {
                durationSec: 1,
                amplitudes: [0.1, 1, 0.1],
            }),
            createStringTone(392, { durationSec: 1, amplitudes: [1] }),
        )

        expect(listNoteNames(signal)).toEqual(['G3', 'G4'])
    })

    it('stays when the odd partials of a decaying string fade first', () => {
        const string = createStringTone(110, {
            durationSec: 4,
            amplitudes: [1, 0.8, 0.5],
            decayRates: [3, 0.7, 3],
        })

        expect(listNoteNames(string)).toEqual(['A2'])
    })

    it('stays when a string decays toward mains hum', () => {
        const string = createStringTone(196, {
            durationSec: 3,
            amplitudes: [1, 0.5],
            decayRates: [1, 1.5],
        })
        const hum = createSine(50, { ...ONE_SECOND, durationSec: 3, rms: 0.01 })

        expect(listNoteNames(mixSignals(string, hum))).toEqual(['G3'])
    })

    it('follows a note that is plucked an octave above a decaying one', () => {
        const options = {
            durationSec: 1,
            amplitudes: [1, 0.5],
            decayRates: [1, 1.5],
        }
        const signal = concatenateSignals(
            createStringTone(110, options),
            createStringTone(220, options),
        )

        expect(listNoteNames(signal)).toEqual(['A2', 'A3'])
    })
})

describe('readings', () => {
    it('follow the lowest partials of a stiff string', () => {
        const string = createStringTone(82.41, {
            durationSec: 1,
            amplitudes: SAWTOOTH_AMPLITUDES,
            inharmonicity: 3e-4,
        })

        expect(
            Math.max(...measurePitchErrorsCents(string, 82.41)),
        ).toBeLessThan(0.5)
    })

    it.each([-80, 40])('do not depend on a gain of %d dB', gainDb => {
        const tone = scaleSignal(createSine(440, ONE_SECOND), gainDb)

        expect(Math.max(...measurePitchErrorsCents(tone, 440))).toBeLessThan(
            0.1,
        )
    })

    it('do not depend on a DC offset', () => {
        const tone = createSine(61.7, ONE_SECOND).map(sample => sample + 1)

        expect(Math.max(...measurePitchErrorsCents(tone, 61.7))).toBeLessThan(
            0.5,
        )
    })

    it.each([40, 2000])('include the limit of %d Hz', frequencyHz => {
        const errorsCents = measurePitchErrorsCents(
            createSine(frequencyHz, ONE_SECOND),
            frequencyHz,
        )

        expect(Math.max(...errorsCents)).toBeLessThan(0.5)
    })

    it.each([
        ['silence', new Float32Array(16000)],
        [
            'white noise',
            createWhiteNoise(1, { ...ONE_SECOND, durationSec: 10 }),
        ],
        [
            'a tone at 0 dB SNR, whose clarity is 0.5',
            addNoise(createSine(440, ONE_SECOND), 0, 1),
        ],
        ['30 Hz', createSine(30, ONE_SECOND)],
        ['2,500 Hz', createSine(2500, ONE_SECOND)],
        ['6,100 Hz', createSine(6100, ONE_SECOND)],
    ])('are null for %s', (_name, signal) => {
        expect(listNoteNames(signal)).toEqual([])
    })

    it('have a clarity of S / (S + N), which is 0.91 at 10 dB SNR', () => {
        const reading = trackPitch(
            addNoise(createSine(440, ONE_SECOND), 10, 1),
        ).at(-1)

        expect(reading.clarity).toBeCloseTo(0.91, 1)
    })

    it('do not use samples from before a reset', () => {
        const onReading = jest.fn()
        const tracker = new PitchTracker(onReading)
        pushHops(tracker, createSine(440, ONE_SECOND))

        tracker.reset()
        tracker.push(new Float32Array(100))

        expect(onReading).toHaveBeenLastCalledWith(null)
    })
})
