import { fileURLToPath } from 'node:url'

import { NativeSoundClassifier } from '@tonefall/services/native/sound-classifier'

import { FakeFileAccess } from '../../../test/fakes/fake-file-access'

const WINDOW_SAMPLE_COUNT = 15600
const MODEL_BYTES = Buffer.from('TFL3')

/** The fake model scores every category with the first sample, in a reused buffer like the library's. */
function createClassifier(platform: 'android' | 'ios') {
    const fileAccess = new FakeFileAccess(platform)
    if (platform === 'android') {
        fileAccess.assets.set('model/yamnet.tflite', MODEL_BYTES)
    } else {
        fileAccess.files.set('/my apps/Tonefall.app/yamnet.tflite', MODEL_BYTES)
    }
    const scores = new Float32Array(521)
    const run = jest.fn(async ([input]) => [
        scores.fill(new Float32Array(input)[0]).buffer,
    ])
    const loadTensorflowModel = jest.fn(async (_source, _delegates) => ({
        run,
    }))
    const classifier = new NativeSoundClassifier({
        platform,
        fileAccess: fileAccess.getLibrary(),
        loadTensorflowModel,
    })
    return { classifier, fileAccess, loadTensorflowModel, run }
}

function createWindow(value: number) {
    return new Float32Array(WINDOW_SAMPLE_COUNT).fill(value)
}

describe.each(['android', 'ios'] as const)(
    'NativeSoundClassifier on %s',
    platform => {
        it('loads the bundled model once, from a file URL', async () => {
            const { classifier, fileAccess, loadTensorflowModel } =
                createClassifier(platform)

            await classifier.classify(createWindow(0))
            await classifier.classify(createWindow(0))

            expect(loadTensorflowModel).toHaveBeenCalledTimes(1)
            const [{ url }] = loadTensorflowModel.mock.calls[0]
            expect(url).not.toContain(' ')
            expect(fileAccess.files.get(fileURLToPath(url))).toEqual(
                MODEL_BYTES,
            )
        })

        it('passes exactly the 62,400 bytes of a view into a larger buffer', async () => {
            const { classifier, run } = createClassifier(platform)
            const samples = new Float32Array(20000).fill(0.5, 100)

            const scores = await classifier.classify(
                samples.subarray(100, 100 + WINDOW_SAMPLE_COUNT),
            )

            expect(run.mock.calls[0][0][0].byteLength).toBe(62400)
            expect(scores[0]).toBe(0.5)
        })

        it('returns scores that the next call does not overwrite', async () => {
            const { classifier } = createClassifier(platform)

            const scores = await classifier.classify(createWindow(0.25))
            await classifier.classify(createWindow(0.75))

            expect(scores).toEqual(new Array(521).fill(0.25))
        })

        it('rejects a window of another length', async () => {
            const { classifier } = createClassifier(platform)

            await expect(
                classifier.classify(new Float32Array(16000)),
            ).rejects.toThrow('samples.length must be 15600, received 16000')
        })

        it('loads again after a failed load', async () => {
            const { classifier, loadTensorflowModel } =
                createClassifier(platform)
            loadTensorflowModel.mockRejectedValueOnce(
                new Error('Out of memory'),
            )

            await expect(classifier.classify(createWindow(0))).rejects.toThrow()

            expect(await classifier.classify(createWindow(0))).toHaveLength(521)
        })
    },
)
