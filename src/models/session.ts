import { FREQUENCY_PRESETS } from '@tonefall/utils/frequency-presets'
import { z } from 'zod'

export const splSampleSchema = z.object({
    sessionId: z.string(),
    /** Start of the half second. */
    t: z.iso.datetime(),
    dbA: z.number(),
})

/** One row of a session's A-weighted energy breakdown. */
export const noiseSourceSchema = z.object({
    source: z.union([z.int(), z.enum(['unidentified', 'playback'])]),
    sharePercent: z.number(),
    /** Leq over the half seconds attributed to this source. */
    levelDbA: z.number(),
    /** Number of detections; 0 unless `source` is a category id. */
    eventCount: z.int(),
})

export const sessionSchema = z.object({
    id: z.string(),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime().nullable(),
    preset: z.enum(FREQUENCY_PRESETS),
    microphoneId: z.string(),
    /** Null when the microphone was uncalibrated. */
    calibrationOffsetDb: z.number().nullable(),
    /** Measured time, without pauses. */
    durationSec: z.number(),
    leqDbA: z.number(),
    minDbA: z.number(),
    maxDbA: z.number(),
    hasOverload: z.boolean(),
    /** Largest share first. */
    noiseSources: z.array(noiseSourceSchema),
})

/** A session with the text that the user added. */
export const storedSessionSchema = sessionSchema.extend({
    name: z.string(),
    note: z.string(),
})

export type SplSample = z.infer<typeof splSampleSchema>
export type NoiseSource = z.infer<typeof noiseSourceSchema>
export type Session = z.infer<typeof sessionSchema>
export type StoredSession = z.infer<typeof storedSessionSchema>
