import {
    type Tone,
    TONE_FREQUENCY_RANGE_HZ,
    type Waveform,
} from '@tonefall/models/tone'
import type { FrequencyAxis } from '@tonefall/types/plots'

import { clamp } from './clamp'
import { getAxisFraction, getAxisFrequencyHz } from './frequency-axis'
import { findNearestNote, getNoteFrequencyHz } from './notes'

const SLIDER_AXIS: FrequencyAxis = {
    minHz: TONE_FREQUENCY_RANGE_HZ.min,
    maxHz: TONE_FREQUENCY_RANGE_HZ.max,
    scale: 'logarithmic',
}
/** A frequency this close to a note counts as that note; 0.01 Hz is 0.9 cents at 20 Hz. */
const NOTE_TOLERANCE_CENTS = 1

export function isNoiseWaveform(
    waveform: Waveform,
): waveform is 'white' | 'pink' {
    return waveform === 'white' || waveform === 'pink'
}

/** The fields of `tone` that its waveform uses. */
export function getAudibleSettings({
    waveform,
    volume,
    freqHz,
    sweepStartHz,
    sweepEndHz,
    sweepSec,
}: Tone): Partial<Tone> {
    if (isNoiseWaveform(waveform)) {
        return { waveform, volume }
    }
    return waveform === 'sweep'
        ? { waveform, volume, sweepStartHz, sweepEndHz, sweepSec }
        : { waveform, volume, freqHz }
}

/** Rounds to 0.01 Hz within the generator's range. */
export function normalizeFrequencyHz(frequencyHz: number): number {
    return clamp(
        Number(frequencyHz.toFixed(2)),
        TONE_FREQUENCY_RANGE_HZ.min,
        TONE_FREQUENCY_RANGE_HZ.max,
    )
}

/** The nearest equal-tempered note above (`direction` 1) or below (−1) `frequencyHz`. */
export function getAdjacentNoteHz(
    frequencyHz: number,
    direction: 1 | -1,
    a4Hz: number,
): number {
    const { midiNote, offsetCents } = findNearestNote(frequencyHz, a4Hz)
    const isNearestNoteAhead = direction * offsetCents < -NOTE_TOLERANCE_CENTS
    return normalizeFrequencyHz(
        getNoteFrequencyHz(
            isNearestNoteAhead ? midiNote : midiNote + direction,
            a4Hz,
        ),
    )
}

/** From 0 to 1, logarithmic in frequency. */
export function getSliderFraction(frequencyHz: number): number {
    return getAxisFraction(SLIDER_AXIS, frequencyHz)
}

/** Rounded to three significant digits. */
export function getSliderFrequencyHz(fraction: number): number {
    return Number(getAxisFrequencyHz(SLIDER_AXIS, fraction).toPrecision(3))
}
