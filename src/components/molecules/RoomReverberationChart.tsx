import HorizontalAxis, {
    HORIZONTAL_AXIS_HEIGHT,
} from '@tonefall/components/atoms/HorizontalAxis'
import PlotLabel from '@tonefall/components/atoms/PlotLabel'
import type { Size } from '@tonefall/components/atoms/SizedView'
import VerticalAxis from '@tonefall/components/atoms/VerticalAxis'
import { REVERBERATION_BANDS_HZ } from '@tonefall/dsp/room-test/reverberation-time'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { RoomTestResult } from '@tonefall/models/room-test'
import { fontFamilies } from '@tonefall/theme/fonts'
import { max } from 'd3-array'
import { scaleLinear } from 'd3-scale'
import React, { type ReactNode } from 'react'
import Svg, { G, Rect } from 'react-native-svg'

const MIN_AXIS_TIME_SEC = 0.4
/** Leaves room for the value above the highest bar. */
const AXIS_HEADROOM = 1.15
const TICK_COUNT = 4
const BAR_GAP = 2
const VALUE_OFFSET = 10
const TIME_UNIT = 's'
const FREQUENCY_UNIT = 'Hz'

interface RoomReverberationChartProps extends Size {
    latest: RoomTestResult
    previous?: RoomTestResult
}

/** A filled bar and its value per octave, with the previous run as a dashed bar on its left. */
const RoomReverberationChart: React.FC<RoomReverberationChartProps> = ({
    width,
    height,
    latest,
    previous,
}) => {
    const { colors } = useTheme()
    const { formatFrequencyTick, formatNumber } = useFormatters()
    const area = {
        left: 36,
        top: 24,
        right: width - 20,
        bottom: height - HORIZONTAL_AXIS_HEIGHT,
    }

    const maxTimeSec =
        max(
            [
                MIN_AXIS_TIME_SEC,
                ...latest.reverberationTimesSec,
                ...(previous?.reverberationTimesSec ?? []),
            ],
            timeSec => timeSec,
        ) ?? MIN_AXIS_TIME_SEC
    const getY = scaleLinear(
        [0, AXIS_HEADROOM * maxTimeSec],
        [area.bottom, area.top],
    )
    const bandWidth = (area.right - area.left) / REVERBERATION_BANDS_HZ.length
    const barWidth = bandWidth * (previous ? 0.32 : 0.56)
    const getCenterX = (bandIndex: number): number =>
        area.left + (bandIndex + 0.5) * bandWidth

    const renderBand = (
        timeSec: number | null,
        bandIndex: number,
    ): ReactNode => {
        const centerX = getCenterX(bandIndex)
        const topY = getY(timeSec ?? 0)
        const previousTopY = getY(
            previous?.reverberationTimesSec[bandIndex] ?? 0,
        )
        return (
            <G key={bandIndex}>
                {previousTopY < area.bottom && (
                    <Rect
                        x={centerX - barWidth - BAR_GAP / 2}
                        y={previousTopY}
                        width={barWidth - BAR_GAP}
                        height={area.bottom - previousTopY}
                        rx={2}
                        fill={colors.secondaryAccent}
                        fillOpacity={0.16}
                        stroke={colors.secondaryAccent}
                        strokeDasharray="4 3"
                    />
                )}
                {timeSec !== null && (
                    <Rect
                        x={previous ? centerX : centerX - barWidth / 2}
                        y={topY}
                        width={barWidth}
                        height={area.bottom - topY}
                        rx={2}
                        fill={colors.accent}
                    />
                )}
                <PlotLabel
                    x={centerX}
                    y={Math.min(topY, previousTopY) - VALUE_OFFSET}
                    fill={colors.accent}
                    fontFamily={fontFamilies.semiBold}
                >
                    {formatNumber(timeSec, 2)}
                </PlotLabel>
            </G>
        )
    }

    return (
        <Svg width={width} height={height}>
            <VerticalAxis
                area={area}
                unit={TIME_UNIT}
                ticks={getY.ticks(TICK_COUNT).map(timeSec => ({
                    position: getY(timeSec),
                    label: formatNumber(timeSec, 1),
                }))}
            />
            <HorizontalAxis
                area={area}
                width={width}
                unit={FREQUENCY_UNIT}
                ticks={REVERBERATION_BANDS_HZ.map((bandHz, bandIndex) => ({
                    position: getCenterX(bandIndex),
                    label: formatFrequencyTick(bandHz),
                }))}
            />
            {latest.reverberationTimesSec.map(renderBand)}
        </Svg>
    )
}

export default RoomReverberationChart
