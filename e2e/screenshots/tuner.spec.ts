import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { getNoteFrequencyHz } from '@tonefall/utils/notes'

import { createSine } from '../../test/signals/basic-signals'
import { createStrum } from '../../test/signals/string-signals'
import { type Preview, test } from '../preview'

const OTHER_DEVICES = ['small', 'landscape', 'tablet'] as const

/** A string that is tuned up to A2 from 40 cents below, and then rings. */
function createTuningGlide() {
    let phase = 0
    return new Float32Array(20 * SAMPLE_RATE_HZ).map((_, index) => {
        const timeSec = index / SAMPLE_RATE_HZ
        const offsetCents =
            1 - 41 * Math.exp(-0.7 * timeSec) * Math.cos(0.8 * timeSec)
        phase +=
            (2 * Math.PI * getNoteFrequencyHz(45 + offsetCents / 100)) /
            SAMPLE_RATE_HZ
        return 0.1 * Math.sin(phase)
    })
}

async function playStrum(
    preview: Preview,
    offsetsCents: (number | null)[],
    expectedText: string,
) {
    await preview.playSamples(
        createStrum(offsetsCents, { seed: 1, sampleRateHz: SAMPLE_RATE_HZ }),
        { isLooping: false },
    )
    await preview.page.getByText(expectedText).waitFor()
    await preview.page.waitForTimeout(1500)
}

test('tuner Mono', async ({ preview }) => {
    await preview.open({ source: 'silence' })
    await preview.pressTab('Tuner')
    await preview.saveScreenshot('tuner-mono-listening')

    await preview.playSamples(createTuningGlide())
    await preview.page.waitForTimeout(7000)
    await preview.saveScreenshot('tuner-mono-in-tune')

    await preview.playSamples(createSine(273, { durationSec: 1 }))
    await preview.pressButton('Play C♯4')
    await preview.saveScreenshot('tuner-mono-reference-tone')
    await preview.pressButton('Stop C♯4')
    for (const device of OTHER_DEVICES) {
        await preview.setDevice(device)
        await preview.saveScreenshot(`tuner-mono-${device}`)
    }

    await preview.setDevice('phone')
    await preview.pressButton(/^Reference pitch/)
    await preview.getControl('textbox', 'Frequency of A4').fill('500')
    await preview.pressButton('Save')
    await preview.saveScreenshot('tuner-reference-pitch')
    await preview.pressButton('Cancel')

    await preview.callControl('interruptCapture', 'call')
    await preview.saveScreenshot('tuner-interrupted')
})

test('tuner Poly', async ({ preview }) => {
    await preview.open({ source: 'silence' })
    await preview.pressTab('Tuner')
    await preview.pressTab('Poly')
    await preview.saveScreenshot('tuner-poly-listening')

    await playStrum(preview, [-1, -18, 2, 27, 0, -7], '3 of 6 strings in tune')
    await preview.saveScreenshot('tuner-poly')
    await playStrum(preview, [0, 1, -1, 0, 1, -1], 'All strings in tune')
    await preview.saveScreenshot('tuner-poly-in-tune')
    await playStrum(
        preview,
        [-62, 12, null, 1, -35, 20],
        '1 of 6 strings in tune',
    )
    await preview.saveScreenshot('tuner-poly-not-heard')
    for (const device of OTHER_DEVICES) {
        await preview.setDevice(device)
        await preview.saveScreenshot(`tuner-poly-${device}`)
    }
})

test('tuner in the light theme', async ({ preview }) => {
    await preview.open({
        source: 'silence',
        storedData: { settings: { themeMode: 'light' } },
    })
    await preview.pressTab('Tuner')
    await preview.pressTab('Poly')
    await playStrum(preview, [-1, -18, 2, 27, 0, -7], '3 of 6 strings in tune')
    await preview.saveScreenshot('tuner-poly-light')

    await preview.pressTab('Mono')
    await preview.playRecording('notes', 'violin-A4.wav')
    await preview.page.waitForTimeout(5000)
    await preview.saveScreenshot('tuner-mono-light')
})

test('tuner without the microphone', async ({ preview }) => {
    await preview.open({
        permission: 'blocked',
        storedData: { settings: { hasRequestedMicrophone: true } },
    })
    await preview.pressTab('Tuner')
    await preview.saveScreenshot('tuner-denied')
})

test('tuner with a microphone that fails', async ({ preview }) => {
    await preview.page.addInitScript(() => {
        navigator.mediaDevices.getUserMedia = () =>
            Promise.reject(new DOMException('No device', 'NotFoundError'))
    })
    await preview.open({ source: 'microphone' })
    await preview.pressTab('Tuner')
    await preview.saveScreenshot('tuner-failed')
})
