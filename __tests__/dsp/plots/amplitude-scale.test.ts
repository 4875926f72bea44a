import { AmplitudeScale } from '@tonefall/dsp/plots/amplitude-scale'

it.each([
    [0, 0.001],
    [0.014, 0.02],
    [0.3, 0.4],
    [0.9, 1],
    [45, 60],
])('fits a peak of %f Pa within %f Pa', (peakPa, expectedLimitPa) => {
    const scale = new AmplitudeScale()

    scale.addPeak(peakPa, 0)

    expect(scale.getLimitPa()).toBeCloseTo(expectedLimitPa, 6)
})

it('falls one second after a loud peak', () => {
    const scale = new AmplitudeScale()
    scale.addPeak(0.9, 0)

    scale.addPeak(0.014, 20)
    expect(scale.getLimitPa()).toBe(1)

    scale.addPeak(0.014, 25)
    expect(scale.getLimitPa()).toBeCloseTo(0.02, 6)
})
