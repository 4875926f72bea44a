import { readCursorLevel } from '@tonefall/dsp/plots/cursor-reading'
import { decodeLevelDb } from '@tonefall/dsp/plots/level-codes'
import { DEFAULT_SETTINGS, SUPPRESSION_MODES } from '@tonefall/models/settings'
import {
    HOP_DURATION_SEC,
    SAMPLE_RATE_HZ,
} from '@tonefall/utils/audio-constants'
import { getAxisFraction } from '@tonefall/utils/frequency-axis'
import { PRESET_RANGES } from '@tonefall/utils/frequency-presets'
import { getLevelFraction } from '@tonefall/utils/level-axis'
import { max, mean, median, range } from 'd3-array'

import { HARNESS_START_TIME_MS } from '../../test/engine-harness'
import {
    concatenateSignals,
    createSine,
    createWhiteNoise,
    mixSignals,
} from '../../test/signals/basic-signals'
import {
    createSpectrogram,
    getDisplayedLevelDb,
    getRms,
} from '../../test/spectrogram-harness'

/** The center of bin 256. */
const TONE_HZ = 3000
/** The Hann window's noise bandwidth is 1.5 of the 2,048 bins. */
const BIN_NOISE_OFFSET_DB = 10 * Math.log10(1.5 / 2048)

const createNoise = (levelDb, durationSec) =>
    createWhiteNoise(1, { durationSec, rms: getRms(levelDb) })
const createTone = (levelDb, durationSec, frequencyHz = TONE_HZ) =>
    createSine(frequencyHz, { durationSec, rms: getRms(levelDb) })

/** A linear chirp from 3 to 4 kHz in 0.5 s. */
function createChirp(levelDb) {
    return new Float32Array(SAMPLE_RATE_HZ / 2).map((_, index) => {
        const timeSec = index / SAMPLE_RATE_HZ
        return (
            Math.SQRT2 *
            getRms(levelDb) *
            Math.sin(2 * Math.PI * (3000 * timeSec + 1000 * timeSec ** 2))
        )
    })
}

/** Returns the displayed levels of the latest frames, one array per frame. */
function getDisplayedFrames(history, frameCount) {
    return range(frameCount).map(age =>
        Array.from(
            history.getLevelCodes(history.getNewestIndex() - age),
            decodeLevelDb,
        ),
    )
}

function getMeanLevelDb(levelsDb) {
    return 10 * Math.log10(mean(levelsDb, levelDb => 10 ** (levelDb / 10)))
}

describe('Auto suppression', () => {
    it.each([30, 80])(
        'lowers the floor of steady %i dB noise by at least 10 dB',
        async levelDb => {
            const { history } = await createSpectrogram(
                createNoise(levelDb, 5),
                { suppressionMode: 'auto' },
            )

            const floorDb = getMeanLevelDb(
                getDisplayedFrames(history, 46).flat(),
            )

            expect(
                levelDb + BIN_NOISE_OFFSET_DB - floorDb,
            ).toBeGreaterThanOrEqual(10)
        },
    )

    it('lowers a chirp 20 dB above the floor by at most 1 dB', async () => {
        const floorDb = 60 + BIN_NOISE_OFFSET_DB
        // In one frame the chirp spreads over several bins, which lowers its peak by about 5.5 dB.
        const signal = mixSignals(
            createNoise(60, 3.5),
            concatenateSignals(
                new Float32Array(3 * SAMPLE_RATE_HZ),
                createChirp(floorDb + 25.5),
            ),
        )
        const measureChirpDb = async suppressionMode => {
            const { history } = await createSpectrogram(signal, {
                suppressionMode,
            })
            return mean(getDisplayedFrames(history, 9), levelsDb =>
                max(levelsDb),
            )
        }

        const unsuppressedDb = await measureChirpDb('off')

        expect(Math.abs(unsuppressedDb - floorDb - 20)).toBeLessThan(1)
        expect(
            unsuppressedDb - (await measureChirpDb('auto')),
        ).toBeLessThanOrEqual(1)
    })

    it('follows a rise of the noise within 3 s', async () => {
        const signal = concatenateSignals(
            createNoise(40, 3),
            createNoise(60, 3),
        )
        const { history } = await createSpectrogram(signal, {
            suppressionMode: 'auto',
        })

        const floorDb = getMeanLevelDb(getDisplayedFrames(history, 2).flat())

        expect(60 + BIN_NOISE_OFFSET_DB - floorDb).toBeGreaterThanOrEqual(10)
    })

    it('is bypassed during playback', async () => {
        const { harness, spectrogram } = await createSpectrogram(
            createTone(70, 3),
            { suppressionMode: 'auto' },
        )
        expect(getDisplayedLevelDb(spectrogram, TONE_HZ)).toBeLessThan(60)

        spectrogram.setPlaybackActive(true)
        await harness.feed(createTone(70, 0.2))

        expect(getDisplayedLevelDb(spectrogram, TONE_HZ)).toBeCloseTo(70, 0)
    })
})

describe('Manual suppression', () => {
    const MANUAL_OPTIONS = {
        ...DEFAULT_SETTINGS,
        suppressionMode: 'manual',
        suppressionThresholdDb: 15,
    }

    it('darkens the picture by its threshold', async () => {
        const { spectrogram } = await createSpectrogram(createNoise(60, 1))
        const { minDb, maxDb } = spectrogram.getColorRange()

        spectrogram.configure(MANUAL_OPTIONS)

        expect(spectrogram.getColorRange()).toEqual({
            minDb: minDb + 15,
            maxDb: maxDb + 15,
        })
    })

    it('is bypassed during playback', async () => {
        const { spectrogram } = await createSpectrogram(createNoise(60, 1))
        const unsuppressedRange = spectrogram.getColorRange()

        spectrogram.configure(MANUAL_OPTIONS)
        spectrogram.setPlaybackActive(true)

        expect(spectrogram.getColorRange()).toEqual(unsuppressedRange)
    })
})

