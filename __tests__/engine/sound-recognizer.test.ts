import { SoundRecognizer } from '@tonefall/engine/sound-recognizer'
import { detectionSchema } from '@tonefall/models/detection'

import { ScriptedClassifier } from '../../dev/scripted-classifier'
import { getCategoryId } from '../../test/category-ids'

const START_TIME_MS = Date.parse('2026-05-01T10:00:00.000Z')
const DOG_ID = getCategoryId('Dog')
const DOG = { Dog: 0.8 }
const HOP_SIZE = 640
const HOP_DURATION_MS = 40

/** Window N, counted from 0, covers 0.5·N to 0.5·N + 0.975 s, so N + 2 half seconds complete it. */
function createRecognizer(script = [DOG]) {
    const classifier = new ScriptedClassifier(script)
    const recognizer = new SoundRecognizer(classifier)
    const detectionsById = new Map()
    const shownSounds = []
    const windows = []
    let timeMs = START_TIME_MS
    recognizer.events
        .on('detection', detection =>
            detectionsById.set(detection.id, detection),
        )
        .on('recognizedSounds', sounds => shownSounds.push(sounds))
        .on('window', recognitionWindow => windows.push(recognitionWindow))

    async function feed(durationSec, { amplitude = 0.1, ...hop } = {}) {
        const endTimeMs = timeMs + durationSec * 1000
        while (timeMs < endTimeMs) {
            timeMs += HOP_DURATION_MS
            recognizer.push(new Float32Array(HOP_SIZE).fill(amplitude), {
                endTimeMs: timeMs,
                levelDbA: 50,
                isPlaybackActive: false,
                ...hop,
            })
            await new Promise(setImmediate)
        }
    }

    const getDetections = () => [...detectionsById.values()]
    return { classifier, recognizer, feed, getDetections, shownSounds, windows }
}

describe('windows', () => {
    it('last 0.975 s and start every 0.5 s', async () => {
        const { feed, windows } = createRecognizer()

        await feed(2)

        expect(
            windows.map(({ startTimeMs, endTimeMs }) => [
                startTimeMs - START_TIME_MS,
                endTimeMs - START_TIME_MS,
            ]),
        ).toEqual([
            [0, 975],
            [500, 1475],
            [1000, 1975],
        ])
    })

    it('hold the 15,600 latest samples in order', async () => {
        const { classifier, feed } = createRecognizer()

        await feed(1, { amplitude: -0.5 })
        await feed(0.5, { amplitude: 0.5 })

        expect(classifier.latestSamples).toEqual(
            new Float32Array(15600).fill(-0.5, 0, 8000).fill(0.5, 8000),
        )
    })

    it.each([
        { amplitude: 0.1, expectedPeak: 0.5 },
        { amplitude: 30, expectedPeak: 0.5 },
        { amplitude: 0.001, expectedPeak: 0.01 },
        { amplitude: 0, expectedPeak: 0 },
    ])(
        'are scaled from a peak of $amplitude to $expectedPeak',
        async ({ amplitude, expectedPeak }) => {
            const { classifier, feed } = createRecognizer()

            await feed(1, { amplitude })

            expect(classifier.latestSamples[0]).toBeCloseTo(expectedPeak, 6)
        },
    )
})

