import { FREQUENCY_PRESETS } from '@tonefall/utils/frequency-presets'
import { STANDARD_A4_HZ } from '@tonefall/utils/notes'
import { z } from 'zod'

import { DEFAULT_TONE, toneSchema } from './tone'

export const COLORMAPS = [
    'inferno',
    'viridis',
    'magma',
    'plasma',
    'classic',
] as const
export const ANALYZER_VIEWS = [
    'waterfall',
    'spectrum',
    'waveform',
    'octaves',
    'surface',
    'meter',
] as const
export const LANGUAGES = [
    'en',
    'de',
    'es',
    'fr',
    'it',
    'ja',
    'ko',
    'pt',
    'zh-Hans',
    'zh-Hant',
] as const
export const SUPPRESSION_MODES = ['off', 'auto', 'manual'] as const
export const THEME_MODES = ['dark', 'light', 'system'] as const

export const CALIBRATION_RANGE_DB = { min: -20, max: 20 }
export const SUPPRESSION_RANGE_DB = { min: 0, max: 40 }
export const OPACITY_RANGE = { min: 0.1, max: 1 }
export const MIN_CONFIDENCE_RANGE = { min: 0.1, max: 0.9 }
export const A4_RANGE_HZ = { min: 415, max: 466 }
export const MAX_RETENTION_DAYS = 365

function createRangeSchema(range: { min: number; max: number }): z.ZodNumber {
    return z.number().min(range.min).max(range.max)
}

const frequencyScaleSchema = z.enum(['linear', 'logarithmic'])

export const settingsSchema = z.object({
    colormap: z.enum(COLORMAPS),
    preset: z.enum(FREQUENCY_PRESETS),
    waterfallScale: frequencyScaleSchema,
    spectrumScale: frequencyScaleSchema,
    suppressionMode: z.enum(SUPPRESSION_MODES),
    suppressionThresholdDb: createRangeSchema(SUPPRESSION_RANGE_DB),
    displayMode: z.enum(['compact', 'overlay']),
    overlayOpacity: createRangeSchema(OPACITY_RANGE),
    viewOrder: z.array(z.enum(ANALYZER_VIEWS)),
    enabledViews: z.array(z.enum(ANALYZER_VIEWS)).min(1),
    bandResolution: z.enum(['octave', 'thirdOctave']),
    frequencyWeighting: z.enum(['A', 'C', 'Z']),
    timeWeighting: z.enum(['fast', 'slow']),
    /** Offset of the built-in microphone; null until it is calibrated. */
    calibrationOffsetDb: createRangeSchema(CALIBRATION_RANGE_DB).nullable(),
    /** Offsets of calibrated external microphones, by `microphoneId`. */
    externalCalibrationOffsetsDb: z.record(
        z.string(),
        createRangeSchema(CALIBRATION_RANGE_DB),
    ),
    detectionMinConfidence: createRangeSchema(MIN_CONFIDENCE_RANGE),
    retentionDays: z.int().positive(),
    a4Hz: createRangeSchema(A4_RANGE_HZ),
    tone: toneSchema,
    isToneSpectrogramShown: z.boolean(),
    /** Null follows the system. */
    language: z.enum(LANGUAGES).nullable(),
    themeMode: z.enum(THEME_MODES),
    hasRequestedMicrophone: z.boolean(),
    /** Empty on a fresh install. */
    lastSeenVersion: z.string(),
})

export type Settings = z.infer<typeof settingsSchema>
export type Colormap = Settings['colormap']
export type AnalyzerView = (typeof ANALYZER_VIEWS)[number]
export type Language = (typeof LANGUAGES)[number]
export type FrequencyScale = z.infer<typeof frequencyScaleSchema>

export const DEFAULT_SETTINGS: Settings = {
    colormap: 'inferno',
    preset: 'full',
    waterfallScale: 'linear',
    spectrumScale: 'logarithmic',
    suppressionMode: 'off',
    suppressionThresholdDb: 10,
    displayMode: 'compact',
    overlayOpacity: 0.9,
    viewOrder: [...ANALYZER_VIEWS],
    enabledViews: [...ANALYZER_VIEWS],
    bandResolution: 'octave',
    frequencyWeighting: 'A',
    timeWeighting: 'fast',
    calibrationOffsetDb: null,
    externalCalibrationOffsetsDb: {},
    detectionMinConfidence: 0.3,
    retentionDays: 30,
    a4Hz: STANDARD_A4_HZ,
    tone: DEFAULT_TONE,
    isToneSpectrogramShown: false,
    language: null,
    themeMode: 'dark',
    hasRequestedMicrophone: false,
    lastSeenVersion: '',
}
