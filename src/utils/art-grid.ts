import { HOP_DURATION_SEC } from './audio-constants'
import { clamp } from './clamp'

export const ART_ROW_COUNT = 128
const MAX_ART_COLUMN_COUNT = 400
/** 1.4 s: a narrower picture would pass too quickly to be seen. */
const MIN_ART_COLUMN_COUNT = 32

export const MAX_BRIGHTNESS = 255

/** A picture in the time-frequency plane, `ART_ROW_COUNT` rows high. */
export interface ArtGrid {
    columnCount: number
    /** One brightness byte per cell, row by row from the top (highest frequency). */
    cells: Uint8Array
}

/** Keeps the aspect ratio within the column limits, and stretches along time beyond them. */
export function getArtColumnCount(width: number, height: number): number {
    return clamp(
        Math.round((ART_ROW_COUNT * width) / height),
        MIN_ART_COLUMN_COUNT,
        MAX_ART_COLUMN_COUNT,
    )
}

export function getArtDurationSec(columnCount: number): number {
    return columnCount * HOP_DURATION_SEC
}
