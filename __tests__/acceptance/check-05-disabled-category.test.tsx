import { screen } from '@testing-library/react-native'

import {
    feedAudio,
    launchApp,
    pressButton,
    pressControl,
    pressTab,
} from '../../test/app-harness'
import { createWhiteNoise } from '../../test/signals/basic-signals'

async function playBark(services) {
    services.soundClassifier.setScores({
        Animal: 0.95,
        Dog: 0.85,
        Bark: 0.7,
        'Bow-wow': 0.6,
    })
    await feedAudio(services, createWhiteNoise(1, { durationSec: 2 }))
}

describe('acceptance check 5: a disabled category', () => {
    it('is shown and logged while it is enabled', async () => {
        const services = await launchApp()

        await playBark(services)

        expect(screen.queryAllByText(/Dog/)).not.toEqual([])
        await pressTab('Log')
        expect(screen.getByRole('button', { name: /^Dog,/ })).toBeOnTheScreen()
    })

    it('is neither shown nor logged', async () => {
        const services = await launchApp()
        await pressTab('Log')
        await pressButton('Sound filter')
        await pressButton(/^Animals,/)
        await pressControl('switch', 'Dog')
        await pressButton('Back')
        await pressTab('Analyzer')

        await playBark(services)

        expect(services.soundClassifier.callCount).toBeGreaterThan(0)
        expect(screen.queryByText(/Dog|Bark|Bow-wow|Animal/)).toBeNull()
        await pressTab('Log')
        expect(screen.getByText('No sounds detected yet')).toBeOnTheScreen()
    })
})
