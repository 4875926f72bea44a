import type { PickedImage } from '@tonefall/types/image-picker'
import { ART_ROW_COUNT } from '@tonefall/utils/art-grid'

/** Returns the gray value, from 0 to 255, of a pixel. */
type GetBrightness = (x: number, y: number) => number

/** A landscape with a bright sky, a sun and two dark hills. */
export const getLandscapeBrightness: GetBrightness = (x, y) => {
    if (y > 96 - 24 * Math.sin(x / 30)) {
        return 30
    }
    if (y > 70 + 18 * Math.sin(x / 22 + 1)) {
        return 110
    }
    return Math.hypot(x - 120, y - 28) < 16 ? 255 : 170 + y / 2
}

export function buildPickedImage(
    getBrightness: GetBrightness,
    { width = 170, fileName = 'Hills.jpg' } = {},
): PickedImage {
    const pixels = new Uint8Array(4 * width * ART_ROW_COUNT).fill(255)
    for (let index = 0; index < width * ART_ROW_COUNT; index++) {
        const brightness = getBrightness(
            index % width,
            Math.floor(index / width),
        )
        pixels.fill(brightness, 4 * index, 4 * index + 3)
    }
    return {
        uri: `file:///pictures/${fileName}`,
        fileName,
        sizeBytes: 1e6,
        width,
        height: ART_ROW_COUNT,
        pixels,
    }
}
