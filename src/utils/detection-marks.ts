import type { DetectionMark } from '@tonefall/types/plots'

function getFrameCount(mark: DetectionMark): number {
    return mark.endFrameIndex - mark.startFrameIndex
}

/** Returns the parts of `mark` before and after `cover`. */
function subtractMark(
    mark: DetectionMark,
    cover: DetectionMark,
): DetectionMark[] {
    return [
        {
            ...mark,
            endFrameIndex: Math.min(mark.endFrameIndex, cover.startFrameIndex),
        },
        {
            ...mark,
            startFrameIndex: Math.max(
                mark.startFrameIndex,
                cover.endFrameIndex,
            ),
        },
    ].filter(part => getFrameCount(part) > 0)
}

/**
 * Fits overlapping marks into one lane. A short mark interrupts a long one,
 * and of equally long ones the most confident is kept.
 */
export function splitOverlappingMarks(marks: DetectionMark[]): DetectionMark[] {
    return [...marks]
        .sort(
            (first, second) =>
                getFrameCount(second) - getFrameCount(first) ||
                first.confidence - second.confidence,
        )
        .reduce<DetectionMark[]>(
            (parts, cover) => [
                ...parts.flatMap(part => subtractMark(part, cover)),
                cover,
            ],
            [],
        )
}
