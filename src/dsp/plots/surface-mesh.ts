import type { LevelRange, PlotPoint } from '@tonefall/types/plots'

import type { SurfaceProjection } from './surface-projection'

/** Change of brightness per dB of slope, for a light at the front left. */
const SIDE_LIGHT_PER_DB = 0.022
const FRONT_LIGHT_PER_DB = 0.014
/** Each strip darkens toward its back edge, which draws the slices as contour lines. */
const BACK_EDGE_SHADE = 0.14

/** A triangle strip between two slices, with the front one at age 0. */
export interface SurfaceStrip {
    positions: PlotPoint[]
    /** `x` is the level in dB and `y` the brightness, 1 on level ground. */
    textureCoordinates: PlotPoint[]
}

export interface SurfaceLayout {
    projection: SurfaceProjection
    /** Position of each column on the frequency axis, from 0 to 1. */
    columnFractions: number[]
    levelAxis: LevelRange
}

function raiseToFloor(levelsDb: Float32Array, floorDb: number): Float32Array {
    return levelsDb.map(levelDb => (levelDb > floorDb ? levelDb : floorDb))
}

/** `ageFrames` is the distance from the front slice to the back slice. */
export function createSurfaceStrip(
    { projection, columnFractions, levelAxis }: SurfaceLayout,
    frontSliceDb: Float32Array,
    backSliceDb: Float32Array,
    ageFrames: number,
): SurfaceStrip {
    const { minDb, maxDb } = levelAxis
    const frontLevelsDb = raiseToFloor(frontSliceDb, minDb)
    const backLevelsDb = raiseToFloor(backSliceDb, minDb)
    const frontOrigin = projection.projectPoint(0, 0, 0)
    const backOrigin = projection.projectPoint(0, 0, ageFrames)
    const backScale = projection.getScale(ageFrames)
    const width = projection.area.right - projection.area.left
    const pointsPerDb = projection.peakHeight / (maxDb - minDb)
    const lastColumn = columnFractions.length - 1
    const positions: PlotPoint[] = []
    const textureCoordinates: PlotPoint[] = []

    for (let column = 0; column <= lastColumn; column++) {
        const left = column > 0 ? column - 1 : 0
        const right = column < lastColumn ? column + 1 : lastColumn
        const frontDb = frontLevelsDb[column]
        const backDb = backLevelsDb[column]
        const x = width * columnFractions[column]
        const frontHeight = pointsPerDb * (frontDb - minDb)
        const backHeight = pointsPerDb * (backDb - minDb)
        const brightness = 1 + FRONT_LIGHT_PER_DB * (backDb - frontDb)
        positions.push(
            { x: frontOrigin.x + x, y: frontOrigin.y - frontHeight },
            {
                x: backOrigin.x + backScale * x,
                y: backOrigin.y - backScale * backHeight,
            },
        )
        textureCoordinates.push(
            {
                x: frontDb,
                y:
                    brightness +
                    SIDE_LIGHT_PER_DB *
                        (frontLevelsDb[right] - frontLevelsDb[left]),
            },
            {
                x: backDb,
                y:
                    brightness -
                    BACK_EDGE_SHADE +
                    SIDE_LIGHT_PER_DB *
                        (backLevelsDb[right] - backLevelsDb[left]),
            },
        )
    }
    return { positions, textureCoordinates }
}

/** Returns the vertical face below the newest slice. */
export function createFrontFace(
    layout: SurfaceLayout,
    levelsDb: Float32Array,
): SurfaceStrip {
    const floorLevelsDb = new Float32Array(levelsDb.length).fill(
        layout.levelAxis.minDb,
    )
    const strip = createSurfaceStrip(layout, levelsDb, floorLevelsDb, 0)
    strip.textureCoordinates.forEach((coordinate, index) => {
        coordinate.y = index % 2 === 0 ? 1 : 0.6
    })
    return strip
}
