import AppText from '@tonefall/components/atoms/AppText'
import SizedView from '@tonefall/components/atoms/SizedView'
import {
    LANE_HEIGHT,
    type MarkLane,
} from '@tonefall/components/molecules/SessionMarkLanes'
import SessionPlot from '@tonefall/components/molecules/SessionPlot'
import { useCategoryName } from '@tonefall/hooks/useCategoryName'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSourceColors } from '@tonefall/hooks/useSourceColors'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { SessionReport } from '@tonefall/services/data/session-report'
import { spacing } from '@tonefall/theme/metrics'
import {
    ADJUSTMENT_ACTIONS,
    getAdjustmentDirection,
} from '@tonefall/utils/adjustment-actions'
import { clamp } from '@tonefall/utils/clamp'
import type { LevelPoint } from '@tonefall/utils/level-series'
import { minIndex } from 'd3-array'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type AccessibilityActionEvent, StyleSheet } from 'react-native'

const PLOT_HEIGHT = 168
/** Screen-reader actions cross the chart in this many steps. */
const CURSOR_STEP_COUNT = 20

interface SessionChartProps {
    report: SessionReport
}

function useMarkLanes({ session, marks }: SessionReport): MarkLane[] {
    const { colors } = useTheme()
    const sourceColors = useSourceColors(session.noiseSources)
    const lanes = [...sourceColors].map(([categoryId, color]) => ({
        categoryId,
        color,
        marks: marks.filter(mark => mark.categoryId === categoryId),
    }))
    const otherLane = {
        categoryId: null,
        color: colors.mutedText,
        marks: marks.filter(({ categoryId }) => !sourceColors.has(categoryId)),
    }
    return [...lanes, otherLane].filter(lane => lane.marks.length > 0)
}

/** The session's level with its detections and a cursor. It belongs on a `PlotSurface`. */
const SessionChart: React.FC<SessionChartProps> = ({ report }) => {
    const { t } = useTranslation()
    const { formatNumber, formatTime, formatTimeWithSeconds } = useFormatters()
    const getCategoryName = useCategoryName()
    const lanes = useMarkLanes(report)
    const [cursorIndex, setCursorIndex] = useState(-1)
    const points = report.levelRuns.flat()
    const cursorPoint: LevelPoint | undefined = points[cursorIndex]

    const describePoint = ({ timeMs, levelDbA }: LevelPoint): string => {
        const marks = report.marks.filter(
            ({ startMs, endMs }) => startMs <= timeMs && timeMs <= endMs,
        )
        return [
            formatTimeWithSeconds(timeMs),
            `${formatNumber(levelDbA, 1)} dBA`,
            ...marks.map(({ categoryId }) => getCategoryName(categoryId)),
        ].join(' · ')
    }
    const cursorText = cursorPoint && describePoint(cursorPoint)

    const stepCursor = (event: AccessibilityActionEvent): void => {
        const step =
            getAdjustmentDirection(event) *
            Math.ceil(points.length / CURSOR_STEP_COUNT)
        setCursorIndex(clamp(cursorIndex + step, 0, points.length - 1))
    }

    return (
        <>
            <SizedView
                accessible
                accessibilityRole="adjustable"
                aria-label={t('session.chart.summary', {
                    start: formatTime(report.startMs),
                    end: formatTime(report.endMs),
                })}
                aria-valuetext={cursorText}
                accessibilityActions={ADJUSTMENT_ACTIONS}
                onAccessibilityAction={stepCursor}
                style={[
                    styles.plot,
                    { height: PLOT_HEIGHT + lanes.length * LANE_HEIGHT },
                ]}
            >
                {size => (
                    <SessionPlot
                        size={size}
                        report={report}
                        lanes={lanes}
                        cursorTimeMs={cursorPoint?.timeMs}
                        onTouchTime={timeMs =>
                            setCursorIndex(
                                minIndex(points, point =>
                                    Math.abs(point.timeMs - timeMs),
                                ),
                            )
                        }
                    />
                )}
            </SizedView>
            <AppText
                aria-hidden
                variant={cursorText ? 'control' : 'caption'}
                color={cursorText ? 'text' : 'mutedText'}
                style={styles.cursorText}
            >
                {cursorText ?? t('session.chart.hint')}
            </AppText>
        </>
    )
}

const styles = StyleSheet.create({
    plot: { marginTop: spacing.sm },
    cursorText: {
        marginHorizontal: spacing.lg,
        marginTop: spacing.xs,
        marginBottom: spacing.md,
        textAlign: 'center',
    },
})

export default SessionChart
