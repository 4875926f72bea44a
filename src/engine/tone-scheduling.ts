import { RAMP_SAMPLE_COUNT } from '@tonefall/dsp/output-shaping'
import { getCycleCount, type ScheduledTone } from '@tonefall/dsp/tone-clip'
import type { Tone } from '@tonefall/models/tone'

/**
 * Schedules `tone` to take over from `previous` at `spliceIndex`. Their phases are equal
 * in the middle of the crossfade, so that they do not cancel. A sweep whose range and
 * duration are unchanged keeps its position.
 */
export function scheduleTone(
    tone: Tone,
    spliceIndex: number,
    previous: ScheduledTone | null,
): ScheduledTone {
    if (!previous) {
        return { tone, originSampleIndex: spliceIndex, startPhaseCycles: 0 }
    }
    if (isSameSweep(previous.tone, tone)) {
        return { ...previous, tone }
    }
    const halfRampSampleCount = RAMP_SAMPLE_COUNT / 2
    const midpointPhaseCycles =
        previous.startPhaseCycles +
        getCycleCount(
            previous.tone,
            spliceIndex + halfRampSampleCount - previous.originSampleIndex,
        )
    return {
        tone,
        originSampleIndex: spliceIndex,
        startPhaseCycles:
            (midpointPhaseCycles - getCycleCount(tone, halfRampSampleCount)) %
            1,
    }
}

function isSameSweep(first: Tone, second: Tone): boolean {
    return (
        first.waveform === 'sweep' &&
        second.waveform === 'sweep' &&
        first.sweepStartHz === second.sweepStartHz &&
        first.sweepEndHz === second.sweepEndHz &&
        first.sweepSec === second.sweepSec
    )
}
