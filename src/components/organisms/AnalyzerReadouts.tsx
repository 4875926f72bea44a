import Readout from '@tonefall/components/atoms/Readout'
import { useAnalyzerReading } from '@tonefall/hooks/useAnalyzerReading'
import { useCalibration } from '@tonefall/hooks/useCalibration'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useLevelReading } from '@tonefall/hooks/useLevelReading'
import { useSetting } from '@tonefall/hooks/useSetting'
import { NO_VALUE } from '@tonefall/i18n/formatters'
import { spacing } from '@tonefall/theme/metrics'
import { getFrequencyFractionDigits } from '@tonefall/utils/frequency-axis'
import { findNearestNote, formatNoteName } from '@tonefall/utils/notes'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

/** The width of each longest reading. The readouts share the row in these proportions. */
const STACKED_WIDTHS = { level: 100, peak: 108, pitch: 100 }
const SINGLE_LINE_WIDTHS = { level: 188, peak: 144, pitch: 184 }

interface AnalyzerReadoutsProps {
    isVisible: boolean
    isSingleLine: boolean
}

const AnalyzerReadouts: React.FC<AnalyzerReadoutsProps> = ({
    isVisible,
    isSingleLine,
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
    const widths = isSingleLine ? SINGLE_LINE_WIDTHS : STACKED_WIDTHS

    return (
        <View style={styles.row}>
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
                isSingleLine={isSingleLine}
                style={{ flex: widths.level }}
            />
            <Readout
                label={t('analyzer.readouts.peak')}
                value={formatNumber(peakHz)}
                unit="Hz"
                isSingleLine={isSingleLine}
                style={{ flex: widths.peak }}
            />
            <Readout
                label={t('analyzer.readouts.pitch')}
                detail={
                    pitchHz === null
                        ? undefined
                        : `${formatNumber(pitchHz, getFrequencyFractionDigits(pitchHz))} Hz`
                }
                value={note ? formatNoteName(note.noteName) : NO_VALUE}
                unit={
                    note
                        ? `${formatSignedNumber(note.offsetCents)}¢`
                        : undefined
                }
                color="secondaryAccent"
                isSingleLine={isSingleLine}
                style={{ flex: widths.pitch }}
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
})

export default AnalyzerReadouts
