import { z } from 'zod'

import { type Settings, settingsSchema } from './settings'

/** Each changed setting is stored as a record of its own, so an invalid one falls back alone. */
export const settingsFieldSchema = z
    .object({ id: settingsSchema.keyof(), value: z.unknown() })
    .refine(
        ({ id, value }) => settingsSchema.shape[id].safeParse(value).success,
    )

export type SettingsField = z.infer<typeof settingsFieldSchema>

export function splitSettings(settings: Partial<Settings>): SettingsField[] {
    return settingsSchema
        .keyof()
        .options.filter(id => id in settings)
        .map(id => ({ id, value: settings[id] }))
}

export function joinSettings(fields: SettingsField[]): Partial<Settings> {
    return Object.fromEntries(fields.map(({ id, value }) => [id, value]))
}
