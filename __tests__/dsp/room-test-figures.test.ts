import {
    getMidReverberationTimeSec,
    getResponseVariationDb,
} from '@tonefall/dsp/room-test-figures'

import { roomTestFactory } from '../../test/factories/room-test-factory'

it('averages the reverberation times of 500 Hz and 1 kHz', () => {
    const result = roomTestFactory.build({
        reverberationTimesSec: [9, 9, 0.5, 1, 9, 9, 9],
    })

    expect(getMidReverberationTimeSec(result)).toBe(0.75)
})

it('gives no mean reverberation time when one of the two is missing', () => {
    const result = roomTestFactory.build({
        reverberationTimesSec: [9, 9, null, 1, 9, 9, 9],
    })

    expect(getMidReverberationTimeSec(result)).toBeNull()
})

it('takes the variation from the measured points between 100 Hz and 10 kHz', () => {
    const points = [
        [50, 0],
        [100, 67],
        [500, null],
        [1000, 70],
        [10000, 73],
        [16000, 0],
    ]
    const result = roomTestFactory.build({
        response: points.map(([frequencyHz, levelDb]) => ({
            frequencyHz,
            levelDb,
        })),
    })

    expect(getResponseVariationDb(result)).toBe(3)
})
