/** About three hops. */
const MAX_BACKLOG_MS = 130
/** A backlog that lasts longer is lost audio or a clock change, and will never drain. */
const BACKLOG_TIMEOUT_MS = 1000
/** Keeps an audio clock that runs slow from accumulating as a backlog. */
const CLOCK_TOLERANCE = 1.01

/** Estimates from arrival times how much captured audio is waiting for the JS thread. */
export class BacklogMonitor {
    private previousArrivalMs: number | null = null
    private backlogMs = 0
    private timeBehindMs = 0

    addBlock(arrivalMs: number, blockDurationMs: number): void {
        const elapsedMs = arrivalMs - (this.previousArrivalMs ?? arrivalMs)
        this.previousArrivalMs = arrivalMs
        this.timeBehindMs = this.isBehind() ? this.timeBehindMs + elapsedMs : 0
        this.backlogMs =
            this.timeBehindMs > BACKLOG_TIMEOUT_MS
                ? 0
                : Math.max(
                      0,
                      this.backlogMs +
                          elapsedMs -
                          blockDurationMs * CLOCK_TOLERANCE,
                  )
    }

    isBehind(): boolean {
        return this.backlogMs > MAX_BACKLOG_MS
    }
}
