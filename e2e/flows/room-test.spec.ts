import { installAudioClock } from '../audio-clock'
import { expect, test } from '../preview'
import {
    finishRoomTest,
    openRoomTest,
    simulateRoom,
    startRoomTest,
} from '../room-test-steps'

test('measures a simulated room and exports the result', async ({
    preview,
    page,
}) => {
    await installAudioClock(page)
    await preview.open({ source: 'silence' })
    await openRoomTest(preview)

    await startRoomTest(preview, simulateRoom(1, 0.8))
    await finishRoomTest(preview)
    await expect(page.getByLabel(/^Reverberation 0\.[78]\d s$/)).toBeVisible()

    const downloadPromise = page.waitForEvent('download')
    await preview.pressButton('Export as CSV')
    expect((await downloadPromise).suggestedFilename()).toMatch(
        /^tonefall-room-.*\.csv$/,
    )
})
