import type { Detection } from '@tonefall/models/detection'
import type { StoredSession } from '@tonefall/models/session'
import { shareCsvSources } from '@tonefall/services/data/csv-file'
import {
    type ExportRequest,
    planExport,
} from '@tonefall/services/data/export-plan'
import { SpectrumFrameStore } from '@tonefall/services/local/spectrum-frame-store'
import { sliceDetections } from '@tonefall/store/detection-chunks'
import { BIN_COUNT } from '@tonefall/utils/audio-constants'
import Papa from 'papaparse'

import { buildSplSamples } from './factories/session-factory'
import { FakeFileStore } from './fakes/fake-file-store'

export const ALL_TIME = { startMs: 0, endMs: Infinity, sessionId: null }

interface ExportedData {
    /** Each has one SPL sample per half second, at its `leqDbA`. */
    sessions?: StoredSession[]
    /** Oldest first. */
    detections?: Detection[]
    /** Flat spectra. */
    frames?: { time: string; levelDb?: number; sessionId?: string }[]
    getLabel?: (categoryId: number) => string
}

interface SharingFakes {
    fileStore: FakeFileStore
    shareSheet: { shareFiles: jest.Mock }
}

/** By default the request covers all time, and the Speech range at 1 s. */
export async function planTestExport(
    request: Pick<ExportRequest, 'kind'> & Partial<ExportRequest>,
    {
        sessions = [],
        detections = [],
        frames = [],
        getLabel = () => 'Dog',
    }: ExportedData,
) {
    const spectrumFrames = new SpectrumFrameStore(new FakeFileStore())
    for (const { time, levelDb = 40, sessionId = 'session' } of frames) {
        const binPowers = new Float64Array(BIN_COUNT).fill(10 ** (levelDb / 10))
        spectrumFrames.append(sessionId, Date.parse(time) / 1000, binPowers)
    }
    await spectrumFrames.flush()
    return planExport(
        {
            sessions,
            spectrumFrames,
            getLabel,
            readSplSamples: async sessionId =>
                buildSplSamples(sessions.find(({ id }) => id === sessionId)!),
            findDetections: (startMs, endMs) =>
                sliceDetections([detections], startMs, endMs),
        },
        { period: ALL_TIME, preset: 'speech', intervalSec: 1, ...request },
    )
}

/** The file that was shared last. `rows` omits the header, and holds numbers as numbers and times as dates. */
export function readSharedCsv({ fileStore, shareSheet }: SharingFakes) {
    const [[{ uri }]] = shareSheet.shareFiles.mock.lastCall
    const text = fileStore.getText(uri)
    const [header, ...rows] = Papa.parse<unknown[]>(text, {
        dynamicTyping: true,
        skipEmptyLines: true,
    }).data
    return { text, header, rows }
}

/** Plans, writes and parses an export. */
export async function runTestExport(
    ...parameters: Parameters<typeof planTestExport>
) {
    const services = {
        fileStore: new FakeFileStore(),
        shareSheet: { shareFiles: jest.fn() },
    }
    const { source } = await planTestExport(...parameters)
    await shareCsvSources(services, [source])
    return readSharedCsv(services)
}
