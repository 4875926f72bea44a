import { createDrawingFile, importImageFile } from '../art-files'
import { installAudioClock, pauseAudioClock } from '../audio-clock'
import { expect, test } from '../preview'

test('an imported drawing plays after the warning and survives a relaunch', async ({
    preview,
    page,
}) => {
    await installAudioClock(page)
    await preview.open({ source: 'silence' })
    await preview.pressTab('Art')

    await importImageFile(
        preview,
        'Hello.png',
        await createDrawingFile(preview),
    )
    await expect(
        preview.getControl('img', /^Preview of Hello: 8 s/),
    ).toBeVisible()

    await preview.pressButton('Play')
    await pauseAudioClock(page)
    await preview.pressButton('Play now')
    await expect(page.getByText('What the microphone hears')).toBeVisible()
    await page.clock.runFor(1500)
    await expect(
        preview.getControl('progressbar', 'Playback progress'),
    ).toHaveAttribute('aria-valuenow', '1')

    await page.clock.resume()
    await page.reload()
    await preview.pressTab('Art')
    await expect(preview.getControl('radio', 'Hello')).toBeVisible()
})
