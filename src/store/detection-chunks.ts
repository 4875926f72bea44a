import type { Detection } from '@tonefall/models/detection'
import { ascending, bisector } from 'd3-array'

/**
 * Detections in ascending order of `startedAt`, split into non-empty chunks.
 * A change copies only the chunks that it touches.
 */
export type DetectionChunks = readonly (readonly Detection[])[]

const MAX_CHUNK_LENGTH = 512

function compareDetections(first: Detection, second: Detection): number {
    return (
        ascending(first.startedAt, second.startedAt) ||
        ascending(first.id, second.id)
    )
}

const detectionBisector = bisector(compareDetections)

/** Index of the last chunk that starts at or before `detection`, or 0. */
function findChunkIndex(chunks: DetectionChunks, detection: Detection): number {
    let lowIndex = 0
    let highIndex = chunks.length - 1
    while (lowIndex < highIndex) {
        const middleIndex = (lowIndex + highIndex + 1) >> 1
        if (compareDetections(chunks[middleIndex][0], detection) <= 0) {
            lowIndex = middleIndex
        } else {
            highIndex = middleIndex - 1
        }
    }
    return lowIndex
}

export function hasDetection(
    chunks: DetectionChunks,
    detection: Detection,
): boolean {
    const chunk = chunks[findChunkIndex(chunks, detection)] ?? []
    return chunk[detectionBisector.left(chunk, detection)]?.id === detection.id
}

/** Inserts each detection, or replaces the one with the same `id` and `startedAt`. */
export function upsertDetections(
    chunks: DetectionChunks,
    detections: readonly Detection[],
): DetectionChunks {
    const nextChunks = chunks.slice()
    let copiedChunk: Detection[] = []
    for (const detection of detections) {
        const chunkIndex = findChunkIndex(nextChunks, detection)
        if (nextChunks[chunkIndex] !== copiedChunk) {
            copiedChunk = nextChunks[chunkIndex]?.slice() ?? []
            nextChunks[chunkIndex] = copiedChunk
        }
        const index = detectionBisector.left(copiedChunk, detection)
        const replacedCount = copiedChunk[index]?.id === detection.id ? 1 : 0
        copiedChunk.splice(index, replacedCount, detection)
        if (copiedChunk.length > MAX_CHUNK_LENGTH) {
            const newerHalf = copiedChunk.splice(MAX_CHUNK_LENGTH / 2)
            nextChunks.splice(chunkIndex + 1, 0, newerHalf)
        }
    }
    return nextChunks
}

export function deleteDetections(
    chunks: DetectionChunks,
    detections: readonly Detection[],
): DetectionChunks {
    const ids = new Set(detections.map(detection => detection.id))
    const chunkIndexes = new Set(
        detections.map(detection => findChunkIndex(chunks, detection)),
    )
    return chunks
        .map((chunk, chunkIndex) =>
            chunkIndexes.has(chunkIndex)
                ? chunk.filter(detection => !ids.has(detection.id))
                : chunk,
        )
        .filter(chunk => chunk.length > 0)
}

/** Detections with `startMs <= startedAt < endMs`, oldest first. */
export function sliceDetections(
    chunks: DetectionChunks,
    startMs: number,
    endMs: number,
): Detection[] {
    const timeBisector = bisector((detection: Detection) =>
        Date.parse(detection.startedAt),
    )
    return chunks.flatMap(chunk =>
        chunk.slice(
            timeBisector.left(chunk, startMs),
            timeBisector.left(chunk, endMs),
        ),
    )
}
