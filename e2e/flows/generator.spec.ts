import { installAudioClock, pauseAudioClock } from '../audio-clock'
import { expect, test } from '../preview'

test('plays a typed frequency, which the analyzer then measures', async ({
    preview,
    page,
}) => {
    await preview.open({ source: 'silence' })
    await preview.pressTab('Generator')

    await preview.pressButton(/^Frequency/)
    await preview.getControl('textbox', 'Frequency').fill('1,5k')
    await preview.pressButton('Done')
    await preview.pressButton('Play')
    await expect(
        preview.getControl('img', /^Oscilloscope showing Sine · 1,500 Hz/),
    ).toBeVisible()

    await preview.pressTab('Analyzer')
    await expect(page.getByLabel(/^Peak 1,(499|500|501) Hz/)).toBeVisible()
})

test('stops by itself at the end of a sweep', async ({ preview, page }) => {
    await installAudioClock(page)
    await preview.open({ source: 'silence' })
    await preview.pressTab('Generator')
    await preview.getControl('radio', 'Sweep').click()
    await preview.pressButton(/^Duration/)
    await preview.getControl('textbox', 'Duration').fill('1')
    await preview.pressButton('Done')
    await pauseAudioClock(page)
    await preview.pressButton('Play')
    await expect(preview.getControl('button', 'Stop')).toBeVisible()

    await page.clock.resume()

    await expect(preview.getControl('button', 'Play')).toBeVisible()
})
