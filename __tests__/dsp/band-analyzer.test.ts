import { BandAnalyzer, NOMINAL_CENTERS_HZ } from '@tonefall/dsp/band-analyzer'
import { range, sum } from 'd3-array'

import { expectWithin } from '../../test/expect-within'
import { createSine, createWhiteNoise } from '../../test/signals/basic-signals'
import { splitIntoHops } from '../../test/signals/hops'

const OCTAVE_RATIO = 10 ** 0.3

/** IEC 61260-1 class 1: octaves from the centre, minimum and maximum attenuation in dB. */
const CLASS_1_MASK = [
    [0, -0.4, 0.4],
    [1 / 8, -0.4, 0.5],
    [1 / 4, -0.4, 0.7],
    [3 / 8, -0.4, 1.4],
    [1 / 2, 1.2, 5.3],
    [1, 16.6, Infinity],
    [2, 40.5, Infinity],
    [3, 60, Infinity],
    [4, 70, Infinity],
]

function analyzeSignal(resolution, signal) {
    const analyzer = new BandAnalyzer(resolution)
    return splitIntoHops(signal)
        .map(hop => analyzer.analyzeHop(hop, 1))
        .at(-1)
}

/** A Hann envelope keeps the tone's spectrum narrow; its mean square is 3/8. */
function measureAttenuationsDb(resolution, frequencyHz, hopCount) {
    const sampleCount = hopCount * 2048
    const tone = createSine(frequencyHz, {
        durationSec: sampleCount / 48000,
        rms: Math.sqrt(8 / 3),
    }).map(
        (sample, index) =>
            sample * Math.sin((Math.PI * index) / sampleCount) ** 2,
    )
    return Array.from(
        analyzeSignal(resolution, tone).equivalentLevelsDb,
        levelDb => -levelDb,
    )
}

describe.each([
    { resolution: 'octave', bandsPerOctave: 1, indexOf1kHz: 5 },
    { resolution: 'thirdOctave', bandsPerOctave: 3, indexOf1kHz: 16 },
])('$resolution bands', ({ resolution, bandsPerOctave, indexOf1kHz }) => {
    const bands = NOMINAL_CENTERS_HZ[resolution].map((nominalHz, index) => ({
        nominalHz,
        index,
        centerHz:
            1000 * OCTAVE_RATIO ** ((index - indexOf1kHz) / bandsPerOctave),
    }))

    /** The standard's mapping of an octave band's breakpoint to a narrower band. */
    function getFrequencyRatio(octaves) {
        const scale =
            (OCTAVE_RATIO ** (0.5 / bandsPerOctave) - 1) /
            (OCTAVE_RATIO ** 0.5 - 1)
        return 1 + scale * (OCTAVE_RATIO ** octaves - 1)
    }

    it.each(bands)(
        'the $nominalHz Hz band meets the class 1 mask',
        ({ index, centerHz }) => {
            // About 15 times the reciprocal of the bandwidth.
            const hopCount = Math.ceil((500 * bandsPerOctave) / centerHz) + 1
            for (const [octaves, minDb, maxDb] of CLASS_1_MASK) {
                const ratio = getFrequencyRatio(octaves)
                const frequenciesHz = [centerHz / ratio, centerHz * ratio]
                for (const frequencyHz of frequenciesHz.filter(
                    f => f < 24000,
                )) {
                    const attenuationDb = measureAttenuationsDb(
                        resolution,
                        frequencyHz,
                        hopCount,
                    )[index]

                    expect(attenuationDb).toBeGreaterThanOrEqual(minDb)
                    expect(attenuationDb).toBeLessThanOrEqual(maxDb)
                }
            }
        },
    )

    it('keeps aliases of the lower rates 70 dB down', () => {
        for (const frequencyHz of range(1100, 24000, 370)) {
            const attenuationsDb = measureAttenuationsDb(
                resolution,
                frequencyHz,
                4,
            )
            const distantAttenuationsDb = bands
                .filter(
                    band => frequencyHz > band.centerHz * getFrequencyRatio(4),
                )
                .map(band => attenuationsDb[band.index])

            expect(Math.min(...distantAttenuationsDb)).toBeGreaterThan(70)
        }
    })

    it('shows a steady sine at its own Fast level', () => {
        const sine = createSine(1000, { durationSec: 1, rms: 0.1 })

        const { levelsDb } = analyzeSignal(resolution, sine)

        expectWithin(levelsDb[indexOf1kHz], -20, 0.1)
    })

    it('has band powers that add up to the power of white noise from 22 Hz to 22.4 kHz', () => {
        const noise = createWhiteNoise(1, { durationSec: 2, rms: 1 })

        const { equivalentLevelsDb } = analyzeSignal(resolution, noise)

        const power = sum(equivalentLevelsDb, levelDb => 10 ** (levelDb / 10))
        expectWithin(
            10 * Math.log10(power),
            10 * Math.log10(22365 / 24000),
            0.2,
        )
    })
})
