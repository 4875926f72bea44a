import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import { usePlotReading } from '@tonefall/hooks/usePlotReading'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useTheme } from '@tonefall/hooks/useTheme'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface PlotPlaceholderProps {
    isVisible: boolean
}

/** Covers the middle of a plot until the first frame arrives. */
const PlotPlaceholder: React.FC<PlotPlaceholderProps> = ({ isVisible }) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { history } = useRuntime().spectrogramEngine
    const hasFrames = usePlotReading(
        useCallback(() => history.getNewestIndex() >= 0, [history]),
        isVisible,
    )

    if (hasFrames || !isVisible) {
        return null
    }
    return (
        <View style={styles.container}>
            <View style={[styles.message, { backgroundColor: colors.surface }]}>
                <Icon name="waveform" size={20} color={colors.accent} />
                <AppText
                    variant="caption"
                    color="mutedText"
                    maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    style={styles.text}
                >
                    {t('plots.waiting')}
                </AppText>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    container: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 48,
        pointerEvents: 'none',
    },
    message: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.sm,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.card,
    },
    text: { flexShrink: 1 },
})

export default PlotPlaceholder
