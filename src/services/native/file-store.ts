import type {
    FileDirectory,
    FileInfo,
    FileLocation,
    FileStore,
} from '@tonefall/types/file-store'
import { DeviceError } from '@tonefall/utils/device-error'
import { fromByteArray, toByteArray } from 'base64-js'
import type * as FileAccess from 'react-native-file-access'

export type FileAccessLibrary = Pick<typeof FileAccess, 'Dirs' | 'FileSystem'>

/**
 * On iOS the library's `appendFile` raises an uncaught Objective-C exception
 * on a full disk, so an append needs this much free space beyond its own size.
 */
const MIN_FREE_SPACE_BYTES = 16 * 1024 * 1024
const MAX_UTF8_BYTES_PER_CHARACTER = 3

export function createFileUri(path: string): string {
    return `file://${encodeURI(path)}`
}

export class NativeFileStore implements FileStore {
    private readonly fileSystem: FileAccessLibrary['FileSystem']
    /** Subdirectories, because other libraries also write to the two system directories. */
    private readonly directoryPaths: Record<FileDirectory, string>
    private lastAppend: Promise<unknown> = Promise.resolve()

    constructor({ Dirs, FileSystem }: FileAccessLibrary) {
        this.fileSystem = FileSystem
        this.directoryPaths = {
            cache: `${Dirs.CacheDir}/exports`,
            data: `${Dirs.DocumentDir}/data`,
        }
    }

    appendText(location: FileLocation, text: string): Promise<void> {
        return this.enqueueAppend(location, text, 'utf8')
    }

    appendBytes(location: FileLocation, bytes: Uint8Array): Promise<void> {
        return this.appendBase64(location, fromByteArray(bytes))
    }

    appendBase64(location: FileLocation, base64: string): Promise<void> {
        return this.enqueueAppend(location, base64, 'base64')
    }

    async readBytes(location: FileLocation): Promise<Uint8Array> {
        return toByteArray(
            await this.fileSystem.readFile(this.getPath(location), 'base64'),
        )
    }

    async listFiles(directory: FileDirectory): Promise<FileInfo[]> {
        const directoryPath = this.directoryPaths[directory]
        if (!(await this.fileSystem.exists(directoryPath))) {
            return []
        }
        const fileStats = await this.fileSystem.statDir(directoryPath)
        return fileStats.map(({ filename, size }) => ({
            fileName: filename,
            sizeBytes: size,
        }))
    }

    async deleteFile(location: FileLocation): Promise<void> {
        const path = this.getPath(location)
        if (await this.fileSystem.exists(path)) {
            await this.fileSystem.unlink(path)
        }
    }

    getUri(location: FileLocation): string {
        return createFileUri(this.getPath(location))
    }

    private getPath({ directory, fileName }: FileLocation): string {
        return `${this.directoryPaths[directory]}/${fileName}`
    }

    /** The library runs its calls concurrently; appends must keep their order. */
    private enqueueAppend(
        location: FileLocation,
        data: string,
        encoding: FileAccess.Encoding,
    ): Promise<void> {
        const append = this.lastAppend.then(() =>
            this.appendData(location, data, encoding),
        )
        this.lastAppend = append.catch(() => {})
        return append
    }

    private async appendData(
        location: FileLocation,
        data: string,
        encoding: FileAccess.Encoding,
    ): Promise<void> {
        await this.validateFreeSpace(data)
        const path = this.getPath(location)
        // On iOS `appendFile` does not create a missing file.
        if (await this.fileSystem.exists(path)) {
            return this.fileSystem.appendFile(path, data, encoding)
        }
        // On Android `mkdir` rejects an existing directory.
        const directoryPath = this.directoryPaths[location.directory]
        if (!(await this.fileSystem.exists(directoryPath))) {
            await this.fileSystem.mkdir(directoryPath)
        }
        return this.fileSystem.writeFile(path, data, encoding)
    }

    private async validateFreeSpace(data: string): Promise<void> {
        const requiredBytes =
            MIN_FREE_SPACE_BYTES + data.length * MAX_UTF8_BYTES_PER_CHARACTER
        const { internal_free: freeBytes } = await this.fileSystem.df()
        if (freeBytes < requiredBytes) {
            throw new DeviceError(
                'diskFull',
                `freeBytes ${freeBytes} is below requiredBytes ${requiredBytes}`,
            )
        }
    }
}
