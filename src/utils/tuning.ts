/** The range of the tuner's scales, on either side of the note. */
export const MAX_OFFSET_CENTS = 50
export const IN_TUNE_TOLERANCE_CENTS = 3

export type TuningStatus = 'flat' | 'inTune' | 'sharp'

/** Compares whole cents, so that the status agrees with a rounded offset beside it. */
export function getTuningStatus(
    offsetCents: number,
    toleranceCents: number = IN_TUNE_TOLERANCE_CENTS,
): TuningStatus {
    if (Math.round(Math.abs(offsetCents)) <= toleranceCents) {
        return 'inTune'
    }
    return offsetCents < 0 ? 'flat' : 'sharp'
}
