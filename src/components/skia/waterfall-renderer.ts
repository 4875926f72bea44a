import {
    ColorType,
    type SkPicture,
    type SkRuntimeEffect,
    type SkShader,
} from '@shopify/react-native-skia'
import {
    MAX_CODED_LEVEL_DB,
    MIN_CODED_LEVEL_DB,
} from '@tonefall/dsp/plots/level-codes'
import type { SpectrogramHistory } from '@tonefall/engine/spectrogram-history'
import type { Colormap } from '@tonefall/models/settings'
import type { FrequencyAxis, LevelRange, PlotSize } from '@tonefall/types/plots'
import { BIN_WIDTH_HZ } from '@tonefall/utils/audio-constants'

import {
    COLORMAP_SKSL,
    compileEffect,
    createImageShader,
    getColormapShader,
} from './colormap-shader'
import { PictureResourceCache } from './picture-resource-cache'
import { recordPicture } from './record-picture'

/** The picture extends this far beyond its left edge, so that it can scroll in behind time. */
export const MAX_SCROLL_LAG_FRAMES = 12
/** Only the newest tile is uploaded again when a frame arrives. */
const TILE_FRAME_COUNT = 32

/**
 * Each pixel takes the highest bin within half a point, so that a tone stays
 * visible however many bins share a row, and interpolates where bins are wider.
 * SkSL loops need a constant bound; 128 bins per point covers the full
 * logarithmic range from a height of 114 pt.
 */
const WATERFALL_SKSL = `
uniform shader tile;
${COLORMAP_SKSL}
uniform float tileLeft;
uniform float frameWidth;
uniform float height;
uniform float minBin;
uniform float maxBin;
uniform float isLogarithmic;
uniform float minLevel;
uniform float maxLevel;

float getBin(float y) {
    float fraction = 1.0 - y / height;
    return isLogarithmic > 0.5
        ? minBin * pow(maxBin / minBin, fraction)
        : mix(minBin, maxBin, fraction);
}

half4 main(float2 position) {
    float row = 0.5 + (position.x - tileLeft) / frameWidth;
    float firstBin = ceil(getBin(position.y + 0.5));
    float lastBin = getBin(position.y - 0.5);
    float level = tile.eval(float2(0.5 + getBin(position.y), row)).a;
    for (int offset = 0; offset < 128; offset++) {
        float bin = firstBin + float(offset);
        if (bin > lastBin) {
            break;
        }
        level = max(level, tile.eval(float2(0.5 + bin, row)).a);
    }
    return getColor((level - minLevel) / (maxLevel - minLevel));
}
`

interface WaterfallScene {
    size: PlotSize
    axis: FrequencyAxis
    colormap: Colormap
    colorRange: LevelRange
    /** The frame at the right edge. */
    endFrameIndex: number
    visibleFrameCount: number
}

let waterfallEffect: SkRuntimeEffect | undefined

/** Records the history as tiles of level codes; scale, zoom and color are shader uniforms. */
export class WaterfallRenderer {
    private readonly history: SpectrogramHistory
    private readonly tiles = new PictureResourceCache<SkShader>()

    constructor(history: SpectrogramHistory) {
        this.history = history
    }

    record(scene: WaterfallScene): SkPicture {
        const effect = (waterfallEffect ??= compileEffect(WATERFALL_SKSL))
        const { size, endFrameIndex, visibleFrameCount } = scene
        const frameWidth = size.width / visibleFrameCount
        const sceneUniforms = [
            frameWidth,
            ...getAxisUniforms(scene),
            ...getLevelUniforms(scene.colorRange),
        ]
        const getFrameX = (frameIndex: number): number =>
            size.width - (endFrameIndex - frameIndex) * frameWidth
        const colormapShader = getColormapShader(scene.colormap)

        const picture = recordPicture((canvas, paint) => {
            for (const [firstIndex, lastIndex] of this.getVisibleTiles(scene)) {
                const x = getFrameX(firstIndex)
                const shader = effect.makeShaderWithChildren(
                    [x, ...sceneUniforms],
                    [this.getTileShader(firstIndex, lastIndex), colormapShader],
                )
                paint.setShader(shader)
                canvas.drawRect(
                    {
                        x,
                        y: 0,
                        width: getFrameX(lastIndex) - x,
                        height: size.height,
                    },
                    paint,
                )
                shader.dispose()
            }
        })
        this.tiles.disposeUnused()
        return picture
    }

    dispose(): void {
        this.tiles.disposeAll()
    }

    /** Returns the first and last frame of each tile. Adjacent tiles share a frame, to interpolate across the boundary. */
    private getVisibleTiles({
        endFrameIndex,
        visibleFrameCount,
    }: WaterfallScene): [number, number][] {
        const oldestIndex = this.history.getOldestIndex()
        const startIndex = Math.max(
            oldestIndex,
            endFrameIndex - visibleFrameCount - MAX_SCROLL_LAG_FRAMES,
        )
        const tiles: [number, number][] = []
        for (
            let index =
                TILE_FRAME_COUNT * Math.floor(startIndex / TILE_FRAME_COUNT);
            index < endFrameIndex;
            index += TILE_FRAME_COUNT
        ) {
            tiles.push([
                Math.max(index, oldestIndex),
                Math.min(
                    index + TILE_FRAME_COUNT,
                    this.history.getNewestIndex(),
                ),
            ])
        }
        return tiles
    }

    private getTileShader(firstIndex: number, lastIndex: number): SkShader {
        return this.tiles.getOrCreate(`${firstIndex}-${lastIndex}`, () =>
            createImageShader(
                this.history.copyLevelCodes(firstIndex, lastIndex),
                lastIndex - firstIndex + 1,
                ColorType.Alpha_8,
            ),
        )
    }
}

function getAxisUniforms({ size, axis }: WaterfallScene): number[] {
    return [
        size.height,
        axis.minHz / BIN_WIDTH_HZ,
        axis.maxHz / BIN_WIDTH_HZ,
        axis.scale === 'logarithmic' ? 1 : 0,
    ]
}

/** The shader reads level codes as values from 0 to 1. */
function getLevelUniforms({ minDb, maxDb }: LevelRange): number[] {
    return [minDb, maxDb].map(
        levelDb =>
            (levelDb - MIN_CODED_LEVEL_DB) /
            (MAX_CODED_LEVEL_DB - MIN_CODED_LEVEL_DB),
    )
}
