import { fitDampedSinusoids } from '@tonefall/dsp/guitar/pole-fit'
import FFT from 'fft.js'

import { mixSignals } from '../../test/signals/basic-signals'
import { createStringTone } from '../../test/signals/string-signals'

const FIRST_BIN = 244

/** Fits 13 bins of a one-second window, so that a bin is 1 Hz wide. */
function fitFrequenciesHz(...sinusoids) {
    const fft = new FFT(4096)
    const spectrum = fft.createComplexArray()
    const tones = sinusoids.map(([frequencyHz, amplitude, decayRate], seed) =>
        createStringTone(frequencyHz, {
            durationSec: 1,
            sampleRateHz: 4096,
            amplitudes: [amplitude],
            decayRates: [decayRate],
            seed,
        }),
    )
    fft.realTransform(spectrum, mixSignals(...tones))
    return fitDampedSinusoids(
        spectrum.slice(2 * FIRST_BIN, 2 * (FIRST_BIN + 13)),
        0,
    )
        .map(({ bin }) => FIRST_BIN + bin)
        .sort()
}

it('finds one sinusoid', () => {
    expect(fitFrequenciesHz([250.3, 1, 2])).toEqual([expect.closeTo(250.3, 2)])
})

it('separates two sinusoids that are half a bin apart', () => {
    expect(fitFrequenciesHz([250.1, 1, 1], [250.6, 0.5, 2])).toEqual([
        expect.closeTo(250.1, 1),
        expect.closeTo(250.6, 1),
    ])
})

it('is not misled by a stronger sinusoid outside the bins', () => {
    expect(fitFrequenciesHz([250.3, 1, 1], [330.4, 5, 1])).toEqual([
        expect.closeTo(250.3, 1),
    ])
})
