import {
    AlphaType,
    ColorType,
    FilterMode,
    MipmapMode,
    Skia,
    type SkRuntimeEffect,
    type SkShader,
    TileMode,
} from '@shopify/react-native-skia'
import type { Colormap } from '@tonefall/models/settings'
import {
    COLORMAP_TABLE_SIZE,
    createColormapTable,
} from '@tonefall/utils/colormaps'

/** SkSL that declares the `colormap` child and looks up a fraction from 0 to 1 in it. */
export const COLORMAP_SKSL = `
uniform shader colormap;

half4 getColor(float fraction) {
    return colormap.eval(float2(0.5 + ${COLORMAP_TABLE_SIZE - 1}.0 * saturate(fraction), 0.5));
}
`

export function compileEffect(sksl: string): SkRuntimeEffect {
    const effect = Skia.RuntimeEffect.Make(sksl)
    if (!effect) {
        throw new Error('sksl failed to compile')
    }
    return effect
}

/**
 * Returns a linearly interpolating shader with its own copy of the pixels.
 * `bytes` must span its whole buffer, because Skia copies the buffer.
 */
export function createImageShader(
    bytes: Uint8Array,
    height: number,
    colorType: ColorType.Alpha_8 | ColorType.RGBA_8888,
): SkShader {
    const bytesPerRow = bytes.length / height
    const width =
        colorType === ColorType.Alpha_8 ? bytesPerRow : bytesPerRow / 4
    const data = Skia.Data.fromBytes(bytes)
    const image = Skia.Image.MakeImage(
        { width, height, colorType, alphaType: AlphaType.Premul },
        data,
        bytesPerRow,
    )
    if (!image) {
        throw new Error(
            `Skia rejected an image with width ${width} and height ${height}`,
        )
    }
    const shader = image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        FilterMode.Linear,
        MipmapMode.None,
    )
    image.dispose()
    data.dispose()
    return shader
}

const shadersByColormap = new Map<Colormap, SkShader>()

/** The shader is shared: do not dispose it. */
export function getColormapShader(colormap: Colormap): SkShader {
    let shader = shadersByColormap.get(colormap)
    if (!shader) {
        shader = createImageShader(
            createColormapTable(colormap),
            1,
            ColorType.RGBA_8888,
        )
        shadersByColormap.set(colormap, shader)
    }
    return shader
}
