const PITCH_CLASSES = [
    'C',
    'C#',
    'D',
    'D#',
    'E',
    'F',
    'F#',
    'G',
    'G#',
    'A',
    'A#',
    'B',
]
export const A4_MIDI_NOTE = 69

export const STANDARD_A4_HZ = 440

export interface Note {
    midiNote: number
    /** ASCII, such as `A#`. */
    pitchClass: string
    octave: number
    /** ASCII, such as `A#4`. */
    noteName: string
    /** Within ±50. */
    offsetCents: number
}

export function findNearestNote(
    frequencyHz: number,
    a4Hz: number = STANDARD_A4_HZ,
): Note {
    const exactMidiNote = A4_MIDI_NOTE + 12 * Math.log2(frequencyHz / a4Hz)
    const midiNote = Math.round(exactMidiNote)
    const octave = Math.floor(midiNote / 12) - 1
    const pitchClass = PITCH_CLASSES[midiNote - 12 * (octave + 1)]
    return {
        midiNote,
        pitchClass,
        octave,
        noteName: `${pitchClass}${octave}`,
        offsetCents: 100 * (exactMidiNote - midiNote),
    }
}

export function getNoteFrequencyHz(
    midiNote: number,
    a4Hz: number = STANDARD_A4_HZ,
): number {
    return a4Hz * 2 ** ((midiNote - A4_MIDI_NOTE) / 12)
}

export function getIntervalCents(
    frequencyHz: number,
    referenceHz: number,
): number {
    return 1200 * Math.log2(frequencyHz / referenceHz)
}

/** Replaces the ASCII sharp of a note name or pitch class with the musical sign. */
export function formatNoteName(noteName: string): string {
    return noteName.replace('#', '♯')
}
