import type { Detection } from '@tonefall/models/detection'
import { CATEGORIES, type CategoryGroup } from '@tonefall/utils/categories'
import dayjs from 'dayjs'

import type { DetectionChunks } from './detection-chunks'

/** An empty filter matches every detection. */
export interface LogFilter {
    group?: CategoryGroup
    categoryId?: number
}

interface DayItem {
    type: 'day'
    /** The start of the local day, as an ISO string. */
    key: string
}

interface DetectionItem {
    type: 'detection'
    key: string
    detection: Detection
    isFirstOfDay: boolean
    isLastOfDay: boolean
}

export type LogItem = DayItem | DetectionItem

/**
 * The newest `maxCount` matching detections, each local day preceded by a
 * heading. The cost follows `maxCount`, except for a filter that rarely matches.
 */
export function listLogItems(
    chunks: DetectionChunks,
    filter: LogFilter,
    maxCount: number,
): LogItem[] {
    const items: LogItem[] = []
    const detections = findNewestDetections(chunks, filter, maxCount)
    let dayStart = ''
    detections.forEach((detection, index) => {
        // ISO strings in UTC sort like the times that they denote.
        const isFirstOfDay = index === 0 || detection.startedAt < dayStart
        if (isFirstOfDay) {
            dayStart = dayjs(detection.startedAt).startOf('day').toISOString()
            items.push({ type: 'day', key: dayStart })
        }
        const isLastOfDay =
            index === detections.length - 1 ||
            detections[index + 1].startedAt < dayStart
        items.push({
            type: 'detection',
            key: detection.id,
            detection,
            isFirstOfDay,
            isLastOfDay,
        })
    })
    return items
}

function findNewestDetections(
    chunks: DetectionChunks,
    filter: LogFilter,
    maxCount: number,
): Detection[] {
    const isMatchById = CATEGORIES.map(
        ({ id, group }) =>
            (filter.group ?? group) === group &&
            (filter.categoryId ?? id) === id,
    )
    const detections: Detection[] = []
    for (
        let chunkIndex = chunks.length - 1;
        chunkIndex >= 0 && detections.length < maxCount;
        chunkIndex--
    ) {
        const chunk = chunks[chunkIndex]
        for (let index = chunk.length - 1; index >= 0; index--) {
            if (isMatchById[chunk[index].categoryId]) {
                detections.push(chunk[index])
            }
        }
    }
    return detections.slice(0, maxCount)
}

/** Indexed by category id. */
export function countDetectionsByCategory(chunks: DetectionChunks): number[] {
    const counts = CATEGORIES.map(() => 0)
    for (const chunk of chunks) {
        for (let index = 0; index < chunk.length; index++) {
            counts[chunk[index].categoryId]++
        }
    }
    return counts
}
