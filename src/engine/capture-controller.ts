import type { CaptureState } from '@tonefall/types/analyzer'
import type {
    AudioInput,
    CaptureFormat,
    CaptureInterruptionReason,
} from '@tonefall/types/audio-input'
import { getDeviceErrorCode } from '@tonefall/utils/device-error'

const IDLE: CaptureState = { status: 'idle' }
const STARTING: CaptureState = { status: 'starting' }
const PAUSED: CaptureState = { status: 'paused' }
const DENIED: CaptureState = { status: 'denied' }

function getStartFault(error: unknown): CaptureState {
    switch (getDeviceErrorCode(error)) {
        case 'denied':
            return DENIED
        case 'busy':
            return { status: 'interrupted', reason: 'call' }
        default:
            return { status: 'failed' }
    }
}

/**
 * The capture state machine. Its methods only record what is requested; one
 * loop then opens or closes the microphone, one call at a time, until it
 * matches. Two captures therefore never overlap, however slow the calls are.
 */
export class CaptureController {
    private readonly audioInput: AudioInput
    private readonly onStateChange: (state: CaptureState) => void
    private state = IDLE
    private isStartedByUser = false
    private requestCount = 0
    private isAppActive = true
    /** Denied, failed or interrupted: blocks capture until the next retry. */
    private fault: CaptureState | null = null
    /** The running state, from the end of `start` until the call of `stop`. */
    private openCapture: CaptureState | null = null
    private isRestartNeeded = false
    private isReconciling = false
    private reconciliation = Promise.resolve()

    constructor(
        audioInput: AudioInput,
        onStateChange: (state: CaptureState) => void,
    ) {
        this.audioInput = audioInput
        this.onStateChange = onStateChange
        audioInput.events.on('formatChanged', this.handleFormatChange, this)
        audioInput.events.on('interrupted', this.handleInterruption, this)
        audioInput.events.on(
            'interruptionEnded',
            this.handleInterruptionEnd,
            this,
        )
    }

    getState(): CaptureState {
        return this.state
    }

    start(): void {
        this.isStartedByUser = true
        this.retry()
    }

    pause(): void {
        this.isStartedByUser = false
        this.update()
    }

    /** Closes and reopens a running capture. */
    restart(): void {
        this.isRestartNeeded = true
        this.update()
    }

    /** Returns the function that releases the request. */
    requestCapture(): () => void {
        let isReleased = false
        this.requestCount++
        this.retry()
        return () => {
            if (!isReleased) {
                isReleased = true
                this.requestCount--
                this.update()
            }
        }
    }

    setAppActive(isActive: boolean): void {
        const isReturning = isActive && !this.isAppActive
        this.isAppActive = isActive
        if (isReturning) {
            // The permission may have been granted, or a call may have ended unreported.
            this.retry()
        } else {
            this.update()
        }
    }

    /** Unsubscribes from `audioInput`, and resolves when the microphone is closed. */
    dispose(): Promise<void> {
        const { events } = this.audioInput
        events.off('formatChanged', this.handleFormatChange, this)
        events.off('interrupted', this.handleInterruption, this)
        events.off('interruptionEnded', this.handleInterruptionEnd, this)
        this.setAppActive(false)
        return this.reconciliation
    }

    private handleFormatChange(format: CaptureFormat): void {
        if (this.openCapture) {
            this.openCapture = { status: 'running', format }
            this.update()
        }
    }

    private handleInterruption(reason: CaptureInterruptionReason): void {
        if (reason !== 'routeChange' && this.isCaptureNeeded()) {
            this.fault = { status: 'interrupted', reason }
        }
        this.restart()
    }

    private handleInterruptionEnd(): void {
        if (this.fault?.status === 'interrupted') {
            this.retry()
        }
    }

    private isRequested(): boolean {
        return (
            this.isAppActive && (this.isStartedByUser || this.requestCount > 0)
        )
    }

    private isCaptureNeeded(): boolean {
        return this.isRequested() && !this.fault
    }

    private retry(): void {
        this.fault = null
        this.update()
    }

    private update(): void {
        if (!this.isReconciling) {
            this.reconciliation = this.reconcile()
        }
        this.publishState()
    }

    private async reconcile(): Promise<void> {
        this.isReconciling = true
        try {
            for (;;) {
                const isNeeded = this.isCaptureNeeded()
                if (this.openCapture && (!isNeeded || this.isRestartNeeded)) {
                    await this.closeMicrophone()
                } else if (!this.openCapture && isNeeded) {
                    await this.openMicrophone()
                } else {
                    return
                }
                this.publishState()
            }
        } finally {
            this.isReconciling = false
        }
    }

    private async openMicrophone(): Promise<void> {
        this.isRestartNeeded = false
        try {
            const format = await this.audioInput.start()
            this.openCapture = { status: 'running', format }
        } catch (error) {
            this.fault = getStartFault(error)
        }
    }

    private async closeMicrophone(): Promise<void> {
        this.openCapture = null
        try {
            await this.audioInput.stop()
        } catch {
            // The microphone may still be open, so the next start is left to the user.
            this.fault = { status: 'failed' }
        }
    }

    private deriveState(): CaptureState {
        if (this.fault === DENIED) {
            return DENIED
        }
        if (!this.isRequested()) {
            return this.state === IDLE ? IDLE : PAUSED
        }
        return (
            this.fault ??
            (this.isRestartNeeded ? null : this.openCapture) ??
            STARTING
        )
    }

    private publishState(): void {
        const state = this.deriveState()
        if (state !== this.state) {
            this.state = state
            this.onStateChange(state)
        }
    }
}
