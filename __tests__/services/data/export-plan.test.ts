import { getSessionPeriod } from '@tonefall/services/data/export-period'

import { ALL_TIME, planTestExport } from '../../../test/export-harness'
import { detectionFactory } from '../../../test/factories/detection-factory'
import { sessionFactory } from '../../../test/factories/session-factory'

const NOON = '2026-01-15T12:00:00.000Z'
const NOON_MS = Date.parse(NOON)
/** Bins 7 (82.03 Hz) to 341 (3,996.09 Hz), at 48,000 / 4,096 Hz per bin. */
const SPEECH_BIN_COUNT = 335

const formatTime = offsetSec =>
    new Date(NOON_MS + offsetSec * 1000).toISOString()

const buildFrames = offsetsSec =>
    offsetsSec.map(offsetSec => ({ time: formatTime(offsetSec) }))

async function readRows(request, storedData) {
    const { source } = await planTestExport(request, storedData)
    return source.readRows(0, source.rowCount)
}

async function readTimes(request, storedData) {
    const rows = await readRows(request, storedData)
    return [...new Set(rows.map(([time]) => time))]
}

describe('SPL history', () => {
    const sessions = [
        sessionFactory.build({ startedAt: formatTime(60), durationSec: 1 }),
        sessionFactory.build({ startedAt: NOON, durationSec: 1 }),
    ]

    it('lists the samples of all sessions, oldest first', async () => {
        expect(await readTimes({ kind: 'spl' }, { sessions })).toEqual(
            [0, 0.5, 60, 60.5].map(formatTime),
        )
    })

    it('cuts sessions at both ends of a date range', async () => {
        const period = {
            ...ALL_TIME,
            startMs: NOON_MS + 500,
            endMs: NOON_MS + 60_500,
        }

        expect(await readTimes({ kind: 'spl', period }, { sessions })).toEqual(
            [0.5, 60].map(formatTime),
        )
    })

    it('lists only the chosen session', async () => {
        const period = getSessionPeriod(sessions[0])

        expect(await readTimes({ kind: 'spl', period }, { sessions })).toEqual(
            [60, 60.5].map(formatTime),
        )
    })

    it.each([
        [100_000, null],
        [100_000.5, formatTime(99_999.5)],
    ])(
        'stops %d s at 200,000 rows and reports the truncation time %s',
        async (durationSec, expectedTime) => {
            const session = sessionFactory.build({
                startedAt: NOON,
                durationSec,
            })

            const { source, truncatedAt } = await planTestExport(
                { kind: 'spl' },
                { sessions: [session] },
            )

            expect(source.rowCount).toBe(200_000)
            expect(truncatedAt).toBe(expectedTime)
        },
    )
})

describe('detections', () => {
    it('includes a detection that continues into the session', async () => {
        const session = sessionFactory.build({
            startedAt: NOON,
            durationSec: 30,
        })
        // Each lasts 2 s.
        const detections = [-10, -1, 29, 30].map(offsetSec =>
            detectionFactory.build({ startedAt: formatTime(offsetSec) }),
        )

        expect(
            await readTimes(
                { kind: 'detections', period: getSessionPeriod(session) },
                { detections },
            ),
        ).toEqual([-1, 29].map(formatTime))
    })
})

describe('spectrum frames', () => {
    it('has one row per bin of the preset range', async () => {
        const rows = await readRows(
            { kind: 'spectrum' },
            { frames: [{ time: formatTime(0), levelDb: -12.5 }] },
        )

        expect(rows).toHaveLength(SPEECH_BIN_COUNT)
        expect(rows[0]).toEqual([NOON, 82.03, -12.5])
        expect(rows.at(-1)).toEqual([NOON, 3996.09, -12.5])
    })

    it('averages the power of the stored frames of an interval, across a gap', async () => {
        const frames = [
            { time: formatTime(1), levelDb: 60 },
            { time: formatTime(8), levelDb: 40 },
        ]

        const rows = await readRows(
            { kind: 'spectrum', intervalSec: 10 },
            { frames },
        )

        // 10·log10((10^6 + 10^4) / 2)
        expect(rows[0]).toEqual([NOON, 82.03, 57])
    })

    it('aligns intervals to the clock and omits those without frames', async () => {
        const frames = buildFrames([59, 60, 200])

        expect(
            await readTimes({ kind: 'spectrum', intervalSec: 60 }, { frames }),
        ).toEqual([0, 60, 180].map(formatTime))
    })

    it('lists only the frames within a date range', async () => {
        const frames = buildFrames([0, 1, 2, 3])
        const period = {
            ...ALL_TIME,
            startMs: NOON_MS + 1000,
            endMs: NOON_MS + 3000,
        }

        expect(
            await readTimes({ kind: 'spectrum', period }, { frames }),
        ).toEqual([1, 2].map(formatTime))
    })

    it('lists only the frames of the chosen session', async () => {
        const frames = [
            { time: formatTime(0), sessionId: 'a' },
            { time: formatTime(1), sessionId: 'b' },
        ]
        const period = { ...ALL_TIME, sessionId: 'b' }

        expect(
            await readTimes({ kind: 'spectrum', period }, { frames }),
        ).toEqual([formatTime(1)])
    })

    it('reads a batch that starts and ends within intervals', async () => {
        const { source } = await planTestExport(
            { kind: 'spectrum' },
            { frames: buildFrames([0, 1, 2]) },
        )

        expect(await source.readRows(300, 700)).toEqual(
            (await source.readRows(0, source.rowCount)).slice(300, 700),
        )
    })

    it('stops at 200,000 rows, in the 98th second of the full range', async () => {
        const frames = buildFrames([...Array(120).keys()])

        const { source, truncatedAt } = await planTestExport(
            { kind: 'spectrum', preset: 'full' },
            { frames },
        )

        expect(source.rowCount).toBe(200_000)
        expect(truncatedAt).toBe(formatTime(97))
    })
})
