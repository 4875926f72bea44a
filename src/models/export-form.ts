import { FREQUENCY_PRESETS } from '@tonefall/utils/frequency-presets'
import dayjs from 'dayjs'
import { z } from 'zod'

export const EXPORT_KINDS = ['spl', 'spectrum', 'detections'] as const
export const AVERAGING_INTERVALS_SEC = [1, 10, 60] as const

export const exportFormSchema = z
    .object({
        kind: z.enum(EXPORT_KINDS),
        scope: z.enum(['session', 'days']),
        firstDay: z.date(),
        lastDay: z.date(),
        /** Applies to spectrum frames only. */
        preset: z.enum(FREQUENCY_PRESETS),
        /** Applies to spectrum frames only. */
        intervalSec: z.literal(AVERAGING_INTERVALS_SEC),
    })
    .refine(
        ({ scope, firstDay, lastDay }) =>
            scope === 'session' || !dayjs(lastDay).isBefore(firstDay, 'day'),
        { path: ['lastDay'] },
    )

export type ExportForm = z.infer<typeof exportFormSchema>
export type ExportKind = ExportForm['kind']
