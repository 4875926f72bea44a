/** `cache` holds shared exports; `data` holds stored spectrum frames. */
export type FileDirectory = 'cache' | 'data'

export interface FileLocation {
    directory: FileDirectory
    fileName: string
}

export interface FileInfo {
    fileName: string
    sizeBytes: number
}

/**
 * App-private files. An append creates a missing file, and rejects with a
 * `DeviceError` whose code is `diskFull` when no space is left.
 */
export interface FileStore {
    /** Appends `text` as UTF-8. */
    appendText(location: FileLocation, text: string): Promise<void>
    appendBytes(location: FileLocation, bytes: Uint8Array): Promise<void>
    readBytes(location: FileLocation): Promise<Uint8Array>
    listFiles(directory: FileDirectory): Promise<FileInfo[]>
    /** Has no effect on a missing file. */
    deleteFile(location: FileLocation): Promise<void>
    getUri(location: FileLocation): string
}
