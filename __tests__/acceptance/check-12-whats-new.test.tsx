import { screen } from '@testing-library/react-native'

import { closeApp, launchApp } from '../../test/app-harness'
import { createFakeServices } from '../../test/fakes/fake-services'

test('acceptance check 12: What’s New shows once after an update, and not after a relaunch', async () => {
    const services = { ...createFakeServices(), appVersion: '1.10.0' }

    await launchApp({ settings: { lastSeenVersion: '1.9.0' } }, services)
    expect(
        screen.getByRole('heading', { name: 'What’s New' }),
    ).toBeOnTheScreen()

    await closeApp()
    await launchApp({}, services)
    expect(screen.queryByRole('heading', { name: 'What’s New' })).toBeNull()
})
