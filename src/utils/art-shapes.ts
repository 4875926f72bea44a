import { ART_ROW_COUNT } from './art-grid'
import {
    type PixelImage,
    rasterizeDrawing,
    type SkiaModule,
} from './art-rasterization'

export const ART_SHAPES = [
    'bird',
    'heart',
    'star',
    'note',
    'cat',
    'smile',
    'bolt',
    'flower',
] as const

export type ArtShape = (typeof ART_SHAPES)[number]

/** Side of the square that the paths are drawn in. */
export const SHAPE_BOX_SIZE = 100
const SHAPE_COLUMN_COUNT = 144

/** SVG subpaths, filled by the even-odd rule: the first is the silhouette. */
const SHAPE_SUBPATHS: Record<ArtShape, string[]> = {
    bird: [
        'M2 66 L24 64 C29 63 33 60 36 56 C20 50 9 32 11 10 C25 24 42 27 54 42 C52 32 54 22 60 14 C64 22 66 28 67 34 C74 25 86 27 90 37 L100 42 L90 46 C88 68 70 82 48 80 C42 79 38 78 34 79 L16 92 L18 77Z',
        'M77 39 a3 3 0 1 0 6 0 a3 3 0 1 0 -6 0Z',
    ],
    heart: [
        'M50 93 C30 76 3 58 3 33 C3 18 14 8 28 8 C38 8 46 14 50 24 C54 14 62 8 72 8 C86 8 97 18 97 33 C97 58 70 76 50 93Z',
    ],
    star: [
        'M50 5 L62.3 37 L96.6 38.9 L70 60.5 L78.8 93.6 L50 75 L21.2 93.6 L30 60.5 L3.4 38.9 L37.7 37Z',
    ],
    note: [
        'M32 16 L92 3 V71 C92 80 82 87 73 87 C65 87 59 82 59 76 C59 65 73 57 84 61 V25 L40 34 V81 C40 90 30 97 21 97 C13 97 7 92 7 86 C7 75 21 67 32 71Z',
    ],
    cat: [
        'M11 5 C22 8 31 15 36 23 C45 20 55 20 64 23 C69 15 78 8 89 5 C93 17 92 30 89 40 C93 46 95 53 95 60 C95 81 75 94 50 94 C25 94 5 81 5 60 C5 53 7 46 11 40 C8 30 7 17 11 5Z',
        'M26 53 a6 9 0 1 0 12 0 a6 9 0 1 0 -12 0Z',
        'M62 53 a6 9 0 1 0 12 0 a6 9 0 1 0 -12 0Z',
        'M43 65 H57 L52 72 C53 78 59 78 62 74 L65 77 C61 83 53 83 50 78 C47 83 39 83 35 77 L38 74 C41 78 47 78 48 72Z',
    ],
    smile: [
        'M3 50 a47 47 0 1 0 94 0 a47 47 0 1 0 -94 0Z',
        'M28 37 a6 9 0 1 0 12 0 a6 9 0 1 0 -12 0Z',
        'M60 37 a6 9 0 1 0 12 0 a6 9 0 1 0 -12 0Z',
        'M23 57 H77 C74 73 63 82 50 82 C37 82 26 73 23 57Z',
    ],
    bolt: ['M42 2 H76 L58 37 H82 L32 98 L44 56 H20Z'],
    flower: [
        'M41.2 22.9 C26 -4.2 74 -4.2 58.8 22.9 C79.9 0 94.7 45.7 64.3 39.6 C92.5 52.6 53.6 80.9 50 50 C46.4 80.9 7.5 52.6 35.7 39.6 C5.3 45.7 20.1 0 41.2 22.9Z',
        'M42 35 a8 8 0 1 0 16 0 a8 8 0 1 0 -16 0Z',
        'M47 63 L50 57 L53 63 V87 C57 75 70 70 86 71 C82 88 68 96 53 96 V99 H47 V96 C32 96 18 88 14 71 C30 70 43 75 47 87Z',
    ],
}

export function getShapePath(shape: ArtShape): string {
    return SHAPE_SUBPATHS[shape].join(' ')
}

/** Draws `shape` in white at the centre of a transparent image. */
export function rasterizeShape(
    skiaModule: SkiaModule,
    shape: ArtShape,
): PixelImage {
    const { Skia, FillType } = skiaModule
    const outline = Skia.Path.MakeFromSVGString(getShapePath(shape))
    if (!outline) {
        throw new Error(`The path of shape ${shape} is not valid SVG`)
    }
    const path = Skia.PathBuilder.MakeFromPath(outline)
        .setFillType(FillType.EvenOdd)
        .build()
    const paint = Skia.Paint()
    paint.setColor(Skia.Color('white'))
    paint.setAntiAlias(true)
    return rasterizeDrawing(skiaModule, SHAPE_COLUMN_COUNT, canvas => {
        canvas.translate(
            (SHAPE_COLUMN_COUNT - SHAPE_BOX_SIZE) / 2,
            (ART_ROW_COUNT - SHAPE_BOX_SIZE) / 2,
        )
        canvas.drawPath(path, paint)
    })
}
