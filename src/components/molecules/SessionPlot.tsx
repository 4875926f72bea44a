import { HORIZONTAL_AXIS_HEIGHT } from '@tonefall/components/atoms/HorizontalAxis'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { SessionReport } from '@tonefall/services/data/session-report'
import type { PlotSize } from '@tonefall/types/plots'
import { scaleTime } from 'd3-scale'
import React from 'react'
import { type GestureResponderEvent, StyleSheet, View } from 'react-native'
import Svg, { Line } from 'react-native-svg'

import LevelChart from './LevelChart'
import SessionMarkLanes, {
    LANE_HEIGHT,
    type MarkLane,
} from './SessionMarkLanes'

const TICK_SPACING = 80
const LANE_MARGIN = 8

interface SessionPlotProps {
    size: PlotSize
    report: SessionReport
    lanes: MarkLane[]
    cursorTimeMs: number | undefined
    onTouchTime: (timeMs: number) => void
}

const SessionPlot: React.FC<SessionPlotProps> = ({
    size: { width, height },
    report,
    lanes,
    cursorTimeMs,
    onTouchTime,
}) => {
    const { colors } = useTheme()
    const { formatTime, formatTimeWithSeconds } = useFormatters()
    const lanesHeight = lanes.length * LANE_HEIGHT + LANE_MARGIN
    const axisY = height - HORIZONTAL_AXIS_HEIGHT
    const area = {
        left: 40,
        right: width - 28,
        top: 26,
        bottom: axisY - lanesHeight,
    }
    const getX = scaleTime(
        [report.startMs, report.endMs],
        [area.left, area.right],
    ).clamp(true)
    const tickDates = getX.ticks(
        Math.round((area.right - area.left) / TICK_SPACING),
    )
    const formatTick = tickDates.some(date => date.getSeconds() !== 0)
        ? formatTimeWithSeconds
        : formatTime
    const timeTicks = tickDates
        .filter(date => date.getMilliseconds() === 0)
        .map(date => ({ position: getX(date), label: formatTick(date) }))

    const reportTouch = ({ nativeEvent }: GestureResponderEvent): void =>
        onTouchTime(getX.invert(nativeEvent.locationX).getTime())

    return (
        <>
            <Svg width={width} height={height}>
                <LevelChart
                    area={area}
                    width={width}
                    runs={report.levelRuns}
                    getX={getX}
                    timeTicks={timeTicks}
                    timeAxisOffset={lanesHeight}
                    leqDbA={report.session.leqDbA}
                />
                {cursorTimeMs !== undefined && (
                    <Line
                        x1={getX(cursorTimeMs)}
                        x2={getX(cursorTimeMs)}
                        y1={area.top}
                        y2={axisY}
                        stroke={colors.text}
                    />
                )}
            </Svg>
            <SessionMarkLanes
                lanes={lanes}
                top={area.bottom + LANE_MARGIN}
                width={width}
                getX={getX}
            />
            <View
                style={StyleSheet.absoluteFill}
                onStartShouldSetResponder={() => true}
                onResponderGrant={reportTouch}
                onResponderMove={reportTouch}
            />
        </>
    )
}

export default SessionPlot
