import AppText from '@tonefall/components/atoms/AppText'
import OutlinedChip from '@tonefall/components/atoms/OutlinedChip'
import Readout from '@tonefall/components/atoms/Readout'
import ConfirmationDialog from '@tonefall/components/molecules/ConfirmationDialog'
import FormField from '@tonefall/components/molecules/FormField'
import SliderRow from '@tonefall/components/molecules/SliderRow'
import { useCalibrationForm } from '@tonefall/hooks/useCalibrationForm'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { CALIBRATION_RANGE_DB } from '@tonefall/models/settings'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface CalibrationDialogProps {
    onClose: () => void
}

const CalibrationDialog: React.FC<CalibrationDialogProps> = ({ onClose }) => {
    const { t } = useTranslation()
    const { formatNumber, formatSignedNumber } = useFormatters()
    const form = useCalibrationForm(onClose)

    return (
        <ConfirmationDialog
            isVisible
            isDismissedByBackdrop={false}
            title={t('analyzer.calibration.title')}
            message={t(
                form.isBuiltInMicrophone
                    ? 'analyzer.calibration.builtInInstructions'
                    : 'analyzer.calibration.externalInstructions',
            )}
            confirmLabel={t('analyzer.calibration.apply')}
            onConfirm={form.applyOffset}
            onCancel={onClose}
        >
            <View style={styles.reading}>
                <Readout
                    label={t('analyzer.calibration.reading')}
                    value={formatNumber(form.calibratedLevelDbA, 1)}
                    unit="dBA"
                />
                {form.isCalibrated && (
                    <OutlinedChip
                        label={t('common.reset')}
                        accessibilityLabel={t('analyzer.calibration.remove')}
                        onPress={form.removeOffset}
                    />
                )}
            </View>
            <FormField
                {...form.referenceField}
                label={t('analyzer.calibration.reference')}
                unit="dBA"
                keyboardType="decimal-pad"
            />
            <SliderRow
                label={t('analyzer.calibration.offset')}
                valueText={`${formatSignedNumber(form.offsetDb, 1)} dB`}
                value={form.offsetDb}
                range={CALIBRATION_RANGE_DB}
                step={0.5}
                onChange={form.setOffsetDb}
            />
            <AppText variant="caption" color="mutedText">
                {t('analyzer.calibration.note')}
            </AppText>
        </ConfirmationDialog>
    )
}

const styles = StyleSheet.create({
    reading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
})

export default CalibrationDialog
