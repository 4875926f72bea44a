import { useIsFocused } from '@react-navigation/native'
import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import DetectionDisplay from '@tonefall/components/molecules/DetectionDisplay'
import { useAnalyzerReading } from '@tonefall/hooks/useAnalyzerReading'
import { useCaptureState } from '@tonefall/hooks/useCaptureState'
import type { AnalyzerView } from '@tonefall/models/settings'
import { darkColors } from '@tonefall/theme/colors'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { radii, spacing } from '@tonefall/theme/metrics'
import { VERTICAL_AXIS_WIDTH } from '@tonefall/utils/plot-area'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import CaptureNotice from './CaptureNotice'

interface AnalyzerStatusLayerProps {
    view: AnalyzerView
}

/** Lies over the top of the plots: the recognized sounds, or why capture is not running. */
const AnalyzerStatusLayer: React.FC<AnalyzerStatusLayerProps> = ({ view }) => {
    const { t } = useTranslation()
    const { status } = useCaptureState()
    const sounds = useAnalyzerReading(
        'recognizedSounds',
        value => value,
        useIsFocused(),
    )

    if (status === 'interrupted') {
        return <CaptureNotice style={styles.notice} />
    }
    return (
        <View style={styles.layer}>
            {status === 'running' ? (
                <DetectionDisplay
                    sounds={sounds ?? []}
                    isAlwaysCompact={view === 'meter'}
                />
            ) : (
                <View style={styles.statusChip}>
                    <Icon
                        name={
                            status === 'starting'
                                ? 'microphone-outline'
                                : 'pause'
                        }
                        size={18}
                        color={darkColors.accent}
                    />
                    <AppText
                        variant="control"
                        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    >
                        {t(
                            status === 'starting'
                                ? 'analyzer.starting'
                                : 'analyzer.paused',
                        )}
                    </AppText>
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    layer: {
        position: 'absolute',
        top: spacing.md,
        left: VERTICAL_AXIS_WIDTH + spacing.xs,
        right: spacing.md,
        pointerEvents: 'none',
    },
    notice: {
        position: 'absolute',
        top: spacing.xs,
        left: spacing.xs,
        right: spacing.xs,
    },
    statusChip: {
        alignSelf: 'flex-end',
        minHeight: 32,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: darkColors.track,
        backgroundColor: darkColors.surface,
    },
})

export default AnalyzerStatusLayer
