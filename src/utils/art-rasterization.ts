import type * as ReactNativeSkia from '@shopify/react-native-skia'
import type { PickedImage } from '@tonefall/types/image-picker'

import { ART_ROW_COUNT, getArtColumnCount } from './art-grid'
import { DeviceError } from './device-error'

/** The part of Skia that both the app's build and the headless Node build export. */
export type SkiaModule = Pick<
    typeof ReactNativeSkia,
    | 'Skia'
    | 'AlphaType'
    | 'ColorType'
    | 'FillType'
    | 'FilterMode'
    | 'MipmapMode'
>

export type PixelImage = Pick<PickedImage, 'width' | 'height' | 'pixels'>

/** Runs `draw` on a transparent CPU surface of `width` × `ART_ROW_COUNT` pixels. */
export function rasterizeDrawing(
    { Skia, AlphaType, ColorType }: SkiaModule,
    width: number,
    draw: (canvas: ReactNativeSkia.SkCanvas) => void,
): PixelImage {
    const height = ART_ROW_COUNT
    const surface = Skia.Surface.Make(width, height)
    if (!surface) {
        throw new Error(`Cannot allocate a surface of ${width} × ${height}`)
    }
    try {
        const canvas = surface.getCanvas()
        canvas.clear(Skia.Color('transparent'))
        draw(canvas)
        const pixels = canvas.readPixels(0, 0, {
            width,
            height,
            colorType: ColorType.RGBA_8888,
            alphaType: AlphaType.Unpremul,
        })
        if (!(pixels instanceof Uint8Array)) {
            throw new Error(`Cannot read a surface of ${width} × ${height}`)
        }
        return { width, height, pixels }
    } finally {
        surface.dispose()
    }
}

/**
 * Decodes an image file upright and scales it to the art grid. Skia decodes at
 * full size, so the caller checks the image limits first. Throws a `DeviceError`
 * whose code is `unreadableImage`.
 */
export function decodeImageFile(
    skiaModule: SkiaModule,
    fileBytes: Uint8Array,
): PixelImage {
    const { Skia, FilterMode, MipmapMode } = skiaModule
    const data = Skia.Data.fromBytes(fileBytes)
    const image = Skia.Image.MakeImageFromEncoded(data)
    data.dispose()
    if (!image) {
        throw new DeviceError(
            'unreadableImage',
            `No codec accepts the ${fileBytes.length} bytes of fileBytes`,
        )
    }
    try {
        const columnCount = getArtColumnCount(image.width(), image.height())
        return rasterizeDrawing(skiaModule, columnCount, canvas =>
            canvas.drawImageRectOptions(
                image,
                Skia.XYWHRect(0, 0, image.width(), image.height()),
                Skia.XYWHRect(0, 0, columnCount, ART_ROW_COUNT),
                FilterMode.Linear,
                MipmapMode.Linear,
            ),
        )
    } finally {
        image.dispose()
    }
}
