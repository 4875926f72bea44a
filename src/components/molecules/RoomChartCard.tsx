import AppText from '@tonefall/components/atoms/AppText'
import Card from '@tonefall/components/atoms/Card'
import PlotSurface from '@tonefall/components/atoms/PlotSurface'
import SizedView from '@tonefall/components/atoms/SizedView'
import { radii, spacing } from '@tonefall/theme/metrics'
import type { PlotSize } from '@tonefall/types/plots'
import React, { type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import RoomChartLegend from './RoomChartLegend'

interface RoomChartCardProps {
    title: string
    description: string
    /** Spoken in place of the chart. */
    summary: string
    /** Explains missing values. */
    footnote: string | null
    hasLegend: boolean
    children: (size: PlotSize) => ReactNode
}

const RoomChartCard: React.FC<RoomChartCardProps> = ({
    title,
    description,
    summary,
    footnote,
    hasLegend,
    children,
}) => (
    <Card style={styles.card}>
        <View style={styles.text}>
            <AppText role="heading" variant="sectionTitle">
                {title}
            </AppText>
            <AppText variant="caption" color="mutedText">
                {description}
            </AppText>
        </View>
        <PlotSurface
            accessible
            role="img"
            aria-label={summary}
            style={styles.plot}
        >
            <SizedView style={styles.chart}>{children}</SizedView>
            {hasLegend && <RoomChartLegend />}
        </PlotSurface>
        {footnote && (
            <AppText variant="caption" color="mutedText" style={styles.text}>
                {footnote}
            </AppText>
        )}
    </Card>
)

const styles = StyleSheet.create({
    card: { padding: spacing.sm },
    text: { padding: spacing.sm },
    plot: { borderRadius: radii.tile, paddingTop: spacing.xs },
    chart: { height: 208 },
})

export default RoomChartCard
