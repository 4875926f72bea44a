/** @jest-environment ./test/berlin-time-environment.js */

import { getDaysPeriod } from '@tonefall/services/data/export-period'

import { runTestExport } from '../../../test/export-harness'
import { detectionFactory } from '../../../test/factories/detection-factory'
import { sessionFactory } from '../../../test/factories/session-factory'

const HOUR_MS = 3_600_000
const LONG_DAY = new Date(2026, 9, 25, 15)
const SHORT_DAY = new Date(2026, 2, 29, 15)

/** The first second of `LONG_DAY`, both occurrences of 02:30, and its last second. */
const TIMES_WITHIN_DAY = [
    '2026-10-24T22:00:00.000Z',
    '2026-10-25T00:30:00.000Z',
    '2026-10-25T01:30:00.000Z',
    '2026-10-25T22:59:59.000Z',
]
const STORED_TIMES = [
    '2026-10-24T21:59:59.000Z',
    ...TIMES_WITHIN_DAY,
    '2026-10-25T23:00:00.000Z',
]

it.each([
    [SHORT_DAY, 23],
    [LONG_DAY, 25],
])('gives the day of %s %d hours', (day, expectedHourCount) => {
    const { startMs, endMs } = getDaysPeriod(day, day)

    expect((endMs - startMs) / HOUR_MS).toBe(expectedHourCount)
})

it.each(['spl', 'spectrum', 'detections'])(
    'exports the %s of the whole 25-hour day with unambiguous times',
    async kind => {
        const { rows } = await runTestExport(
            { kind, period: getDaysPeriod(LONG_DAY, LONG_DAY) },
            {
                sessions: STORED_TIMES.map(startedAt =>
                    sessionFactory.build({ startedAt, durationSec: 0.5 }),
                ),
                detections: STORED_TIMES.map(startedAt =>
                    detectionFactory.build({ startedAt }),
                ),
                frames: STORED_TIMES.map(time => ({ time })),
            },
        )

        expect([...new Set(rows.map(([time]) => time.toISOString()))]).toEqual(
            TIMES_WITHIN_DAY,
        )
    },
)
