import wasmLoaderUrl from '@litertjs/core/wasm/litert_wasm_compat_internal.js?url'
import type { SoundClassifier } from '@tonefall/types/services'

import { loadLiteRtClassifier } from './litert-classifier'

// Unlike an import, a glob does not fail when the file is absent.
const [modelUrl] = Object.values(
    import.meta.glob<string>('../assets/model/yamnet.tflite', {
        query: '?url',
        import: 'default',
        eager: true,
    }),
)

/** Loads the real model in the preview; resolves with null without the model file. Call it once. */
export async function loadBrowserClassifier(): Promise<SoundClassifier | null> {
    if (!modelUrl) {
        return null
    }
    const response = await fetch(modelUrl)
    const modelBytes = new Uint8Array(await response.arrayBuffer())
    return loadLiteRtClassifier(wasmLoaderUrl, modelBytes)
}
