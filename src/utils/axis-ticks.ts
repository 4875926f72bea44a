export interface AxisTick {
    /** Coordinate along the axis, in the plot's own points. */
    position: number
    /** Empty for a grid line without a label. */
    label: string
}

export interface PlotArea {
    left: number
    top: number
    right: number
    bottom: number
}

export interface AxisSpan {
    start: number
    end: number
}

const LABEL_GAP = 4

/** Estimates from Inter's average advance; CJK characters are a full em wide. */
export function estimateTextWidth(text: string, fontSize: number): number {
    const wideCharacterCount = text.match(/[\u2e80-\uffef]/g)?.length ?? 0
    return (
        fontSize *
        (0.6 * (text.length - wideCharacterCount) + wideCharacterCount)
    )
}

/**
 * Returns the ticks whose labels fit within `limits` without overlapping.
 * Earlier ticks take precedence.
 */
export function selectFittingTicks(
    ticks: AxisTick[],
    limits: AxisSpan,
    getLabelExtent: (label: string) => number,
): AxisTick[] {
    const occupiedSpans: AxisSpan[] = []
    return ticks.filter(({ position, label }) => {
        const halfExtent = getLabelExtent(label) / 2
        const start = position - halfExtent
        const end = position + halfExtent
        const isFitting =
            label !== '' &&
            start >= limits.start &&
            end <= limits.end &&
            occupiedSpans.every(
                span =>
                    end + LABEL_GAP <= span.start ||
                    start - LABEL_GAP >= span.end,
            )
        if (isFitting) {
            occupiedSpans.push({ start, end })
        }
        return isFitting
    })
}
