import { screen } from '@testing-library/react-native'
import { lightColors } from '@tonefall/theme/colors'
import dayjs from 'dayjs'

import {
    adjustSlider,
    closeApp,
    feedAudio,
    launchApp,
    pressButton,
    pressControl,
    pressTab,
} from '../../test/app-harness'
import { detectionFactory } from '../../test/factories/detection-factory'
import { createWhiteNoise } from '../../test/signals/basic-signals'

async function openSettings(storedData = {}) {
    const services = await launchApp(storedData)
    await pressButton('Settings')
    return services
}

test('keeps the last enabled view on', async () => {
    await openSettings({ settings: { enabledViews: ['meter'] } })

    await pressControl('switch', 'dB meter')

    expect(screen.getByRole('switch', { name: 'dB meter' })).toBeChecked()
    expect(screen.getByText('At least one view stays on.')).toBeOnTheScreen()
})

test('keeps the light theme after a relaunch', async () => {
    const services = await openSettings()
    await pressButton(/^Theme/)
    await pressControl('radio', 'Light')

    await closeApp()
    await launchApp({}, services)

    expect(screen.getByRole('heading', { name: 'Analyzer' })).toHaveStyle({
        color: lightColors.accent,
    })
})

test('applies the minimum confidence to the running analyzer', async () => {
    const services = await openSettings()
    services.soundClassifier.setScores({ Dog: 0.9, Rain: 0.35 })

    await adjustSlider('Minimum confidence', 2)
    await pressButton('Back')
    await feedAudio(services, createWhiteNoise(1, { durationSec: 1.5 }))

    expect(screen.getByLabelText('Dog 90%')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Rain 35%')).toBeNull()
})

test('limits the opacity to 10% and above', async () => {
    await openSettings({ settings: { overlayOpacity: 0.15 } })

    await adjustSlider('Opacity', -2)

    expect(
        screen.getByRole('adjustable', { name: 'Opacity' }),
    ).toHaveAccessibilityValue({ text: '10%' })
})

test('counts the enabled categories', async () => {
    await openSettings({ disabledCategoryIds: [1, 2, 3] })

    expect(
        screen.getByRole('button', { name: 'Sound filter, 518 of 521 on' }),
    ).toBeOnTheScreen()
})

describe('a shorter retention', () => {
    async function selectSevenDays() {
        await openSettings({
            detections: [
                detectionFactory.build({
                    startedAt: dayjs().subtract(10, 'day').toISOString(),
                }),
            ],
        })
        await pressButton('Keep log for, 30 days')
        await pressControl('radio', '7 days')
    }

    async function openLog() {
        await pressButton('Back')
        await pressTab('Log')
    }

    test('deletes nothing when the confirmation is cancelled', async () => {
        await selectSevenDays()
        expect(screen.getByText(/^1 older detection /)).toBeOnTheScreen()

        await pressButton('Cancel')
        await openLog()

        expect(screen.queryByText('No sounds detected yet')).toBeNull()
    })

    test('deletes the older detections once confirmed', async () => {
        await selectSevenDays()

        await pressButton('Delete')
        await openLog()

        expect(screen.getByText('No sounds detected yet')).toBeOnTheScreen()
    })
})

test('About shows the version and credits the model', async () => {
    await openSettings()

    await pressButton('About')

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen()
    expect(screen.getByText('YAMNet')).toBeOnTheScreen()
})
