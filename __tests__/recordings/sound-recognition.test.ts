import { AnalyzerEngine } from '@tonefall/engine/analyzer-engine'
import { NativeAudioInputAdapter } from '@tonefall/services/native/audio-input'
import { getSwitchedCategoryIds } from '@tonefall/utils/categories'

import { loadNodeClassifier } from '../../dev/node-classifier'
import { getCategoryId } from '../../test/category-ids'
import { createStartedEngine } from '../../test/engine-harness'
import { flushMicrotasks } from '../../test/fakes/fake-audio-input'
import { FakeNativeAudioInput } from '../../test/fakes/fake-native-audio-input'
import {
    readManifest,
    readRecording,
} from '../../test/recordings/recording-files'
import { measureRms, scaleSignal } from '../../test/signals/basic-signals'

const CLIPS = readManifest('sounds')
const DOG_FILE_NAMES = CLIPS.filter(clip => clip.esc_class === 'dog').map(
    clip => clip.file,
)

let soundClassifier

beforeAll(async () => {
    soundClassifier = await loadNodeClassifier()
})

function collectDetections(engine) {
    const detectionsById = new Map()
    engine.events.on('detection', detection =>
        detectionsById.set(detection.id, detection),
    )
    return () => [...detectionsById.values()]
}

async function detectSounds(samples, options = {}) {
    const harness = await createStartedEngine({ soundClassifier, options })
    const getDetections = collectDetections(harness.engine)
    await harness.feed(samples)
    return getDetections()
}

/** Through the phone's adapter on an UNPROCESSED source, whose sensitivity gain is 36 dB. */
async function detectSoundsOnPhone(samples) {
    const nativeModule = new FakeNativeAudioInput()
    const engine = new AnalyzerEngine({
        audioInput: new NativeAudioInputAdapter(nativeModule),
        soundClassifier,
    })
    const getDetections = collectDetections(engine)
    engine.start()
    await flushMicrotasks()
    await nativeModule.feed(samples, () => engine.waitUntilRecognitionIdle())
    return getDetections()
}

/** A clip is recognized when one of its detections has a category that the manifest accepts. */
async function countRecognizedClips(detect) {
    let recognizedCount = 0
    for (const clip of CLIPS) {
        const acceptedIds = clip.accepted_indices.split(' ').map(Number)
        const detections = await detect(readRecording('sounds', clip.file))
        if (
            detections.some(({ categoryId }) =>
                acceptedIds.includes(categoryId),
            )
        ) {
            recognizedCount++
        }
    }
    return recognizedCount
}

describe('the 36 sound clips', () => {
    it.each([0, -30])('are recognized at a gain of %d dB', async gainDb => {
        const recognizedCount = await countRecognizedClips(samples =>
            detectSounds(scaleSignal(samples, gainDb)),
        )

        expect(recognizedCount).toBeGreaterThanOrEqual(30)
    })

    it("are recognized at 50 dB SPL through the phone's adapter", async () => {
        const rmsDbfs = 50 - 94 - 36

        const recognizedCount = await countRecognizedClips(samples =>
            detectSoundsOnPhone(
                scaleSignal(
                    samples,
                    rmsDbfs - 20 * Math.log10(measureRms(samples)),
                ),
            ),
        )

        expect(recognizedCount).toBeGreaterThanOrEqual(30)
    })
})

describe.each(DOG_FILE_NAMES)('the dog clip %s', fileName => {
    it('logs exactly one Dog row', async () => {
        const detections = await detectSounds(readRecording('sounds', fileName))

        expect(detections.map(({ label }) => label)).toEqual(['Dog'])
    })

    it('logs nothing with Dog disabled', async () => {
        const detections = await detectSounds(
            readRecording('sounds', fileName),
            {
                disabledCategoryIds: getSwitchedCategoryIds(
                    getCategoryId('Dog'),
                ),
            },
        )

        expect(detections).toEqual([])
    })
})
