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
} from 'react-native-reanimated'

export const DETECTION_MARK_HEIGHT = 18

const MIN_WIDTH_FOR_ICON = 16
const MIN_WIDTH_FOR_NAME = 44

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

    const markStyle = useAnimatedStyle(() => ({
        transform: [
            {
                translateX:
                    laneWidth -
                    (scrollFrameIndex.get() - startFrameIndex) * frameWidth,
            },
        ],
    }))
    // The name stays at the left edge while the start of a long mark is out of view.
    const contentStyle = useAnimatedStyle(() => ({
        transform: [
            {
                translateX: Math.max(
                    0,
                    (scrollFrameIndex.get() - startFrameIndex) * frameWidth -
                        laneWidth,
                ),
            },
        ],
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
            <Animated.View style={[styles.content, contentStyle]}>
                {width >= MIN_WIDTH_FOR_ICON && (
                    <Icon
                        name={getCategoryIcon(categoryId)}
                        size={12}
                        color={colors.secondaryAccent}
                    />
                )}
                {width >= MIN_WIDTH_FOR_NAME && (
                    <AppText
                        variant="footnote"
                        numberOfLines={1}
                        allowFontScaling={false}
                        style={styles.name}
                    >
                        {getCategoryName(categoryId)}
                    </AppText>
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
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        paddingHorizontal: 2,
    },
    name: { flexShrink: 1 },
})

export default DetectionMarkLabel
