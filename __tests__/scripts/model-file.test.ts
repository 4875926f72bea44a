import {
    existsSync,
    mkdtempSync,
    readFileSync,
    rmSync,
    writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { installModel } from '../../scripts/model-file'

/** The SHA-256 of "abc", from FIPS 180-4. */
const expectedSha256 =
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'

let outputDirectory
let outputPath

beforeEach(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'model-'))
    outputPath = path.join(outputDirectory, 'model.tflite')
})

afterEach(() => rmSync(outputDirectory, { recursive: true }))

function install(sourceText) {
    const readSource = async () => Buffer.from(sourceText)
    return installModel({ outputPath, expectedSha256, readSource })
}

describe('installModel', () => {
    it('writes a source with the expected hash', async () => {
        await install('abc')

        expect(readFileSync(outputPath, 'utf8')).toBe('abc')
    })

    it('rejects a source with another hash and writes nothing', async () => {
        await expect(install('abd')).rejects.toThrow(
            `expected ${expectedSha256}`,
        )

        expect(existsSync(outputPath)).toBe(false)
    })

    it('replaces a truncated file', async () => {
        writeFileSync(outputPath, 'ab')

        await install('abc')

        expect(readFileSync(outputPath, 'utf8')).toBe('abc')
    })

    it('does not read the source when the file is intact', async () => {
        writeFileSync(outputPath, 'abc')
        const readSource = jest.fn()

        await installModel({ outputPath, expectedSha256, readSource })

        expect(readSource).not.toHaveBeenCalled()
    })
})
