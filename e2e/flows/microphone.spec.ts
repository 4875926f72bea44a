import { getLaunchOptions } from '../chromium'
import { measureBrightFraction } from '../image-analysis'
import { expect, getRecordingPath, test } from '../preview'

const DOG_CLIP = '1-110389-A-0.wav'

test.use({
    launchOptions: getLaunchOptions([
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${getRecordingPath('sounds', DOG_CLIP)}`,
    ]),
})

test('a dog at the microphone is drawn on the waterfall and named by the model', async ({
    preview,
    page,
}) => {
    await preview.open({
        source: 'microphone',
        storedData: { settings: { preset: 'speech' } },
    })

    await expect(page.getByLabel(/^Dog \d+%$/)).toBeVisible({ timeout: 60_000 })
    await preview.pressButton('Pause listening')

    const plotInterior = await page.screenshot({
        clip: { x: 60, y: 280, width: 260, height: 300 },
    })
    expect(
        await page.evaluate(
            measureBrightFraction,
            plotInterior.toString('base64'),
        ),
    ).toBeGreaterThan(0.002)
})
