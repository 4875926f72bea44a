import { createToneClip } from '@tonefall/dsp/tone-clip'
import { DEFAULT_TONE, WAVEFORMS } from '@tonefall/models/tone'

import {
    measureDensityDb,
    measureFrequencyHz,
    measurePeak,
    measurePowerSpectrum,
    measureRelativeLevelDb,
    measureResidualDb,
} from '../../test/signals/tone-measurements'

const MINUS_ONE_DBFS = 10 ** (-1 / 20)
const BLOCK_SIZE = 2999

function createClip(tone) {
    return createToneClip({
        tone: { ...DEFAULT_TONE, volume: 100, ...tone },
        originSampleIndex: 0,
        startPhaseCycles: 0,
    })
}

function renderTone(tone, durationSec = 1.4, startSec = 0) {
    const clip = createClip(tone)
    const samples = new Float32Array(durationSec * 48000)
    for (let offset = 0; offset < samples.length; offset += BLOCK_SIZE) {
        clip.readSamples(
            Math.round(startSec * 48000) + offset,
            samples.subarray(offset, offset + BLOCK_SIZE),
        )
    }
    return samples
}

describe('periodic waveforms', () => {
    it.each([20, 440, 997.3, 12345.6, 20000])(
        'keeps the distortion and noise of a %d Hz sine below −80 dB',
        freqHz => {
            const powers = measurePowerSpectrum(renderTone({ freqHz }))

            expect(measureResidualDb(powers, freqHz, 1)).toBeLessThan(-80)
        },
    )

    it('holds its frequency after ten hours', () => {
        const samples = renderTone({ freqHz: 442.5 }, 1, 36000)

        expect(measureFrequencyHz(samples)).toBeCloseTo(442.5, 3)
    })

    it.each([2000, 6000, 14000, 18000, 22000])(
        'keeps the %d Hz alias of a 10 kHz square below −60 dBc',
        aliasHz => {
            const powers = measurePowerSpectrum(
                renderTone({ waveform: 'square', freqHz: 10000 }),
            )

            expect(measureRelativeLevelDb(powers, aliasHz, 10000)).toBeLessThan(
                -60,
            )
        },
    )

    describe.each(['square', 'sawtooth', 'triangle'])('%s', waveform => {
        it.each([20.3, 33, 131.7, 1234.5, 7001, 19999])(
            'keeps the sum of all aliases at %d Hz below −60 dBc',
            freqHz => {
                const powers = measurePowerSpectrum(
                    renderTone({ waveform, freqHz }),
                )

                expect(
                    measureResidualDb(powers, freqHz, 24000 / freqHz),
                ).toBeLessThan(-60)
            },
        )
    })

    it.each([
        ['square', 3, 1 / 3],
        ['square', 19, 1 / 19],
        ['sawtooth', 2, 1 / 2],
        ['sawtooth', 20, 1 / 20],
        ['triangle', 3, 1 / 9],
        ['triangle', 19, 1 / 361],
    ])(
        'gives a %s its Fourier amplitude at harmonic %d',
        (waveform, harmonic, amplitude) => {
            const powers = measurePowerSpectrum(
                renderTone({ waveform, freqHz: 1000 }),
            )

            expect(
                measureRelativeLevelDb(powers, 1000 * harmonic, 1000),
            ).toBeCloseTo(20 * Math.log10(amplitude), 1)
        },
    )

    it.each([
        ['square', [1, 1, -1, -1]],
        ['sawtooth', [0.25, 0.75, -0.75, -0.25]],
        ['triangle', [0.5, 0.5, -0.5, -0.5]],
    ])('draws the shape of a %s', (waveform, expectedShape) => {
        const samples = renderTone({ waveform, freqHz: 100 }, 0.01)
        const scale = expectedShape[0] / samples[60]

        expect(
            [60, 180, 300, 420].map(index => scale * samples[index]),
        ).toEqual(expectedShape.map(value => expect.closeTo(value, 1)))
    })
})

describe('level', () => {
    it.each(['sine', 'square', 'sawtooth', 'triangle', 'white', 'sweep'])(
        'peaks at −1 dBFS for a %s at full volume',
        waveform => {
            const peak = measurePeak(renderTone({ waveform, freqHz: 441.3 }))

            expect(peak).toBeCloseTo(MINUS_ONE_DBFS, 2)
        },
    )

    it.each(WAVEFORMS)('never exceeds −1 dBFS for %s', waveform => {
        const peak = measurePeak(renderTone({ waveform, freqHz: 20.7 }, 10))

        expect(peak).toBeLessThanOrEqual(MINUS_ONE_DBFS)
    })

    it.each(WAVEFORMS)('scales %s in proportion to the volume', waveform => {
        const fullPeak = measurePeak(renderTone({ waveform }))
        const quarterPeak = measurePeak(renderTone({ waveform, volume: 25 }))

        expect(quarterPeak / fullPeak).toBeCloseTo(0.25, 5)
    })
})

describe('noise', () => {
    const OCTAVE_EDGES_HZ = [40, 80, 160, 320, 640, 1280, 2560, 5120, 8000]

    it.each([
        ['white', 0],
        ['pink', -3],
    ])(
        'gives %s noise a slope of %d ±0.5 dB in every octave from 40 Hz to 16 kHz',
        (waveform, expectedSlopeDb) => {
            const powers = measurePowerSpectrum(renderTone({ waveform }, 60))

            for (const edgeHz of OCTAVE_EDGES_HZ) {
                const slopeDb =
                    measureDensityDb(powers, 1.5 * edgeHz, 2.8 * edgeHz) -
                    measureDensityDb(powers, 0.75 * edgeHz, 1.4 * edgeHz)
                expect(Math.abs(slopeDb - expectedSlopeDb)).toBeLessThan(0.5)
            }
        },
    )

    it('limits fewer than 1 in 100,000 samples of pink noise', () => {
        const samples = renderTone({ waveform: 'pink' }, 30)
        const limitedSamples = samples.filter(sample => Math.abs(sample) > 0.89)

        expect(limitedSamples.length / samples.length).toBeLessThan(1e-5)
    })
})

describe('sweep', () => {
    it.each([
        [100, 10000],
        [10000, 100],
        [1000, 1000],
    ])(
        'from %d to %d Hz passes their geometric mean at half time',
        (sweepStartHz, sweepEndHz) => {
            const samples = renderTone(
                { waveform: 'sweep', sweepStartHz, sweepEndHz, sweepSec: 60 },
                0.1,
                29.95,
            )

            expect(measureFrequencyHz(samples)).toBeCloseTo(1000, 0)
        },
    )

    it('follows the analytic phase across block boundaries', () => {
        const samples = renderTone({ waveform: 'sweep', sweepSec: 1 }, 1)
        const errors = samples.map((sample, index) => {
            const cycles = (20 * (1000 ** (index / 48000) - 1)) / Math.log(1000)
            return sample - MINUS_ONE_DBFS * Math.sin(2 * Math.PI * cycles)
        })

        expect(measurePeak(errors)).toBeLessThan(1e-5)
    })

    it('is silent after its duration', () => {
        const samples = renderTone({ waveform: 'sweep', sweepSec: 1 }, 1, 1)

        expect(measurePeak(samples)).toBe(0)
    })
})
