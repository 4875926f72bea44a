import { DEFAULT_TONE, type Tone } from '@tonefall/models/tone'
import type { PlaybackState } from '@tonefall/types/playback'
import { clamp } from '@tonefall/utils/clamp'
import {
    A4_MIDI_NOTE,
    findNearestNote,
    getNoteFrequencyHz,
    type Note,
} from '@tonefall/utils/notes'
import { useEffect, useState } from 'react'

import { usePlaybackState } from './usePlaybackState'
import { useRuntime } from './useRuntime'
import { useSetting } from './useSetting'

/** E1 to B6, the notes that the tuner measures. */
const MIDI_NOTE_RANGE = { min: 28, max: 95 }
/** Phone speakers reproduce little below this frequency, so lower notes need strong overtones. */
const MIN_SPEAKER_FREQUENCY_HZ = 250
const VOLUME_PERCENT = 40

export interface ReferenceTone {
    note: Note
    playbackState: PlaybackState
    playTone: () => void
    stopTone: () => void
    transposeTone: (semitoneCount: number) => void
}

function createTone(freqHz: number): Tone {
    return {
        ...DEFAULT_TONE,
        waveform: freqHz < MIN_SPEAKER_FREQUENCY_HZ ? 'sawtooth' : 'triangle',
        freqHz,
        volume: VOLUME_PERCENT,
    }
}

/** The tone's note follows `heardMidiNote` while it is not playing. It stops when `isVisible` ends. */
export function useReferenceTone(
    heardMidiNote: number | undefined,
    isVisible: boolean,
): ReferenceTone {
    const { playbackEngine } = useRuntime()
    const [a4Hz] = useSetting('a4Hz')
    const playbackState = usePlaybackState('referenceTone')
    const [midiNote, setMidiNote] = useState(A4_MIDI_NOTE)
    const isPlaying = playbackState.status === 'playing'
    const frequencyHz = getNoteFrequencyHz(midiNote, a4Hz)

    if (
        !isPlaying &&
        heardMidiNote !== undefined &&
        heardMidiNote !== midiNote
    ) {
        setMidiNote(heardMidiNote)
    }

    useEffect(() => {
        if (isPlaying) {
            playbackEngine.updateTone(createTone(frequencyHz))
        }
    }, [frequencyHz, isPlaying, playbackEngine])

    useEffect(() => {
        if (!isVisible && playbackState.status !== 'idle') {
            playbackEngine.stop()
        }
    }, [isVisible, playbackEngine, playbackState])

    return {
        note: findNearestNote(frequencyHz, a4Hz),
        playbackState,
        playTone: () =>
            playbackEngine.playTone(createTone(frequencyHz), 'referenceTone'),
        stopTone: () => playbackEngine.stop(),
        transposeTone: semitoneCount =>
            setMidiNote(
                clamp(
                    midiNote + semitoneCount,
                    MIDI_NOTE_RANGE.min,
                    MIDI_NOTE_RANGE.max,
                ),
            ),
    }
}
