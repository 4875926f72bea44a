import type { Detection } from '@tonefall/models/detection'
import dayjs from 'dayjs'
import { Factory } from 'fishery'

/** A recent start, so that retention keeps the default detections. */
const FIRST_START_TIME = dayjs().subtract(7, 'day')

/** Each detection starts 5 s after the previous one and lasts 2 s. */
export const detectionFactory = Factory.define<Detection>(
    ({ sequence, params }) => {
        const startedAt =
            params.startedAt ??
            FIRST_START_TIME.add(5 * sequence, 'second').toISOString()
        return {
            id: `detection-${sequence}`,
            categoryId: 69,
            label: 'Dog',
            confidence: 0.8,
            startedAt,
            endedAt: dayjs(startedAt).add(2, 'second').toISOString(),
            peakDb: 63.4,
        }
    },
)
