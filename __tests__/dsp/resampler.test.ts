import { Resampler } from '@tonefall/dsp/resampler'

import {
    concatenateSignals,
    createSine,
    createWhiteNoise,
    measureRms,
} from '../../test/signals/basic-signals'
import { splitIntoHops } from '../../test/signals/hops'

/** Covers the kernel's response to the abrupt start. */
const START_UP_SAMPLE_COUNT = 200

function resample(signal, sampleRateHz) {
    return new Resampler(sampleRateHz, signal.length).resample(signal)
}

function measureLevelDb(signal) {
    return 20 * Math.log10(measureRms(signal.subarray(START_UP_SAMPLE_COUNT)))
}

describe('Resampler', () => {
    it.each([
        [8000, 3400],
        [11025, 1000],
        [16000, 6800],
        [22050, 9000],
        [32000, 13000],
        [44100, 50],
        [44100, 19000],
        [44101, 10000],
        [96000, 20000],
        [192000, 1000],
    ])(
        'from %d Hz, reproduces a %d Hz sine with an error below -60 dB',
        (sampleRateHz, frequencyHz) => {
            const options = { durationSec: 0.2, rms: 1 }
            const input = createSine(frequencyHz, { ...options, sampleRateHz })
            const expected = createSine(frequencyHz, options)

            const error = resample(input, sampleRateHz).map(
                (sample, index) => sample - expected[index],
            )

            expect(measureLevelDb(error)).toBeLessThan(-60)
        },
    )

    it('keeps the alias of 30 kHz at least 70 dB down', () => {
        const options = { durationSec: 0.2, rms: 1, sampleRateHz: 96000 }

        const output = resample(createSine(30000, options), 96000)

        expect(measureLevelDb(output)).toBeLessThan(-70)
    })

    it.each([8000, 44100, 96000])(
        'from %d Hz, gives the same samples block by block as in one call',
        sampleRateHz => {
            const blocks = splitIntoHops(
                createWhiteNoise(1, { durationSec: 0.2 }),
            )
            const resampler = new Resampler(sampleRateHz, 2048)

            const outputs = blocks.map(block =>
                resampler.resample(block).slice(),
            )

            expect(concatenateSignals(...outputs)).toEqual(
                resample(concatenateSignals(...blocks), sampleRateHz),
            )
        },
    )
})
