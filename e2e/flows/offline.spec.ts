import { expect, test } from '../preview'

const ANALYZER_VIEWS = ['Spectrum', 'Waveform', 'Octaves', '3D', 'Meter']

test('acceptance check 11: every screen works, with recognition, without a request to another origin or a logged error', async ({
    preview,
    page,
    baseURL,
}) => {
    test.slow()
    const foreignUrls: string[] = []
    const loggedErrors: string[] = []
    await page.context().route(
        url => url.origin !== baseURL,
        route => {
            foreignUrls.push(route.request().url())
            return route.abort()
        },
    )
    page.on(
        'console',
        message =>
            message.type() === 'error' && loggedErrors.push(message.text()),
    )

    async function visitScreen(buttonName: string | RegExp, heading: string) {
        await preview.pressButton(buttonName)
        await expect(preview.getControl('heading', heading)).toBeVisible()
    }

    await preview.open({ permission: 'requestable', source: 'silence' })
    await preview.pressButton('Continue')
    await preview.playRecording('sounds', '1-110389-A-0.wav')
    await expect(page.getByLabel(/^Dog \d+%$/)).toBeVisible()
    for (const tabName of [
        ...ANALYZER_VIEWS,
        'Tuner',
        'Poly',
        'Art',
        'Generator',
    ]) {
        await preview.pressTab(tabName)
        await expect(preview.getControl('tab', tabName)).toHaveAttribute(
            'aria-selected',
            'true',
        )
    }
    await visitScreen('Room test', 'Room test')
    await preview.pressButton('Back')

    await preview.pressTab('Log')
    await expect(preview.getControl('button', /^Dog, /).first()).toBeVisible()
    await preview.pressTab('Sessions')
    await visitScreen(/, Leq /, 'Session')
    await visitScreen('Export CSV', 'Export')
    await preview.pressButton('Back')
    await preview.pressButton('Back')

    await preview.pressTab('Analyzer')
    await visitScreen('Settings', 'Settings')
    await visitScreen(/^Sound filter/, 'Sound filter')
    await preview.pressButton('Back')
    await visitScreen('What’s New', 'What’s New')
    await preview.pressButton('Done')
    await visitScreen('About', 'About')
    await visitScreen('Licenses', 'Licenses')

    expect(foreignUrls).toEqual([])
    expect(loggedErrors).toEqual([])
})
