import { crossCorrelate } from '@tonefall/dsp/room-test/cross-correlation'
import { measureFrequencyResponse } from '@tonefall/dsp/room-test/frequency-response'
import { findOnsetIndex } from '@tonefall/dsp/room-test/onset'
import {
    measureBandDecay,
    REVERBERATION_BANDS_HZ,
} from '@tonefall/dsp/room-test/reverberation-time'
import type { Decay } from '@tonefall/dsp/room-test/schroeder-decay'
import {
    createInverseSweep,
    ROOM_TEST_SAMPLE_COUNT,
} from '@tonefall/dsp/room-test/sweep'
import type { RoomTestResult } from '@tonefall/models/room-test'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

/** The share of the computing time that deconvolution takes. */
const DECONVOLUTION_PROGRESS = 0.7
/** Kept before the direct sound, for the taper and the band filters' ringing. */
const PRE_ONSET_SAMPLE_COUNT = 0.1 * SAMPLE_RATE_HZ
/** A shorter impulse response cannot hold both a decay and the noise after it. */
const MIN_RESPONSE_SAMPLE_COUNT = 1.5 * SAMPLE_RATE_HZ
/** Two octaves of the response must lie above the noise. */
const MIN_RESPONSE_POINT_COUNT = 12

export type RoomMeasurement = Pick<
    RoomTestResult,
    'response' | 'reverberationTimesSec'
>

interface AnalysisObserver {
    /** Receives values from 0 to 1. */
    onProgress?: (progress: number) => void
    isCancelled?: () => boolean
}

/** Analyzes `capture`, and yields the progress between short steps. */
function* analyzeRoomCaptureInSteps(
    capture: Float32Array,
): Generator<number, RoomMeasurement | null> {
    const inverseSweep = createInverseSweep()
    yield 0
    const lagCount =
        Math.min(capture.length, ROOM_TEST_SAMPLE_COUNT) - inverseSweep.length
    if (lagCount < MIN_RESPONSE_SAMPLE_COUNT) {
        return null
    }
    const lags = new Float32Array(lagCount)
    for (const progress of crossCorrelate(capture, inverseSweep, lags)) {
        yield DECONVOLUTION_PROGRESS * progress
    }

    const onsetIndex = findOnsetIndex(lags)
    if (
        onsetIndex === null ||
        lagCount - onsetIndex < MIN_RESPONSE_SAMPLE_COUNT
    ) {
        return null
    }
    const startIndex = Math.max(0, onsetIndex - PRE_ONSET_SAMPLE_COUNT)
    const impulseResponse = lags.subarray(startIndex)

    const decays: Decay[] = []
    for (const centerHz of REVERBERATION_BANDS_HZ) {
        decays.push(
            measureBandDecay(
                impulseResponse,
                onsetIndex - startIndex,
                centerHz,
            ),
        )
        const fraction = decays.length / (REVERBERATION_BANDS_HZ.length + 1)
        yield DECONVOLUTION_PROGRESS + (1 - DECONVOLUTION_PROGRESS) * fraction
    }

    const decayEndSec = Math.max(...decays.map(({ endSec }) => endSec))
    const response = measureFrequencyResponse(impulseResponse, decayEndSec)
    const measuredPoints = response.filter(({ levelDb }) => levelDb !== null)
    if (measuredPoints.length < MIN_RESPONSE_POINT_COUNT) {
        return null
    }
    const reverberationTimesSec = decays.map(
        decay => decay.reverberationTimeSec,
    )
    return { response, reverberationTimesSec }
}

/**
 * Analyzes a 48 kHz `capture` that began with the room test's playback, and lets
 * other tasks run between the steps. Resolves with null when the sweep is too
 * weak against the noise, or when cancelled.
 */
export async function analyzeRoomCapture(
    capture: Float32Array,
    { onProgress, isCancelled }: AnalysisObserver = {},
): Promise<RoomMeasurement | null> {
    const steps = analyzeRoomCaptureInSteps(capture)
    for (;;) {
        await new Promise<void>(resolve => setTimeout(resolve, 0))
        if (isCancelled?.()) {
            return null
        }
        const step = steps.next()
        if (step.done) {
            return step.value
        }
        onProgress?.(step.value)
    }
}
