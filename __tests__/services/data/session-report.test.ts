import { createSessionReport } from '@tonefall/services/data/session-report'
import dayjs from 'dayjs'

import { detectionFactory } from '../../../test/factories/detection-factory'
import {
    buildSplSamples,
    sessionFactory,
} from '../../../test/factories/session-factory'

test('reduces eight hours to 240 chart points', () => {
    const session = sessionFactory.build({ durationSec: 8 * 3600 })

    const { levelRuns } = createSessionReport(
        session,
        buildSplSamples(session),
        [],
    )

    expect(levelRuns.map(run => run.length)).toEqual([240])
})

test('averages the energy of the samples in a chart point', () => {
    const session = sessionFactory.build({ durationSec: 240 })
    const samples = buildSplSamples(session, sampleIndex =>
        sampleIndex % 2 === 0 ? 50 : 70,
    )

    const { levelRuns } = createSessionReport(session, samples, [])

    expect(levelRuns[0][0].levelDbA).toBeCloseTo(
        10 * Math.log10((1e5 + 1e7) / 2),
        6,
    )
})

test('leaves a pause open', () => {
    const session = sessionFactory.build({ durationSec: 30 })
    const samples = buildSplSamples(session).filter(
        (_, sampleIndex) => sampleIndex < 20 || sampleIndex >= 30,
    )

    const { levelRuns } = createSessionReport(session, samples, [])

    expect(levelRuns.map(run => run.length)).toEqual([20, 30])
})

test('merges detections of one category that the chart cannot separate', () => {
    const session = sessionFactory.build({ durationSec: 2400 })
    const getTime = offsetSec =>
        dayjs(session.startedAt).add(offsetSec, 'second')
    const detections = [0, 5, 100].map(startSec =>
        detectionFactory.build({
            categoryId: 69,
            startedAt: getTime(startSec).toISOString(),
            endedAt: getTime(startSec + 2).toISOString(),
        }),
    )

    const { marks } = createSessionReport(
        session,
        buildSplSamples(session),
        detections,
    )

    expect(marks.map(({ startMs, endMs }) => [startMs, endMs])).toEqual([
        [+getTime(0), +getTime(7)],
        [+getTime(100), +getTime(102)],
    ])
})

test('has no percentile levels without samples', () => {
    expect(
        createSessionReport(sessionFactory.build(), [], []).percentileLevels,
    ).toBeNull()
})
