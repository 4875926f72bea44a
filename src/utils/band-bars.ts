import type { PlotArea } from './axis-ticks'
import { clamp } from './clamp'

const BAR_FILL_RATIO = 0.84
const MAX_CORNER_RADIUS = 4

export interface BandLayout {
    area: PlotArea
    /** The level at the top of `area`; its bottom is 0 dB. */
    ceilingDb: number
}

export function getBandCenterX(
    { left, right }: PlotArea,
    bandIndex: number,
    bandCount: number,
): number {
    return left + ((bandIndex + 0.5) * (right - left)) / bandCount
}

export function getBandLevelY(
    { area, ceilingDb }: BandLayout,
    levelDb: number,
): number {
    return (
        area.bottom -
        clamp(levelDb / ceilingDb, 0, 1) * (area.bottom - area.top)
    )
}

function joinBandPaths(
    layout: BandLayout,
    levelsDb: ArrayLike<number>,
    createPath: (left: number, top: number, width: number) => string,
): string {
    const { area } = layout
    const barWidth =
        (BAR_FILL_RATIO * (area.right - area.left)) / levelsDb.length
    return Array.from(levelsDb, (levelDb, bandIndex) =>
        createPath(
            getBandCenterX(area, bandIndex, levelsDb.length) - barWidth / 2,
            getBandLevelY(layout, levelDb),
            barWidth,
        ),
    ).join('')
}

/** Returns SVG path data with one round-topped bar per band. */
export function createBarsPath(
    layout: BandLayout,
    levelsDb: ArrayLike<number>,
): string {
    const { bottom } = layout.area
    return joinBandPaths(layout, levelsDb, (left, top, width) => {
        const radius = Math.min(MAX_CORNER_RADIUS, width / 4, bottom - top)
        return `M${left} ${bottom}V${top + radius}q0 ${-radius} ${radius} ${-radius}h${width - 2 * radius}q${radius} 0 ${radius} ${radius}V${bottom}z`
    })
}

/** Returns SVG path data with one horizontal line per band. */
export function createMarkersPath(
    layout: BandLayout,
    levelsDb: ArrayLike<number>,
): string {
    return joinBandPaths(
        layout,
        levelsDb,
        (left, top, width) => `M${left} ${top}h${width}`,
    )
}
