import { readFileSync } from 'node:fs'

import {
    createSine,
    createWhiteNoise,
    mixSignals,
} from '../../test/signals/basic-signals'
import { measureBrightFraction } from '../image-analysis'
import { expect, test } from '../preview'

const TONE_FREQUENCIES_HZ = [3000, 5000, 7000, 9000]

test('the shared screenshot shows the waterfall', async ({ preview, page }) => {
    await preview.open({
        source: 'silence',
        storedData: { settings: { preset: 'birding' } },
    })
    await preview.playSamples(
        mixSignals(
            createWhiteNoise(1, { durationSec: 1, rms: 0.001 }),
            ...TONE_FREQUENCIES_HZ.map(frequencyHz =>
                createSine(frequencyHz, { durationSec: 1 }),
            ),
        ),
    )
    await preview.callControl('skipAhead', 9)
    await preview.pressButton('Pause listening')

    const download = page.waitForEvent('download')
    await preview.pressButton('Screenshot')
    const pngBase64 = readFileSync(await (await download).path(), 'base64')

    expect(
        await page.evaluate(measureBrightFraction, pngBase64),
    ).toBeGreaterThan(0.005)
})
