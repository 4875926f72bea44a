import { useIsFocused } from '@react-navigation/native'
import MessageArea from '@tonefall/components/molecules/MessageArea'
import ScreenFrame from '@tonefall/components/molecules/ScreenFrame'
import ScreenHeader from '@tonefall/components/molecules/ScreenHeader'
import SettingsAction from '@tonefall/components/molecules/SettingsAction'
import UnderlinedTabBar from '@tonefall/components/molecules/UnderlinedTabBar'
import AnalyzerPager from '@tonefall/components/organisms/AnalyzerPager'
import AnalyzerReadouts from '@tonefall/components/organisms/AnalyzerReadouts'
import AnalyzerToolbar from '@tonefall/components/organisms/AnalyzerToolbar'
import { useAnalyzerTabs } from '@tonefall/hooks/useAnalyzerTabs'
import { useIsLandscape } from '@tonefall/hooks/useIsLandscape'
import { useTheme } from '@tonefall/hooks/useTheme'
import { useViewSharing } from '@tonefall/hooks/useViewSharing'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

/** Below this window width, the title and the toolbar labels give their space to the plot. */
const MIN_REGULAR_WIDTH = 360
/** From this window width, the readouts fit in one line in landscape. */
const MIN_SINGLE_LINE_WIDTH = 720

const AnalyzerScreen: React.FC = () => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const isFocused = useIsFocused()
    const isLandscape = useIsLandscape()
    const { width } = useWindowDimensions()
    const isCompact = width < MIN_REGULAR_WIDTH || isLandscape
    const tabProps = useAnalyzerTabs()
    const { viewRef, isSharing, shareView } = useViewSharing()

    return (
        <ScreenFrame>
            {!isCompact && (
                <ScreenHeader
                    title={t('common.tabs.Analyzer')}
                    actions={<SettingsAction />}
                />
            )}
            <View style={[styles.fill, isLandscape && styles.row]}>
                <MessageArea>
                    <View
                        ref={viewRef}
                        collapsable={false}
                        style={[
                            styles.fill,
                            { backgroundColor: colors.background },
                        ]}
                    >
                        <View style={isCompact && styles.compactHeader}>
                            <AnalyzerReadouts
                                isVisible={isFocused}
                                isSingleLine={
                                    isLandscape &&
                                    width >= MIN_SINGLE_LINE_WIDTH
                                }
                            />
                            <UnderlinedTabBar {...tabProps} />
                        </View>
                        <AnalyzerPager {...tabProps} />
                    </View>
                </MessageArea>
                <AnalyzerToolbar
                    isVertical={isLandscape}
                    isCompact={isCompact}
                    isSharing={isSharing}
                    onScreenshot={shareView}
                />
            </View>
        </ScreenFrame>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
    compactHeader: { paddingTop: spacing.xs },
})

export default AnalyzerScreen
