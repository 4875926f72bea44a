import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { getNoteFrequencyHz } from '@tonefall/utils/notes'

import { createWhiteNoise } from '../../test/signals/basic-signals'

const DURATION_SEC = 16
const MELODY_MIDI_NOTES = [57, 64, 69, 72, 76, 69]

interface Voice {
    startSec: number
    durationSec: number
    /** The argument of both functions is the elapsed fraction of `durationSec`. */
    getFrequencyHz: (progress: number) => number
    getAmplitude: (progress: number) => number
}

function addVoice(
    signal: Float32Array,
    { startSec, durationSec, getFrequencyHz, getAmplitude }: Voice,
): void {
    const startIndex = Math.round(startSec * SAMPLE_RATE_HZ)
    const sampleCount = durationSec * SAMPLE_RATE_HZ
    let phase = 0
    for (let index = 0; index < sampleCount; index++) {
        phase +=
            (2 * Math.PI * getFrequencyHz(index / sampleCount)) / SAMPLE_RATE_HZ
        signal[startIndex + index] +=
            getAmplitude(index / sampleCount) * Math.sin(phase)
    }
}

function createChirp(
    startSec: number,
    durationSec: number,
    getFrequencyHz: Voice['getFrequencyHz'],
): Voice[] {
    return [0.02, 0.002, 0.0006].map((amplitude, partialIndex) => ({
        startSec,
        durationSec,
        getFrequencyHz: progress =>
            (partialIndex + 1) * getFrequencyHz(progress),
        getAmplitude: progress => amplitude * Math.sin(Math.PI * progress) ** 2,
    }))
}

/** Three falling whistles, a trill and a rising flourish. */
function createBirdPhrase(startSec: number): Voice[] {
    const whistles = [0, 1, 2].flatMap(index =>
        createChirp(
            startSec + 0.42 * index,
            0.3,
            progress =>
                4600 -
                1900 * Math.sqrt(progress) +
                90 * Math.sin(60 * progress),
        ),
    )
    const trill = [0, 1, 2, 3, 4, 5, 6, 7].flatMap(index =>
        createChirp(
            startSec + 1.5 + 0.12 * index,
            0.07,
            progress => 5600 - 1900 * progress,
        ),
    )
    return [
        ...whistles,
        ...trill,
        ...createChirp(
            startSec + 2.7,
            0.45,
            progress => 2600 + 3000 * progress ** 2,
        ),
    ]
}

function createPluckedNote(startSec: number, midiNote: number): Voice[] {
    return Array.from({ length: 14 }, (_, partialIndex) => ({
        startSec,
        durationSec: 1.2,
        getFrequencyHz: () => (partialIndex + 1) * getNoteFrequencyHz(midiNote),
        getAmplitude: progress =>
            (0.05 / (partialIndex + 1) ** 1.4) *
            Math.min(1, 200 * progress, 20 * (1 - progress)) *
            Math.exp(-(2 + 0.5 * partialIndex) * progress),
    }))
}

/** A 16-second loop of bird song and a plucked melody over quiet low-passed noise, in pascals. */
export function createDemoSignal(): Float32Array {
    let filteredSample = 0
    const signal = createWhiteNoise(1, {
        durationSec: DURATION_SEC,
        rms: 0.006,
    }).map(sample => (filteredSample += 0.04 * (sample - filteredSample)))
    const voices = [
        ...createBirdPhrase(0.3),
        ...createBirdPhrase(4.1),
        ...MELODY_MIDI_NOTES.flatMap((midiNote, noteIndex) =>
            createPluckedNote(8.2 + 1.2 * noteIndex, midiNote),
        ),
    ]
    voices.forEach(voice => addVoice(signal, voice))
    return signal
}
