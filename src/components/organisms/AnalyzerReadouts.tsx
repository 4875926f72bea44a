import Readout from '@tonefall/components/atoms/Readout'
import { useAnalyzerReading } from '@tonefall/hooks/useAnalyzerReading'
import { useCalibration } from '@tonefall/hooks/useCalibration'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useLevelReading } from '@tonefall/hooks/useLevelReading'
import { useSetting } from '@tonefall/hooks/useSetting'
import { NO_VALUE } from '@tonefall/i18n/formatters'
import { spacing } from '@tonefall/theme/metrics'
import { findNearestNote, formatNoteName } from '@tonefall/utils/notes'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

interface AnalyzerReadoutsProps {
    isVisible: boolean
    style?: StyleProp<ViewStyle>
}

const AnalyzerReadouts: React.FC<AnalyzerReadoutsProps> = ({
    isVisible,
    style,
}) => {
    const { t } = useTranslation()
    const { formatNumber, formatSignedNumber } = useFormatters()
    const [a4Hz] = useSetting('a4Hz')
    const isCalibrated = useCalibration().offsetDb !== null
    const { levelDbA, isOverloaded } = useLevelReading(isVisible)
    const peakHz = useAnalyzerReading(
        'spectrum',
        ({ peak }) => peak?.frequencyHz ?? null,
        isVisible,
    )
    const pitchHz = useAnalyzerReading(
        'pitch',
        pitch => pitch?.frequencyHz ?? null,
        isVisible,
    )
    const note = pitchHz === null ? null : findNearestNote(pitchHz, a4Hz)

    return (
        <View style={[styles.row, style]}>
            <Readout
                label={t(
                    isOverloaded
                        ? 'analyzer.readouts.overload'
                        : 'analyzer.readouts.level',
                )}
                detail={
                    isCalibrated || isOverloaded
                        ? undefined
                        : t('analyzer.readouts.approximate')
                }
                value={formatNumber(levelDbA, 1)}
                unit="dBA"
                color={isOverloaded ? 'error' : 'text'}
                style={styles.readout}
            />
            <Readout
                label={t('analyzer.readouts.peak')}
                value={formatNumber(peakHz)}
                unit="Hz"
                style={styles.readout}
            />
            <Readout
                label={t('analyzer.readouts.pitch')}
                detail={note ? `${formatNumber(pitchHz, 1)} Hz` : undefined}
                value={note ? formatNoteName(note.noteName) : NO_VALUE}
                unit={
                    note
                        ? `${formatSignedNumber(note.offsetCents)}¢`
                        : undefined
                }
                color="secondaryAccent"
                style={styles.readout}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        gap: spacing.xs,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
    },
    readout: { flex: 1 },
})

export default AnalyzerReadouts
