import { CaptureClock } from '@tonefall/engine/capture-clock'

import { createRandom } from '../../test/signals/basic-signals'

const HOP_DURATION_MS = 2048 / 48
const EIGHT_HOURS_MS = 8 * 3600000

/** Delivers hops with up to 100 ms of jitter, and with a 3 s stall every ten minutes. */
function simulateEightHours(driftPpm) {
    const getRandom = createRandom(1)
    let arrivalMs = 0
    const clock = new CaptureClock(() => arrivalMs)
    clock.resume()
    const result = { maxErrorMs: 0, minStepMs: Infinity, jumpCount: 0 }

    const stepMs = HOP_DURATION_MS * (1 + driftPpm / 1e6)
    for (let trueMs = stepMs; trueMs < EIGHT_HOURS_MS; trueMs += stepMs) {
        const delayMs = trueMs % 600000 < stepMs ? 3000 : 100 * getRandom()
        arrivalMs = Math.max(arrivalMs, trueMs + delayMs)
        const previousMs = clock.getHopEndTimeMs()
        result.jumpCount += clock.advanceHop() ? 1 : 0
        const timeMs = clock.getHopEndTimeMs()
        result.maxErrorMs = Math.max(
            result.maxErrorMs,
            Math.abs(timeMs - trueMs),
        )
        result.minStepMs = Math.min(result.minStepMs, timeMs - previousMs)
    }
    return result
}

describe.each([-200, 0, 200])(
    'CaptureClock over eight hours with an audio clock error of %d ppm',
    driftPpm => {
        it('stays within 70 ms of the wall clock', () => {
            expect(simulateEightHours(driftPpm).maxErrorMs).toBeLessThan(70)
        })

        it('advances with every hop and never jumps', () => {
            const { minStepMs, jumpCount } = simulateEightHours(driftPpm)

            expect(minStepMs).toBeGreaterThan(0)
            expect(jumpCount).toBe(0)
        })
    },
)
