import { screen } from '@testing-library/react-native'

import {
    changeAppState,
    closeApp,
    launchApp,
    pressButton,
    pressTab,
} from '../../test/app-harness'
import { createFakeServices } from '../../test/fakes/fake-services'

async function launchFreshInstall(promptResult) {
    const services = createFakeServices()
    Object.assign(services.microphonePermission, {
        status: 'requestable',
        promptResult,
    })
    return launchApp({}, services)
}

test('explains the microphone before it asks for the permission', async () => {
    const { microphonePermission } = await launchFreshInstall('granted')

    expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen()
    expect(microphonePermission.requestCount).toBe(0)
})

test('starts capture once the permission is granted', async () => {
    const { audioInput } = await launchFreshInstall('granted')

    await pressButton('Continue')

    expect(audioInput.openCaptureCount).toBe(1)
})

test('keeps the other tabs reachable after a denial', async () => {
    await launchFreshInstall('blocked')
    await pressButton('Continue')

    await pressTab('Generator')

    expect(screen.getByRole('heading', { name: 'Generator' })).toBeOnTheScreen()
})

test('does not ask again on a later launch', async () => {
    const services = await launchFreshInstall('blocked')
    await pressButton('Continue')

    await closeApp()
    await launchApp({}, services)

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen()
    expect(services.microphonePermission.requestCount).toBe(1)
})

test('starts capture on return when the permission was granted in system settings', async () => {
    const { audioInput, microphonePermission } =
        await launchFreshInstall('blocked')
    await pressButton('Continue')

    await changeAppState('background')
    microphonePermission.status = 'granted'
    await changeAppState('active')

    expect(audioInput.openCaptureCount).toBe(1)
    expect(microphonePermission.requestCount).toBe(1)
})

test('offers the system prompt again after a one-time permission expired', async () => {
    const services = createFakeServices()
    services.microphonePermission.status = 'requestable'
    await launchApp({ settings: { hasRequestedMicrophone: true } }, services)

    await pressButton('Allow microphone')

    expect(services.audioInput.openCaptureCount).toBe(1)
})
