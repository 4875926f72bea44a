import type { SplSample } from '@tonefall/models/session'

import { SPL_SAMPLE_DURATION_SEC } from './audio-constants'

export interface LevelPoint {
    timeMs: number
    levelDbA: number
}

/** Consecutive SPL samples further apart than this have a pause between them. */
const MAX_INTERVAL_MS = 1500 * SPL_SAMPLE_DURATION_SEC

export function convertToLevelPoints(
    samples: readonly SplSample[],
): LevelPoint[] {
    return samples.map(({ t, dbA }) => ({
        timeMs: Date.parse(t),
        levelDbA: dbA,
    }))
}

/** Splits `points` into runs without a pause. */
export function splitAtGaps(points: LevelPoint[]): LevelPoint[][] {
    const runs: LevelPoint[][] = []
    points.forEach((point, index) => {
        const isAfterGap =
            index === 0 ||
            Math.abs(point.timeMs - points[index - 1].timeMs) > MAX_INTERVAL_MS
        if (isAfterGap) {
            runs.push([])
        }
        runs[runs.length - 1].push(point)
    })
    return runs
}
