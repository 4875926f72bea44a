import { screen } from '@testing-library/react-native'

import { feedAudio, launchApp, pressTab } from '../../test/app-harness'
import { createSine } from '../../test/signals/basic-signals'

test('acceptance check 3: a 440 Hz tone shows A4 at 0 cents in Mono mode', async () => {
    const services = await launchApp()
    await pressTab('Tuner')

    await feedAudio(services, createSine(440, { durationSec: 0.6 }))

    expect(screen.getByRole('img', { name: 'A4, in tune' })).toBeOnTheScreen()
    expect(screen.getByLabelText('Offset 0.0 cents')).toBeOnTheScreen()
    expect(screen.getByLabelText('Frequency 440.00 Hz')).toBeOnTheScreen()
})
