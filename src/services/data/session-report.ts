import { convertDbToPower, convertPowerToDb } from '@tonefall/dsp/decibels'
import {
    computePercentileLevels,
    type PercentileLevels,
} from '@tonefall/dsp/percentile-levels'
import type { Detection } from '@tonefall/models/detection'
import type { Session, SplSample } from '@tonefall/models/session'
import { SPL_SAMPLE_DURATION_SEC } from '@tonefall/utils/audio-constants'
import {
    convertToLevelPoints,
    type LevelPoint,
    splitAtGaps,
} from '@tonefall/utils/level-series'
import { range, sort } from 'd3-array'

const CHART_POINT_COUNT = 240
const LOUDEST_EVENT_COUNT = 20
const SAMPLE_DURATION_MS = 1000 * SPL_SAMPLE_DURATION_SEC

export interface TimeSpan {
    startMs: number
    endMs: number
}

export interface SessionMark extends TimeSpan {
    categoryId: number
}

export interface SessionReport extends TimeSpan {
    session: Session
    percentileLevels: PercentileLevels | null
    /** About `CHART_POINT_COUNT` points in runs without a pause; each is the Leq of its samples. */
    levelRuns: LevelPoint[][]
    /** Detections of one category that the chart cannot separate are one mark. */
    marks: SessionMark[]
    /** Highest `peakDb` first. */
    loudestDetections: Detection[]
}

function averagePoints(points: LevelPoint[]): LevelPoint {
    const totalPower = points.reduce(
        (sum, { levelDbA }) => sum + convertDbToPower(levelDbA),
        0,
    )
    return {
        timeMs: (points[0].timeMs + points[points.length - 1].timeMs) / 2,
        levelDbA: convertPowerToDb(totalPower / points.length),
    }
}

function reduceRun(run: LevelPoint[], samplesPerPoint: number): LevelPoint[] {
    return range(0, run.length, samplesPerPoint).map(startIndex =>
        averagePoints(run.slice(startIndex, startIndex + samplesPerPoint)),
    )
}

function mergeIntoMarks(
    detections: Detection[],
    minGapMs: number,
): SessionMark[] {
    const marks: SessionMark[] = []
    const latestMarks = new Map<number, SessionMark>()
    for (const { categoryId, startedAt, endedAt } of detections) {
        const mark = {
            categoryId,
            startMs: Date.parse(startedAt),
            endMs: Date.parse(endedAt),
        }
        const latestMark = latestMarks.get(categoryId)
        if (latestMark && mark.startMs - latestMark.endMs < minGapMs) {
            latestMark.endMs = Math.max(latestMark.endMs, mark.endMs)
        } else {
            latestMarks.set(categoryId, mark)
            marks.push(mark)
        }
    }
    return marks
}

/** `samples` and `detections` are those of `session`, oldest first. */
export function createSessionReport(
    session: Session,
    samples: SplSample[],
    detections: Detection[],
): SessionReport {
    const points = convertToLevelPoints(samples)
    const startMs = points[0]?.timeMs ?? Date.parse(session.startedAt)
    const endMs = (points.at(-1)?.timeMs ?? startMs) + SAMPLE_DURATION_MS
    const samplesPerPoint = Math.ceil(points.length / CHART_POINT_COUNT)

    return {
        session,
        startMs,
        endMs,
        percentileLevels: computePercentileLevels(
            samples.map(({ dbA }) => dbA),
        ),
        levelRuns: splitAtGaps(points).map(run =>
            reduceRun(run, samplesPerPoint),
        ),
        marks: mergeIntoMarks(
            detections,
            (endMs - startMs) / CHART_POINT_COUNT,
        ),
        loudestDetections: sort(detections, ({ peakDb }) => -peakDb).slice(
            0,
            LOUDEST_EVENT_COUNT,
        ),
    }
}
