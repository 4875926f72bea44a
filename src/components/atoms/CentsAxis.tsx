import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { PlotArea } from '@tonefall/utils/axis-ticks'
import {
    IN_TUNE_TOLERANCE_CENTS,
    MAX_OFFSET_CENTS,
} from '@tonefall/utils/tuning'
import { type ScaleLinear, scaleLinear } from 'd3-scale'
import React from 'react'
import { G, Rect } from 'react-native-svg'

import VerticalAxis from './VerticalAxis'

/** Space that the axis needs left of the plot area. */
export const CENTS_AXIS_WIDTH = 40

/** In order of precedence, for when the labels do not all fit. */
const TICKS_CENTS = [0, 50, -50, 25, -25]

/** Maps an offset in cents to its height in `area`, and a larger offset to the area's edge. */
export function createCentsScale(area: PlotArea): ScaleLinear<number, number> {
    return scaleLinear(
        [-MAX_OFFSET_CENTS, MAX_OFFSET_CENTS],
        [area.bottom, area.top],
    ).clamp(true)
}

interface CentsAxisProps {
    area: PlotArea
}

/** The vertical axis of a tuning plot, with the in-tune zone, as content for an SVG. */
const CentsAxis: React.FC<CentsAxisProps> = ({ area }) => {
    const { colors } = useTheme()
    const { formatSignedNumber } = useFormatters()
    const getY = createCentsScale(area)
    const ticks = TICKS_CENTS.map(offsetCents => ({
        position: getY(offsetCents),
        label: formatSignedNumber(offsetCents),
    }))

    return (
        <G>
            <VerticalAxis area={area} ticks={ticks} unit="¢" />
            <Rect
                x={area.left}
                y={getY(IN_TUNE_TOLERANCE_CENTS)}
                width={area.right - area.left}
                height={
                    getY(-IN_TUNE_TOLERANCE_CENTS) -
                    getY(IN_TUNE_TOLERANCE_CENTS)
                }
                rx={3}
                fill={colors.success}
                fillOpacity={0.22}
            />
        </G>
    )
}

export default CentsAxis
