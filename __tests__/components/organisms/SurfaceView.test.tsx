import { screen } from '@testing-library/react-native'

import { feedAudio, runAccessibilityAction } from '../../../test/app-harness'
import { launchView, performGesture } from '../../../test/plot-harness'
import { createSine } from '../../../test/signals/basic-signals'

const getPlot = () =>
    screen.getByRole('adjustable', { name: /^3D spectrogram/ })

beforeEach(async () => {
    await feedAudio(
        await launchView('surface'),
        createSine(1000, { durationSec: 0.3 }),
    )
})

it.each([
    [40, 55],
    [-40, 35],
    [1000, 80],
    [-1000, 10],
])('tilts by a drag of %i pt to %i°', (translationY, expectedDeg) => {
    performGesture('surface-tilt', { translationY: 0 }, { translationY })

    expect(getPlot()).toHaveAccessibilityValue({
        text: `Tilted ${expectedDeg}°`,
    })
})

it('tilts for a screen reader', async () => {
    await runAccessibilityAction('adjustable', /^3D spectrogram/, 'increment')

    expect(getPlot()).toHaveAccessibilityValue({ text: 'Tilted 55°' })
})
