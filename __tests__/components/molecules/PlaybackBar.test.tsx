import { act, screen } from '@testing-library/react-native'

import { launchApp, pressButton, pressTab } from '../../../test/app-harness'
import { advancePlayback } from '../../../test/playback-harness'

async function startTone() {
    const services = await launchApp()
    await pressTab('Generator')
    await pressButton('Play')
    return services
}

async function startPicture() {
    await pressTab('Art')
    await pressButton('Play')
    await pressButton('Play now')
}

function queryStopButton() {
    return screen.queryByRole('button', { name: /^Stop, / })
}

it('is absent on the screen that started the sound', async () => {
    await startTone()

    expect(queryStopButton()).toBeNull()
})

it('names a tone on another tab', async () => {
    await startTone()

    await pressTab('Analyzer')

    expect(screen.getByText('Sine · 440 Hz')).toBeOnTheScreen()
})

it('stops a tone from Settings', async () => {
    const { audioOutput } = await startTone()
    await pressButton('Settings')

    await pressButton('Stop, Generator')
    await act(() => advancePlayback(audioOutput, 0.2))

    expect(audioOutput.isOpen).toBe(false)
    expect(queryStopButton()).toBeNull()
})

it('follows a picture that replaces the tone', async () => {
    await startTone()
    await startPicture()

    await pressTab('Generator')

    expect(queryStopButton()).toHaveAccessibleName('Stop, Art')
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen()
})

it('disappears when a call pauses the sound', async () => {
    const { audioOutput } = await startTone()
    await pressTab('Log')

    act(() => audioOutput.interrupt('call'))

    expect(queryStopButton()).toBeNull()
})
