import { test } from '../preview'

for (const themeMode of ['dark', 'light'] as const) {
    test(`settings, ${themeMode}`, async ({ preview }) => {
        await preview.open({
            source: 'silence',
            storedData: {
                settings: {
                    themeMode,
                    displayMode: themeMode === 'dark' ? 'compact' : 'overlay',
                },
            },
        })
        await preview.pressButton('Settings')
        await preview.saveScreenshot(`settings-${themeMode}`)
        await preview.pressButton(/^Language/)
        await preview.saveScreenshot(`settings-language-${themeMode}`)
        await preview.getControl('radio', 'System').click()
        await preview.pressButton(/^Keep log for/)
        await preview.getControl('radio', '7 days').click()
        await preview.saveScreenshot(`settings-retention-${themeMode}`)
        await preview.pressButton('Delete')
        await preview.pressButton('What’s New')
        await preview.saveScreenshot(`whats-new-${themeMode}`)
        await preview.pressButton('Done')
        await preview.pressButton('About')
        await preview.saveScreenshot(`about-${themeMode}`)
        await preview.pressButton('Licenses')
        await preview.saveScreenshot(`licenses-${themeMode}`)
    })
}

test('recovery', async ({ preview, page }) => {
    await preview.open({ source: 'silence' })
    await preview.pressTab('Log')
    // Without it, the sound filter throws while it builds its search index.
    await page.evaluate(() =>
        Reflect.deleteProperty(String.prototype, 'normalize'),
    )
    await preview.pressButton('Sound filter')
    await preview.getControl('button', 'Restart').waitFor()
    await preview.saveScreenshot('recovery')
})
