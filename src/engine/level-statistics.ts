import {
    type LevelMeter,
    SEGMENT_DURATION_SEC,
    SEGMENTS_PER_HOP,
} from '@tonefall/dsp/level-meter'
import { TIME_CONSTANTS_SEC } from '@tonefall/dsp/time-weighting'
import { SEGMENT_SIZE } from '@tonefall/dsp/weighting-filter'
import { SPL_SAMPLE_DURATION_SEC } from '@tonefall/utils/audio-constants'

const SEGMENTS_PER_INTERVAL = Math.round(
    SPL_SAMPLE_DURATION_SEC / SEGMENT_DURATION_SEC,
)
/** After five time constants the Fast average is within 0.03 dB of a steady level. */
const SETTLING_SEGMENT_COUNT =
    (5 * TIME_CONSTANTS_SEC.fast) / SEGMENT_DURATION_SEC

/** A half second that held a signal. */
export interface MeasuredInterval {
    meanSquare: number
    /** How long before the end of its last hop the interval ended. */
    endOffsetSec: number
}

function isSegmentSilent(hop: Float32Array, segment: number): boolean {
    const endIndex = (segment + 1) * SEGMENT_SIZE
    for (let index = segment * SEGMENT_SIZE; index < endIndex; index++) {
        if (hop[index] !== 0) {
            return false
        }
    }
    return true
}

/**
 * The statistics of one session, as mean squares in constant memory. A half
 * second of digital silence means a muted microphone and is not measured.
 */
export class LevelStatistics {
    minMeanSquare: number | null = null
    maxMeanSquare: number | null = null
    private totalEnergy = 0
    private totalSegmentCount = 0
    private intervalEnergy = 0
    private intervalSegmentCount = 0
    private hasIntervalSignal = false
    /** Segments since the start of the capture or the latest digital silence. */
    private signalSegmentCount = 0

    /** `meter` has just measured `hop`. Returns the half second that the hop completes. */
    addHop(hop: Float32Array, meter: LevelMeter): MeasuredInterval | null {
        let interval: MeasuredInterval | null = null
        for (let segment = 0; segment < SEGMENTS_PER_HOP; segment++) {
            if (isSegmentSilent(hop, segment)) {
                this.signalSegmentCount = 0
            } else {
                this.addSignalSegment(meter.fastMeanSquares[segment])
            }
            this.intervalEnergy += meter.meanSquares[segment]
            if (++this.intervalSegmentCount === SEGMENTS_PER_INTERVAL) {
                interval = this.completeInterval(segment)
            }
        }
        return interval
    }

    /** Discards the incomplete half second before a gap in the capture. */
    markGap(): void {
        this.signalSegmentCount = 0
        this.startInterval()
    }

    /** Over the complete half seconds, which are the session's SPL samples. */
    getEquivalentMeanSquare(): number | null {
        return this.totalSegmentCount > 0
            ? this.totalEnergy / this.totalSegmentCount
            : null
    }

    getDurationSec(): number {
        return (
            (this.totalSegmentCount / SEGMENTS_PER_INTERVAL) *
            SPL_SAMPLE_DURATION_SEC
        )
    }

    private addSignalSegment(fastMeanSquare: number): void {
        this.hasIntervalSignal = true
        this.maxMeanSquare = Math.max(this.maxMeanSquare ?? 0, fastMeanSquare)
        if (++this.signalSegmentCount > SETTLING_SEGMENT_COUNT) {
            this.minMeanSquare = Math.min(
                this.minMeanSquare ?? Infinity,
                fastMeanSquare,
            )
        }
    }

    private completeInterval(lastSegment: number): MeasuredInterval | null {
        const { intervalEnergy, hasIntervalSignal } = this
        this.startInterval()
        if (!hasIntervalSignal) {
            return null
        }
        this.totalEnergy += intervalEnergy
        this.totalSegmentCount += SEGMENTS_PER_INTERVAL
        return {
            meanSquare: intervalEnergy / SEGMENTS_PER_INTERVAL,
            endOffsetSec:
                (SEGMENTS_PER_HOP - 1 - lastSegment) * SEGMENT_DURATION_SEC,
        }
    }

    private startInterval(): void {
        this.intervalEnergy = 0
        this.intervalSegmentCount = 0
        this.hasIntervalSignal = false
    }
}
