import { act } from '@testing-library/react-native'

import { launchApp, pressButton, pressTab } from '../../test/app-harness'
import { createFakeServices } from '../../test/fakes/fake-services'
import { advancePlayback } from '../../test/playback-harness'
import { measureFrequencyHz } from '../../test/signals/tone-measurements'

it('acceptance check 1: the generator still plays with the permission denied', async () => {
    const services = createFakeServices()
    services.microphonePermission.status = 'blocked'
    await launchApp({ settings: { hasRequestedMicrophone: true } }, services)

    await pressTab('Generator')
    await pressButton('Play')
    await act(() => advancePlayback(services.audioOutput, 1))

    expect(
        measureFrequencyHz(services.audioOutput.getPlayedSamples()),
    ).toBeCloseTo(440, 1)
})
