import { screen } from '@testing-library/react-native'

import {
    advanceTime,
    feedAudio,
    pressButton,
    pressTab,
    settleApp,
} from '../../../test/app-harness'
import { launchView } from '../../../test/plot-harness'
import { createSine } from '../../../test/signals/basic-signals'

const MESSAGE = 'The previous session is in the Log.'

beforeEach(async () => {
    const services = await launchView('meter')
    await feedAudio(services, createSine(1000, { durationSec: 1.2 }))
    await pressButton('New session')
})

it('shows a message on one screen', () => {
    expect(
        screen.getAllByText(MESSAGE, { includeHiddenElements: true }),
    ).toHaveLength(1)
})

it('hides a message after 6 s', async () => {
    await advanceTime(6000)
    await settleApp()

    expect(screen.queryByText(MESSAGE)).toBeNull()
})

it('does not carry a message to the next screen', async () => {
    await pressTab('Generator')

    expect(screen.queryByText(MESSAGE)).toBeNull()
})
