import { analyzeRoomCapture } from '@tonefall/engine/room-analysis'

import { roomTestFactory } from '../test/factories/room-test-factory'
import {
    createRoomImpulseResponse,
    simulateRoomCapture,
} from '../test/signals/simulated-room'
import { pauseAudioClock } from './audio-clock'
import type { Preview } from './preview'

/** Pauses the Analyzer first, so that the preview's input starts with the test's own capture. */
export async function openRoomTest(preview: Preview) {
    await preview.pressButton('Pause listening')
    await preview.pressTab('Generator')
    await preview.pressButton('Room test')
}

/**
 * Starts a run in which the microphone receives `capture` through `skipAhead`. It
 * pauses the audio clock, or the preview would mix the played sweep into `capture`.
 */
export async function startRoomTest(preview: Preview, capture: Float32Array) {
    await preview.playSamples(capture, { isLooping: false })
    await preview.pressButton(/^(Start test|Measure again|Try again)$/)
    await preview.getControl('button', 'Play now').waitFor()
    await pauseAudioClock(preview.page)
    await preview.pressButton('Play now')
    await preview.getControl('progressbar', 'Measuring…').waitFor()
}

export async function finishRoomTest(preview: Preview) {
    await preview.callControl('skipAhead', 9)
    await preview.page.clock.resume()
}

export function simulateRoom(seed: number, reverberationTimeSec: number) {
    return simulateRoomCapture(
        createRoomImpulseResponse({ seed, reverberationTimeSec }),
        { noiseRms: 1e-4 },
    )
}

export async function measureSimulatedRoom(
    seed: number,
    reverberationTimeSec: number,
) {
    return roomTestFactory.build(
        await analyzeRoomCapture(simulateRoom(seed, reverberationTimeSec)),
    )
}
