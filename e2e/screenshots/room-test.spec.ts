import { createSine } from '../../test/signals/basic-signals'
import { installAudioClock } from '../audio-clock'
import { test } from '../preview'
import {
    finishRoomTest,
    measureSimulatedRoom,
    openRoomTest,
    simulateRoom,
    startRoomTest,
} from '../room-test-steps'

/** Ends within the silence before the sweep. */
const DIALOG_FADE_MS = 300

test('room test run', async ({ preview, page }) => {
    await installAudioClock(page)
    await preview.open({ source: 'silence' })
    await openRoomTest(preview)
    await preview.saveScreenshot('room-test-instructions')

    await preview.pressButton('Start test')
    await preview.saveScreenshot('room-test-warning')
    await preview.pressButton('Cancel')

    await startRoomTest(preview, simulateRoom(1, 0.8))
    await preview.callControl('skipAhead', 4)
    await page.clock.runFor(DIALOG_FADE_MS)
    await preview.saveScreenshot('room-test-measuring')
    await finishRoomTest(preview)
    await preview.getControl('button', 'Measure again').waitFor()
    await preview.saveScreenshot('room-test-first-result')

    await startRoomTest(
        preview,
        createSine(1000, { durationSec: 1, rms: 0.71 }),
    )
    await finishRoomTest(preview)
    await preview.getControl('button', 'Try again').waitFor()
    await preview.saveScreenshot('room-test-clipping')

    await preview.callControl('setPermission', 'blocked')
    await preview.pressButton('Try again')
    await preview.pressButton('Play now')
    await preview.saveScreenshot('room-test-denied')
})

for (const themeMode of ['dark', 'light']) {
    test(`room test comparison, ${themeMode}`, async ({ preview }) => {
        const roomTests = [
            await measureSimulatedRoom(1, 0.8),
            await measureSimulatedRoom(2, 0.45),
        ]
        await preview.open({
            source: 'silence',
            storedData: { roomTests, settings: { themeMode } },
        })
        await openRoomTest(preview)
        await preview.saveScreenshot(`room-test-comparison-${themeMode}`)

        await preview.setDevice(themeMode === 'dark' ? 'small' : 'tablet')
        await preview
            .getControl('img', /^Reverberation time/)
            .scrollIntoViewIfNeeded()
        await preview.saveScreenshot(`room-test-reverberation-${themeMode}`)
    })
}
