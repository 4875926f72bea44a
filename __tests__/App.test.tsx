import { screen } from '@testing-library/react-native'

import {
    feedAudio,
    launchApp,
    pressButton,
    pressTab,
} from '../test/app-harness'
import { createSine } from '../test/signals/basic-signals'

describe('an unexpected error', () => {
    async function crashApp() {
        jest.spyOn(console, 'error').mockImplementation(() => {})
        const services = await launchApp()
        Object.defineProperty(services, 'haptics', {
            configurable: true,
            get() {
                throw new Error('Simulated render failure')
            },
        })
        await pressButton('Settings')
        return services
    }

    afterEach(() => jest.mocked(console.error).mockRestore())

    test('shows the recovery screen and releases the microphone', async () => {
        const { audioInput } = await crashApp()

        expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
        expect(audioInput.openCaptureCount).toBe(0)
    })

    test('is left by Restart, which returns to a running Analyzer', async () => {
        const { audioInput } = await crashApp()

        await pressButton('Restart')

        expect(
            screen.getByRole('heading', { name: 'Analyzer' }),
        ).toBeOnTheScreen()
        expect(audioInput.openCaptureCount).toBe(1)
    })
})

describe.each([
    ['NaN samples', (sample, index) => (index % 100 === 0 ? NaN : sample)],
    [
        'infinite samples',
        (sample, index) => (index % 100 === 0 ? Infinity : sample),
    ],
    ['clipping', sample => Math.sign(sample)],
    ['a DC offset', sample => sample + 0.5],
    ['digital silence', () => 0],
])('input with %s', (_description, distortSample) => {
    test('leaves every shown value finite in every view', async () => {
        const services = await launchApp()
        const signal = createSine(440, { durationSec: 0.7 }).map(distortSample)

        for (const view of [
            'Waterfall',
            'Spectrum',
            'Waveform',
            'Octaves',
            '3D',
            'Meter',
        ]) {
            await pressTab(view)
            await feedAudio(services, signal)

            expect(
                screen.getByRole('button', { name: 'Pause listening' }),
            ).toBeOnTheScreen()
            expect(screen.queryAllByText(/NaN|Infinity|∞/)).toEqual([])
            expect(screen.queryAllByLabelText(/NaN|Infinity|∞/)).toEqual([])
        }
    })
})

test('a full disk leaves the analyzer running', async () => {
    const services = await launchApp()
    services.storage.isFailing = true
    services.fileStore.capacityBytes = 0

    await feedAudio(services, createSine(1000, { durationSec: 10, rms: 0.1 }))

    expect(screen.getByLabelText(/^Level 74\.0 dBA/)).toBeOnTheScreen()
})

test('a clock change leaves the measurement unchanged', async () => {
    const services = await launchApp()
    const tone = createSine(1000, { durationSec: 2.1, rms: 0.1 })
    await pressTab('Meter')
    await feedAudio(services, tone)

    jest.setSystemTime(Date.now() - 3_600_000)
    await feedAudio(services, tone)

    expect(screen.getByLabelText('Leq 74.0')).toBeOnTheScreen()
})
