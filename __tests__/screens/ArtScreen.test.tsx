import { act, screen } from '@testing-library/react-native'

import {
    advanceTime,
    changeAppState,
    closeApp,
    launchApp,
    pressButton,
    pressControl,
    pressTab,
    settleApp,
} from '../../test/app-harness'
import { artImageFactory } from '../../test/factories/art-image-factory'
import {
    buildPickedImage,
    getLandscapeBrightness,
} from '../../test/factories/picked-image-factory'
import { createFakeServices } from '../../test/fakes/fake-services'
import { advancePlayback } from '../../test/playback-harness'

const WARNING_TITLE = 'Check your volume'
const LIVE_TITLE = 'What the microphone hears'
const EMPTY_MESSAGE = 'Import a photo or drawing to hear it'

async function openArt(storedData = {}, services = createFakeServices()) {
    await launchApp(storedData, services)
    await pressTab('Art')
    return services
}

async function startPlayback() {
    await pressButton('Play')
    await pressButton('Play now')
}

async function playFor({ audioOutput }, durationSec) {
    await act(() => advancePlayback(audioOutput, durationSec))
}

function expectPreview(name) {
    expect(screen.getByRole('img', { name })).toBeOnTheScreen()
}

describe('options', () => {
    test('selecting a shape previews it', async () => {
        await openArt()

        await pressControl('radio', 'Heart')

        expectPreview(/^Preview of Heart/)
    })

    test('Full range offers a one-tap switch to Birding', async () => {
        await openArt({ settings: { preset: 'full' } })

        await pressButton('Use Birding')

        expectPreview(/1–12 kHz$/)
        expect(screen.queryByText('Use Birding')).toBeNull()
    })

    test('Outline disables Invert', async () => {
        await openArt()

        await pressButton('Outline')

        expect(screen.getByRole('button', { name: 'Invert' })).toBeDisabled()
    })
})

describe('importing', () => {
    test('an image with a light background is previewed inverted', async () => {
        const { imagePicker } = await openArt()
        imagePicker.image = buildPickedImage((x, y) =>
            Math.hypot(x - 60, y - 60) < 20 ? 0 : 255,
        )

        await pressButton('Import image')

        expectPreview(/^Preview of Hills: 7 s/)
        expect(screen.getByRole('button', { name: 'Invert' })).toBeSelected()
    })

    test('an image survives a relaunch', async () => {
        const services = await openArt()
        services.imagePicker.image = buildPickedImage(getLandscapeBrightness)
        await pressButton('Import image')

        await closeApp()
        await openArt({}, services)
        await pressControl('radio', 'Hills')

        expectPreview(/^Preview of Hills: 7 s/)
    })

    test('cancelling changes nothing', async () => {
        await openArt()

        await pressButton('Import image')

        expectPreview(/^Preview of Bird/)
        expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen()
        expect(screen.queryByText('Image not imported')).toBeNull()
    })

    test.each([
        [/larger than 20 MB/, { errorCode: 'fileTooLarge' }],
        [/more than 250 megapixels/, { errorCode: 'tooManyPixels' }],
        [/could not be read/, { errorCode: 'unreadableImage' }],
        [/single color/, { image: buildPickedImage(() => 0) }],
    ])('a refusal says %s and stores nothing', async (message, pickerState) => {
        const { imagePicker } = await openArt()
        Object.assign(imagePicker, pickerState)

        await pressButton('Import image')
        expect(screen.getByText(message)).toBeOnTheScreen()

        await pressButton('Cancel')
        expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen()
    })

    test('deleting the selected image asks first, then returns to a shape', async () => {
        await openArt({ artImages: [artImageFactory.build({ name: 'Owl' })] })
        await pressControl('radio', 'Owl')

        await pressButton('Delete Owl')
        await pressButton('Cancel')
        expectPreview(/^Preview of Owl/)

        await pressButton('Delete Owl')
        await pressButton('Delete')
        expectPreview(/^Preview of Bird/)
        expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen()
    })
})

describe('the volume warning', () => {
    test('cancelling plays nothing', async () => {
        const { audioOutput } = await openArt()

        await pressButton('Play')
        await pressButton('Cancel')

        expect(audioOutput.startCount).toBe(0)
    })

    test('stays on when the checkbox is ticked and the dialog is cancelled', async () => {
        await openArt()
        await pressButton('Play')
        await pressControl('checkbox', "Don't show for this session")
        await pressButton('Cancel')

        await pressButton('Play')

        expect(screen.getByRole('checkbox')).not.toBeChecked()
    })

    test('opens before every playback', async () => {
        await openArt()
        await startPlayback()
        await pressButton('Stop')

        await pressButton('Play')

        expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen()
    })

    test('stays suppressed until a relaunch', async () => {
        const services = await openArt()
        await pressButton('Play')
        await pressControl('checkbox', "Don't show for this session")
        await pressButton('Play now')
        await pressButton('Stop')

        await pressButton('Play')
        expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen()

        await closeApp()
        await openArt({}, services)
        await pressButton('Play')
        expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen()
    })
})

describe('playback', () => {
    test('shows its progress and the live spectrogram', async () => {
        const services = await openArt()

        await startPlayback()
        await playFor(services, 2.5)

        expect(
            screen.getByRole('progressbar', { name: 'Playback progress' }),
        ).toHaveAccessibilityValue({ now: 2 })
        expect(screen.getByText(LIVE_TITLE)).toBeOnTheScreen()
    })

    test('keeps the live spectrogram for a moment after its end', async () => {
        const services = await openArt()
        await startPlayback()

        await playFor(services, 6.5)
        expect(screen.getByText(LIVE_TITLE)).toBeOnTheScreen()

        await advanceTime(3000)
        expect(screen.queryByText(LIVE_TITLE)).toBeNull()
    })

    test('Stop closes the output', async () => {
        const services = await openArt()
        await startPlayback()

        await pressButton('Stop')
        await playFor(services, 0.2)

        expect(services.audioOutput.isOpen).toBe(false)
    })

    test('ends without a pause notice when the picker sends the app to the background', async () => {
        await openArt()
        await startPlayback()

        await pressButton('Import image')
        await changeAppState('background')
        await changeAppState('active')

        expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen()
        expect(screen.queryByText('Paused when you left the app.')).toBeNull()
    })

    test('runs the microphone only meanwhile when the Analyzer is paused', async () => {
        const { audioInput } = await launchApp()
        await pressButton('Pause listening')
        await pressTab('Art')

        await startPlayback()
        expect(audioInput.openCaptureCount).toBe(1)
        await pressButton('Stop')

        expect(audioInput.openCaptureCount).toBe(0)
    })

    test('works with the microphone denied', async () => {
        const services = createFakeServices()
        services.audioInput.startErrorCode = 'denied'
        await openArt({}, services)

        await startPlayback()

        expect(services.audioOutput.isOpen).toBe(true)
        expect(screen.queryByText(LIVE_TITLE)).toBeNull()
        expect(
            screen.getByRole('button', { name: 'Open settings' }),
        ).toBeOnTheScreen()
    })

    test('stays paused after a return from the background', async () => {
        await openArt()
        await startPlayback()

        await changeAppState('background')
        await changeAppState('active')

        expect(
            screen.getByText('Paused when you left the app.'),
        ).toBeOnTheScreen()
    })

    test('explains an output failure', async () => {
        const { audioOutput } = await openArt()
        audioOutput.startErrorCode = 'unavailable'

        await startPlayback()
        await settleApp()

        expect(screen.getByText(/could not be played/)).toBeOnTheScreen()
    })
})
