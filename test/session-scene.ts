import { getCategory } from '@tonefall/utils/categories'
import { roundNumber } from '@tonefall/utils/round-number'
import dayjs from 'dayjs'

import { detectionFactory } from './factories/detection-factory'
import { buildSplSamples, sessionFactory } from './factories/session-factory'
import { createRandom } from './signals/basic-signals'

const TRUCK_ID = 310
const DOG_ID = 69
const CHURCH_BELL_ID = 196

const EVENTS = [
    { categoryId: CHURCH_BELL_ID, startSec: 30, durationSec: 70, gainDb: 19 },
    { categoryId: TRUCK_ID, startSec: 850, durationSec: 80, gainDb: 24 },
    { categoryId: TRUCK_ID, startSec: 1750, durationSec: 110, gainDb: 30 },
    { categoryId: DOG_ID, startSec: 2300, durationSec: 40, gainDb: 26 },
]
const PAUSE_SAMPLE_RANGE = { start: 2400, end: 2800 }

/** The stored data of a 45-minute street measurement with four events and one pause. */
export function buildStreetSession() {
    const start = dayjs().subtract(1, 'day').hour(7).startOf('hour')
    const getRandom = createRandom(7)
    const session = sessionFactory.build({
        startedAt: start.toISOString(),
        durationSec: 2700,
        calibrationOffsetDb: 2.5,
        leqDbA: 59.3,
        minDbA: 41.2,
        maxDbA: 80.9,
        noiseSources: [
            {
                source: TRUCK_ID,
                sharePercent: 76,
                levelDbA: 70.8,
                eventCount: 2,
            },
            { source: DOG_ID, sharePercent: 12, levelDbA: 68, eventCount: 1 },
            {
                source: 'unidentified',
                sharePercent: 8,
                levelDbA: 48.9,
                eventCount: 0,
            },
            {
                source: CHURCH_BELL_ID,
                sharePercent: 4,
                levelDbA: 62.3,
                eventCount: 1,
            },
        ],
    })
    const splSamples = buildSplSamples(session, sampleIndex => {
        const eventGainsDb = EVENTS.map(
            ({ startSec, durationSec, gainDb }) =>
                gainDb *
                Math.exp(
                    -(((sampleIndex / 2 - startSec) / durationSec - 0.5) ** 2) *
                        6,
                ),
        )
        return roundNumber(42 + 10 * getRandom() + Math.max(...eventGainsDb), 1)
    }).filter(
        (_, sampleIndex) =>
            sampleIndex < PAUSE_SAMPLE_RANGE.start ||
            sampleIndex >= PAUSE_SAMPLE_RANGE.end,
    )
    const detections = EVENTS.map(
        ({ categoryId, startSec, durationSec, gainDb }) =>
            detectionFactory.build({
                categoryId,
                label: getCategory(categoryId).name,
                startedAt: start.add(startSec, 'second').toISOString(),
                endedAt: start
                    .add(startSec + durationSec, 'second')
                    .toISOString(),
                peakDb: 50.9 + gainDb,
            }),
    )
    return { sessions: [session], splSamples, detections }
}
