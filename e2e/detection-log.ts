import dayjs from 'dayjs'

import { getCategoryId } from '../test/category-ids'
import { detectionFactory } from '../test/factories/detection-factory'
import type { Preview } from './preview'

/** Each row is [label, daysAgo, minuteOfDay, durationSec, peakDb, confidence]. */
const ROWS = [
    ['Bird vocalization, bird call, bird song', 0, 462, 38, 58.2, 0.91],
    ['Dog', 0, 459, 4, 74.4, 0.88],
    ['Truck', 0, 451, 12, 79.1, 0.74],
    ['Church bell', 0, 420, 21, 66.3, 0.95],
    ['Rain', 1, 1335, 372, 52.0, 0.81],
    ['Owl', 1, 1318, 2, 47.4, 0.62],
    ['Speech', 1, 1300, 65, 68.2, 0.97],
    ['Train', 1, 1272, 44, 71.3, 0.69],
    ['Dog', 3, 1100, 3, 70.9, 0.41],
    ['Acoustic guitar', 3, 1015, 4260, 77.6, 0.85],
] as const

export const SAMPLE_DETECTIONS = ROWS.map(
    ([label, daysAgo, minuteOfDay, durationSec, peakDb, confidence]) => {
        const startTime = dayjs()
            .subtract(daysAgo, 'day')
            .startOf('day')
            .add(minuteOfDay, 'minute')
        return detectionFactory.build({
            categoryId: getCategoryId(label),
            label,
            confidence,
            startedAt: startTime.toISOString(),
            endedAt: startTime.add(durationSec, 'second').toISOString(),
            peakDb,
        })
    },
)

/** Drags a log row to the left and leaves the pointer down. */
export async function dragRow(
    preview: Preview,
    name: RegExp,
    distance: number,
) {
    const row = preview.getControl('button', name).first()
    await row.hover()
    const { x, y, width, height } = (await row.boundingBox())!
    const startX = x + width - 20
    await preview.page.mouse.move(startX, y + height / 2)
    await preview.page.mouse.down()
    await preview.page.mouse.move(startX - distance, y + height / 2, {
        steps: 12,
    })
}
