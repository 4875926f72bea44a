import {
    AlphaType,
    ColorType,
    Skia,
    type SkPicture,
} from '@shopify/react-native-skia'
import type { PlotSize } from '@tonefall/types/plots'

/** Draws `picture` offscreen and returns a function that reads a pixel as `[red, green, blue, alpha]`. */
export function rasterizePicture(
    picture: SkPicture,
    { width, height }: PlotSize,
) {
    const surface = Skia.Surface.Make(width, height)!
    surface.getCanvas().drawPicture(picture)
    surface.flush()
    const image = surface.makeImageSnapshot()
    const pixels = image.readPixels(0, 0, {
        width,
        height,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
    })!
    image.dispose()
    surface.dispose()
    return (x: number, y: number) => {
        const offset = 4 * (Math.floor(y) * width + Math.floor(x))
        return Array.from(pixels.slice(offset, offset + 4))
    }
}
