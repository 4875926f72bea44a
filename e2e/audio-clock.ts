import type { Page } from '@playwright/test'

/** `pauseAt` rejects a time that has passed, so its time lies ahead of any delay in sending it. */
const PAUSE_LEAD_MS = 10_000

/**
 * Makes Web Audio's position follow the page's clock, so that a slow machine
 * causes no underrun. Call it before the preview opens.
 */
export async function installAudioClock(page: Page) {
    await page.clock.install()
    await page.addInitScript(() =>
        Object.defineProperty(BaseAudioContext.prototype, 'currentTime', {
            get: () => performance.now() / 1000,
        }),
    )
}

/** From here on, playback, capture and animations advance only in `page.clock.runFor`. */
export async function pauseAudioClock(page: Page) {
    const nowMs = await page.evaluate(() => Date.now())
    await page.clock.pauseAt(nowMs + PAUSE_LEAD_MS)
}
