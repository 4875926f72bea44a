import { SNAP_DISTANCE } from '@tonefall/dsp/plots/cursor-reading'
import type {
    FrequencyDirection,
    PlotCursorState,
    PlotPoint,
    PlotSize,
} from '@tonefall/types/plots'
import { clamp } from '@tonefall/utils/clamp'
import { useState } from 'react'

/** The largest step that skips no peak. */
const STEP_DISTANCE = 2 * SNAP_DISTANCE

interface PlotCursorControls {
    cursor: PlotCursorState | null
    moveCursor: (position: PlotPoint) => void
    /** Places the cursor at the middle of the frequency axis, on the newest frame. */
    centerCursor: () => void
    removeCursor: () => void
}

export function usePlotCursor(
    { width, height }: PlotSize,
    direction: FrequencyDirection,
): PlotCursorControls {
    // Fractions of the area keep the cursor in place when the layout changes.
    const [fractions, setFractions] = useState<PlotPoint | null>(null)
    const position = fractions && {
        x: fractions.x * width,
        y: fractions.y * height,
    }

    const moveCursor = ({ x, y }: PlotPoint): void =>
        setFractions({ x: clamp(x / width, 0, 1), y: clamp(y / height, 0, 1) })
    const offsetCursor = ({ x, y }: PlotPoint, distance: number): void =>
        moveCursor(
            direction === 'up'
                ? { x, y: y - distance }
                : { x: x + distance, y },
        )

    return {
        cursor: position && {
            position,
            stepFrequency: stepCount =>
                offsetCursor(position, stepCount * STEP_DISTANCE),
        },
        moveCursor,
        centerCursor: () =>
            setFractions({ x: direction === 'up' ? 1 : 0.5, y: 0.5 }),
        removeCursor: () => setFractions(null),
    }
}
