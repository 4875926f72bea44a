import {
    createRoomImpulseResponse,
    simulateRoomCapture,
} from '../test/signals/simulated-room'
import type { Preview } from './preview'

/** Pauses the Analyzer first, so that the preview's input starts with the test's own capture. */
export async function openRoomTest(preview: Preview) {
    await preview.pressButton('Pause listening')
    await preview.pressTab('Generator')
    await preview.pressButton('Room test')
}

/** Starts a run in which the microphone receives `capture`. */
export async function startRoomTest(preview: Preview, capture: Float32Array) {
    await preview.playSamples(capture, { isLooping: false })
    await preview.pressButton(/^(Start test|Measure again|Try again)$/)
    await preview.pressButton('Play now')
}

export function simulateRoom(seed: number, reverberationTimeSec: number) {
    return simulateRoomCapture(
        createRoomImpulseResponse({ seed, reverberationTimeSec }),
        { noiseRms: 1e-4 },
    )
}
