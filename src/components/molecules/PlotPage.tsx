import PlotSurface from '@tonefall/components/atoms/PlotSurface'
import SizedView from '@tonefall/components/atoms/SizedView'
import { MIN_TOUCH_TARGET, spacing } from '@tonefall/theme/metrics'
import type { PlotSize } from '@tonefall/types/plots'
import React, { type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import PlotPlaceholder from './PlotPlaceholder'

interface PlotPageProps {
    isVisible: boolean
    renderPlot: (size: PlotSize) => ReactNode
    /** At the left of the footer. */
    legend: ReactNode
    /** At the right of the footer. */
    controls: ReactNode
    /** Between the plot and the footer. */
    accessory?: ReactNode
}

/** The layout of an Analyzer view: a plot that fills the page above a footer. */
const PlotPage: React.FC<PlotPageProps> = ({
    isVisible,
    renderPlot,
    legend,
    controls,
    accessory,
}) => (
    <PlotSurface style={styles.fill}>
        <SizedView style={styles.fill}>
            {size => (
                <>
                    {renderPlot(size)}
                    <PlotPlaceholder isVisible={isVisible} />
                </>
            )}
        </SizedView>
        {accessory}
        <View style={styles.footer}>
            {legend}
            <View style={styles.controls}>{controls}</View>
        </View>
    </PlotSurface>
)

const styles = StyleSheet.create({
    fill: { flex: 1 },
    footer: {
        height: MIN_TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
    },
    controls: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: spacing.sm,
    },
})

export default PlotPage
