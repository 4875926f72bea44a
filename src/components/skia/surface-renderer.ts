import {
    BlendMode,
    Skia,
    type SkPicture,
    type SkRuntimeEffect,
    type SkVertices,
    VertexMode,
} from '@shopify/react-native-skia'
import {
    createFrontFace,
    createSurfaceStrip,
    type SurfaceLayout,
    type SurfaceStrip,
} from '@tonefall/dsp/plots/surface-mesh'
import type { SurfaceSlice } from '@tonefall/engine/plots/surface-slices'
import type { Colormap } from '@tonefall/models/settings'
import type { LevelRange } from '@tonefall/types/plots'

import {
    COLORMAP_SKSL,
    compileEffect,
    getColormapShader,
} from './colormap-shader'
import { PictureResourceCache } from './picture-resource-cache'
import { recordPicture } from './record-picture'

/**
 * The texture coordinates of the mesh are a level in dB and a brightness. The
 * darkest colors are skipped, so that the floor stays visible in silence.
 */
const SURFACE_SKSL = `
${COLORMAP_SKSL}
uniform float minDb;
uniform float maxDb;

half4 main(float2 coordinates) {
    float fraction = (coordinates.x - minDb) / (maxDb - minDb);
    half3 color = getColor(max(fraction, 0.13)).rgb;
    return half4(saturate(color * clamp(coordinates.y, 0.45, 1.2)), 1.0);
}
`

let surfaceEffect: SkRuntimeEffect | undefined

/** Records the surface back to front. Each strip is built once and then only scaled as it ages. */
export class SurfaceRenderer {
    private readonly layout: SurfaceLayout
    private readonly strips = new PictureResourceCache<SkVertices>()

    constructor(layout: SurfaceLayout) {
        this.layout = layout
    }

    /** `slices` is ordered oldest first. */
    record(
        slices: SurfaceSlice[],
        colormap: Colormap,
        { minDb, maxDb }: LevelRange,
    ): SkPicture {
        const effect = (surfaceEffect ??= compileEffect(SURFACE_SKSL))
        const { projection } = this.layout
        const { x: vanishingX, y: vanishingY } = projection.vanishingPoint

        const picture = recordPicture((canvas, paint) => {
            if (slices.length === 0) {
                return
            }
            const newestSlice = slices[slices.length - 1]
            const shader = effect.makeShaderWithChildren(
                [minDb, maxDb],
                [getColormapShader(colormap)],
            )
            paint.setShader(shader)
            for (let index = 1; index < slices.length; index++) {
                const scale = projection.getScale(
                    newestSlice.frameIndex - slices[index].frameIndex,
                )
                canvas.save()
                canvas.translate(
                    (1 - scale) * vanishingX,
                    (1 - scale) * vanishingY,
                )
                canvas.scale(scale, scale)
                canvas.drawVertices(
                    this.getStrip(slices[index], slices[index - 1]),
                    BlendMode.Modulate,
                    paint,
                )
                canvas.restore()
            }
            const frontFace = createVertices(
                createFrontFace(this.layout, newestSlice.levelsDb),
            )
            canvas.drawVertices(frontFace, BlendMode.Modulate, paint)
            frontFace.dispose()
            shader.dispose()
        })
        this.strips.disposeUnused()
        return picture
    }

    dispose(): void {
        this.strips.disposeAll()
    }

    private getStrip(front: SurfaceSlice, back: SurfaceSlice): SkVertices {
        return this.strips.getOrCreate(front.frameIndex, () =>
            createVertices(
                createSurfaceStrip(
                    this.layout,
                    front.levelsDb,
                    back.levelsDb,
                    front.frameIndex - back.frameIndex,
                ),
            ),
        )
    }
}

function createVertices({
    positions,
    textureCoordinates,
}: SurfaceStrip): SkVertices {
    return Skia.MakeVertices(
        VertexMode.TriangleStrip,
        positions,
        textureCoordinates,
    )
}
