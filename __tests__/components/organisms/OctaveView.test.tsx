import { screen } from '@testing-library/react-native'

import {
    feedAudio,
    launchApp,
    pressButton,
    pressControl,
    pressTab,
} from '../../../test/app-harness'
import { launchView } from '../../../test/plot-harness'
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

describe('after a band level above 100 dB has ended', () => {
    /** The level axis grows to contain the held peaks. */
    const queryTopLevelLabel = () =>
        screen.UNSAFE_queryByProps({ content: '120' })

    beforeEach(async () => {
        const services = await launchView('octaves')
        await feedAudio(
            services,
            createSine(1000, { durationSec: 0.5, rms: 4 }),
        )
        await feedAudio(services, TONE)
    })

    test('holds its peak', () => {
        expect(queryTopLevelLabel()).not.toBeNull()
    })

    test('resets its peak, also while paused', async () => {
        await pressButton('Pause listening')

        await pressButton('Reset peak hold')

        expect(queryTopLevelLabel()).toBeNull()
    })
})
