import { screen } from '@testing-library/react-native'
import { Text } from 'react-native-svg'

import { changeWindow, runAccessibilityAction } from '../../../test/app-harness'
import { launchView } from '../../../test/plot-harness'

const DEFAULT_FONT_SIZE = 11

function getUnitFontSize() {
    return screen
        .UNSAFE_getAllByType(Text)
        .find(label => label.props.children === 'Hz').props.fontSize
}

beforeEach(() => launchView('waterfall', { preset: 'full' }))

it.each([
    [0.85, 1],
    [1.15, 1.15],
    [2, 1.3],
])(
    'at a font scale of %d, enlarges its labels by %d',
    async (fontScale, expectedScale) => {
        await changeWindow({ fontScale })

        expect(getUnitFontSize()).toBeCloseTo(expectedScale * DEFAULT_FONT_SIZE)
    },
)

it('enlarges labels such as 12.05k less, so that they are not clipped', async () => {
    await changeWindow({ fontScale: 2 })

    for (let step = 0; step < 8; step++) {
        await runAccessibilityAction('img', /^Waterfall/, 'zoomIn')
    }

    expect(getUnitFontSize()).toBeLessThan(1.2 * DEFAULT_FONT_SIZE)
})
