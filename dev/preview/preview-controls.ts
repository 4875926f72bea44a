import type { CaptureInterruptionReason } from '@tonefall/types/audio-input'
import type { PlaybackInterruptionReason } from '@tonefall/types/audio-output'
import type { PermissionStatus, WidgetContent } from '@tonefall/types/services'

/** What the toolbar and the browser tests can do to the preview's stand-ins. */
export interface PreviewControls {
    readonly hasModel: boolean
    selectDemoSignal(): void
    selectMicrophone(): void
    /** Plays a WAV file into the app, in a loop or once. */
    selectWavFile(bytes: Uint8Array, isLooping: boolean): Promise<void>
    /** Delivers the next `durationSec` of the demo signal or file at once. */
    skipAhead(durationSec: number): Promise<void>
    setPermission(status: PermissionStatus): void
    interruptCapture(reason: CaptureInterruptionReason): void
    interruptPlayback(reason: PlaybackInterruptionReason): void
    endInterruption(): void
    /** Makes every later file write fail for lack of space. */
    fillDisk(): void
    getWidgetContent(): WidgetContent | null
}

declare global {
    interface Window {
        previewControls: PreviewControls
    }
}
