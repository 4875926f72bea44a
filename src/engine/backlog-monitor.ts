/** About three hops. */
const MAX_DRAWING_BACKLOG_MS = 130
/** A backlog that lasts longer may be lost audio or a clock change, which never drains. */
const BACKLOG_TIMEOUT_MS = 1000
const MAX_SUSTAINED_BACKLOG_MS = 5000
/** Keeps one stall or one clock change from counting as sustained overload. */
const MAX_SUSTAINED_STEP_MS = 1000
/** Keeps an audio clock that runs slow from accumulating as a backlog. */
const CLOCK_TOLERANCE = 1.01

/** Estimates from arrival times how much captured audio is waiting for the JS thread. */
export class BacklogMonitor {
    private previousArrivalMs: number | null = null
    private recentBacklogMs = 0
    private sustainedBacklogMs = 0
    private timeBehindMs = 0

    addBlock(arrivalMs: number, blockDurationMs: number): void {
        const elapsedMs = arrivalMs - (this.previousArrivalMs ?? arrivalMs)
        const growthMs = elapsedMs - blockDurationMs * CLOCK_TOLERANCE
        this.previousArrivalMs = arrivalMs
        this.timeBehindMs = this.isBehind() ? this.timeBehindMs + elapsedMs : 0
        this.recentBacklogMs =
            this.timeBehindMs > BACKLOG_TIMEOUT_MS
                ? 0
                : Math.max(0, this.recentBacklogMs + growthMs)
        this.sustainedBacklogMs = Math.max(
            0,
            this.sustainedBacklogMs + Math.min(growthMs, MAX_SUSTAINED_STEP_MS),
        )
    }

    /** Drawing should be skipped. */
    isBehind(): boolean {
        return this.recentBacklogMs > MAX_DRAWING_BACKLOG_MS
    }

    /** The backlog kept growing although drawing was skipped. */
    isOverrun(): boolean {
        return this.sustainedBacklogMs > MAX_SUSTAINED_BACKLOG_MS
    }
}
