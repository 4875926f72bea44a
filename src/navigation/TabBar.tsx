import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import AppText from '@tonefall/components/atoms/AppText'
import Icon, { type IconName } from '@tonefall/components/atoms/Icon'
import Touchable from '@tonefall/components/atoms/Touchable'
import { useIsLandscape } from '@tonefall/hooks/useIsLandscape'
import { useTheme } from '@tonefall/hooks/useTheme'
import { applyOpacity } from '@tonefall/theme/colors'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import type { TabParamList } from '@tonefall/types/navigation'
import { TAB_LIST_PROPS } from '@tonefall/utils/tab-list-props'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
    Analyzer: 'waveform',
    Tuner: 'guitar-pick-outline',
    Generator: 'sine-wave',
    Art: 'palette-outline',
    Log: 'format-list-bulleted',
}

/** A bottom bar in portrait and a rail at the left edge in landscape. */
const TabBar: React.FC<BottomTabBarProps> = ({ state, navigation, insets }) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const isLandscape = useIsLandscape()
    const barLayout = isLandscape
        ? [styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]
        : styles.bar

    return (
        <View
            {...TAB_LIST_PROPS}
            style={[
                barLayout,
                {
                    backgroundColor: colors.surface,
                    borderColor: colors.divider,
                    paddingBottom: insets.bottom,
                },
            ]}
        >
            {state.routes.map((route, routeIndex) => {
                const name = route.name as keyof TabParamList
                const isSelected = routeIndex === state.index
                const color = isSelected ? 'accent' : 'mutedText'
                return (
                    <Touchable
                        key={route.key}
                        role="tab"
                        aria-label={t(`common.tabs.${name}`)}
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(name)}
                        style={[
                            styles.tab,
                            isLandscape ? styles.railTab : styles.barTab,
                        ]}
                    >
                        <View
                            style={[
                                styles.iconFrame,
                                isSelected && {
                                    backgroundColor: applyOpacity(
                                        colors.accent,
                                        0.14,
                                    ),
                                },
                            ]}
                        >
                            <Icon
                                name={TAB_ICONS[name]}
                                size={22}
                                color={colors[color]}
                            />
                        </View>
                        <AppText
                            variant="footnote"
                            color={color}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                        >
                            {t(`common.tabs.${name}`)}
                        </AppText>
                    </Touchable>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
    rail: { justifyContent: 'center' },
    tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
    barTab: { flex: 1, minHeight: 60 },
    railTab: { width: 76, height: 68, flexShrink: 1 },
    iconFrame: {
        paddingHorizontal: spacing.lg,
        paddingVertical: 3,
        borderRadius: 14,
    },
})

export default TabBar
