import { DEFAULT_TONE } from '@tonefall/models/tone'

import { tonePresetFactory } from '../../test/factories/tone-preset-factory'
import { test } from '../preview'

const TONE = { ...DEFAULT_TONE, volume: 50 }

test('generator waveforms', async ({ preview }) => {
    await preview.open({
        source: 'silence',
        storedData: { settings: { tone: TONE } },
    })
    await preview.pressTab('Generator')
    await preview.saveScreenshot('generator-idle')

    await preview.pressButton('Play')
    await preview.saveScreenshot('generator-sine')
    for (const name of [
        'Square',
        'Sawtooth',
        'Triangle',
        'White noise',
        'Pink noise',
        'Sweep',
    ]) {
        await preview.getControl('radio', name).click()
        await preview.saveScreenshot(
            `generator-${name.toLowerCase().replace(' ', '-')}`,
        )
    }

    await preview.getControl('switch', 'Show on spectrogram').click()
    await preview.page.waitForTimeout(5000)
    await preview.saveScreenshot('generator-spectrogram')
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

    await preview.control('interruptPlayback', 'headphonesUnplugged')
    await preview.saveScreenshot('generator-paused')
    await preview.pressButton('Resume')
    await preview.control('interruptPlayback', 'error')
    await preview.saveScreenshot('generator-failed')

    await preview.pressButton(/^Frequency/)
    await preview.getControl('textbox', 'Frequency').fill('5')
    await preview.pressButton('Done')
    await preview.saveScreenshot('generator-out-of-range')
    await preview.pressButton('Cancel')

    await preview.pressButton('Saved tones')
    await preview.saveScreenshot('generator-presets-empty')
})

test('generator layouts', async ({ preview }) => {
    const tone = { ...TONE, waveform: 'sawtooth', freqHz: 12345.67 }
    const tonePresets = [
        tone,
        { ...TONE, waveform: 'pink' },
        { ...TONE, waveform: 'sweep' },
        TONE,
    ].map(preset => tonePresetFactory.build(preset))
    await preview.open({
        source: 'silence',
        storedData: { settings: { tone, themeMode: 'light' }, tonePresets },
    })
    await preview.pressTab('Generator')
    await preview.pressButton('Play')
    await preview.saveScreenshot('generator-light')

    await preview.setDevice('small')
    await preview.saveScreenshot('generator-small')
    await preview.getControl('switch', 'Show on spectrogram').click()
    await preview.saveScreenshot('generator-small-scrolled')
    for (const device of ['landscape', 'tablet']) {
        await preview.setDevice(device)
        await preview.saveScreenshot(`generator-${device}`)
    }

    await preview.setDevice('phone')
    await preview.pressButton('Saved tones')
    await preview.pressButton('Delete Sine · 440 Hz')
    await preview.saveScreenshot('generator-presets')
})
