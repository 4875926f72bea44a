import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { compileFunction } from 'node:vm'

import type { SoundClassifier } from '@tonefall/types/services'

import { MODEL_PATH } from '../scripts/model-file'
import { loadLiteRtClassifier } from './litert-classifier'

const WASM_DIRECTORY = path.resolve(
    require.resolve('@litertjs/core'),
    '../../wasm',
)

/** Loads the real model in Node. Call it once per process. */
export async function loadNodeClassifier(): Promise<SoundClassifier> {
    if (!existsSync(MODEL_PATH)) {
        throw new Error(
            `The model file ${MODEL_PATH} is missing. Run "npm run prepare-model".`,
        )
    }
    // LiteRT targets browsers; in a worker it loads its runtime through these two globals.
    Object.assign(globalThis, { self: globalThis, importScripts })
    return loadLiteRtClassifier(
        WASM_DIRECTORY,
        new Uint8Array(readFileSync(MODEL_PATH)),
    )
}

/** The loader script is CommonJS inside an ES module package, so neither `require` nor `import` can load it. */
function importScripts(scriptPath: string): void {
    const getModuleFactory = compileFunction(
        `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory`,
        ['require', '__dirname'],
    )
    Object.assign(globalThis, {
        ModuleFactory: getModuleFactory(require, WASM_DIRECTORY),
    })
}
