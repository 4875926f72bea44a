import { fireEvent, screen } from '@testing-library/react-native'

import {
    closeApp,
    launchApp,
    pressButton,
    pressControl,
    pressTab,
    settleApp,
} from '../../test/app-harness'
import { getCategoryId } from '../../test/category-ids'

async function openFilter(...launchArguments) {
    const services = await launchApp(...launchArguments)
    await pressTab('Log')
    await pressButton('Sound filter')
    return services
}

async function searchSounds(query) {
    fireEvent.changeText(screen.getByRole('searchbox'), query)
    await settleApp()
}

const getSwitch = name => screen.getByRole('switch', { name })

describe('the sound filter', () => {
    it('starts with every category on', async () => {
        await openFilter()

        expect(screen.getByText('521 of 521 on')).toBeOnTheScreen()
    })

    it('switches a category with those beneath it', async () => {
        await openFilter()
        await pressButton(/^Animals,/)

        await pressControl('switch', 'Dog')

        expect(getSwitch('Bark')).not.toBeChecked()
        expect(screen.getByText('58 of 65 on')).toBeOnTheScreen()
    })

    it('switches a child alone', async () => {
        await openFilter()
        await pressButton(/^Animals,/)
        await pressControl('switch', 'Dog')

        await pressControl('switch', 'Bark')

        expect(getSwitch('Bark')).toBeChecked()
        expect(getSwitch('Dog')).not.toBeChecked()
    })

    it('disables a whole group', async () => {
        await openFilter()
        await pressButton(/^Animals,/)

        await pressButton('Disable all: Animals')

        expect(screen.getByText('0 of 65 on')).toBeOnTheScreen()
        expect(screen.getByText('456 of 521 on')).toBeOnTheScreen()
    })

    it('restores the earlier choices when a bulk change is undone', async () => {
        await openFilter({ disabledCategoryIds: [getCategoryId('Dog')] })
        await pressButton('Enable all: All sounds')

        await pressButton('Undo')

        expect(screen.getByText('520 of 521 on')).toBeOnTheScreen()
    })

    it('keeps its choices after a relaunch', async () => {
        const services = await openFilter()
        await pressButton('Disable all: All sounds')

        await closeApp()
        await openFilter({}, services)

        expect(screen.getByText('0 of 521 on')).toBeOnTheScreen()
    })

    it("finds a category by the model's English name", async () => {
        await openFilter()

        await searchSounds('BOVINAE')

        expect(screen.getAllByRole('switch')).toEqual([getSwitch('Cow')])
    })

    it('explains a search without matches', async () => {
        await openFilter()

        await searchSounds('nightingale')

        expect(screen.getByText('No matching sounds')).toBeOnTheScreen()
    })
})
