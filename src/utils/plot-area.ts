import type { PlotSize } from '@tonefall/types/plots'

import type { PlotArea } from './axis-ticks'

/** Width of the labels left of a plot; fits `10.02k`. */
export const VERTICAL_AXIS_WIDTH = 44
/** Detection chips and banners cover this much of the top of a view. */
export const TOP_OVERLAY_HEIGHT = 56

export function getAreaSize({ left, top, right, bottom }: PlotArea): PlotSize {
    return { width: right - left, height: bottom - top }
}

/** Returns the style that places a view over `area`. */
export function getAreaStyle(
    area: PlotArea,
): PlotSize & { position: 'absolute'; left: number; top: number } {
    return {
        position: 'absolute',
        left: area.left,
        top: area.top,
        ...getAreaSize(area),
    }
}
