import type { SpectrogramHistory } from '@tonefall/engine/spectrogram-history'
import { getLevelFraction } from '@tonefall/utils/level-axis'
import { max, min, range } from 'd3-array'

const MIN_SPAN_DB = 20
const MAX_SPAN_DB = 50

/** Returns the peak level of `barCount` equal parts of the history, from 0 to 1, oldest first. */
export function getHistoryOverview(
    history: SpectrogramHistory,
    barCount: number,
): number[] {
    const oldestIndex = history.getOldestIndex()
    const framesPerBar = (history.getNewestIndex() + 1 - oldestIndex) / barCount
    const levelsDb = range(barCount).map(barIndex => {
        const frameOffsets = range(
            Math.floor(barIndex * framesPerBar),
            Math.ceil((barIndex + 1) * framesPerBar - 1e-6),
        )
        return (
            max(frameOffsets, offset =>
                history.getPeakLevelDb(oldestIndex + offset),
            ) ?? -Infinity
        )
    })
    const highestDb = max(levelsDb.filter(Number.isFinite)) ?? 0
    const minDb = Math.max(min(levelsDb) ?? 0, highestDb - MAX_SPAN_DB)
    const levelRange = {
        minDb,
        maxDb: Math.max(highestDb, minDb + MIN_SPAN_DB),
    }
    return levelsDb.map(levelDb => getLevelFraction(levelRange, levelDb))
}
