export interface LevelRange {
    minDb: number
    maxDb: number
}

export interface PlotSize {
    width: number
    height: number
}

export interface PlotPoint {
    x: number
    y: number
}

/** A detection, located by the indices of its spectrogram frames. */
export interface DetectionMark {
    id: string
    categoryId: number
    confidence: number
    startFrameIndex: number
    endFrameIndex: number
}
