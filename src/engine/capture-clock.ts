import { HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import { clamp } from '@tonefall/utils/clamp'

const HOP_DURATION_MS = HOP_DURATION_SEC * 1000
/** 10 s: longer than a backlog, so that some block in it arrived on time. */
const CORRECTION_INTERVAL_HOP_COUNT = Math.round(10 / HOP_DURATION_SEC)
/** A smaller error is delivery latency. */
const MIN_ERROR_MS = 50
/** Less than a hop, so that timestamps keep increasing. */
const MAX_SLEW_MS = 20
/** A larger error is lost audio or a change of the wall clock. */
const MAX_DRIFT_MS = 1000

/**
 * Timestamps the hops. Counting samples keeps them evenly spaced, and small
 * corrections keep them on the wall clock. They follow a wall clock that is set
 * forward, but never run backward until `resynchronize` is called.
 */
export class CaptureClock {
    private readonly getTimeMs: () => number
    private originMs = -Infinity
    private hopCount = 0
    private intervalHopCount = 0
    /** Wall clock minus hop time. Its minimum is free of delivery delays. */
    private minErrorMs = Infinity

    constructor(getTimeMs: () => number) {
        this.getTimeMs = getTimeMs
    }

    /** Unix time of the latest hop's last sample. */
    getHopEndTimeMs(): number {
        return this.originMs + this.hopCount * HOP_DURATION_MS
    }

    /** Continues after a gap in the capture. */
    resume(): void {
        this.setTime(Math.max(this.getTimeMs(), this.getHopEndTimeMs()))
    }

    /** Adopts a wall clock that was set back. */
    resynchronize(): void {
        const timeMs = this.getTimeMs()
        if (this.getHopEndTimeMs() - timeMs > MAX_DRIFT_MS) {
            this.setTime(timeMs)
        }
    }

    /** Counts one hop. Returns whether the time jumped. */
    advanceHop(): boolean {
        this.hopCount++
        this.minErrorMs = Math.min(
            this.minErrorMs,
            this.getTimeMs() - this.getHopEndTimeMs(),
        )
        if (++this.intervalHopCount < CORRECTION_INTERVAL_HOP_COUNT) {
            return false
        }
        const correctionMs = getCorrectionMs(this.minErrorMs)
        this.originMs += correctionMs
        this.startInterval()
        return correctionMs > MAX_SLEW_MS
    }

    private setTime(timeMs: number): void {
        this.originMs = timeMs
        this.hopCount = 0
        this.startInterval()
    }

    private startInterval(): void {
        this.intervalHopCount = 0
        this.minErrorMs = Infinity
    }
}

function getCorrectionMs(errorMs: number): number {
    if (errorMs > MAX_DRIFT_MS) {
        return errorMs
    }
    if (errorMs < -MAX_DRIFT_MS || Math.abs(errorMs) < MIN_ERROR_MS) {
        return 0
    }
    return clamp(errorMs, -MAX_SLEW_MS, MAX_SLEW_MS)
}