describe('detections', () => {
    it('merge consecutive windows with their highest score and level', async () => {
        const { feed, getDetections } = createRecognizer([
            { Dog: 0.5 },
            { Dog: 0.9 },
            { Dog: 0.6 },
        ])

        await feed(0.4, { levelDbA: 74 })
        await feed(1.6, { levelDbA: 60 })

        expect(
            getDetections().map(value => detectionSchema.parse(value)),
        ).toEqual([
            {
                id: expect.any(String),
                categoryId: DOG_ID,
                label: 'Dog',
                confidence: 0.9,
                startedAt: '2026-05-01T10:00:00.000Z',
                endedAt: '2026-05-01T10:00:01.975Z',
                peakDb: 74,
            },
        ])
    })

    it('ignore the level before their first window', async () => {
        const { feed, getDetections } = createRecognizer([{}, DOG])

        await feed(0.4, { levelDbA: 90 })
        await feed(1.1, { levelDbA: 60 })

        expect(getDetections()[0].peakDb).toBe(60)
    })

    it('bridge two missed windows', async () => {
        const { feed, getDetections } = createRecognizer([DOG, {}, {}, DOG])

        await feed(2.5)

        expect(getDetections()).toHaveLength(1)
    })

    it('end after three missed windows', async () => {
        const { feed, getDetections } = createRecognizer([DOG, {}, {}, {}, DOG])

        await feed(3)

        expect(getDetections()).toHaveLength(2)
    })

    it('merge each of two simultaneous sounds separately', async () => {
        const { feed, getDetections } = createRecognizer([
            { Dog: 0.8, Rain: 0.5 },
            { Dog: 0.4, Rain: 0.6 },
        ])

        await feed(3)

        expect(getDetections().map(({ label }) => label)).toEqual([
            'Dog',
            'Rain',
        ])
    })

    it('exclude Silence, which is only shown', async () => {
        const { feed, getDetections, shownSounds } = createRecognizer([
            { Silence: 1 },
        ])

        await feed(1)

        expect(shownSounds).toEqual([
            [{ categoryId: getCategoryId('Silence'), confidence: 1 }],
        ])
        expect(getDetections()).toEqual([])
    })
})

describe('configure', () => {
    it.each([
        { detectionMinConfidence: 0.9, disabledCategoryIds: [] },
        { detectionMinConfidence: 0.3, disabledCategoryIds: [DOG_ID] },
    ])('applies %j from the next window on', async options => {
        const { recognizer, feed, shownSounds } = createRecognizer()
        await feed(1)

        recognizer.configure(options)
        await feed(0.5)

        expect(shownSounds.map(sounds => sounds.length)).toEqual([1, 0])
    })
})

describe("the app's own playback", () => {
    it('is shown but not logged', async () => {
        const { feed, getDetections, shownSounds } = createRecognizer()

        await feed(1, { isPlaybackActive: true })

        expect(shownSounds).toEqual([[{ categoryId: DOG_ID, confidence: 0.8 }]])
        expect(getDetections()).toEqual([])
    })

    it('pauses logging until the last overlapping window has passed', async () => {
        const { feed, getDetections } = createRecognizer()

        await feed(1.2, { isPlaybackActive: true })
        await feed(2)

        expect(getDetections()[0].startedAt).toBe('2026-05-01T10:00:01.500Z')
    })
})

describe('a slow classifier', () => {
    it('skips the windows during its call and continues with the next one', async () => {
        const { classifier, feed, windows } = createRecognizer()
        const releaseResults = classifier.deferResults()

        await feed(3)
        releaseResults()
        await feed(0.5)

        expect(
            windows.map(({ startTimeMs }) => startTimeMs - START_TIME_MS),
        ).toEqual([0, 2500])
    })

    it('is not called again during its call after a reset', async () => {
        const { classifier, recognizer, feed } = createRecognizer()
        classifier.deferResults()
        await feed(1)

        recognizer.reset()
        await feed(1)

        expect(classifier.callCount).toBe(1)
    })
})

describe('a failing classifier', () => {
    it('clears the labels until a call succeeds', async () => {
        const { classifier, feed, shownSounds } = createRecognizer()
        await feed(1)

        classifier.isFailing = true
        await feed(0.5)
        classifier.isFailing = false
        await feed(0.5)

        expect(shownSounds.map(sounds => sounds.length)).toEqual([1, 0, 1])
    })
})

describe('reset', () => {
    it('closes the open detections', async () => {
        const { recognizer, feed, getDetections } = createRecognizer()
        await feed(1)

        recognizer.reset()
        await feed(1)

        expect(getDetections()).toHaveLength(2)
    })

    it('clears the labels and discards a pending result', async () => {
        const { classifier, recognizer, feed, shownSounds } = createRecognizer()
        const releaseResults = classifier.deferResults()
        await feed(1)

        recognizer.reset()
        releaseResults()
        await recognizer.waitUntilIdle()

        expect(shownSounds).toEqual([[]])
    })
})
