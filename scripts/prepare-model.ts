import { readFile } from 'node:fs/promises'
import { parseArgs } from 'node:util'

import { installModel, MODEL_PATH } from './model-file'

const MODEL_URL =
    'https://storage.googleapis.com/mediapipe-assets/yamnet_audio_classifier_with_metadata.tflite?generation=1661875980774466'
const MODEL_SHA256 =
    '10c95ea3eb9a7bb4cb8bddf6feb023250381008177ac162ce169694d05c317de'

const { optional: isOptional } = parseArgs({
    options: { optional: { type: 'boolean' } },
}).values
const downloadTimeoutMs = isOptional ? 8000 : 120000
const sourcePath = process.env.YAMNET_MODEL_PATH

async function downloadModel(): Promise<Uint8Array> {
    console.error('Downloading the recognition model (4 MB)...')
    const response = await fetch(MODEL_URL, {
        signal: AbortSignal.timeout(downloadTimeoutMs),
    })
    if (!response.ok) {
        throw new Error(`HTTP status ${response.status}`)
    }
    return new Uint8Array(await response.arrayBuffer())
}

installModel({
    outputPath: MODEL_PATH,
    expectedSha256: MODEL_SHA256,
    readSource: sourcePath ? () => readFile(sourcePath) : downloadModel,
}).catch((error: Error) => {
    console.error(
        `Cannot get the recognition model from ${sourcePath || MODEL_URL}: ${error.message}.`,
    )
    console.error(
        isOptional
            ? 'Continuing without it: the preview shows scripted labels.'
            : 'Set YAMNET_MODEL_PATH to a copy of the model file (see docs/recognition.md).',
    )
    process.exit(isOptional ? 0 : 1)
})
