import { fitLevelAxis } from '@tonefall/utils/level-axis'

const CURRENT_AXIS = { minDb: 0, maxDb: 80 }

it.each([
    [
        'rounds outward to 10 dB',
        { minDb: -3, maxDb: 61 },
        undefined,
        { minDb: -10, maxDb: 70 },
    ],
    [
        'keeps limits that still fit',
        { minDb: 12, maxDb: 68 },
        CURRENT_AXIS,
        CURRENT_AXIS,
    ],
    [
        'grows at once',
        { minDb: 5, maxDb: 81 },
        CURRENT_AXIS,
        { minDb: 0, maxDb: 90 },
    ],
    [
        'shrinks when a limit is far away',
        { minDb: 5, maxDb: 55 },
        CURRENT_AXIS,
        { minDb: 0, maxDb: 60 },
    ],
])('%s', (_, required, current, expected) => {
    expect(fitLevelAxis(required, current)).toEqual(expected)
})
