import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import {
    IN_TUNE_TOLERANCE_CENTS,
    MAX_OFFSET_CENTS,
} from '@tonefall/utils/tuning'
import { range } from 'd3-array'
import { arc, pointRadial } from 'd3-shape'
import React from 'react'
import Svg, { G, Path } from 'react-native-svg'

import PlotLabel from './PlotLabel'

/** The angle between the centre and either end of the scale. */
export const MAX_SCALE_ANGLE_RAD = 0.78
export const SCALE_RADIANS_PER_CENT = MAX_SCALE_ANGLE_RAD / MAX_OFFSET_CENTS

const LABELLED_OFFSETS_CENTS = [-50, -30, -10, 10, 30, 50]
const LABEL_DISTANCE = 17

interface TunerScaleProps {
    width: number
    height: number
    /** Of the centre of the scale's arc. */
    pivotY: number
    radius: number
    isInTune: boolean
}

function createTickPath(
    stepCents: number,
    radius: number,
    length: number,
): string {
    return range(-MAX_OFFSET_CENTS, MAX_OFFSET_CENTS + 1, stepCents)
        .map(offsetCents => offsetCents * SCALE_RADIANS_PER_CENT)
        .map(
            angle =>
                `M${pointRadial(angle, radius)}L${pointRadial(angle, radius - length)}`,
        )
        .join('')
}

/** The arc of ticks behind the needle, with the in-tune zone. */
const TunerScale: React.FC<TunerScaleProps> = ({
    width,
    height,
    pivotY,
    radius,
    isInTune,
}) => {
    const { colors } = useTheme()
    const { formatSignedNumber } = useFormatters()
    const tickLength = radius / 10
    const zoneAngle = (IN_TUNE_TOLERANCE_CENTS + 0.5) * SCALE_RADIANS_PER_CENT
    const zonePath = arc().cornerRadius(4)({
        innerRadius: radius - tickLength - 5,
        outerRadius: radius + 5,
        startAngle: -zoneAngle,
        endAngle: zoneAngle,
    })

    return (
        <Svg width={width} height={height}>
            <G transform={`translate(${width / 2} ${pivotY})`}>
                <Path
                    d={zonePath ?? undefined}
                    fill={colors.success}
                    fillOpacity={isInTune ? 0.45 : 0.2}
                />
                <Path
                    d={createTickPath(2, radius, 0.55 * tickLength)}
                    stroke={colors.mutedText}
                    strokeOpacity={0.55}
                />
                <Path
                    d={createTickPath(10, radius, tickLength)}
                    stroke={colors.text}
                    strokeOpacity={0.8}
                    strokeWidth={2}
                    strokeLinecap="round"
                />
                {LABELLED_OFFSETS_CENTS.map(offsetCents => {
                    const [x, y] = pointRadial(
                        offsetCents * SCALE_RADIANS_PER_CENT,
                        radius + LABEL_DISTANCE,
                    )
                    return (
                        <PlotLabel key={offsetCents} x={x} y={y}>
                            {formatSignedNumber(offsetCents)}
                        </PlotLabel>
                    )
                })}
                <PlotLabel x={0} y={-radius - LABEL_DISTANCE}>
                    ¢
                </PlotLabel>
            </G>
        </Svg>
    )
}

export default React.memo(TunerScale)
