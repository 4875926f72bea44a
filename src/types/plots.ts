import type { FrequencyScale } from '@tonefall/models/settings'
import type { FrequencyRange } from '@tonefall/utils/frequency-presets'

export interface LevelRange {
    minDb: number
    maxDb: number
}

export interface FrequencyAxis extends FrequencyRange {
    scale: FrequencyScale
}

export interface PlotSize {
    width: number
    height: number
}

export interface PlotPoint {
    x: number
    y: number
}

/** The direction in which frequency rises on a plot. */
export type FrequencyDirection = 'up' | 'right'

export interface PlotCursorState {
    /** Relative to the plot area. */
    position: PlotPoint
    /** A negative `stepCount` moves toward lower frequencies. */
    stepFrequency: (stepCount: number) => void
}

/** A detection, located by the indices of its spectrogram frames. */
export interface DetectionMark {
    id: string
    categoryId: number
    confidence: number
    startFrameIndex: number
    endFrameIndex: number
}
