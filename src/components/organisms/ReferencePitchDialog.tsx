import OutlinedChip from '@tonefall/components/atoms/OutlinedChip'
import ValueSlider from '@tonefall/components/atoms/ValueSlider'
import ConfirmationDialog from '@tonefall/components/molecules/ConfirmationDialog'
import NumberField from '@tonefall/components/molecules/NumberField'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSetting } from '@tonefall/hooks/useSetting'
import { A4_RANGE_HZ } from '@tonefall/models/settings'
import { clamp } from '@tonefall/utils/clamp'
import { STANDARD_A4_HZ } from '@tonefall/utils/notes'
import React from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface ReferencePitchDialogProps {
    onClose: () => void
}

/** Edits the frequency of A4. It is visible while mounted. */
const ReferencePitchDialog: React.FC<ReferencePitchDialogProps> = ({
    onClose,
}) => {
    const { t } = useTranslation()
    const { formatTrimmedNumber, parseNumber } = useFormatters()
    const [a4Hz, setA4Hz] = useSetting('a4Hz')
    const { control, handleSubmit, setValue } = useForm({
        defaultValues: { frequencyText: formatTrimmedNumber(a4Hz) },
    })
    const typedHz = parseNumber(useWatch({ control, name: 'frequencyText' }))
    const sliderHz = clamp(typedHz || a4Hz, A4_RANGE_HZ.min, A4_RANGE_HZ.max)

    const selectFrequency = (frequencyHz: number): void =>
        setValue('frequencyText', formatTrimmedNumber(frequencyHz), {
            shouldValidate: true,
        })

    const submitForm = handleSubmit(({ frequencyText }) => {
        setA4Hz(parseNumber(frequencyText))
        onClose()
    })

    return (
        <ConfirmationDialog
            isVisible
            isDismissedByBackdrop={false}
            title={t('tuner.referencePitch.title')}
            message={t('tuner.referencePitch.message')}
            confirmLabel={t('common.save')}
            onConfirm={() => submitForm()}
            onCancel={onClose}
        >
            <NumberField
                control={control}
                name="frequencyText"
                label={t('tuner.referencePitch.field')}
                unit="Hz"
                range={A4_RANGE_HZ}
                onSubmitEditing={() => submitForm()}
            />
            <ValueSlider
                label={t('tuner.referencePitch.title')}
                valueText={`${formatTrimmedNumber(sliderHz)} Hz`}
                value={sliderHz}
                range={A4_RANGE_HZ}
                step={1}
                onChange={selectFrequency}
            />
            <View style={styles.row}>
                <OutlinedChip
                    label={t('tuner.referencePitch.reset', {
                        frequency: formatTrimmedNumber(STANDARD_A4_HZ),
                    })}
                    isSelected={typedHz === STANDARD_A4_HZ}
                    onPress={() => selectFrequency(STANDARD_A4_HZ)}
                />
            </View>
        </ConfirmationDialog>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
})

export default ReferencePitchDialog
