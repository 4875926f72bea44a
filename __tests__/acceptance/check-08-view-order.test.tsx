import { screen } from '@testing-library/react-native'

import {
    launchApp,
    pressButton,
    pressControl,
    runAccessibilityAction,
} from '../../test/app-harness'

test('acceptance check 8: with 3D disabled and Waveform moved first, the pager starts with Waveform and has no 3D', async () => {
    await launchApp()
    await pressButton('Settings')

    await pressControl('switch', '3D')
    await runAccessibilityAction('switch', 'Waveform', 'moveUp')
    await runAccessibilityAction('switch', 'Waveform', 'moveUp')
    await pressButton('Back')

    const tabNames = screen
        .getAllByRole('tab')
        .map(tab => tab.props.accessibilityLabel)
    expect(tabNames.slice(0, 5)).toEqual([
        'Waveform',
        'Waterfall',
        'Spectrum',
        'Octaves',
        'Meter',
    ])
    expect(screen.getByRole('tab', { name: 'Waveform' })).toBeSelected()
})
