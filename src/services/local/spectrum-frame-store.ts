import type { FileLocation, FileStore } from '@tonefall/types/file-store'
import { sort, sum } from 'd3-array'

import {
    encodeFrame,
    formatFileName,
    FRAME_SIZE_BYTES,
    parseFileInfo,
    type SpectrumFile,
} from './spectrum-frame-format'
import { TaskQueue } from './task-queue'

const MAX_TOTAL_SIZE_BYTES = 500e6
/** Five minutes, about 600 KB: a file is read whole. */
const MAX_FILE_FRAME_COUNT = 300

interface PendingFrame {
    sessionId: string
    timeSec: number
    bytes: Uint8Array
}

function getLocation({ fileName }: SpectrumFile): FileLocation {
    return { directory: 'data', fileName }
}

function canAppend(file: SpectrumFile, frame: PendingFrame): boolean {
    return (
        file.sessionId === frame.sessionId &&
        file.startSec + file.frameCount === frame.timeSec &&
        file.frameCount < MAX_FILE_FRAME_COUNT
    )
}

/** One spectrum frame per second, in append-only files. */
export class SpectrumFrameStore {
    private pendingFrames: PendingFrame[] = []
    private openFile: SpectrumFile | null = null
    private createdFileCount = 0
    private readonly queue = new TaskQueue()

    constructor(
        private readonly fileStore: FileStore,
        private readonly maxTotalSizeBytes: number = MAX_TOTAL_SIZE_BYTES,
    ) {}

    append(sessionId: string, timeSec: number, binPowers: Float64Array): void {
        this.pendingFrames.push({
            sessionId,
            timeSec,
            bytes: encodeFrame(binPowers),
        })
    }

    /** Never rejects. A frame that cannot be written is dropped, so a full disk does not fill the memory. */
    flush(): Promise<void> {
        return this.queue.run(async () => {
            for (const frame of this.pendingFrames.splice(0)) {
                await this.writeFrame(frame).catch(() => {
                    // The file may end in an incomplete frame.
                    this.openFile = null
                })
            }
        })
    }

    /** Oldest first. */
    async listFiles(): Promise<SpectrumFile[]> {
        const fileInfos = await this.fileStore.listFiles('data')
        const files = fileInfos.flatMap(info => parseFileInfo(info) ?? [])
        return sort(files, file => file.startSec)
    }

    readFile(file: SpectrumFile): Promise<Uint8Array> {
        return this.fileStore.readBytes(getLocation(file))
    }

    deleteSession(sessionId: string): Promise<void> {
        this.pendingFrames = this.pendingFrames.filter(
            frame => frame.sessionId !== sessionId,
        )
        return this.deleteFiles(file => file.sessionId === sessionId)
    }

    /** Deletes the files that end at or before `timeMs`. */
    deleteBefore(timeMs: number): Promise<void> {
        return this.deleteFiles(
            file => (file.startSec + file.frameCount) * 1000 <= timeMs,
        )
    }

    private deleteFiles(
        predicate: (file: SpectrumFile) => boolean,
    ): Promise<void> {
        return this.queue.run(async () => {
            this.openFile = null
            for (const file of (await this.listFiles()).filter(predicate)) {
                await this.fileStore.deleteFile(getLocation(file))
            }
        })
    }

    private async writeFrame(frame: PendingFrame): Promise<void> {
        const { sessionId, timeSec, bytes } = frame
        if (!this.openFile || !canAppend(this.openFile, frame)) {
            await this.reserveFileSpace()
            this.openFile = {
                fileName: formatFileName(
                    sessionId,
                    timeSec,
                    this.createdFileCount++,
                ),
                sessionId,
                startSec: timeSec,
                frameCount: 0,
            }
        }
        await this.fileStore.appendBytes(getLocation(this.openFile), bytes)
        this.openFile.frameCount++
    }

    /** Deletes the oldest files until a full file fits under the limit, and the empty files of failed writes. */
    private async reserveFileSpace(): Promise<void> {
        const files = await this.listFiles()
        let excessFrameCount =
            sum(files, file => file.frameCount) +
            MAX_FILE_FRAME_COUNT -
            this.maxTotalSizeBytes / FRAME_SIZE_BYTES
        for (const file of files) {
            if (excessFrameCount > 0 || file.frameCount === 0) {
                await this.fileStore.deleteFile(getLocation(file))
                excessFrameCount -= file.frameCount
            }
        }
    }
}
