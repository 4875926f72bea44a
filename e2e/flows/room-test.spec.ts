import { expect, test } from '../preview'
import { openRoomTest, startRoomTest } from '../room-test-steps'

test('measures its own sweep through the loopback and exports the result', async ({
    preview,
    page,
}) => {
    await preview.open({ source: 'silence' })
    await openRoomTest(preview)

    await startRoomTest(preview)
    await expect(preview.getControl('img', /^Frequency response/)).toBeVisible({
        timeout: 90_000,
    })

    const downloadPromise = page.waitForEvent('download')
    await preview.pressButton('Export as CSV')
    expect((await downloadPromise).suggestedFilename()).toMatch(
        /^tonefall-room-.*\.csv$/,
    )
})
