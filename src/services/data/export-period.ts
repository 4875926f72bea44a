import type { Session } from '@tonefall/models/session'
import dayjs from 'dayjs'

/** The times with `startMs <= time < endMs`. */
export interface ExportPeriod {
    startMs: number
    endMs: number
    /** Set when the period is one session. */
    sessionId: string | null
}

export function getSessionPeriod({
    id,
    startedAt,
    endedAt,
}: Pick<Session, 'id' | 'startedAt' | 'endedAt'>): ExportPeriod {
    return {
        startMs: Date.parse(startedAt),
        endMs: endedAt === null ? Infinity : Date.parse(endedAt),
        sessionId: id,
    }
}

/** Whole local days, which last 23 or 25 hours at a daylight-saving change. */
export function getDaysPeriod(firstDay: Date, lastDay: Date): ExportPeriod {
    return {
        startMs: dayjs(firstDay).startOf('day').valueOf(),
        endMs: dayjs(lastDay).endOf('day').valueOf() + 1,
        sessionId: null,
    }
}
