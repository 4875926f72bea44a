import type { Colormap } from '@tonefall/models/settings'
import { rgb } from 'd3-color'
import { scaleLinear } from 'd3-scale'
import {
    interpolateInferno,
    interpolateMagma,
    interpolatePlasma,
    interpolateViridis,
} from 'd3-scale-chromatic'

import { clamp } from './clamp'

export const COLORMAP_TABLE_SIZE = 256

/** The rainbow of early spectrum analyzers, starting at black so that silence is dark. */
const interpolateClassic = scaleLinear(
    [0, 0.18, 0.34, 0.5, 0.64, 0.8, 1],
    [
        '#000004',
        '#0a1478',
        '#0a64e6',
        '#00c8d2',
        '#3cdc46',
        '#ffe61e',
        '#ff2814',
    ],
)

const INTERPOLATORS: Record<Colormap, (fraction: number) => string> = {
    inferno: interpolateInferno,
    viridis: interpolateViridis,
    magma: interpolateMagma,
    plasma: interpolatePlasma,
    classic: interpolateClassic,
}

/** Returns `#rrggbb`; `fraction` is clamped to the range from 0 to 1. */
export function getColormapColor(colormap: Colormap, fraction: number): string {
    return rgb(INTERPOLATORS[colormap](clamp(fraction, 0, 1))).formatHex()
}

/** Returns `COLORMAP_TABLE_SIZE` opaque RGBA entries, lowest level first. */
export function createColormapTable(colormap: Colormap): Uint8Array {
    const table = new Uint8Array(4 * COLORMAP_TABLE_SIZE)
    for (let index = 0; index < COLORMAP_TABLE_SIZE; index++) {
        const { r, g, b } = rgb(
            INTERPOLATORS[colormap](index / (COLORMAP_TABLE_SIZE - 1)),
        )
        table.set([r, g, b, 255], 4 * index)
    }
    return table
}
