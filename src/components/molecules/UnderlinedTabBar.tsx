import AppText from '@tonefall/components/atoms/AppText'
import Touchable from '@tonefall/components/atoms/Touchable'
import { useTheme } from '@tonefall/hooks/useTheme'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { MIN_TOUCH_TARGET, spacing } from '@tonefall/theme/metrics'
import { TAB_LIST_PROPS } from '@tonefall/utils/tab-list-props'
import React, { type ReactNode, useEffect, useRef, useState } from 'react'
import { type LayoutRectangle, ScrollView, StyleSheet } from 'react-native'
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    withTiming,
} from 'react-native-reanimated'

export interface UnderlinedTabBarProps<Key extends string> {
    tabs: { key: Key; title: string }[]
    selectedKey: Key
    onSelect: (key: Key) => void
}

/** Tabs share the width in proportion to their titles, and scroll when the titles need more. */
const UnderlinedTabBar = <Key extends string>({
    tabs,
    selectedKey,
    onSelect,
}: UnderlinedTabBarProps<Key>): ReactNode => {
    const { colors } = useTheme()
    const isMotionReduced = useReducedMotion()
    const scrollView = useRef<ScrollView>(null)
    const [tabLayouts, setTabLayouts] = useState<
        Record<string, LayoutRectangle>
    >({})
    const [titleWidths, setTitleWidths] = useState<Record<string, number>>({})
    const [barWidth, setBarWidth] = useState(0)
    const { x = 0, width = 0 } = tabLayouts[selectedKey] ?? {}
    const indicatorWidth = (titleWidths[selectedKey] ?? 0) + spacing.sm
    const indicatorLeft = x + (width - indicatorWidth) / 2

    const indicatorPosition = useAnimatedStyle(() => ({
        left: withTiming(indicatorLeft, { duration: 180 }),
        width: withTiming(indicatorWidth, { duration: 180 }),
    }))

    useEffect(() => {
        scrollView.current?.scrollTo({
            x: Math.max(0, x + (width - barWidth) / 2),
            animated: !isMotionReduced,
        })
    }, [x, width, barWidth, isMotionReduced])

    return (
        <ScrollView
            ref={scrollView}
            {...TAB_LIST_PROPS}
            horizontal
            showsHorizontalScrollIndicator={false}
            onLayout={({ nativeEvent }) =>
                setBarWidth(nativeEvent.layout.width)
            }
            style={styles.bar}
            contentContainerStyle={styles.tabs}
        >
            {tabs.map(({ key, title }, tabIndex) => (
                <Touchable
                    // The index remounts a moved tab, which reports its new position.
                    key={`${tabIndex}:${key}`}
                    role="tab"
                    aria-label={title}
                    aria-selected={key === selectedKey}
                    onPress={() => onSelect(key)}
                    onLayout={({ nativeEvent: { layout } }) =>
                        setTabLayouts(layouts => ({
                            ...layouts,
                            [key]: layout,
                        }))
                    }
                    style={styles.tab}
                >
                    <AppText
                        variant="control"
                        color={key === selectedKey ? 'accent' : 'mutedText'}
                        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                        onLayout={({ nativeEvent: { layout } }) =>
                            setTitleWidths(widths => ({
                                ...widths,
                                [key]: layout.width,
                            }))
                        }
                    >
                        {title}
                    </AppText>
                </Touchable>
            ))}
            <Animated.View
                style={[
                    styles.indicator,
                    { backgroundColor: colors.accent },
                    indicatorPosition,
                ]}
            />
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    bar: { flexGrow: 0, flexShrink: 0 },
    tabs: { flexGrow: 1, paddingHorizontal: spacing.xs },
    tab: {
        flexGrow: 1,
        minWidth: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.xs + 2,
    },
    indicator: {
        position: 'absolute',
        bottom: 0,
        height: 3,
        borderTopLeftRadius: 3,
        borderTopRightRadius: 3,
    },
})

export default UnderlinedTabBar
