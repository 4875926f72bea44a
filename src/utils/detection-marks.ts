import type { DetectionMark } from '@tonefall/types/plots'

/**
 * Returns the marks that overlap the frames, in drawing order: a short mark
 * covers a long one, and of equal ones the most confident is on top.
 */
export function selectVisibleMarks(
    marks: readonly DetectionMark[],
    firstFrameIndex: number,
    lastFrameIndex: number,
): DetectionMark[] {
    const getFrameCount = (mark: DetectionMark): number =>
        mark.endFrameIndex - mark.startFrameIndex
    return marks
        .filter(
            mark =>
                mark.endFrameIndex >= firstFrameIndex &&
                mark.startFrameIndex <= lastFrameIndex,
        )
        .sort(
            (first, second) =>
                getFrameCount(second) - getFrameCount(first) ||
                first.confidence - second.confidence,
        )
}
