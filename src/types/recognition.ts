export interface RecognizedSound {
    categoryId: number
    /** From 0 to 1. */
    confidence: number
}

/** The classifier's result for one window. Times are Unix times. */
export interface RecognitionWindow {
    startTimeMs: number
    endTimeMs: number
    /** The sounds that were logged, highest confidence first. */
    loggedSounds: RecognizedSound[]
}
