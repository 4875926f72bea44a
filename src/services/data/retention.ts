import dayjs from 'dayjs'

/** Detections and spectrum frames before this Unix time have expired. */
export function getRetentionCutoffMs(retentionDays: number): number {
    return dayjs().subtract(retentionDays, 'day').valueOf()
}
