import { act, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import {
    launchApp,
    pressButton,
    pressTab,
    settleApp,
} from '../../test/app-harness'

test.each([
    ['a fresh install', ''],
    ['the same version', '1.0.0'],
    ['a downgrade', '1.1.0'],
])(
    'What’s New stays closed after %s',
    async (_description, lastSeenVersion) => {
        await launchApp({ settings: { lastSeenVersion } })

        expect(screen.queryByRole('heading', { name: 'What’s New' })).toBeNull()
    },
)

test('What’s New opens from Settings', async () => {
    await launchApp()
    await pressButton('Settings')

    await pressButton('What’s New')

    expect(
        screen.getByRole('heading', { name: 'What’s New' }),
    ).toBeOnTheScreen()
})

test('the widget link returns to the Analyzer from a stacked screen', async () => {
    jest.mocked(Linking.addEventListener).mockClear()
    await launchApp()
    await pressTab('Generator')
    await pressButton('Settings')
    const listeners = jest
        .mocked(Linking.addEventListener)
        .mock.calls.map(([, listener]) => listener)

    await act(async () =>
        listeners.forEach(listener => listener({ url: 'tonefall://analyzer' })),
    )
    await settleApp()

    expect(screen.getByRole('heading', { name: 'Analyzer' })).toBeOnTheScreen()
})
