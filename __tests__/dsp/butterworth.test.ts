import { BiquadCascade } from '@tonefall/dsp/biquad-cascade'
import { designButterworthBandPass } from '@tonefall/dsp/butterworth'

import { expectWithin } from '../../test/expect-within'
import { createSine, measureRms } from '../../test/signals/basic-signals'

const BAND = { lowerEdgeHz: 500, upperEdgeHz: 2000, sampleRateHz: 48000 }

function getExpectedGainDb(frequencyHz, order) {
    const [frequency, lower, upper] = [frequencyHz, 500, 2000].map(valueHz =>
        Math.tan((Math.PI * valueHz) / 48000),
    )
    const ratio = (frequency - (lower * upper) / frequency) / (upper - lower)
    return -10 * Math.log10(1 + ratio ** (2 * order))
}

describe('designButterworthBandPass', () => {
    it.each([1, 2, 3, 4])(
        'has the Butterworth magnitude at order %d',
        order => {
            for (const frequencyHz of [200, 500, 1000, 2000, 6000]) {
                const sine = createSine(frequencyHz, {
                    durationSec: 0.2,
                    rms: 1,
                })
                const [firstHalf, secondHalf] = [
                    sine.slice(0, 4800),
                    sine.slice(4800),
                ]
                const filter = new BiquadCascade(
                    designButterworthBandPass({ ...BAND, order }),
                )

                filter.filterInPlace(firstHalf)
                filter.filterInPlace(secondHalf)

                expectWithin(
                    20 * Math.log10(measureRms(secondHalf)),
                    getExpectedGainDb(frequencyHz, order),
                    0.01,
                )
            }
        },
    )

    it.each([
        [{ upperEdgeHz: 24000 }, 'upperEdgeHz (24000) must be below 24000'],
        [{ lowerEdgeHz: 3000 }, 'lowerEdgeHz (3000) must lie between'],
    ])('rejects %j', (edges, message) => {
        expect(() =>
            designButterworthBandPass({ ...BAND, ...edges, order: 2 }),
        ).toThrow(message)
    })
})
