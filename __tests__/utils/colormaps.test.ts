import { COLORMAPS } from '@tonefall/models/settings'
import {
    createColormapTable,
    getColormapColor,
} from '@tonefall/utils/colormaps'

// The first and last entries of matplotlib's tables.
it.each([
    ['inferno', '#000004', '#fcffa4'],
    ['viridis', '#440154', '#fde725'],
    ['magma', '#000004', '#fcfdbf'],
    ['plasma', '#0d0887', '#f0f921'],
])(
    '%s runs from %s to %s, also beyond its range',
    (colormap, firstColor, lastColor) => {
        expect(
            [-1, 0, 1, 2].map(fraction => getColormapColor(colormap, fraction)),
        ).toEqual([firstColor, firstColor, lastColor, lastColor])
    },
)

it.each(COLORMAPS)('the table of %s holds the same opaque colors', colormap => {
    const entry = createColormapTable(colormap).slice(4 * 102, 4 * 103)

    expect(`#${Buffer.from(entry).toString('hex')}`).toBe(
        `${getColormapColor(colormap, 102 / 255)}ff`,
    )
})
