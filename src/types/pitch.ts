export interface PitchReading {
    frequencyHz: number
    /** From 0 to 1. */
    clarity: number
}

export interface GuitarStringReading {
    noteName: string
    /** Null when the string is undetected. */
    offsetCents: number | null
}
