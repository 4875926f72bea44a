import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

import { createStrum } from '../../test/signals/string-signals'
import { expect, test } from '../preview'

test('the tuner names a recorded string in Mono and a strum in Poly', async ({
    preview,
}) => {
    await preview.open({ source: 'silence' })
    await preview.pressTab('Tuner')

    await preview.playRecording('notes', 'guitar-acoustic-A2.wav')
    await expect(preview.getControl('img', /^A2, /)).toBeVisible()

    await preview.pressTab('Poly')
    await preview.playSamples(
        createStrum([0, -18, 0, 27, 0, -10], {
            seed: 1,
            sampleRateHz: SAMPLE_RATE_HZ,
        }),
    )
    await expect(
        preview.getControl('img', 'A2, 18 cents too low, tune up'),
    ).toBeVisible()
    await expect(preview.page.getByText('3 of 6 strings in tune')).toBeVisible()
})
