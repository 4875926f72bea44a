import { screen } from '@testing-library/react-native'

import { feedAudio, launchApp } from '../../test/app-harness'
import { createSine } from '../../test/signals/basic-signals'

test('acceptance check 2: a 1 kHz tone in Full range reads a peak of 1,000 Hz', async () => {
    const services = await launchApp({ settings: { preset: 'full' } })

    await feedAudio(services, createSine(1000, { durationSec: 1 }))

    expect(screen.getByLabelText('Peak 1,000 Hz')).toBeOnTheScreen()
})
