import { z } from 'zod'

export const roomTestResultSchema = z.object({
    id: z.string(),
    measuredAt: z.iso.datetime(),
    /** 1/6-octave points in ascending frequency; `levelDb` is null below the noise. */
    response: z.array(
        z.object({ frequencyHz: z.number(), levelDb: z.number().nullable() }),
    ),
    /** T20 of the octaves from 125 Hz to 8 kHz; null where the decay range is too small. */
    reverberationTimesSec: z.array(z.number().nullable()),
})

export type RoomTestResult = z.infer<typeof roomTestResultSchema>
