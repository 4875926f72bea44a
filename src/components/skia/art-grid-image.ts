import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia'
import type { Colormap } from '@tonefall/models/settings'
import {
    ART_ROW_COUNT,
    type ArtGrid,
    MAX_BRIGHTNESS,
} from '@tonefall/utils/art-grid'
import {
    createColormapTable,
    getColormapColor,
} from '@tonefall/utils/colormaps'

/** The colormap entries of a black and a white cell, which keep a picture apart from the plot background. */
const BLACK_ENTRY_INDEX = 20
const WHITE_ENTRY_INDEX = 232

export function getArtBackgroundColor(colormap: Colormap): string {
    return getColormapColor(colormap, BLACK_ENTRY_INDEX / MAX_BRIGHTNESS)
}

/** Returns a PNG data URI of `grid` in the colours of `colormap`. */
export function createArtGridUri(
    { columnCount, cells }: ArtGrid,
    colormap: Colormap,
): string {
    const entries = new Uint32Array(createColormapTable(colormap).buffer)
    const scale = (WHITE_ENTRY_INDEX - BLACK_ENTRY_INDEX) / MAX_BRIGHTNESS
    const colors = entries.map(
        (_, brightness) =>
            entries[BLACK_ENTRY_INDEX + Math.round(scale * brightness)],
    )
    const pixels = new Uint32Array(cells.length)
    for (let index = 0; index < cells.length; index++) {
        pixels[index] = colors[cells[index]]
    }

    const data = Skia.Data.fromBytes(new Uint8Array(pixels.buffer))
    const imageInfo = {
        width: columnCount,
        height: ART_ROW_COUNT,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Opaque,
    }
    const image = Skia.Image.MakeImage(imageInfo, data, 4 * columnCount)
    data.dispose()
    if (!image) {
        throw new Error(
            `${cells.length} cells do not fill ${columnCount} columns`,
        )
    }
    const pngBase64 = image.encodeToBase64()
    image.dispose()
    return `data:image/png;base64,${pngBase64}`
}
