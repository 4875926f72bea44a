import { z } from 'zod'

export const artImageSchema = z.object({
    id: z.string(),
    name: z.string(),
    sourceUri: z.string(),
    gridWidth: z.int().positive(),
    gridHeight: z.int().positive(),
    /** One brightness byte per cell, row by row from the top. Stored because picker URIs expire. */
    gridBase64: z.string(),
    createdAt: z.iso.datetime(),
})

export type ArtImage = z.infer<typeof artImageSchema>
