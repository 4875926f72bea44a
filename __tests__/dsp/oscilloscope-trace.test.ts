import {
    selectAmplitudePerDivision,
    selectTimePerDivisionSec,
} from '@tonefall/dsp/oscilloscope-scale'
import {
    createOscilloscopeTrace,
    getTraceSampleCount,
} from '@tonefall/dsp/oscilloscope-trace'
import { DEFAULT_TONE } from '@tonefall/models/tone'

describe('createOscilloscopeTrace', () => {
    it.each([20, 25, 440, 2500, 9000, 12500, 20000])(
        'draws a %d Hz sine from its rising zero crossing, whatever its phase',
        freqHz => {
            const windowSec =
                10 * selectTimePerDivisionSec({ ...DEFAULT_TONE, freqHz }, 0)
            const windowSampleCount = windowSec * 48000

            for (const phase of [0.1, 1, 2.5, 4, 6]) {
                const samples = new Float32Array(
                    getTraceSampleCount(windowSampleCount),
                ).map((_, index) =>
                    Math.sin(phase + (2 * Math.PI * freqHz * index) / 48000),
                )
                const { x, y } = createOscilloscopeTrace(
                    samples,
                    windowSampleCount,
                )
                const errors = x.map((position, index) =>
                    Math.abs(
                        y[index] -
                            Math.sin(
                                2 * Math.PI * freqHz * windowSec * position,
                            ),
                    ),
                )
                expect(Math.max(...errors)).toBeLessThan(0.02)
            }
        },
    )

    it.each([9.6, 240, 9600])(
        'spans a window of %d samples with 200 to 402 points',
        windowSampleCount => {
            const samples = new Float32Array(
                getTraceSampleCount(windowSampleCount),
            ).map((_, index) => Math.sin(index))

            const { x } = createOscilloscopeTrace(samples, windowSampleCount)

            expect(x[0]).toBeLessThanOrEqual(0)
            expect(x.at(-1)).toBeGreaterThanOrEqual(1)
            expect(x.length).toBeGreaterThanOrEqual(200)
            expect(x.length).toBeLessThanOrEqual(402)
        },
    )

    it('keeps a one-sample peak in a long window', () => {
        const samples = new Float32Array(getTraceSampleCount(9600))
        samples[5001] = 0.5

        expect(createOscilloscopeTrace(samples, 9600).y).toContain(0.5)
    })
})

describe('oscilloscope scale', () => {
    it('shows 440 Hz at 1 ms per division', () => {
        expect(selectTimePerDivisionSec(DEFAULT_TONE, 0)).toBe(0.001)
    })

    it('follows the frequency of a sweep', () => {
        const sweep = { ...DEFAULT_TONE, waveform: 'sweep' }

        expect(selectTimePerDivisionSec(sweep, 0)).toBe(0.02)
        expect(selectTimePerDivisionSec(sweep, sweep.sweepSec)).toBe(20e-6)
    })

    it('keeps the peak between 1.4 and 4 divisions at volumes from 2 to 100%', () => {
        for (let volume = 2; volume <= 100; volume++) {
            const divisionCount =
                (0.00891 * volume) /
                selectAmplitudePerDivision({ ...DEFAULT_TONE, volume })

            expect(divisionCount).toBeGreaterThan(1.4)
            expect(divisionCount).toBeLessThan(4)
        }
    })
})
