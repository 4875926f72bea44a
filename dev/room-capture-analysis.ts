import { findPeakAmplitude } from '@tonefall/dsp/peak-amplitude'
import { Resampler } from '@tonefall/dsp/resampler'
import { REVERBERATION_BANDS_HZ } from '@tonefall/dsp/room-test/reverberation-time'
import { analyzeRoomCapture } from '@tonefall/engine/room-analysis'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'

import type { WavAudio } from './wav-file'

/** A normalized file touches full scale once; a clipped one stays there. */
const MIN_CLIPPED_SAMPLE_COUNT = 10
const FULL_SCALE_TOLERANCE = 1e-4

interface RoomCaptureAnalysis {
    reverberationTimesSec: (number | null)[]
    /** Why every time is null. */
    problem?: string
}

function isClipped(samples: Float32Array): boolean {
    const peak = findPeakAmplitude(samples)
    const peakSamples = samples.filter(
        sample => Math.abs(sample) > Math.max(1, peak) - FULL_SCALE_TOLERANCE,
    )
    return peakSamples.length >= MIN_CLIPPED_SAMPLE_COUNT
}

function createFailure(problem: string): RoomCaptureAnalysis {
    const reverberationTimesSec = REVERBERATION_BANDS_HZ.map(() => null)
    return { reverberationTimesSec, problem }
}

/** Measures the reverberation times in a recording of the room test's sweep. */
export async function analyzeRoomRecording({
    samples,
    sampleRateHz,
}: WavAudio): Promise<RoomCaptureAnalysis> {
    if (isClipped(samples)) {
        return createFailure('The recording is clipped')
    }
    const measurement = await analyzeRoomCapture(
        sampleRateHz === SAMPLE_RATE_HZ
            ? samples
            : new Resampler(sampleRateHz, samples.length).resample(samples),
    )
    return measurement
        ? { reverberationTimesSec: measurement.reverberationTimesSec }
        : createFailure('The sweep is missing, cut short or too weak')
}
