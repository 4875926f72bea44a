import type { Colormap } from '@tonefall/models/settings'
import { getColormapColor } from '@tonefall/utils/colormaps'
import { ticks } from 'd3-array'
import React, { memo } from 'react'
import { Defs, LinearGradient, Stop } from 'react-native-svg'

const STOP_OFFSETS = ticks(0, 1, 10)

interface ColormapGradientProps {
    id: string
    colormap: Colormap
    x1: number
    y1: number
    x2: number
    y2: number
    /** The colormap position at the first point; above 0 skips the darkest colours. */
    startFraction?: number
}

/** Defines an SVG gradient that runs through `colormap` between two points. */
const ColormapGradient: React.FC<ColormapGradientProps> = ({
    colormap,
    startFraction = 0,
    ...gradientProps
}) => (
    <Defs>
        <LinearGradient {...gradientProps} gradientUnits="userSpaceOnUse">
            {STOP_OFFSETS.map(offset => (
                <Stop
                    key={offset}
                    offset={offset}
                    stopColor={getColormapColor(
                        colormap,
                        startFraction + (1 - startFraction) * offset,
                    )}
                />
            ))}
        </LinearGradient>
    </Defs>
)

export default memo(ColormapGradient)
