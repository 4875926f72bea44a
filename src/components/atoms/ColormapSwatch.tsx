import type { Colormap } from '@tonefall/models/settings'
import React, { useId } from 'react'
import Svg, { Rect } from 'react-native-svg'

import ColormapGradient from './ColormapGradient'

interface ColormapSwatchProps {
    colormap: Colormap
    width: number
    height: number
}

const ColormapSwatch: React.FC<ColormapSwatchProps> = ({
    colormap,
    width,
    height,
}) => {
    const gradientId = useId()

    return (
        <Svg width={width} height={height}>
            <ColormapGradient
                id={gradientId}
                colormap={colormap}
                x1={0}
                y1={0}
                x2={width}
                y2={0}
            />
            <Rect
                width={width}
                height={height}
                rx={4}
                fill={`url(#${gradientId})`}
            />
        </Svg>
    )
}

export default ColormapSwatch
