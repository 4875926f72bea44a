import AlertText from '@tonefall/components/atoms/AlertText'
import PlotSurface from '@tonefall/components/atoms/PlotSurface'
import SizedView from '@tonefall/components/atoms/SizedView'
import ArtPlot from '@tonefall/components/molecules/ArtPlot'
import type { ArtSource } from '@tonefall/hooks/useArtSelection'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSetting } from '@tonefall/hooks/useSetting'
import { applyOpacity, darkColors } from '@tonefall/theme/colors'
import { radii, spacing } from '@tonefall/theme/metrics'
import { type ArtGrid, getArtDurationSec } from '@tonefall/utils/art-grid'
import { PRESET_RANGES } from '@tonefall/utils/frequency-presets'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

interface ArtPreviewProps {
    source: ArtSource
    grid: ArtGrid
    hasPlayhead: boolean
    isImporting: boolean
}

const ArtPreview: React.FC<ArtPreviewProps> = ({
    source,
    grid,
    hasPlayhead,
    isImporting,
}) => {
    const { t } = useTranslation()
    const { formatDuration, formatFrequencyRange } = useFormatters()
    const [preset] = useSetting('preset')
    const range = PRESET_RANGES[preset]
    const summary = t('art.previewSummary', {
        name:
            'shape' in source
                ? t(`art.shapes.${source.shape}`)
                : source.image.name || t('art.untitledImage'),
        duration: formatDuration(getArtDurationSec(grid.columnCount)),
        range: formatFrequencyRange(range),
    })

    return (
        <PlotSurface style={styles.surface}>
            <SizedView style={styles.plot}>
                {size => (
                    <ArtPlot
                        size={size}
                        grid={grid}
                        range={range}
                        summary={summary}
                        hasPlayhead={hasPlayhead}
                    />
                )}
            </SizedView>
            {isImporting && (
                <View style={[StyleSheet.absoluteFill, styles.importOverlay]}>
                    <ActivityIndicator size="large" color={darkColors.accent} />
                    <AlertText variant="body">{t('art.importing')}</AlertText>
                </View>
            )}
        </PlotSurface>
    )
}

const styles = StyleSheet.create({
    surface: { flex: 1, borderRadius: radii.card },
    plot: { flex: 1 },
    importOverlay: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        backgroundColor: applyOpacity(darkColors.plotBackground, 0.88),
    },
})

export default ArtPreview
