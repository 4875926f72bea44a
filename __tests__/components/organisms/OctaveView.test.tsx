import { screen } from '@testing-library/react-native'

import {
    feedAudio,
    launchApp,
    pressControl,
    pressTab,
} from '../../../test/app-harness'
import { createSine } from '../../../test/signals/basic-signals'

const TONE = createSine(1250, { durationSec: 1.5, rms: 0.1 })

test('names the octave band of a tone and its level', async () => {
    const services = await launchApp()
    await pressTab('Octaves')

    await feedAudio(services, TONE)

    expect(
        screen.getByRole('img', { name: /loudest is 1,000 Hz at 74 dB/ }),
    ).toBeOnTheScreen()
})

test('names the third-octave band after the switch', async () => {
    const services = await launchApp()
    await pressTab('Octaves')

    await pressControl('switch', '⅓ octave')
    await feedAudio(services, TONE)

    expect(
        screen.getByRole('img', { name: /loudest is 1,250 Hz at 74 dB/ }),
    ).toBeOnTheScreen()
})
