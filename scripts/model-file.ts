import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'

/** Both native projects bundle this file. */
export const MODEL_PATH = path.resolve(
    __dirname,
    '../assets/model/yamnet.tflite',
)

interface ModelInstallation {
    outputPath: string
    expectedSha256: string
    readSource: () => Promise<Uint8Array>
}

function getSha256(bytes: Uint8Array): string {
    return createHash('sha256').update(bytes).digest('hex')
}

/** Writes the source to `outputPath`, unless the file there already has the expected hash. */
export async function installModel({
    outputPath,
    expectedSha256,
    readSource,
}: ModelInstallation): Promise<void> {
    if (
        existsSync(outputPath) &&
        getSha256(await readFile(outputPath)) === expectedSha256
    ) {
        return
    }
    const bytes = await readSource()
    const sha256 = getSha256(bytes)
    if (sha256 !== expectedSha256) {
        throw new Error(`its SHA-256 is ${sha256}, expected ${expectedSha256}`)
    }
    await mkdir(path.dirname(outputPath), { recursive: true })
    await writeFile(outputPath, bytes)
}
