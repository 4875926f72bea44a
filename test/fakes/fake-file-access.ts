import path from 'node:path'

import type { FileAccessLibrary } from '@tonefall/services/native/file-store'

type Encoding = 'utf8' | 'base64'

/**
 * react-native-file-access in memory, with the differences between its two
 * native implementations: `appendFile` on iOS needs an existing file, and
 * `mkdir` on Android rejects an existing directory.
 */
export class FakeFileAccess {
    readonly files = new Map<string, Buffer>()
    readonly directories = new Set(['/cache', '/app documents'])
    /** The contents of the Android package's assets. */
    readonly assets = new Map<string, Buffer>()
    freeBytes = 1e9

    constructor(private readonly platform: 'android' | 'ios') {}

    getLibrary(): FileAccessLibrary {
        const { files, directories, assets, platform } = this
        const readFile = (filePath: string): Buffer =>
            files.get(filePath) ?? throwError(`No file ${filePath}`)
        const writeFile = (filePath: string, ...parts: Buffer[]): void => {
            if (!directories.has(path.dirname(filePath))) {
                throwError(`No directory for ${filePath}`)
            }
            files.set(filePath, Buffer.concat(parts))
        }
        const FileSystem = {
            df: async () => ({ internal_free: this.freeBytes }),
            exists: async (filePath: string) =>
                files.has(filePath) || directories.has(filePath),
            mkdir: async (directory: string) => {
                if (platform === 'android' && directories.has(directory)) {
                    throwError(`${directory} already exists`)
                }
                directories.add(directory)
            },
            readFile: async (filePath: string, encoding: Encoding) =>
                readFile(filePath).toString(encoding),
            writeFile: async (
                filePath: string,
                data: string,
                encoding: Encoding,
            ) => writeFile(filePath, Buffer.from(data, encoding)),
            appendFile: async (
                filePath: string,
                data: string,
                encoding: Encoding,
            ) => {
                const isCreated = platform === 'android' && !files.has(filePath)
                const content = isCreated ? Buffer.alloc(0) : readFile(filePath)
                writeFile(filePath, content, Buffer.from(data, encoding))
            },
            cpAsset: async (assetPath: string, filePath: string) =>
                writeFile(
                    filePath,
                    assets.get(assetPath) ??
                        throwError(`No asset ${assetPath}`),
                ),
            statDir: async (directory: string) => {
                if (!directories.has(directory)) {
                    throwError(`No directory ${directory}`)
                }
                return [...files]
                    .filter(
                        ([filePath]) => path.dirname(filePath) === directory,
                    )
                    .map(([filePath, { length }]) => ({
                        filename: path.basename(filePath),
                        size: length,
                    }))
            },
            unlink: async (filePath: string) => {
                if (!files.delete(filePath)) {
                    throwError(`No file ${filePath}`)
                }
            },
        }
        const Dirs = {
            CacheDir: '/cache',
            DocumentDir: '/app documents',
            MainBundleDir: '/my apps/Tonefall.app',
        }
        return { Dirs, FileSystem } as unknown as FileAccessLibrary
    }
}

function throwError(message: string): never {
    throw new Error(message)
}
