export interface RecognizedSound {
    categoryId: number
    /** From 0 to 1. */
    confidence: number
}
