import { DEFAULT_TONE } from '@tonefall/models/tone'

import { tonePresetFactory } from '../../test/factories/tone-preset-factory'
import { installAudioClock, pauseAudioClock } from '../audio-clock'
import { test } from '../preview'

const TONE = { ...DEFAULT_TONE, volume: 50 }
/** A change has become audible, and its predecessor has faded from the oscilloscope. */
const SETTLING_DURATION_MS = 500

test('generator waveforms', async ({ preview, page }) => {
    await installAudioClock(page)
    await preview.open({
        source: 'silence',
        storedData: { settings: { tone: TONE } },
    })
    await preview.pressTab('Generator')
    await pauseAudioClock(page)
    await page.clock.runFor(SETTLING_DURATION_MS)
    await preview.saveScreenshot('generator-idle')

    await preview.pressButton('Play')
    for (const name of [
        'Sine',
        'Square',
        'Sawtooth',
        'Triangle',
        'White noise',
        'Pink noise',
        'Sweep',
    ]) {
        await preview.getControl('radio', name).click()
        await page.clock.runFor(SETTLING_DURATION_MS)
        await preview.saveScreenshot(
            `generator-${name.toLowerCase().replace(' ', '-')}`,
        )
    }

    await preview.pressTab('Analyzer')
    await page.clock.runFor(SETTLING_DURATION_MS)
    await preview.saveScreenshot('generator-playback-bar')
})

test('generator spectrogram', async ({ preview, page }) => {
    const tone = { ...TONE, waveform: 'sweep', sweepStartHz: 100, sweepSec: 8 }
    await installAudioClock(page)
    await preview.open({
        source: 'silence',
        storedData: { settings: { tone, isToneSpectrogramShown: true } },
    })
    await preview.pressTab('Generator')
    await pauseAudioClock(page)
    await preview.pressButton('Play')
    await page.clock.runFor(6500)
    await preview.saveScreenshot('generator-spectrogram')

    for (const device of ['landscape', 'tablet']) {
        await preview.setDevice(device)
        await page.clock.runFor(SETTLING_DURATION_MS)
        await preview.saveScreenshot(`generator-spectrogram-${device}`)
    }
})

test('generator dialogs and notices', async ({ preview }) => {
    await preview.open({
        permission: 'blocked',
        storedData: {
            settings: {
                hasRequestedMicrophone: true,
                isToneSpectrogramShown: true,
            },
        },
    })
    await preview.pressTab('Generator')
    await preview.pressButton('Play')
    await preview.saveScreenshot('generator-denied')
    await preview.getControl('switch', 'Show on spectrogram').click()

    await preview.callControl('interruptPlayback', 'headphonesUnplugged')
    await preview.saveScreenshot('generator-paused')
    await preview.pressButton('Resume')
    await preview.callControl('interruptPlayback', 'error')
    await preview.saveScreenshot('generator-failed')

    await preview.pressButton(/^Frequency/)
    await preview.getControl('textbox', 'Frequency').fill('5')
    await preview.pressButton('Done')
    await preview.saveScreenshot('generator-out-of-range')
    await preview.pressButton('Cancel')

    await preview.pressButton('Saved tones')
    await preview.saveScreenshot('generator-presets-empty')
})

test('generator layouts', async ({ preview, page }) => {
    const tone = { ...TONE, waveform: 'sawtooth', freqHz: 12345.67 }
    const tonePresets = [
        tone,
        { ...TONE, waveform: 'pink' },
        { ...TONE, waveform: 'sweep' },
        TONE,
    ].map(preset => tonePresetFactory.build(preset))
    await installAudioClock(page)
    await preview.open({
        source: 'silence',
        storedData: { settings: { tone, themeMode: 'light' }, tonePresets },
    })
    await preview.pressTab('Generator')
    await pauseAudioClock(page)
    await preview.pressButton('Play')
    for (const device of ['small', 'landscape', 'tablet', 'phone']) {
        await preview.setDevice(device)
        await page.clock.runFor(SETTLING_DURATION_MS)
        await preview.saveScreenshot(`generator-light-${device}`)
    }

    await preview.pressButton('Stop')
    await page.clock.resume()
    await preview.pressButton('Saved tones')
    await preview.pressButton('Delete Sine · 440 Hz')
    await preview.saveScreenshot('generator-presets')
})
