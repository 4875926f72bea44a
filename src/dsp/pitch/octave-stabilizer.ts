import { multiplyVectors } from '@tonefall/dsp/multiply-vectors'
import type { PitchReading } from '@tonefall/types/pitch'

/** Consecutive readings of one pitch after which it is the current note. */
const MIN_NOTE_HOP_COUNT = 4
/** Hops without a reading after which the note has ended. */
const MAX_GAP_HOP_COUNT = 6
/** Relative frequency difference up to which two readings are the same pitch: about 50 cents. */
const SAME_PITCH_TOLERANCE = 0.03
const MAX_FREQUENCY_RATIO = 5

/** The power is compared with its value this many hops earlier. */
const POWER_HISTORY_LENGTH = 8
const MAX_DECAY_POWER_RATIO = 0.95
/** A rise of the power from one hop to the next by this ratio starts a new note. */
const ONSET_POWER_RATIO = 1.5

function isSamePitch(aHz: number, bHz: number): boolean {
    return Math.abs(aHz / bHz - 1) < SAME_PITCH_TOLERANCE
}

/** Multiplies or divides `frequencyHz` by the integer that turns it into `noteHz`, if one exists. */
function transposeToNote(frequencyHz: number, noteHz: number): number {
    const isAbove = frequencyHz > noteHz
    const ratio = Math.round(
        isAbove ? frequencyHz / noteHz : noteHz / frequencyHz,
    )
    const transposedHz = isAbove ? frequencyHz / ratio : frequencyHz * ratio
    return ratio <= MAX_FREQUENCY_RATIO && isSamePitch(transposedHz, noteHz)
        ? transposedHz
        : frequencyHz
}

/**
 * Keeps a decaying note on its octave. Its fundamental can fade before an upper partial does, and
 * mains hum or a sympathetic string can lengthen the common period. A steady or rising signal is
 * passed through, so a real change of octave is followed.
 */
export class OctaveStabilizer {
    private recentPowers: number[] = []
    private noteHz = 0
    private noteHopCount = 0
    private gapHopCount = 0

    /** Call once per hop, with that hop's reading and samples. */
    stabilizeReading(
        reading: PitchReading | null,
        samples: Float32Array,
    ): PitchReading | null {
        const power = multiplyVectors(samples, samples)
        const powers = this.recentPowers
        const isOnset = power > ONSET_POWER_RATIO * powers[powers.length - 1]
        const isDecaying = power < MAX_DECAY_POWER_RATIO * powers[0]
        this.recentPowers = [...powers, power].slice(-POWER_HISTORY_LENGTH)

        this.gapHopCount = reading === null ? this.gapHopCount + 1 : 0
        if (isOnset || this.gapHopCount > MAX_GAP_HOP_COUNT) {
            this.noteHopCount = 0
        }
        if (reading === null) {
            return null
        }

        const { frequencyHz, clarity } = reading
        const stableHz =
            isDecaying && this.noteHopCount >= MIN_NOTE_HOP_COUNT
                ? transposeToNote(frequencyHz, this.noteHz)
                : frequencyHz
        this.noteHopCount = isSamePitch(stableHz, this.noteHz)
            ? this.noteHopCount + 1
            : 1
        this.noteHz = stableHz
        return { frequencyHz: stableHz, clarity }
    }

    reset(): void {
        this.recentPowers = []
        this.noteHopCount = 0
    }
}
