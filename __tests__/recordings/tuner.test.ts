import { Decimator } from '@tonefall/dsp/decimator'
import { Resampler } from '@tonefall/dsp/resampler'
import { TuningMonitor } from '@tonefall/engine/tuning-monitor'
import { GUITAR_STRINGS } from '@tonefall/utils/guitar-strings'
import { findNearestNote } from '@tonefall/utils/notes'
import { median } from 'd3-array'

import { trackGuitarStrings, trackPitch } from '../../test/pitch-harness'
import {
    readManifest,
    readRecording,
} from '../../test/recordings/recording-files'
import { mixSignals } from '../../test/signals/basic-signals'
import { delaySignal } from '../../test/signals/string-signals'

const IN_TUNE = [0, 0, 0, 0, 0, 0]

function decimateSignal(samples) {
    return new Decimator(3, samples.length).decimate(samples)
}

/** Returns the recording of a string at 16 kHz, played back `offsetCents` higher. */
function readString(stringIndex, offsetCents) {
    const samples = readRecording(
        'notes',
        `guitar-acoustic-${GUITAR_STRINGS[stringIndex].noteName}.wav`,
    )
    const playbackRateHz = 100 * Math.round(480 * 2 ** (offsetCents / 1200))
    return decimateSignal(
        new Resampler(playbackRateHz, samples.length).resample(samples),
    )
}

function measureMonoOffsetCents(signal) {
    return median(
        trackPitch(signal),
        reading => reading && findNearestNote(reading.frequencyHz).offsetCents,
    )
}

describe('Mono', () => {
    it.each(readManifest('notes'))(
        'shows only $note throughout $file',
        ({ file, note }) => {
            const monitor = new TuningMonitor(() => {})
            const noteNames = trackPitch(
                decimateSignal(readRecording('notes', file)),
            ).map(reading => monitor.addReading(reading, 440)?.note.noteName)

            expect(new Set(noteNames.slice(0, 6).filter(Boolean))).toEqual(
                new Set([note]),
            )
            expect(new Set(noteNames.slice(6))).toEqual(new Set([note]))
        },
    )
})

describe('Poly', () => {
    it.each([
        ['as recorded', IN_TUNE, 0],
        ['staggered by 30 ms', IN_TUNE, 0.03],
        ['detuned', [-20, 15, 30, -35, 25, -10], 0],
        ['detuned and staggered', [35, -30, -12, 20, -25, 12], 0.02],
    ])(
        'is within 5 cents of Mono for the six strings %s',
        (_name, offsetsCents, intervalSec) => {
            const strings = offsetsCents.map((offset, index) =>
                readString(index, offset),
            )
            const strum = mixSignals(
                ...strings.map((string, index) =>
                    delaySignal(string, index * intervalSec),
                ),
            )

            // Zero fraction digits match within 0.5, and −1 within 5.
            expect(trackGuitarStrings(strum)).toEqual(
                strings.map(string =>
                    expect.closeTo(measureMonoOffsetCents(string), -1),
                ),
            )
        },
    )

    it.each([4, 5])(
        'reads string index %d when it is 120 cents flat',
        flatIndex => {
            const strings = IN_TUNE.with(flatIndex, -120).map((offset, index) =>
                readString(index, offset),
            )

            expect(
                trackGuitarStrings(mixSignals(...strings))[flatIndex],
            ).toBeCloseTo(-120, -1)
        },
    )

    it.each([0, 1, 2, 3, 4, 5])(
        'does not hear string index %d when the strum omits it',
        omittedIndex => {
            const strings = IN_TUNE.map((offset, index) =>
                readString(index, offset),
            )
            const offsetsCents = trackGuitarStrings(
                mixSignals(...strings.toSpliced(omittedIndex, 1)),
            )

            expect(offsetsCents).toEqual(
                IN_TUNE.map((_, index) =>
                    index === omittedIndex ? null : expect.any(Number),
                ),
            )
        },
    )

    it.each([0, 1, 2, 3, 4, 5])(
        'hears only string index %d when it is plucked alone',
        stringIndex => {
            expect(trackGuitarStrings(readString(stringIndex, 0))).toEqual(
                IN_TUNE.map((_, index) =>
                    index === stringIndex ? expect.any(Number) : null,
                ),
            )
        },
    )

    it.each(readManifest('sounds'))('hears no string in $file', ({ file }) => {
        expect(
            trackGuitarStrings(decimateSignal(readRecording('sounds', file))),
        ).toEqual(Array(6).fill(null))
    })
})
