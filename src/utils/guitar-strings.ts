/** Standard tuning, lowest string first. */
export const GUITAR_STRINGS = [
    { noteName: 'E2', midiNote: 40 },
    { noteName: 'A2', midiNote: 45 },
    { noteName: 'D3', midiNote: 50 },
    { noteName: 'G3', midiNote: 55 },
    { noteName: 'B3', midiNote: 59 },
    { noteName: 'E4', midiNote: 64 },
] as const
