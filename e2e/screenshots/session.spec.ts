import { sessionFactory } from '../../test/factories/session-factory'
import { buildStreetSession } from '../../test/session-scene'
import { test } from '../preview'

test('no sessions', async ({ preview }) => {
    await preview.open({ source: 'silence' })
    await preview.pressTab('Log')
    await preview.pressTab('Sessions')
    await preview.saveScreenshot('sessions-empty')
})

for (const themeMode of ['dark', 'light'] as const) {
    test(`session report, ${themeMode}`, async ({ preview, page }) => {
        const streetSession = buildStreetSession()
        const sessions = [
            ...streetSession.sessions,
            sessionFactory.build({
                name: 'Rehearsal room',
                durationSec: 5400,
                leqDbA: 88.4,
            }),
            sessionFactory.build(),
        ]
        await preview.open({
            storedData: { ...streetSession, sessions, settings: { themeMode } },
        })
        await preview.pressTab('Log')
        await preview.pressTab('Sessions')
        await preview.saveScreenshot(`sessions-${themeMode}`)
        await preview.pressButton(/^Yesterday/)
        await preview
            .getControl('slider', /^Sound level from/)
            .click({ position: { x: 242, y: 80 } })
        await preview.saveScreenshot(`session-${themeMode}`)
        await preview.pressButton('Name and note')
        await page.getByRole('textbox', { name: 'Name' }).fill('Bedroom window')
        await page
            .getByRole('textbox', { name: 'Note' })
            .fill('Window open, phone on the sill.')
        await preview.saveScreenshot(`session-edit-${themeMode}`)
        await preview.pressButton('Save')
        await preview.pressTab('Loudest events')
        await preview.saveScreenshot(`session-events-${themeMode}`)
    })
}
