import { createBlackPngFile } from '../../test/image-files'
import { createDrawingFile, importImageFile } from '../art-files'
import { installAudioClock, pauseAudioClock } from '../audio-clock'
import { expect, type Preview, test } from '../preview'

/** Leaves the audio clock paused, `positionSec` into the picture. */
async function playUntil(preview: Preview, positionSec: number) {
    await preview.pressButton('Play')
    await pauseAudioClock(preview.page)
    await preview.pressButton('Play now')
    await preview.getControl('progressbar', 'Playback progress').waitFor()
    await preview.page.clock.runFor(1000 * positionSec)
}

test('art: shapes and playback', async ({ preview, page }) => {
    await installAudioClock(page)
    await preview.open({ source: 'silence' })
    await preview.pressTab('Art')
    await preview.saveScreenshot('art-full-range')
    await preview.pressButton('Use Birding')
    await preview.saveScreenshot('art')
    await preview.pressButton('Play')
    await preview.saveScreenshot('art-volume-warning')
    await preview.pressButton('Cancel')

    await playUntil(preview, 4.6)
    await preview.saveScreenshot('art-playing')
    await preview.callControl('interruptPlayback', 'headphonesUnplugged')
    await page.clock.resume()
    await preview.saveScreenshot('art-paused')

    await playUntil(preview, 0.1)
    await preview.callControl('interruptPlayback', 'error')
    await page.clock.resume()
    await preview.saveScreenshot('art-failed')
})

test('art: imports', async ({ preview }) => {
    await preview.open({
        source: 'silence',
        storedData: { settings: { preset: 'birding' } },
    })
    await preview.pressTab('Art')
    const fileChooser = preview.page.waitForEvent('filechooser')
    await preview.pressButton('Import image')
    await preview.saveScreenshot('art-importing')
    const buffer = await createDrawingFile(preview)
    await (
        await fileChooser
    ).setFiles({ name: 'Hello.png', mimeType: 'image/png', buffer })
    await preview.saveScreenshot('art-imported')
    await preview.pressButton('Outline')
    await preview.saveScreenshot('art-outline')

    const refusedFiles = {
        'too-large': Buffer.alloc(21e6),
        'too-many-pixels': Buffer.from(createBlackPngFile(20000, 15000)),
        unreadable: Buffer.from('not an image'),
        blank: Buffer.from(createBlackPngFile(1, 1)),
    }
    for (const [name, file] of Object.entries(refusedFiles)) {
        await importImageFile(preview, `${name}.png`, file)
        await expect(preview.page.getByText('Image not imported')).toBeVisible()
        await preview.saveScreenshot(`art-refused-${name}`)
        await preview.pressButton('Cancel')
    }
    await preview.pressButton('Delete Hello')
    await preview.saveScreenshot('art-delete')
})

test('art: light theme, denied microphone and sizes', async ({
    preview,
    page,
}) => {
    await installAudioClock(page)
    await preview.open({
        permission: 'blocked',
        storedData: {
            settings: {
                themeMode: 'light',
                preset: 'music',
                hasRequestedMicrophone: true,
            },
        },
    })
    await preview.pressTab('Art')
    await preview.getControl('radio', 'Cat').click()
    await playUntil(preview, 2.5)
    await preview.saveScreenshot('art-playing-denied')
    await page.clock.resume()
    await importImageFile(
        preview,
        'A greeting for the spectrogram.png',
        await createDrawingFile(preview),
    )
    await preview.saveScreenshot('art-light')
    for (const device of ['small', 'landscape', 'tablet'] as const) {
        await preview.setDevice(device)
        await preview.saveScreenshot(`art-${device}`)
    }
})
