export type DeviceErrorCode =
    | 'denied'
    | 'busy'
    | 'unavailable'
    | 'diskFull'
    | 'fileTooLarge'
    | 'tooManyPixels'
    | 'unreadableImage'

/** A device failure that the app explains to the user by its `code`. */
export class DeviceError extends Error {
    readonly code: DeviceErrorCode

    constructor(code: DeviceErrorCode, message: string = code) {
        super(message)
        this.name = 'DeviceError'
        this.code = code
    }
}

export function getDeviceErrorCode(error: unknown): DeviceErrorCode | null {
    return error instanceof DeviceError ? error.code : null
}
