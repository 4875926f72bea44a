import { LevelMeter } from '@tonefall/dsp/level-meter'
import { mean, range } from 'd3-array'

import { expectWithin } from '../../test/expect-within'
import {
    concatenateSignals,
    createSine,
} from '../../test/signals/basic-signals'
import { splitIntoHops } from '../../test/signals/hops'

/** The analytic curves of IEC 61672-1. */
function getWeightingDb(weighting, frequencyHz) {
    const getTerm = poleHz => frequencyHz ** 2 + poleHz ** 2
    const cGain =
        (12194.217 * frequencyHz) ** 2 / (getTerm(20.599) * getTerm(12194.217))
    const aGain =
        (cGain * frequencyHz ** 2) /
        Math.sqrt(getTerm(107.653) * getTerm(737.862))
    return {
        A: 20 * Math.log10(aGain) + 2,
        C: 20 * Math.log10(cGain) + 0.062,
        Z: 0,
    }[weighting]
}

function measureLevelDb(weighting, signal) {
    const meter = new LevelMeter(weighting)
    const meanSquares = splitIntoHops(signal).flatMap(hop => {
        meter.measureHop(hop)
        return [...meter.meanSquares]
    })
    return 10 * Math.log10(mean(meanSquares))
}

function measureGainDb(weighting, frequencyHz) {
    const sine = createSine(frequencyHz, { durationSec: 2, rms: 1 })
    return measureLevelDb(weighting, sine)
}

describe('frequency weighting', () => {
    const thirdOctavesHz = range(-17, 14).map(band => 1000 * 10 ** (band / 10))

    it.each(['A', 'C', 'Z'])(
        '%s follows its curve within 0.1 dB from 20 Hz to 20 kHz',
        weighting => {
            for (const frequencyHz of thirdOctavesHz) {
                expectWithin(
                    measureGainDb(weighting, frequencyHz),
                    getWeightingDb(weighting, frequencyHz),
                    0.1,
                )
            }
        },
    )

    // The narrowest class 1 tolerance of these rows is ±0.7 dB.
    it.each([
        [-5, -39.4, -3.0],
        [-4, -26.2, -0.8],
        [-3, -16.1, -0.2],
        [-2, -8.6, 0],
        [-1, -3.2, 0],
        [0, 0, 0],
        [1, 1.2, -0.2],
        [2, 1.0, -0.8],
        [3, -1.1, -3.0],
        [4, -6.6, -8.5],
    ])(
        '%d octaves from 1 kHz reads the tabulated %d dBA and %d dBC',
        (octave, expectedDbA, expectedDbC) => {
            const frequencyHz = 1000 * 10 ** (0.3 * octave)

            expectWithin(measureGainDb('A', frequencyHz), expectedDbA, 0.2)
            expectWithin(measureGainDb('C', frequencyHz), expectedDbC, 0.2)
        },
    )

    it.each(['A', 'C', 'Z'])('%s ignores a DC offset', weighting => {
        const sine = createSine(1000, { durationSec: 1, rms: 0.001 })
        const signal = sine.map(sample => sample + 0.5)

        expectWithin(measureLevelDb(weighting, signal), -60, 0.1)
    })

    it('does not count the abrupt start of a low tone', () => {
        const quarterPeriodSampleCount = 600
        const sine = createSine(20, { durationSec: 1, rms: 1 })

        expectWithin(
            measureLevelDb('A', sine.subarray(quarterPeriodSampleCount)),
            getWeightingDb('A', 20),
            0.2,
        )
    })
})

describe('time weighting', () => {
    function measureBurstMaximumDb(timeWeighting, durationMs) {
        const meter = new LevelMeter('A')
        const silence = new Float32Array(4800)
        const burst = createSine(4000, {
            durationSec: durationMs / 1000,
            rms: 1,
        })
        const signal = concatenateSignals(silence, burst, silence)
        const meanSquares = splitIntoHops(signal).flatMap(hop => {
            meter.measureHop(hop)
            return timeWeighting === 'fast'
                ? [...meter.fastMeanSquares]
                : meter.getMeanSquare('slow')
        })
        return (
            10 * Math.log10(Math.max(...meanSquares)) -
            getWeightingDb('A', 4000)
        )
    }

    // The narrowest class 1 tolerance of these rows is ±0.5 dB.
    it.each([
        ['fast', 1000, 0],
        ['fast', 200, -1.0],
        ['fast', 100, -2.6],
        ['fast', 10, -11.1],
        ['fast', 2, -18.0],
        ['slow', 1000, -2.0],
        ['slow', 200, -7.4],
        ['slow', 100, -10.2],
        ['slow', 10, -20.0],
        ['slow', 2, -27.0],
    ])(
        '%s reads a 4 kHz burst of %d ms at %d dB',
        (timeWeighting, durationMs, expectedDb) => {
            expectWithin(
                measureBurstMaximumDb(timeWeighting, durationMs),
                expectedDb,
                0.25,
            )
        },
    )
})
