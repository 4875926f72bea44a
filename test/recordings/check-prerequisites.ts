import { existsSync } from 'node:fs'

import { MODEL_PATH } from '../../scripts/model-file'

/** Jest's global set-up for `npm run test:recordings`. */
export default function checkPrerequisites(): void {
    const directory = process.env.RECORDINGS_DIRECTORY
    if (!directory || !existsSync(`${directory}/sounds/manifest.csv`)) {
        throw new Error(
            `RECORDINGS_DIRECTORY is ${directory || 'not set'}; it must be a directory with sounds/manifest.csv and notes/manifest.csv (see docs/recognition.md).`,
        )
    }
    if (!existsSync(MODEL_PATH)) {
        throw new Error(
            `The model file ${MODEL_PATH} is missing. Run "npm run prepare-model".`,
        )
    }
}
