import type { PlotPoint } from '@tonefall/types/plots'
import type { PlotArea } from '@tonefall/utils/axis-ticks'

/** 4.8 s. */
export const SURFACE_FRAME_COUNT = 112
export const TILT_RANGE_DEG = { min: 10, max: 80 }

/** Size of the oldest slice relative to the newest. */
const BACK_SCALE = 0.62
/** Right of the center, which opens the left wall with the level grid. */
const VANISHING_POINT_FRACTION = 0.62
const DEPTH_SHARE = 0.88
const PEAK_HEIGHT_SHARE = 0.62
/** Taller peaks would hide what lies behind them. */
const MAX_PEAK_HEIGHT_PER_WIDTH = 0.62

/**
 * A one-point perspective. A slice of the surface shrinks toward the vanishing
 * point by a constant factor per frame, so a mesh that was built at the front
 * is valid at any age after one uniform scaling.
 */
export class SurfaceProjection {
    readonly vanishingPoint: PlotPoint
    /** Height of the level axis at the front. */
    readonly peakHeight: number
    readonly area: PlotArea

    /** `tiltDeg` is the viewer's elevation above the floor. */
    constructor(area: PlotArea, tiltDeg: number) {
        const tiltRad = (tiltDeg * Math.PI) / 180
        const height = area.bottom - area.top
        const depth = DEPTH_SHARE * height * Math.sin(tiltRad)
        this.area = area
        this.peakHeight =
            Math.cos(tiltRad) *
            Math.min(
                PEAK_HEIGHT_SHARE * height,
                MAX_PEAK_HEIGHT_PER_WIDTH * (area.right - area.left),
            )
        this.vanishingPoint = {
            x: area.left + VANISHING_POINT_FRACTION * (area.right - area.left),
            y: area.bottom - depth / (1 - BACK_SCALE),
        }
    }

    getScale(ageFrames: number): number {
        return BACK_SCALE ** (ageFrames / SURFACE_FRAME_COUNT)
    }

    projectPoint(
        frequencyFraction: number,
        levelFraction: number,
        ageFrames: number,
    ): PlotPoint {
        const { area, peakHeight, vanishingPoint } = this
        const scale = this.getScale(ageFrames)
        const frontX = area.left + frequencyFraction * (area.right - area.left)
        const frontY = area.bottom - levelFraction * peakHeight
        return {
            x: vanishingPoint.x + scale * (frontX - vanishingPoint.x),
            y: vanishingPoint.y + scale * (frontY - vanishingPoint.y),
        }
    }
}
