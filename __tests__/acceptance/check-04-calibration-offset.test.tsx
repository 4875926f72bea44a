import { screen } from '@testing-library/react-native'

import {
    adjustSlider,
    feedAudio,
    launchApp,
    pressButton,
    pressTab,
} from '../../test/app-harness'
import { createSine } from '../../test/signals/basic-signals'

const HALF_DECIBEL_STEP_COUNT = 10

test('acceptance check 4: a calibration offset of +5 raises the live reading by 5 dB', async () => {
    const tone = createSine(1000, { durationSec: 1.5, rms: 0.1 })
    const services = await launchApp()
    await feedAudio(services, tone)
    expect(screen.getByLabelText(/^Level 74\.0 dBA/)).toBeOnTheScreen()

    await pressTab('Meter')
    await pressButton('Calibrate')
    await adjustSlider('Offset', HALF_DECIBEL_STEP_COUNT)
    await pressButton('Apply')
    await feedAudio(services, tone)

    expect(screen.getByLabelText('Level 79.0 dBA')).toBeOnTheScreen()
})
