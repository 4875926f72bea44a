import type { SoundClassifier } from '@tonefall/types/services'
import type { PlatformOSType } from 'react-native'
import type * as FastTflite from 'react-native-fast-tflite'

import { createFileUri, type FileAccessLibrary } from './file-store'

const MODEL_FILE_NAME = 'yamnet.tflite'
const INPUT_SAMPLE_COUNT = 15600

interface NativeSoundClassifierDependencies {
    platform: PlatformOSType
    fileAccess: FileAccessLibrary
    loadTensorflowModel: typeof FastTflite.loadTensorflowModel
}

/** Loads the model on the first call, and again after a failed load. */
export class NativeSoundClassifier implements SoundClassifier {
    private model: FastTflite.TfliteModel | null = null
    /** `run` takes a whole `ArrayBuffer`, and `samples` may be a view of a larger one. */
    private readonly input = new Float32Array(INPUT_SAMPLE_COUNT)

    constructor(
        private readonly dependencies: NativeSoundClassifierDependencies,
    ) {}

    async classify(samples: Float32Array): Promise<number[]> {
        if (samples.length !== INPUT_SAMPLE_COUNT) {
            throw new RangeError(
                `samples.length must be ${INPUT_SAMPLE_COUNT}, received ${samples.length}`,
            )
        }
        this.input.set(samples)
        this.model ??= await this.loadModel()
        const [scores] = await this.model.run([this.input.buffer])
        // The library reuses the output buffer.
        return Array.from(new Float32Array(scores))
    }

    private async loadModel(): Promise<FastTflite.TfliteModel> {
        const url = createFileUri(await this.prepareModelFile())
        return this.dependencies.loadTensorflowModel({ url }, [])
    }

    /** An Android asset has no URL that the library can open, so it is copied out of the package. */
    private async prepareModelFile(): Promise<string> {
        const { Dirs, FileSystem } = this.dependencies.fileAccess
        if (this.dependencies.platform === 'ios') {
            return `${Dirs.MainBundleDir}/${MODEL_FILE_NAME}`
        }
        const path = `${Dirs.CacheDir}/${MODEL_FILE_NAME}`
        await FileSystem.cpAsset(`model/${MODEL_FILE_NAME}`, path)
        return path
    }
}