it.each(SUPPRESSION_MODES)(
    'leaves the meter and the peak unchanged in mode %s',
    async suppressionMode => {
        const { harness } = await createSpectrogram(createTone(74, 3, 1000), {
            suppressionMode,
            suppressionThresholdDb: 40,
        })
        const frames = harness.collectEvents('spectrum')

        await harness.feed(createTone(74, 0.2, 1000))

        expect(harness.engine.getLevelReading().levelDbA).toBeCloseTo(74, 0)
        expect(frames.at(-1).peak.levelDb).toBeCloseTo(74, 1)
    },
)

describe('color range', () => {
    it.each([
        ['a quiet room', 25],
        ['a loud street', 85],
    ])(
        'shows a dark background and a bright sound in %s',
        async (_, noiseDb) => {
            const { spectrogram, history } = await createSpectrogram(
                mixSignals(
                    createNoise(noiseDb, 2),
                    createTone(noiseDb + 10, 2),
                ),
            )
            const colorRange = spectrogram.getColorRange()

            const backgroundFraction = getLevelFraction(
                colorRange,
                median(getDisplayedFrames(history, 1)[0]),
            )

            expect(backgroundFraction).toBeGreaterThan(0.05)
            expect(backgroundFraction).toBeLessThan(0.2)
            expect(getLevelFraction(colorRange, noiseDb + 10)).toBeGreaterThan(
                0.9,
            )
        },
    )

    it('ignores digital silence', async () => {
        const { harness, spectrogram } = await createSpectrogram(
            concatenateSignals(createNoise(60, 1), new Float32Array(8192)),
        )
        const colorRange = spectrogram.getColorRange()

        await harness.feed(new Float32Array(3 * SAMPLE_RATE_HZ))

        expect(spectrogram.getColorRange()).toEqual(colorRange)
    })

    it('excludes a loud tone outside a new preset without new frames', async () => {
        const { spectrogram } = await createSpectrogram(
            mixSignals(createNoise(50, 1), createTone(90, 1, 100)),
        )
        expect(spectrogram.getColorRange().maxDb).toBeGreaterThan(88)

        spectrogram.configure({ ...DEFAULT_SETTINGS, preset: 'birding' })

        expect(spectrogram.getColorRange().maxDb).toBeLessThan(65)
    })
})

describe('history', () => {
    it.each([-20, 40, 125])(
        'reads a %i dB tone between two bins at the cursor',
        async levelDb => {
            const axis = { ...PRESET_RANGES.full, scale: 'linear' }
            const { history } = await createSpectrogram(
                createTone(levelDb, 3, 1002),
                { suppressionMode: 'auto' },
            )

            const reading = readCursorLevel(
                history.getMeasuredPowers(history.getNewestIndex()),
                axis,
                getAxisFraction(axis, 1100),
                400,
            )

            expect(reading.frequencyHz).toBeCloseTo(1002, 1)
            expect(reading.levelDb).toBeCloseTo(levelDb, 1)
        },
    )

    it.each([-20, 40, 125])(
        'draws a %i dB tone within half a code step',
        async levelDb => {
            const { spectrogram } = await createSpectrogram(
                createTone(levelDb, 0.3),
            )

            expect(
                Math.abs(getDisplayedLevelDb(spectrogram, TONE_HZ) - levelDb),
            ).toBeLessThanOrEqual(0.34)
        },
    )

    it('keeps a sound from 70 s ago after the buffer has wrapped', async () => {
        const silence = durationSec =>
            new Float32Array(durationSec * SAMPLE_RATE_HZ)
        const { history } = await createSpectrogram(
            concatenateSignals(silence(5), createTone(70, 1), silence(69.5)),
        )

        const frameIndex =
            history.getNewestIndex() - Math.round(70 / HOP_DURATION_SEC)

        expect(history.getOldestIndex()).toBeGreaterThan(0)
        expect(history.hasFrame(frameIndex)).toBe(true)
        expect(history.getPeakLevelDb(frameIndex)).toBeCloseTo(70, 1)
    })
})

describe('detection marks', () => {
    const createDetection = (startSec, endSec) => ({
        id: 'dog',
        categoryId: 69,
        confidence: 0.9,
        startedAt: new Date(
            HARNESS_START_TIME_MS + 1000 * startSec,
        ).toISOString(),
        endedAt: new Date(HARNESS_START_TIME_MS + 1000 * endSec).toISOString(),
    })

    it('locates a detection in the frames of its time', async () => {
        const { harness, spectrogram, history } = await createSpectrogram(
            createNoise(60, 3),
        )

        harness.engine.events.emit('detection', createDetection(1, 2))

        const [mark] = spectrogram.getDetectionMarks()
        const getTimeSec = frameIndex =>
            (history.getTimeMs(frameIndex) - HARNESS_START_TIME_MS) / 1000
        expect(getTimeSec(mark.startFrameIndex)).toBeCloseTo(1, 1)
        expect(getTimeSec(mark.endFrameIndex)).toBeCloseTo(2, 1)
    })

    it('replaces the mark of an extended detection', async () => {
        const { harness, spectrogram, history } = await createSpectrogram(
            createNoise(60, 3),
        )

        harness.engine.events.emit('detection', createDetection(1, 2))
        harness.engine.events.emit('detection', createDetection(1, 3))

        expect(spectrogram.getDetectionMarks()).toMatchObject([
            { endFrameIndex: history.getNewestIndex() },
        ])
    })
})
