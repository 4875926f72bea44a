import { SpectrumAnalyzer } from '@tonefall/dsp/spectrum-analyzer'
import { findSpectrumPeak } from '@tonefall/dsp/spectrum-peak'
import { BIN_WIDTH_HZ } from '@tonefall/utils/audio-constants'
import { PRESET_RANGES } from '@tonefall/utils/frequency-presets'

import { expectWithin } from '../../test/expect-within'
import { createSine, mixSignals } from '../../test/signals/basic-signals'
import { splitIntoHops } from '../../test/signals/hops'

function analyzeSignal(signal) {
    const analyzer = new SpectrumAnalyzer()
    return splitIntoHops(signal)
        .map(hop => analyzer.analyzeHop(hop))
        .at(-1)
}

function createTone(frequencyHz, rms = 0.1) {
    return createSine(frequencyHz, { durationSec: 0.1, rms })
}

describe('SpectrumAnalyzer', () => {
    it('gives a bin-centred sine its mean square, and a quarter of it in each neighbour', () => {
        const binPowers = analyzeSignal(createTone(100 * BIN_WIDTH_HZ, 2))

        ;[0, 1, 4, 1, 0].forEach((expected, offset) =>
            expect(binPowers[98 + offset]).toBeCloseTo(expected, 4),
        )
    })
})

describe('findSpectrumPeak', () => {
    it.each([31.5, 50, 440, 1000, 1001.95, 9876.5, 23900])(
        'reads a %d Hz sine within 0.1 Hz and 0.05 dB',
        frequencyHz => {
            const binPowers = analyzeSignal(createTone(frequencyHz))

            const peak = findSpectrumPeak(binPowers, PRESET_RANGES.full)

            expectWithin(peak.frequencyHz, frequencyHz, 0.1)
            expectWithin(peak.levelDb, -20, 0.05)
        },
    )

    it('ignores the slope of a louder tone just outside the range', () => {
        const signal = mixSignals(createTone(980, 1), createTone(3000, 0.01))

        const peak = findSpectrumPeak(
            analyzeSignal(signal),
            PRESET_RANGES.birding,
        )

        expectWithin(peak.frequencyHz, 3000, 0.1)
    })

    it('ignores a DC offset', () => {
        const signal = createTone(3000, 0.001).map(sample => sample + 0.5)

        const peak = findSpectrumPeak(analyzeSignal(signal), PRESET_RANGES.full)

        expectWithin(peak.frequencyHz, 3000, 0.1)
    })

    it('finds no peak in digital silence', () => {
        const binPowers = analyzeSignal(new Float32Array(4096))

        expect(findSpectrumPeak(binPowers, PRESET_RANGES.full)).toBeNull()
    })
})
