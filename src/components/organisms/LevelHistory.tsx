import { HORIZONTAL_AXIS_HEIGHT } from '@tonefall/components/atoms/HorizontalAxis'
import SizedView from '@tonefall/components/atoms/SizedView'
import LevelChart from '@tonefall/components/molecules/LevelChart'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { usePlotTicks } from '@tonefall/hooks/usePlotTicks'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { convertToLevelPoints, splitAtGaps } from '@tonefall/utils/level-series'
import { extent } from 'd3-array'
import { scaleLinear } from 'd3-scale'
import React, { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Svg from 'react-native-svg'

const HISTORY_DURATION_MS = 60000
const TICK_AGES_SEC = [60, 45, 30, 15, 0]

interface LevelHistoryProps {
    /** The `t` of the session's latest SPL sample; a new value redraws the chart. */
    latestSampleTime: string | undefined
}

/** The session's last 60 seconds. */
const LevelHistory: React.FC<LevelHistoryProps> = ({ latestSampleTime }) => {
    const { t } = useTranslation()
    const { formatNumber } = useFormatters()
    const { formatAgeTick } = usePlotTicks()
    const { analyzerEngine } = useRuntime()
    const endMs = latestSampleTime ? Date.parse(latestSampleTime) : 0
    const points = convertToLevelPoints(
        analyzerEngine.getRecentSplSamples(),
    ).filter(
        ({ timeMs }) =>
            timeMs >= endMs - HISTORY_DURATION_MS && timeMs <= endMs,
    )
    const [minDbA, maxDbA] = extent(points, ({ levelDbA }) => levelDbA)
    const summary =
        minDbA === undefined
            ? t('analyzer.meter.emptyHistorySummary')
            : t('analyzer.meter.historySummary', {
                  min: formatNumber(minDbA),
                  max: formatNumber(maxDbA),
              })

    return (
        <SizedView
            accessible
            role="img"
            aria-label={summary}
            style={styles.chart}
        >
            {({ width, height }) => {
                const area = {
                    left: 40,
                    right: width - 20,
                    top: 26,
                    bottom: height - HORIZONTAL_AXIS_HEIGHT,
                }
                const getX = scaleLinear(
                    [endMs - HISTORY_DURATION_MS, endMs],
                    [area.left, area.right],
                )
                const timeTicks = TICK_AGES_SEC.map(ageSec => ({
                    position: getX(endMs - 1000 * ageSec),
                    label: formatAgeTick(ageSec),
                }))
                return (
                    <Svg width={width} height={height}>
                        <LevelChart
                            area={area}
                            width={width}
                            runs={splitAtGaps(points)}
                            getX={getX}
                            timeTicks={timeTicks}
                            leqDbA={analyzerEngine.getLevelReading().leqDbA}
                        />
                    </Svg>
                )
            }}
        </SizedView>
    )
}

const styles = StyleSheet.create({
    chart: { flexGrow: 2, minHeight: 120 },
})

export default memo(LevelHistory)
