import { act, screen } from '@testing-library/react-native'
import { lightColors } from '@tonefall/theme/colors'

import {
    feedAudio,
    launchApp,
    pressButton,
    pressTab,
    typeText,
} from '../../../test/app-harness'
import {
    concatenateSignals,
    createSine,
} from '../../../test/signals/basic-signals'

/** 74.0 dBA. */
const TONE = createSine(1000, { durationSec: 2.5, rms: 0.1 })

async function openMeter(settings = {}) {
    const services = await launchApp({ settings })
    await pressTab('Meter')
    return services
}

test('shows the minimum, maximum and Leq of the session', async () => {
    const services = await openMeter()

    await feedAudio(
        services,
        concatenateSignals(
            createSine(1000, { durationSec: 2, rms: 0.01 }),
            createSine(1000, { durationSec: 2.2, rms: 0.1 }),
        ),
    )

    expect(screen.getByLabelText('Min 54.0')).toBeOnTheScreen()
    expect(screen.getByLabelText('Max 74.0')).toBeOnTheScreen()
    // 10·log10((10^5.4 + 10^7.4) / 2)
    expect(screen.getByLabelText('Leq 71.0')).toBeOnTheScreen()
})

test('applies Z weighting to the live number and keeps the statistics in dBA', async () => {
    const services = await openMeter()
    await pressButton(/^Weighting/)
    await pressButton('dBZ')
    await pressButton('Done')

    await feedAudio(services, createSine(100, { durationSec: 2.5, rms: 0.1 }))

    expect(screen.getByLabelText('Sound level 74.0 dBZ')).toBeOnTheScreen()
    // The A weighting is −19.1 dB at 100 Hz.
    expect(screen.getByLabelText('Leq 54.9')).toBeOnTheScreen()
})

test('New session clears the statistics, also while paused', async () => {
    const services = await openMeter()
    await feedAudio(services, TONE)
    await pressButton('Pause listening')

    await pressButton('New session')

    expect(screen.getByLabelText('Leq —')).toBeOnTheScreen()
})

test('opens its dialogs in the light theme, although the meter stays dark', async () => {
    await openMeter({ themeMode: 'light' })

    await pressButton('Calibrate')

    expect(screen.getByTestId('modal-surface')).toHaveStyle({
        backgroundColor: lightColors.surface,
    })
})

describe('calibration', () => {
    async function applyReference(referenceText, settings = {}) {
        const services = await openMeter(settings)
        await feedAudio(services, TONE)
        await pressButton(/^Calibrat/)
        await typeText('Reference meter reads', referenceText)
        await pressButton('Apply')
        return services
    }

    test('derives the offset from a typed reference level', async () => {
        await applyReference('76,5')

        expect(
            screen.getByRole('button', { name: 'Calibration +2.5 dB' }),
        ).toBeOnTheScreen()
    })

    test('replaces an earlier offset instead of adding to it', async () => {
        await applyReference('71', { calibrationOffsetDb: 5 })

        expect(
            screen.getByRole('button', { name: 'Calibration −3.0 dB' }),
        ).toBeOnTheScreen()
    })

    test('names the reachable range for a reference beyond 20 dB', async () => {
        await applyReference('95')

        expect(
            screen.getByText('Enter a number from 54.0 to 94.0 dBA.'),
        ).toBeOnTheScreen()
    })

    test('can be removed', async () => {
        await openMeter({ calibrationOffsetDb: 5 })
        await pressButton('Calibration +5.0 dB')

        await pressButton('Remove calibration')

        expect(
            screen.getByRole('button', { name: 'Calibrate' }),
        ).toBeOnTheScreen()
    })

    test('belongs to the built-in microphone and returns with it', async () => {
        const { audioInput } = await openMeter({ calibrationOffsetDb: 5 })
        const builtInFormat = audioInput.format

        await act(async () => audioInput.changeFormat({ microphoneId: 'usb' }))
        expect(
            screen.getByRole('button', { name: 'Calibrate' }),
        ).toBeOnTheScreen()

        await act(async () => audioInput.changeFormat(builtInFormat))
        expect(
            screen.getByRole('button', { name: 'Calibration +5.0 dB' }),
        ).toBeOnTheScreen()
    })
})
