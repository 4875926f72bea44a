import type { Detection } from '@tonefall/models/detection'
import type { Session, SplSample } from '@tonefall/models/session'
import type { FrequencyPreset } from '@tonefall/utils/frequency-presets'

import type { CaptureFormat, CaptureInterruptionReason } from './audio-input'
import type { GuitarStringReading, PitchReading } from './pitch'
import type { RecognizedSound } from './recognition'

export type CaptureState =
    | { status: 'idle' | 'starting' | 'paused' | 'denied' | 'failed' }
    | { status: 'running'; format: CaptureFormat }
    | { status: 'interrupted'; reason: CaptureInterruptionReason }

export type FrequencyWeighting = 'A' | 'C' | 'Z'
export type TimeWeighting = 'fast' | 'slow'
export type BandResolution = 'octave' | 'thirdOctave'

export interface AnalyzerOptions {
    preset: FrequencyPreset
    /** Offsets by `microphoneId`. A microphone without an entry is uncalibrated, at 0 dB. */
    calibrationOffsetsDb: Record<string, number>
    frequencyWeighting: FrequencyWeighting
    timeWeighting: TimeWeighting
    bandResolution: BandResolution
    a4Hz: number
    detectionMinConfidence: number
    disabledCategoryIds: readonly number[]
}

export interface SpectrumPeak {
    frequencyHz: number
    levelDb: number
}

/** One FFT frame. The engine reuses the arrays for the next frame. */
export interface SpectrumFrame {
    /** Unix time of the frame's last sample. */
    timeMs: number
    /** Calibrated power per bin: 10·log10 of it is the level in dB, and a sine reads its own level. */
    binPowers: Float32Array
    /** Interpolated maximum within the preset range; null in digital silence. */
    peak: SpectrumPeak | null
}

/** Levels are null until there is a signal to measure. */
export interface LevelReading {
    /** A-weighted and Fast-weighted. */
    levelDbA: number | null
    /** With the weightings of `AnalyzerOptions`. */
    weightedLevelDb: number | null
    minDbA: number | null
    maxDbA: number | null
    /** Of the session's SPL samples. */
    leqDbA: number | null
    /** Measured time of the session, without pauses. */
    elapsedSec: number
    /** The input clipped within the last second. */
    isOverloaded: boolean
}

/** Unweighted levels, lowest band first. The engine reuses the arrays. */
export interface BandLevels {
    nominalCentersHz: readonly number[]
    /** Fast-weighted. */
    levelsDb: Float32Array
    /** Leq since the first listener subscribed or the capture started. */
    equivalentLevelsDb: Float32Array
}

/** `bandLevels`, `pitch` and `guitarStrings` are computed only while they have a listener. */
export interface AnalyzerEvents {
    captureState: (state: CaptureState) => void
    /** One hop at 48 kHz in pascals, before calibration. The engine reuses the array. */
    samples: (samples: Float32Array, isClipped: boolean) => void
    /** Once per hop, from the second hop of a capture. */
    spectrum: (frame: SpectrumFrame) => void
    /** Once per hop, and when a session ends. */
    level: (reading: LevelReading) => void
    /** Once per hop. */
    bandLevels: (levels: BandLevels) => void
    /** Null when the clarity is below the gate. */
    pitch: (reading: PitchReading | null) => void
    /** Six readings, E2 first. */
    guitarStrings: (readings: GuitarStringReading[]) => void
    /** Plots draw here: after the last hop of an input block, and not while the JS thread is behind. */
    draw: () => void
    /** The labels to show now, highest confidence first. */
    recognizedSounds: (sounds: RecognizedSound[]) => void
    /** A detection began or was extended; the same `id` replaces the earlier value. */
    detection: (detection: Detection) => void
    splSample: (sample: SplSample) => void
    /** The session after each SPL sample, and with `endedAt` once it ends. */
    session: (session: Session) => void
}
