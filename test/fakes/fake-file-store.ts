import type {
    FileDirectory,
    FileInfo,
    FileLocation,
    FileStore,
} from '@tonefall/types/file-store'
import { DeviceError } from '@tonefall/utils/device-error'
import { sum } from 'd3-array'

const URI_PREFIX = 'file:///'

/** In-memory files on a disk of limited capacity. */
export class FakeFileStore implements FileStore {
    /** An append beyond this total writes the bytes that fit and rejects with `diskFull`. */
    capacityBytes = Infinity
    private readonly blocksByUri = new Map<string, Uint8Array[]>()

    appendText(location: FileLocation, text: string): Promise<void> {
        return this.appendBytes(location, new TextEncoder().encode(text))
    }

    async appendBytes(
        location: FileLocation,
        bytes: Uint8Array,
    ): Promise<void> {
        const uri = this.getUri(location)
        const freeBytes = Math.max(0, this.capacityBytes - this.getUsedBytes())
        const blocks = this.blocksByUri.get(uri) ?? []
        blocks.push(bytes.slice(0, freeBytes))
        this.blocksByUri.set(uri, blocks)
        if (bytes.length > freeBytes) {
            throw new DeviceError('diskFull')
        }
    }

    async readBytes(location: FileLocation): Promise<Uint8Array> {
        return this.getBytes(this.getUri(location))
    }

    async listFiles(directory: FileDirectory): Promise<FileInfo[]> {
        const prefix = this.getUri({ directory, fileName: '' })
        return Array.from(this.blocksByUri)
            .filter(([uri]) => uri.startsWith(prefix))
            .map(([uri, blocks]) => ({
                fileName: uri.slice(prefix.length),
                sizeBytes: sum(blocks, block => block.length),
            }))
    }

    async deleteFile(location: FileLocation): Promise<void> {
        this.blocksByUri.delete(this.getUri(location))
    }

    getUri({ directory, fileName }: FileLocation): string {
        return `${URI_PREFIX}${directory}/${fileName}`
    }

    getBytes(uri: string): Uint8Array<ArrayBuffer> {
        const blocks = this.blocksByUri.get(uri)
        if (!blocks) {
            throw new Error(`No file at ${uri}`)
        }
        const bytes = new Uint8Array(sum(blocks, block => block.length))
        let offset = 0
        for (const block of blocks) {
            bytes.set(block, offset)
            offset += block.length
        }
        return bytes
    }

    /** Keeps a leading byte-order mark. */
    getText(uri: string): string {
        const decoder = new TextDecoder('utf-8', { ignoreBOM: true })
        return decoder.decode(this.getBytes(uri))
    }

    private getUsedBytes(): number {
        return sum(this.blocksByUri.values(), blocks =>
            sum(blocks, block => block.length),
        )
    }
}
