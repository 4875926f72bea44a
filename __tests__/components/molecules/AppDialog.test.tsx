import { screen } from '@testing-library/react-native'

import { launchApp, pressButton } from '../../../test/app-harness'

async function openThemeDialog() {
    await launchApp()
    await pressButton('Settings')
    await pressButton(/^Theme/)
}

test('hides the screen behind it from screen readers', async () => {
    await openThemeDialog()

    expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull()
})

test('returns the screen to screen readers when it closes', async () => {
    await openThemeDialog()

    await pressButton('Cancel')

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
})
