import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

import type { FakeAudioOutput } from './fakes/fake-audio-output'

const STEP_DURATION_MS = 20
const STEP_SAMPLE_COUNT = (STEP_DURATION_MS * SAMPLE_RATE_HZ) / 1000

/**
 * Advances `audioOutput` and Jest's fake timers together for `durationSec`, and
 * returns what was audible. Requires `jest.useFakeTimers()`.
 */
export async function advancePlayback(
    audioOutput: FakeAudioOutput,
    durationSec: number,
): Promise<Float32Array> {
    const samples = new Float32Array(Math.round(durationSec * SAMPLE_RATE_HZ))
    await jest.advanceTimersByTimeAsync(0)
    for (let offset = 0; offset < samples.length; offset += STEP_SAMPLE_COUNT) {
        const sampleCount = Math.min(STEP_SAMPLE_COUNT, samples.length - offset)
        samples.set(audioOutput.advance(sampleCount), offset)
        jest.advanceTimersByTime(STEP_DURATION_MS)
    }
    return samples
}
