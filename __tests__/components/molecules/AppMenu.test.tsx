import { act, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'

import { launchApp, pressButton, pressTab } from '../../../test/app-harness'

afterEach(() => jest.restoreAllMocks())

test('the Android back button closes the menu and does nothing else', async () => {
    await launchApp()
    await pressTab('Log')
    jest.replaceProperty(Platform, 'OS', 'android')
    const addListener = jest.spyOn(BackHandler, 'addEventListener')
    await pressButton('More options')
    const [, handleBackPress] = addListener.mock.lastCall

    const isConsumed = await act(async () => handleBackPress())

    expect(isConsumed).toBe(true)
    expect(screen.queryByRole('button', { name: 'Clear all' })).toBeNull()
})
