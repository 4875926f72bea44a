import type { Detection } from '@tonefall/models/detection'
import dayjs from 'dayjs'

export function getDetectionDurationSec({
    startedAt,
    endedAt,
}: Detection): number {
    return dayjs(endedAt).diff(startedAt, 'second', true)
}
