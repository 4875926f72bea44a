import { DeviceError } from '@tonefall/utils/device-error'

/** Maps a rejection of the native `AudioInput.start` or `AudioOutput.start` by its `code`. */
export function convertAudioStartError(error: unknown): DeviceError {
    const { code, message } = error as Error & { code?: string }
    return new DeviceError(
        code === 'denied' || code === 'busy' ? code : 'unavailable',
        message,
    )
}
