import { DeviceError } from './device-error'

export const MAX_IMAGE_SIZE_MB = 20
/** Above the 200 megapixels of the largest phone cameras. */
export const MAX_IMAGE_MEGAPIXELS = 250

export function validateImageFileSize(sizeBytes: number): void {
    const maxSizeBytes = MAX_IMAGE_SIZE_MB * 1e6
    if (sizeBytes > maxSizeBytes) {
        throw new DeviceError(
            'fileTooLarge',
            `sizeBytes must be at most ${maxSizeBytes}, received ${sizeBytes}`,
        )
    }
}

export function validateImageDimensions(width: number, height: number): void {
    if (width < 1 || height < 1) {
        throw new DeviceError(
            'unreadableImage',
            `The file is not a readable image: its width × height is ${width} × ${height}`,
        )
    }
    if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
        throw new DeviceError(
            'tooManyPixels',
            `width × height must be at most ${MAX_IMAGE_MEGAPIXELS} megapixels, received ${width} × ${height}`,
        )
    }
}
