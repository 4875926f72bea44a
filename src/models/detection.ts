import { z } from 'zod'

export const detectionSchema = z.object({
    id: z.string(),
    categoryId: z.int().min(0).max(520),
    /** The English category name. Screens translate `categoryId` instead. */
    label: z.string(),
    confidence: z.number().min(0).max(1),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime(),
    /** Highest Fast-weighted level in dBA. */
    peakDb: z.number(),
})

export type Detection = z.infer<typeof detectionSchema>
