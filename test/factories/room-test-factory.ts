import type { RoomTestResult } from '@tonefall/models/room-test'
import { Factory } from 'fishery'

export const roomTestFactory = Factory.define<RoomTestResult>(
    ({ sequence }) => ({
        id: `room-test-${sequence}`,
        measuredAt: new Date(Date.UTC(2026, 0, sequence)).toISOString(),
        response: [
            { frequencyHz: 100, levelDb: null },
            { frequencyHz: 1000, levelDb: 0 },
            { frequencyHz: 10000, levelDb: -3.5 },
        ],
        reverberationTimesSec: [null, 0.8, 0.7, 0.6, 0.6, 0.5, 0.4],
    }),
)
