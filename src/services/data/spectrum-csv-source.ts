import { convertPowerToDb } from '@tonefall/dsp/decibels'
import {
    addFramePowers,
    type SpectrumFile,
} from '@tonefall/services/local/spectrum-frame-format'
import type { SpectrumFrameStore } from '@tonefall/services/local/spectrum-frame-store'
import { BIN_WIDTH_HZ } from '@tonefall/utils/audio-constants'
import type { FrequencyRange } from '@tonefall/utils/frequency-presets'
import { roundNumber } from '@tonefall/utils/round-number'

import type { CsvRow, CsvSource } from './csv-file'
import type { ExportPeriod } from './export-period'

export interface SpectrumQuery {
    period: ExportPeriod
    frequencyRange: FrequencyRange
    intervalSec: number
    /** Listing stops at the first interval beyond this count. */
    maxRowCount: number
}

/** The stored frames within one averaging interval. */
interface Interval {
    startSec: number
    frames: { file: SpectrumFile; frameIndex: number }[]
}

/** File names and sizes give the time of every frame, so this reads no file. */
function listIntervals(
    files: SpectrumFile[],
    { period, intervalSec }: SpectrumQuery,
    maxIntervalCount: number,
): Interval[] {
    const intervalsByStartSec = new Map<number, Interval>()
    // The first frame of a session starts at the whole second before it.
    const firstSec = Math.floor(period.startMs / 1000)
    for (const file of files) {
        const isInSession =
            period.sessionId === null || period.sessionId === file.sessionId
        if (!isInSession || intervalsByStartSec.size > maxIntervalCount) {
            continue
        }
        const endSec = Math.min(
            file.startSec + file.frameCount,
            period.endMs / 1000,
        )
        for (
            let timeSec = Math.max(file.startSec, firstSec);
            timeSec < endSec;
            timeSec++
        ) {
            const startSec = timeSec - (timeSec % intervalSec)
            const interval = intervalsByStartSec.get(startSec) ?? {
                startSec,
                frames: [],
            }
            interval.frames.push({ file, frameIndex: timeSec - file.startSec })
            intervalsByStartSec.set(startSec, interval)
        }
    }
    return Array.from(intervalsByStartSec.values())
}

/** One row per interval and FFT bin, with the power average of the interval's frames. */
export async function createSpectrumSource(
    frameStore: SpectrumFrameStore,
    query: SpectrumQuery,
): Promise<CsvSource> {
    const { minHz, maxHz } = query.frequencyRange
    const firstBinIndex = Math.ceil(minHz / BIN_WIDTH_HZ)
    const binCount = Math.floor(maxHz / BIN_WIDTH_HZ) - firstBinIndex + 1
    const files = await frameStore.listFiles()
    const intervals = listIntervals(
        files,
        query,
        Math.ceil(query.maxRowCount / binCount),
    )
    let cachedFile: { file: SpectrumFile; bytes: Uint8Array } | null = null

    async function readIntervalRows({
        startSec,
        frames,
    }: Interval): Promise<CsvRow[]> {
        const powerSums = new Float64Array(binCount)
        for (const { file, frameIndex } of frames) {
            if (cachedFile?.file !== file) {
                cachedFile = { file, bytes: await frameStore.readFile(file) }
            }
            addFramePowers(
                cachedFile.bytes,
                frameIndex,
                firstBinIndex,
                powerSums,
            )
        }
        const time = new Date(startSec * 1000).toISOString()
        return Array.from(powerSums, (powerSum, index) => [
            time,
            roundNumber((firstBinIndex + index) * BIN_WIDTH_HZ, 2),
            roundNumber(convertPowerToDb(powerSum / frames.length), 1),
        ])
    }

    return {
        name: 'spectrum',
        header: ['time', 'freq_hz', 'db'],
        rowCount: intervals.length * binCount,
        readRows: async (startIndex, endIndex) => {
            const firstIntervalIndex = Math.floor(startIndex / binCount)
            let rows: CsvRow[] = []
            for (const interval of intervals.slice(
                firstIntervalIndex,
                Math.ceil(endIndex / binCount),
            )) {
                rows = rows.concat(await readIntervalRows(interval))
            }
            const skippedRowCount = firstIntervalIndex * binCount
            return rows.slice(
                startIndex - skippedRowCount,
                endIndex - skippedRowCount,
            )
        },
    }
}
