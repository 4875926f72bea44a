import { resources } from '@tonefall/i18n/resources'
import { DEFAULT_SETTINGS } from '@tonefall/models/settings'

import { test } from '../preview'

const SIREN_RECORDING = '1-31482-A-42.wav'
const LAYOUTS = [
    { language: 'de', themeMode: 'dark', device: 'small' },
    { language: 'ja', themeMode: 'light', device: 'phone' },
    { language: 'de', themeMode: 'dark', device: 'landscape' },
    { language: 'ja', themeMode: 'light', device: 'tablet' },
] as const

for (const { language, themeMode, device } of LAYOUTS) {
    const { ui } = resources[language]

    test(`Analyzer and Tuner: ${language}, ${themeMode}, ${device}`, async ({
        preview,
    }) => {
        const saveScreenshot = (name: string) =>
            preview.saveScreenshot(`${name}-${language}-${device}`)
        await preview.open({
            device,
            source: 'silence',
            storedData: { settings: { language, themeMode, preset: 'speech' } },
        })
        await preview.playRecording('sounds', SIREN_RECORDING)
        await preview.callControl('skipAhead', 10)

        for (const view of DEFAULT_SETTINGS.viewOrder) {
            await preview.pressTab(ui.analyzer.views[view])
            await saveScreenshot(`analyzer-${view}`)
        }
        await preview.pressButton(ui.analyzer.meter.calibrate)
        await saveScreenshot('analyzer-calibration')
        await preview.pressButton(ui.common.cancel)

        await preview.playRecording('notes', 'violin-A4.wav')
        await preview.pressTab(ui.common.tabs.Tuner)
        await preview.callControl('skipAhead', 3)
        await saveScreenshot('tuner-mono')
        await preview.pressTab(ui.tuner.modes.poly)
        await saveScreenshot('tuner-poly')
    })
}
