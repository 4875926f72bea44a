import {
    ART_ROW_COUNT,
    type ArtGrid,
    MAX_BRIGHTNESS,
} from '@tonefall/utils/art-grid'
import type { PixelImage } from '@tonefall/utils/art-rasterization'

const MID_BRIGHTNESS = MAX_BRIGHTNESS / 2
/** A smaller brightness range is compression noise, not a picture. */
const MIN_BRIGHTNESS_RANGE = 8

export interface ArtEffects {
    isInverted: boolean
    isOutlined: boolean
}

/** ITU-R BT.601 luma of the RGBA pixel that starts at `offset`. */
function getLuma(pixels: Uint8Array, offset: number): number {
    return (
        0.299 * pixels[offset] +
        0.587 * pixels[offset + 1] +
        0.114 * pixels[offset + 2]
    )
}

/** White behind dark content and black behind light content, so that a logo of either kind stays visible. */
function selectBackgroundBrightness(pixels: Uint8Array): number {
    let weightedExcess = 0
    for (let offset = 0; offset < pixels.length; offset += 4) {
        weightedExcess +=
            pixels[offset + 3] * (getLuma(pixels, offset) - MID_BRIGHTNESS)
    }
    return weightedExcess < 0 ? MAX_BRIGHTNESS : 0
}

/** Maps `values` linearly onto the full brightness range; all black when they span less than `MIN_BRIGHTNESS_RANGE`. */
function stretchContrast(values: Float32Array): Uint8Array {
    let min = Infinity
    let max = -Infinity
    for (let index = 0; index < values.length; index++) {
        const value = values[index]
        min = value < min ? value : min
        max = value > max ? value : max
    }
    const cells = new Uint8Array(values.length)
    if (max - min >= MIN_BRIGHTNESS_RANGE) {
        const gain = MAX_BRIGHTNESS / (max - min)
        for (let index = 0; index < values.length; index++) {
            cells[index] = (values[index] - min) * gain + 0.5
        }
    }
    return cells
}

/** Converts an image of `ART_ROW_COUNT` rows to grayscale at full contrast. */
export function convertImageToGrid({ width, pixels }: PixelImage): ArtGrid {
    const background = selectBackgroundBrightness(pixels)
    const lumas = new Float32Array(width * ART_ROW_COUNT)
    for (let index = 0; index < lumas.length; index++) {
        const opacity = pixels[4 * index + 3] / MAX_BRIGHTNESS
        lumas[index] =
            opacity * getLuma(pixels, 4 * index) + (1 - opacity) * background
    }
    return { columnCount: width, cells: stretchContrast(lumas) }
}

/** True for the grid of a single-colour image, which would play as silence. */
export function isBlankGrid({ cells }: ArtGrid): boolean {
    return cells.every(brightness => brightness === 0)
}

/** True when the border cells are light on average. */
function hasLightBackground({ columnCount, cells }: ArtGrid): boolean {
    const lastRowOffset = cells.length - columnCount
    let sum = 0
    for (let column = 0; column < columnCount; column++) {
        sum += cells[column] + cells[lastRowOffset + column]
    }
    for (let offset = 0; offset < cells.length; offset += columnCount) {
        sum += cells[offset] + cells[offset + columnCount - 1]
    }
    return sum / (2 * (columnCount + ART_ROW_COUNT)) > MID_BRIGHTNESS
}

/** A light background is inverted, so that the subject sounds and not the paper around it. */
export function getDefaultEffects(grid: ArtGrid): ArtEffects {
    return { isInverted: hasLightBackground(grid), isOutlined: false }
}

/** Sobel gradient magnitude, with the border cells repeated outward. */
function detectEdges({ columnCount, cells }: ArtGrid): Uint8Array {
    const magnitudes = new Float32Array(cells.length)
    for (let row = 0; row < ART_ROW_COUNT; row++) {
        const above = Math.max(row - 1, 0) * columnCount
        const middle = row * columnCount
        const below = Math.min(row + 1, ART_ROW_COUNT - 1) * columnCount
        for (let column = 0; column < columnCount; column++) {
            const left = column > 0 ? column - 1 : column
            const right = column < columnCount - 1 ? column + 1 : column
            const falling = cells[below + right] - cells[above + left]
            const rising = cells[above + right] - cells[below + left]
            const horizontal =
                falling +
                rising +
                2 * (cells[middle + right] - cells[middle + left])
            const vertical =
                falling -
                rising +
                2 * (cells[below + column] - cells[above + column])
            magnitudes[middle + column] = Math.sqrt(
                horizontal * horizontal + vertical * vertical,
            )
        }
    }
    return stretchContrast(magnitudes)
}

/** Invert has no effect on an outline: a picture and its negative have the same edges. */
export function applyArtEffects(
    grid: ArtGrid,
    { isInverted, isOutlined }: ArtEffects,
): ArtGrid {
    if (isOutlined) {
        return { ...grid, cells: detectEdges(grid) }
    }
    if (isInverted) {
        const cells = grid.cells.map(brightness => MAX_BRIGHTNESS - brightness)
        return { ...grid, cells }
    }
    return grid
}
