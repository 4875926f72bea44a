import { DEVICES, test } from '../preview'

for (const device of Object.keys(DEVICES)) {
    test(`message during playback, ${device}`, async ({ preview }) => {
        await preview.open({
            device,
            storedData: { settings: { enabledViews: ['meter'] } },
        })
        await preview.callControl('skipAhead', 5)
        await preview.pressTab('Generator')
        await preview.pressButton('Play')
        await preview.pressTab('Analyzer')
        await preview.pressButton('New session')
        await preview.saveScreenshot(`message-${device}`)
    })
}
