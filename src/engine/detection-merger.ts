import type { Detection } from '@tonefall/models/detection'
import type { RecognizedSound } from '@tonefall/types/recognition'
import { getCategory } from '@tonefall/utils/categories'
import { v4 as createUuid } from 'uuid'

import { WINDOW_STRIDE_MS, type WindowInfo } from './recognition-windower'

const MAX_MISSED_WINDOW_COUNT = 2

/** Merges the windows of each category into detections, across short gaps such as those between barks. */
export class DetectionMerger {
    private readonly latestDetections = new Map<number, Detection>()

    /** Returns the detection that `sound` begins or extends. */
    mergeSound(sound: RecognizedSound, info: WindowInfo): Detection {
        const { categoryId, confidence } = sound
        const endedAt = new Date(info.endTimeMs).toISOString()
        const previous = this.latestDetections.get(categoryId)
        const detection =
            previous && canExtend(previous, info)
                ? {
                      ...previous,
                      confidence: Math.max(previous.confidence, confidence),
                      endedAt,
                      peakDb: Math.max(previous.peakDb, info.peakDbA),
                  }
                : {
                      id: createUuid(),
                      categoryId,
                      label: getCategory(categoryId).name,
                      confidence,
                      startedAt: new Date(info.startTimeMs).toISOString(),
                      endedAt,
                      peakDb: info.peakDbA,
                  }
        this.latestDetections.set(categoryId, detection)
        return detection
    }

    reset(): void {
        this.latestDetections.clear()
    }
}

function canExtend(detection: Detection, info: WindowInfo): boolean {
    const elapsedMs = info.endTimeMs - Date.parse(detection.endedAt)
    const missedWindowCount = Math.round(elapsedMs / WINDOW_STRIDE_MS) - 1
    return missedWindowCount <= MAX_MISSED_WINDOW_COUNT
}
