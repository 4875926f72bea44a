import { z } from 'zod'

/** The user's choice for one category. A category without a record is enabled. */
export const categorySwitchSchema = z.object({
    id: z.int().min(0).max(520),
    enabled: z.boolean(),
})

export type CategorySwitch = z.infer<typeof categorySwitchSchema>
