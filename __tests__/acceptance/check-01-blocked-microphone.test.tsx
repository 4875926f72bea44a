import { screen } from '@testing-library/react-native'

import { launchApp, pressButton } from '../../test/app-harness'
import { createFakeServices } from '../../test/fakes/fake-services'

test('acceptance check 1: a denied permission on a fresh install shows the blocked state with Open settings', async () => {
    const services = createFakeServices()
    services.microphonePermission.status = 'requestable'
    services.microphonePermission.promptResult = 'blocked'
    await launchApp({}, services)

    await pressButton('Continue')
    await pressButton('Open settings')

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen()
    expect(services.microphonePermission.openSettingsCount).toBe(1)
})
