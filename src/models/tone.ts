import { z } from 'zod'

export const WAVEFORMS = [
    'sine',
    'square',
    'sawtooth',
    'triangle',
    'white',
    'pink',
    'sweep',
] as const
export const TONE_FREQUENCY_RANGE_HZ = { min: 20, max: 20000 }
export const SWEEP_DURATION_RANGE_SEC = { min: 1, max: 60 }

const frequencySchema = z
    .number()
    .min(TONE_FREQUENCY_RANGE_HZ.min)
    .max(TONE_FREQUENCY_RANGE_HZ.max)

export const toneSchema = z.object({
    waveform: z.enum(WAVEFORMS),
    freqHz: frequencySchema,
    sweepStartHz: frequencySchema,
    sweepEndHz: frequencySchema,
    sweepSec: z
        .number()
        .min(SWEEP_DURATION_RANGE_SEC.min)
        .max(SWEEP_DURATION_RANGE_SEC.max),
    /** Percent. */
    volume: z.number().min(0).max(100),
})

export const tonePresetSchema = toneSchema.extend({ id: z.string() })

export type Waveform = (typeof WAVEFORMS)[number]
export type Tone = z.infer<typeof toneSchema>
export type TonePreset = z.infer<typeof tonePresetSchema>

export const DEFAULT_TONE: Tone = {
    waveform: 'sine',
    freqHz: 440,
    sweepStartHz: 20,
    sweepEndHz: 20000,
    sweepSec: 10,
    volume: 20,
}
