import type { Detection } from '@tonefall/models/detection'
import type { ExportForm } from '@tonefall/models/export-form'
import type { Session, SplSample } from '@tonefall/models/session'
import type { SpectrumFrameStore } from '@tonefall/services/local/spectrum-frame-store'
import { PRESET_RANGES } from '@tonefall/utils/frequency-presets'
import { bisector, sort } from 'd3-array'

import type { CsvRow, CsvSource } from './csv-file'
import { type ExportPeriod, getSessionPeriod } from './export-period'
import { createSpectrumSource } from './spectrum-csv-source'

const MAX_EXPORT_ROW_COUNT = 200_000
const PREVIEW_ROW_COUNT = 3

export interface ExportRequest extends Pick<
    ExportForm,
    'kind' | 'preset' | 'intervalSec'
> {
    period: ExportPeriod
}

export interface ExportableData {
    sessions: Session[]
    spectrumFrames: SpectrumFrameStore
    readSplSamples(sessionId: string): Promise<SplSample[]>
    /** Detections with `startMs <= startedAt < endMs`, oldest first. */
    findDetections(startMs: number, endMs: number): Detection[]
    getLabel(categoryId: number): string
}

export interface ExportPlan {
    source: CsvSource
    firstRows: CsvRow[]
    /** Time of the file's last row when the row limit cuts it short, else null. */
    truncatedAt: string | null
}

async function createSplSource(
    data: ExportableData,
    period: ExportPeriod,
    signal?: AbortSignal,
): Promise<CsvSource> {
    const sessions = data.sessions.filter(session => {
        const { startMs, endMs } = getSessionPeriod(session)
        return period.sessionId === null
            ? startMs < period.endMs && endMs > period.startMs
            : session.id === period.sessionId
    })
    const timeBisector = bisector((sample: SplSample) => Date.parse(sample.t))
    let samples: SplSample[] = []
    for (const { id } of sort(sessions, session => session.startedAt)) {
        if (samples.length > MAX_EXPORT_ROW_COUNT || signal?.aborted) {
            break
        }
        const sessionSamples = await data.readSplSamples(id)
        samples = samples.concat(
            sessionSamples.slice(
                timeBisector.left(sessionSamples, period.startMs),
                timeBisector.left(sessionSamples, period.endMs),
            ),
        )
    }
    return {
        name: 'spl',
        header: ['time', 'db_a'],
        rowCount: samples.length,
        readRows: async (startIndex, endIndex) =>
            samples.slice(startIndex, endIndex).map(({ t, dbA }) => [t, dbA]),
    }
}

/** A day holds the detections that start in it; a session also holds those that continue into it. */
function findPeriodDetections(
    data: ExportableData,
    { startMs, endMs, sessionId }: ExportPeriod,
): Detection[] {
    if (sessionId === null) {
        return data.findDetections(startMs, endMs)
    }
    const startedAt = new Date(startMs).toISOString()
    return data
        .findDetections(-Infinity, endMs)
        .filter(({ endedAt }) => endedAt > startedAt)
}

function createDetectionSource(
    data: ExportableData,
    period: ExportPeriod,
): CsvSource {
    const detections = findPeriodDetections(data, period)
    // A translation lookup costs more than the rest of a row.
    const labels: string[] = []
    return {
        name: 'detections',
        header: [
            'started_at',
            'ended_at',
            'category_id',
            'label',
            'confidence',
            'peak_db',
        ],
        hasByteOrderMark: true,
        rowCount: detections.length,
        readRows: async (startIndex, endIndex) =>
            detections
                .slice(startIndex, endIndex)
                .map(detection => [
                    detection.startedAt,
                    detection.endedAt,
                    detection.categoryId,
                    (labels[detection.categoryId] ??= data.getLabel(
                        detection.categoryId,
                    )),
                    detection.confidence,
                    detection.peakDb,
                ]),
    }
}

async function createSource(
    data: ExportableData,
    { kind, period, preset, intervalSec }: ExportRequest,
    signal?: AbortSignal,
): Promise<CsvSource> {
    switch (kind) {
        case 'spl':
            return createSplSource(data, period, signal)
        case 'detections':
            return createDetectionSource(data, period)
        case 'spectrum':
            return createSpectrumSource(data.spectrumFrames, {
                period,
                intervalSec,
                frequencyRange: PRESET_RANGES[preset],
                maxRowCount: MAX_EXPORT_ROW_COUNT,
            })
    }
}

/** Selects the rows of an export, up to the row limit. The result is incomplete once `signal` is aborted. */
export async function planExport(
    data: ExportableData,
    request: ExportRequest,
    signal?: AbortSignal,
): Promise<ExportPlan> {
    const source = await createSource(data, request, signal)
    const firstRows = await source.readRows(0, PREVIEW_ROW_COUNT)
    if (source.rowCount <= MAX_EXPORT_ROW_COUNT) {
        return { source, firstRows, truncatedAt: null }
    }
    // The first column of every export is its time.
    const [[lastRowTime]] = await source.readRows(
        MAX_EXPORT_ROW_COUNT - 1,
        MAX_EXPORT_ROW_COUNT,
    )
    return {
        source: { ...source, rowCount: MAX_EXPORT_ROW_COUNT },
        firstRows,
        truncatedAt: String(lastRowTime),
    }
}
