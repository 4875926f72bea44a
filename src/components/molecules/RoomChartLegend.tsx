import AppText from '@tonefall/components/atoms/AppText'
import { useTheme } from '@tonefall/hooks/useTheme'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import React, { type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

export const PREVIOUS_RUN_DASHES = '4 3'

/** Sits in the top right corner of a `PlotSurface`, so that it has the chart's colours in both themes. */
const RoomChartLegend: React.FC = () => {
    const { t } = useTranslation()
    const { colors } = useTheme()

    const renderEntry = (
        label: string,
        color: string,
        dashes?: string,
    ): ReactNode => (
        <View style={styles.entry}>
            <Svg width={18} height={4}>
                <Path
                    d="M0 2H18"
                    strokeWidth={2}
                    stroke={color}
                    strokeDasharray={dashes}
                />
            </Svg>
            <AppText
                variant="footnote"
                color="mutedText"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
                {label}
            </AppText>
        </View>
    )

    return (
        <View style={styles.legend}>
            {renderEntry(t('roomTest.latest'), colors.accent)}
            {renderEntry(
                t('roomTest.previous'),
                colors.secondaryAccent,
                PREVIOUS_RUN_DASHES,
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    legend: {
        position: 'absolute',
        top: spacing.xs,
        right: spacing.md,
        flexDirection: 'row',
        gap: spacing.md,
    },
    entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
})

export default RoomChartLegend
