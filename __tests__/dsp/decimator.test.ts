import { Decimator } from '@tonefall/dsp/decimator'

import { expectWithin } from '../../test/expect-within'
import {
    concatenateSignals,
    createSine,
    createWhiteNoise,
    measureRms,
} from '../../test/signals/basic-signals'
import { splitIntoHops } from '../../test/signals/hops'

function decimate(signal) {
    return new Decimator(3, signal.length).decimate(signal)
}

function measureGainDb(frequencyHz) {
    const sine = createSine(frequencyHz, { durationSec: 0.6, rms: 1 })
    const settlingSampleCount = 1600
    return (
        20 *
        Math.log10(measureRms(decimate(sine).subarray(settlingSampleCount)))
    )
}

describe('Decimator from 48 to 16 kHz', () => {
    it.each([40, 1000, 4000, 7000])(
        'passes %d Hz within 0.02 dB',
        frequencyHz => {
            expectWithin(measureGainDb(frequencyHz), 0, 0.02)
        },
    )

    it.each([9500, 10000, 15000, 17000, 23000])(
        'keeps the alias of %d Hz at least 70 dB down',
        frequencyHz => {
            expect(measureGainDb(frequencyHz)).toBeLessThan(-70)
        },
    )

    it('gives the same samples hop by hop as in one call', () => {
        const hops = splitIntoHops(createWhiteNoise(1, { durationSec: 0.2 }))
        const decimator = new Decimator(3, 2048)

        const outputs = hops.map(hop => decimator.decimate(hop).slice())

        expect(concatenateSignals(...outputs)).toEqual(
            decimate(concatenateSignals(...hops)),
        )
    })
})
