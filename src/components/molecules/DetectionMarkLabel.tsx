import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import { useCategoryName } from '@tonefall/hooks/useCategoryName'
import { useTheme } from '@tonefall/hooks/useTheme'
import { applyOpacity } from '@tonefall/theme/colors'
import { spacing } from '@tonefall/theme/metrics'
import type { DetectionMark } from '@tonefall/types/plots'
import { getCategoryIcon } from '@tonefall/utils/category-icons'
import React from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
    type SharedValue,
    useAnimatedStyle,
    useDerivedValue,
    useSharedValue,
} from 'react-native-reanimated'

export const DETECTION_MARK_HEIGHT = 18

const MIN_WIDTH_FOR_ICON = 16
const MIN_WIDTH_FOR_NAME = 44
/** The label's padding and the mark's border, which may be out of view. */
const LABEL_MARGIN = 3

interface DetectionMarkLabelProps {
    mark: DetectionMark
    scrollFrameIndex: SharedValue<number>
    laneWidth: number
    frameWidth: number
}

/** Spans the time of a detection and scrolls with the waterfall. */
const DetectionMarkLabel: React.FC<DetectionMarkLabelProps> = ({
    mark,
    scrollFrameIndex,
    laneWidth,
    frameWidth,
}) => {
    const { colors } = useTheme()
    const getCategoryName = useCategoryName()
    const { categoryId, startFrameIndex, endFrameIndex } = mark
    const width = (endFrameIndex - startFrameIndex) * frameWidth

    const labelWidth = useSharedValue(0)
    const left = useDerivedValue(
        () =>
            laneWidth - (scrollFrameIndex.get() - startFrameIndex) * frameWidth,
    )
    const visibleWidth = useDerivedValue(
        () => Math.min(left.get() + width, laneWidth) - Math.max(left.get(), 0),
    )

    const markStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: left.get() }],
    }))
    // The label stays at the left edge while the start of a long mark is out of view.
    const labelStyle = useAnimatedStyle(() => ({
        opacity: visibleWidth.get() >= MIN_WIDTH_FOR_ICON ? 1 : 0,
        transform: [{ translateX: Math.max(0, -left.get()) }],
    }))
    // The name is hidden before an edge of the lane would cut it.
    const nameStyle = useAnimatedStyle(() => ({
        opacity: visibleWidth.get() >= labelWidth.get() - LABEL_MARGIN ? 1 : 0,
    }))

    return (
        <Animated.View
            accessible
            aria-label={getCategoryName(categoryId)}
            style={[
                styles.mark,
                {
                    width,
                    borderColor: colors.plotBackground,
                    backgroundColor: applyOpacity(colors.secondaryAccent, 0.22),
                },
                markStyle,
            ]}
        >
            <Animated.View
                onLayout={({ nativeEvent }) =>
                    labelWidth.set(nativeEvent.layout.width)
                }
                style={[styles.label, labelStyle]}
            >
                <Icon
                    name={getCategoryIcon(categoryId)}
                    size={12}
                    color={colors.secondaryAccent}
                />
                {width >= MIN_WIDTH_FOR_NAME && (
                    <Animated.View style={[styles.name, nameStyle]}>
                        <AppText
                            variant="footnote"
                            numberOfLines={1}
                            allowFontScaling={false}
                        >
                            {getCategoryName(categoryId)}
                        </AppText>
                    </Animated.View>
                )}
            </Animated.View>
        </Animated.View>
    )
}

const styles = StyleSheet.create({
    mark: {
        position: 'absolute',
        height: DETECTION_MARK_HEIGHT,
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: spacing.xs,
        borderLeftWidth: 1,
        borderRightWidth: 1,
    },
    label: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        paddingHorizontal: 2,
    },
    name: { flexShrink: 1 },
})

export default DetectionMarkLabel
