import type { LevelRange } from '@tonefall/types/plots'

import { clamp } from './clamp'

const STEP_DB = 10
/** A limit stays until the required one is this far inside it. */
const HYSTERESIS_DB = 16

/** Returns 0 at or below `minDb` and 1 at or above `maxDb`. */
export function getLevelFraction(
    { minDb, maxDb }: LevelRange,
    levelDb: number,
): number {
    return clamp((levelDb - minDb) / (maxDb - minDb), 0, 1)
}

/** Returns round limits that contain `required`. A limit of `current` that still fits is kept, so that the axis rarely moves. */
export function fitLevelAxis(
    required: LevelRange,
    current?: LevelRange,
): LevelRange {
    const isFitting = (marginDb: number): boolean =>
        marginDb >= 0 && marginDb < HYSTERESIS_DB
    return {
        minDb:
            current && isFitting(required.minDb - current.minDb)
                ? current.minDb
                : STEP_DB * Math.floor(required.minDb / STEP_DB),
        maxDb:
            current && isFitting(current.maxDb - required.maxDb)
                ? current.maxDb
                : STEP_DB * Math.ceil(required.maxDb / STEP_DB),
    }
}
