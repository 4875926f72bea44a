import { test } from '../preview'

const TRAIN_CLIP = '1-119125-A-45.wav'

test('first run and blocked microphone', async ({ preview }) => {
    await preview.open({ permission: 'requestable', promptResult: 'blocked' })
    await preview.saveScreenshot('welcome')
    await preview.pressButton('Continue')
    await preview.getControl('button', 'Open settings').waitFor()
    await preview.saveScreenshot('analyzer-denied')
})

test('analyzer menus and states', async ({ preview, page }) => {
    await preview.open({ storedData: { settings: { preset: 'birding' } } })
    await preview.callControl('skipAhead', 20)
    await preview.saveScreenshot('analyzer-running')
    for (const [name, label] of [
        ['preset', /^Frequency range/],
        ['colormap', /^Colors/],
        ['denoise', /^Denoise/],
    ]) {
        await preview.pressButton(label)
        await preview.saveScreenshot(`analyzer-menu-${name}`)
        await page.mouse.click(200, 80)
    }
    await preview.callControl('interruptCapture', 'call')
    await preview.saveScreenshot('analyzer-interrupted')
    await preview.pressButton('Pause listening')
    await preview.saveScreenshot('analyzer-paused')
})

test('octave bands and meter', async ({ preview, page }) => {
    await preview.open({ storedData: { settings: { displayMode: 'overlay' } } })
    await preview.callControl('skipAhead', 48)
    await preview.playRecording('sounds', TRAIN_CLIP)
    await preview.pressTab('Octaves')
    await preview.callControl('skipAhead', 6)
    await preview.saveScreenshot('analyzer-octaves')
    await preview.getControl('switch', '⅓ octave').click()
    await preview.callControl('skipAhead', 4)
    await preview.saveScreenshot('analyzer-third-octaves')
    await preview.pressTab('Meter')
    await preview.saveScreenshot('analyzer-meter')
    for (const device of ['small', 'landscape', 'tablet', 'phone'] as const) {
        await preview.setDevice(device)
        await preview.saveScreenshot(`analyzer-meter-${device}`)
    }
    await preview.pressButton(/^Weighting/)
    await preview.saveScreenshot('analyzer-weighting')
    await preview.pressButton('Done')
    await preview.pressButton('Calibrate')
    await page.getByLabel('Reference meter reads').fill('12')
    await preview.pressButton('Apply')
    await preview.saveScreenshot('analyzer-calibration')
})
