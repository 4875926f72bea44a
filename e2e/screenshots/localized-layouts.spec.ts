import { resources } from '@tonefall/i18n/resources'

import { buildStreetSession } from '../../test/session-scene'
import { SAMPLE_DETECTIONS } from '../detection-log'
import { test } from '../preview'

const LAYOUTS = [
    { language: 'de', themeMode: 'dark', device: 'small' },
    { language: 'ja', themeMode: 'light', device: 'phone' },
    { language: 'de', themeMode: 'light', device: 'landscape' },
    { language: 'ja', themeMode: 'dark', device: 'tablet' },
] as const

for (const { language, themeMode, device } of LAYOUTS) {
    const { ui, categories } = resources[language]

    test(`${language}, ${themeMode}, ${device}`, async ({ preview }) => {
        const saveScreenshot = (name: string) =>
            preview.saveScreenshot(`${name}-${language}-${device}`)
        const goBack = () => preview.pressButton(ui.common.back)
        const streetSession = buildStreetSession()
        await preview.open({
            device,
            source: 'silence',
            permission: 'requestable',
            storedData: {
                ...streetSession,
                detections: [...streetSession.detections, ...SAMPLE_DETECTIONS],
                settings: { language, themeMode },
            },
        })
        await saveScreenshot('welcome')
        await preview.pressButton(ui.permission.continue)

        await preview.pressTab(ui.common.tabs.Log)
        await saveScreenshot('log')
        await preview
            .getControl('button', new RegExp(`^${categories[69]}`))
            .first()
            .click()
        await saveScreenshot('log-details')
        await preview.getControl('button', ui.common.close).last().click()

        await preview.pressButton(ui.filter.title)
        await preview.pressButton(new RegExp(`^${ui.filter.groups.animals},`))
        await saveScreenshot('sound-filter')
        await goBack()

        await preview.pressTab(ui.log.tabs.sessions)
        await saveScreenshot('sessions')
        await preview.pressButton(new RegExp(`^${ui.common.yesterday},.*Leq`))
        await saveScreenshot('session')
        await preview.pressButton(ui.session.exportCsv)
        await saveScreenshot('export')
        await goBack()
        await goBack()

        await preview.pressButton(ui.settings.title)
        await saveScreenshot('settings')
        await preview.pressButton(ui.whatsNew.title)
        await saveScreenshot('whats-new')
        await preview.pressButton(ui.common.done)
        await preview.pressButton(ui.about.title)
        await saveScreenshot('about')
    })
}
