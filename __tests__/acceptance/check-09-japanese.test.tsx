import { screen } from '@testing-library/react-native'

import {
    feedAudio,
    launchApp,
    pressButton,
    pressControl,
} from '../../test/app-harness'
import { createWhiteNoise } from '../../test/signals/basic-signals'

test('acceptance check 9: with Japanese selected, the Analyzer and its detection labels are Japanese', async () => {
    const services = await launchApp()
    services.soundClassifier.setScores({ Dog: 0.9 })
    await pressButton('Settings')

    await pressButton(/^Language/)
    await pressControl('radio', '日本語')
    await pressButton('戻る')
    await feedAudio(services, createWhiteNoise(1, { durationSec: 1.5 }))

    expect(screen.getByRole('tab', { name: '波形' })).toBeOnTheScreen()
    expect(screen.getByLabelText('犬 90%')).toBeOnTheScreen()
})
