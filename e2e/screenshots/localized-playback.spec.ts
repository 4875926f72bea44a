import { resources } from '@tonefall/i18n/resources'

import { test } from '../preview'
import { measureSimulatedRoom } from '../room-test-steps'

const LAYOUTS = [
    { language: 'de', themeMode: 'light', device: 'small' },
    { language: 'ja', themeMode: 'dark', device: 'phone' },
    { language: 'de', themeMode: 'dark', device: 'landscape' },
] as const

for (const { language, themeMode, device } of LAYOUTS) {
    const { ui } = resources[language]

    test(`${language}, ${themeMode}, ${device}`, async ({ preview }) => {
        const saveScreenshot = (name: string) =>
            preview.saveScreenshot(`${name}-${language}-${device}`)
        await preview.open({
            device,
            source: 'silence',
            storedData: {
                roomTests: [await measureSimulatedRoom(1, 0.8)],
                settings: { language, themeMode, preset: 'birding' },
            },
        })
        await preview.pressTab(ui.common.tabs.Art)
        await saveScreenshot('art')
        await preview.pressButton(ui.common.play)
        await saveScreenshot('art-volume-warning')
        await preview.pressButton(ui.common.cancel)

        await preview.pressTab(ui.common.tabs.Generator)
        await saveScreenshot('generator')
        await preview.pressButton(ui.generator.roomTest)
        await saveScreenshot('room-test')
    })
}
