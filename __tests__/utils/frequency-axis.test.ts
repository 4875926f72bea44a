import {
    getAxisFraction,
    getAxisFrequencyHz,
    getFrequencyTicks,
    zoomRange,
} from '@tonefall/utils/frequency-axis'

const LINEAR_AXIS = { minHz: 1000, maxHz: 9000, scale: 'linear' }
const LOGARITHMIC_AXIS = { minHz: 100, maxHz: 10000, scale: 'logarithmic' }
const createStep = (factor, fromFraction = 0.5, toFraction = fromFraction) => ({
    factor,
    fromFraction,
    toFraction,
})

it.each([
    [LINEAR_AXIS, 5000],
    [LOGARITHMIC_AXIS, 1000],
])('maps the middle of %o to %i Hz and back', (axis, frequencyHz) => {
    expect(getAxisFrequencyHz(axis, 0.5)).toBeCloseTo(frequencyHz)
    expect(getAxisFraction(axis, frequencyHz)).toBeCloseTo(0.5)
})

describe('zoomRange', () => {
    it('keeps the frequency under the fingers in place', () => {
        expect(
            zoomRange(LINEAR_AXIS, LINEAR_AXIS, createStep(2, 0.25)),
        ).toEqual({ minHz: 2000, maxHz: 6000 })
    })

    it('halves the octaves of a logarithmic axis', () => {
        const { minHz, maxHz } = zoomRange(
            LOGARITHMIC_AXIS,
            LOGARITHMIC_AXIS,
            createStep(2, 0),
        )

        expect([minHz, maxHz].map(Math.round)).toEqual([100, 1000])
    })

    it('stops a shift at the end of the full axis', () => {
        expect(
            zoomRange(
                LINEAR_AXIS,
                { minHz: 4000, maxHz: 8000 },
                createStep(1, 1, 0),
            ),
        ).toEqual({ minHz: 5000, maxHz: 9000 })
    })

    it('stops zooming in at a span of 120 Hz', () => {
        const { minHz, maxHz } = zoomRange(
            LINEAR_AXIS,
            LINEAR_AXIS,
            createStep(1000),
        )

        expect(maxHz - minHz).toBeCloseTo(120)
    })

    it('ignores a step that is not finite', () => {
        const range = { minHz: 4000, maxHz: 8000 }

        expect(zoomRange(LINEAR_AXIS, range, createStep(NaN))).toEqual(range)
    })

    it('returns null once zoomed out to the full axis', () => {
        expect(
            zoomRange(
                LINEAR_AXIS,
                { minHz: 4000, maxHz: 8000 },
                createStep(0.4),
            ),
        ).toBeNull()
    })
})

describe('getFrequencyTicks', () => {
    const getLabelledHz = axis =>
        getFrequencyTicks(axis, 4)
            .filter(tick => tick.isLabelled)
            .map(tick => tick.frequencyHz)

    it('labels decades first on a logarithmic axis', () => {
        expect(getLabelledHz(LOGARITHMIC_AXIS)).toEqual([
            100, 1000, 10000, 200, 2000, 500, 5000,
        ])
    })

    it('uses even steps on a narrow logarithmic axis', () => {
        expect(
            getLabelledHz({ minHz: 590, maxHz: 910, scale: 'logarithmic' }),
        ).toEqual([600, 700, 800, 900])
    })
})
