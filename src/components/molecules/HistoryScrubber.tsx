import SizedView from '@tonefall/components/atoms/SizedView'
import { getHistoryOverview } from '@tonefall/engine/plots/history-overview'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useTheme } from '@tonefall/hooks/useTheme'
import { MIN_TOUCH_TARGET, spacing } from '@tonefall/theme/metrics'
import {
    ADJUSTMENT_ACTIONS,
    getAdjustmentDirection,
} from '@tonefall/utils/adjustment-actions'
import { HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import { clamp } from '@tonefall/utils/clamp'
import React, { useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import {
    type AccessibilityActionEvent,
    type StyleProp,
    StyleSheet,
    View,
    type ViewStyle,
} from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Svg, { Path, Rect } from 'react-native-svg'

const BAR_COUNT = 90
const TRACK_HEIGHT = 32
const MAX_BAR_HEIGHT = 22

interface HistoryScrubberProps {
    visibleFrameCount: number
    rewindFrameCount: number
    onChange: (rewindFrameCount: number) => void
    style?: StyleProp<ViewStyle>
}

/** An overview of the paused history, with a draggable window on the part that the waterfall shows. */
const HistoryScrubber: React.FC<HistoryScrubberProps> = ({
    visibleFrameCount,
    rewindFrameCount,
    onChange,
    style,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { formatDuration } = useFormatters()
    const { history } = useRuntime().spectrogramEngine
    const frameCount = history.getNewestIndex() - history.getOldestIndex()
    const barFractions = useMemo(
        () => getHistoryOverview(history, BAR_COUNT),
        [history],
    )
    const trackWidth = useRef(1)

    const setRewind = (count: number): void =>
        onChange(clamp(Math.round(count), 0, frameCount - visibleFrameCount))
    const centerWindow = ({ x }: { x: number }): void =>
        setRewind(
            (1 - x / trackWidth.current) * frameCount - visibleFrameCount / 2,
        )
    // Activating before the pager's touch slop keeps this horizontal drag from turning the page.
    const dragGesture = usePanGesture({
        disableReanimated: true,
        testID: 'history-drag',
        minDistance: 0,
        onBegin: centerWindow,
        onUpdate: centerWindow,
    })
    const runAction = (event: AccessibilityActionEvent): void =>
        setRewind(
            rewindFrameCount -
                (getAdjustmentDirection(event) * visibleFrameCount) / 2,
        )

    return (
        <GestureDetector gesture={dragGesture}>
            <View
                accessible
                accessibilityRole="adjustable"
                aria-label={t('plots.history.label')}
                aria-valuetext={
                    rewindFrameCount === 0
                        ? t('common.now')
                        : t('plots.history.value', {
                              duration: formatDuration(
                                  rewindFrameCount * HOP_DURATION_SEC,
                              ),
                          })
                }
                accessibilityActions={ADJUSTMENT_ACTIONS}
                onAccessibilityAction={runAction}
                onLayout={({ nativeEvent }) =>
                    (trackWidth.current = nativeEvent.layout.width)
                }
                onStartShouldSetResponder={() => true}
                onResponderTerminationRequest={() => false}
                style={[styles.target, style]}
            >
                <SizedView pointerEvents="none" style={styles.track}>
                    {({ width }) => {
                        const barSpacing = (width - 2 * spacing.xs) / BAR_COUNT
                        const windowWidth =
                            ((width - 2) * visibleFrameCount) / frameCount
                        const windowRight =
                            1 +
                            (width - 2) * (1 - rewindFrameCount / frameCount)
                        const bars = barFractions.map((fraction, index) => {
                            const barHeight =
                                2 + fraction * (MAX_BAR_HEIGHT - 2)
                            return `M${spacing.xs + (index + 0.5) * barSpacing} ${(TRACK_HEIGHT - barHeight) / 2}v${barHeight}`
                        })
                        return (
                            <Svg width={width} height={TRACK_HEIGHT}>
                                <Rect
                                    width={width}
                                    height={TRACK_HEIGHT}
                                    rx={spacing.sm}
                                    fill={colors.surface}
                                />
                                <Path
                                    d={bars.join('')}
                                    stroke={colors.mutedText}
                                    strokeOpacity={0.7}
                                    strokeWidth={Math.min(2, barSpacing / 2)}
                                />
                                <Rect
                                    x={windowRight - windowWidth}
                                    y={1}
                                    width={windowWidth}
                                    height={TRACK_HEIGHT - 2}
                                    rx={spacing.sm - 1}
                                    stroke={colors.accent}
                                    strokeWidth={2}
                                    fill={colors.accent}
                                    fillOpacity={0.16}
                                />
                            </Svg>
                        )
                    }}
                </SizedView>
            </View>
        </GestureDetector>
    )
}

const styles = StyleSheet.create({
    target: { height: MIN_TOUCH_TARGET, justifyContent: 'center' },
    track: { height: TRACK_HEIGHT },
})

export default HistoryScrubber
