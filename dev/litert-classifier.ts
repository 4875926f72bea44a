import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core'
import type { SoundClassifier } from '@tonefall/types/services'

/**
 * Runs the phone's model file on LiteRT's WebAssembly build. LiteRT loads once
 * per process, from `wasmLocation`: its `wasm` directory or a loader script in it.
 */
export async function loadLiteRtClassifier(
    wasmLocation: string,
    modelBytes: Uint8Array,
): Promise<SoundClassifier> {
    await loadRuntime(wasmLocation)
    const model = await loadAndCompile(modelBytes, { accelerator: 'wasm' })
    return {
        async classify(samples) {
            const input = new Tensor(Float32Array.from(samples), [
                samples.length,
            ])
            try {
                const [output] = await model.run(input)
                const scores = Array.from(output.toTypedArray())
                output.delete()
                return scores
            } finally {
                input.delete()
            }
        },
    }
}

/** Loads LiteRT without its start-up messages about accelerators that the classifier does not use. */
async function loadRuntime(wasmLocation: string): Promise<void> {
    const printErr = (line: string): void => {
        if (!/^(INFO|WARNING):/.test(line)) {
            console.error(line)
        }
    }
    // Emscripten reads its options from the global `Module`.
    Object.assign(globalThis, { Module: { printErr } })
    // LiteRT always tries WebGPU and warns when it is absent.
    const { warn } = console
    console.warn = () => {}
    try {
        await loadLiteRt(wasmLocation)
    } finally {
        console.warn = warn
    }
}
