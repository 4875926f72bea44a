export interface PickedImage {
    uri: string
    fileName: string
    sizeBytes: number
    /** Width of `pixels`: the upright image, scaled down for the art grid. */
    width: number
    height: number
    /** Unpremultiplied RGBA, row by row from the top. */
    pixels: Uint8Array
}

export interface ImagePicker {
    /**
     * Resolves with null when the user cancels. Rejects with a `DeviceError`:
     * `fileTooLarge`, `tooManyPixels` or `unreadableImage`.
     */
    pick(): Promise<PickedImage | null>
}
