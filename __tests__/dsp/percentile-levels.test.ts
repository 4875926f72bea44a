import { computePercentileLevels } from '@tonefall/dsp/percentile-levels'

import { expectWithin } from '../../test/expect-within'
import { createRandom } from '../../test/signals/basic-signals'

describe('computePercentileLevels', () => {
    it('interpolates between ranks, in numeric order', () => {
        const levels = computePercentileLevels([100, 9, 50])

        expect(levels.l10DbA).toBeCloseTo(90)
        expect(levels.l50DbA).toBeCloseTo(50)
        expect(levels.l90DbA).toBeCloseTo(17.2)
    })

    it.each([
        ['l10DbA', 0.1],
        ['l50DbA', 0.5],
        ['l90DbA', 0.9],
    ])('%s is exceeded by %d of eight hours of samples', (name, fraction) => {
        const getRandom = createRandom(1)
        const levelsDbA = Array.from(
            { length: 57600 },
            () => 35 + 60 * getRandom() ** 3,
        )

        const percentileDbA = computePercentileLevels(levelsDbA)[name]

        const higherLevels = levelsDbA.filter(level => level > percentileDbA)
        expectWithin(higherLevels.length, fraction * 57600, 1)
    })

    it('has no result without levels', () => {
        expect(computePercentileLevels([])).toBeNull()
    })
})
