import { screen } from '@testing-library/react-native'

import { feedAudio, pressButton } from '../../../test/app-harness'
import { launchView } from '../../../test/plot-harness'
import { createSine } from '../../../test/signals/basic-signals'

const getPlot = () => screen.getByRole('img', { name: /^Waveform/ })

it.each([
    [0.01, 0, '±20 mPa'],
    [1, 0, '±2 Pa'],
    [0.01, 20, '±200 mPa'],
])(
    'scales a tone of %f Pa with a calibration of %i dB to %s',
    async (rms, calibrationOffsetDb, expectedLimit) => {
        const services = await launchView('waveform', { calibrationOffsetDb })

        await feedAudio(services, createSine(440, { durationSec: 0.5, rms }))

        expect(getPlot()).toHaveAccessibleName(
            `Waveform of 20 ms, within ${expectedLimit}`,
        )
    },
)

it('redraws the last sound at another time span while paused', async () => {
    const services = await launchView('waveform')
    await feedAudio(services, createSine(440, { durationSec: 0.5, rms: 1 }))
    await pressButton('Pause listening')

    await pressButton(/Change the time span/)

    expect(getPlot()).toHaveAccessibleName('Waveform of 50 ms, within ±2 Pa')
})
