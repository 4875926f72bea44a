import AppText from '@tonefall/components/atoms/AppText'
import FractionBar from '@tonefall/components/atoms/FractionBar'
import IconAction from '@tonefall/components/atoms/IconAction'
import Touchable from '@tonefall/components/atoms/Touchable'
import NumberDialog from '@tonefall/components/molecules/NumberDialog'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import {
    SWEEP_DURATION_RANGE_SEC,
    type Tone,
    TONE_FREQUENCY_RANGE_HZ,
} from '@tonefall/models/tone'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const FIELDS = {
    sweepStartHz: { unit: 'Hz', range: TONE_FREQUENCY_RANGE_HZ },
    sweepEndHz: { unit: 'Hz', range: TONE_FREQUENCY_RANGE_HZ },
    sweepSec: { unit: 's', range: SWEEP_DURATION_RANGE_SEC },
}

type SweepField = keyof typeof FIELDS

interface SweepControlProps {
    tone: Tone
    positionSec: number
    onChange: (changes: Partial<Tone>) => void
}

const SweepControl: React.FC<SweepControlProps> = ({
    tone,
    positionSec,
    onChange,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { formatTrimmedNumber } = useFormatters()
    const [editedField, setEditedField] = useState<SweepField | null>(null)
    const progress = Math.min(1, positionSec / tone.sweepSec)

    const renderField = (field: SweepField): ReactNode => {
        const label = t(`generator.sweep.${field}`)
        const valueText = `${formatTrimmedNumber(tone[field])} ${FIELDS[field].unit}`
        return (
            <Touchable
                aria-label={`${label}, ${valueText}`}
                accessibilityHint={t('generator.frequency.typeHint')}
                onPress={() => setEditedField(field)}
                style={[styles.field, { borderColor: colors.track }]}
            >
                <AppText
                    variant="overline"
                    color="mutedText"
                    maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                    {label}
                </AppText>
                <AppText
                    variant="rowTitle"
                    maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                    {valueText}
                </AppText>
            </Touchable>
        )
    }

    return (
        <View>
            <View style={styles.fields}>
                {renderField('sweepStartHz')}
                {renderField('sweepEndHz')}
                {renderField('sweepSec')}
            </View>
            <View style={styles.progressRow}>
                <FractionBar
                    accessible
                    role="progressbar"
                    aria-label={t('generator.sweep.progress')}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={Math.round(100 * progress)}
                    fraction={progress}
                    style={styles.progress}
                />
                <IconAction
                    icon="swap-horizontal"
                    color="accent"
                    label={t('generator.sweep.reverse')}
                    onPress={() =>
                        onChange({
                            sweepStartHz: tone.sweepEndHz,
                            sweepEndHz: tone.sweepStartHz,
                        })
                    }
                />
            </View>
            {editedField && (
                <NumberDialog
                    {...FIELDS[editedField]}
                    label={t(`generator.sweep.${editedField}`)}
                    initialValue={tone[editedField]}
                    onSubmit={value => onChange({ [editedField]: value })}
                    onClose={() => setEditedField(null)}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    fields: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.sm,
        paddingTop: spacing.xs,
    },
    field: {
        flexGrow: 1,
        minWidth: 64,
        padding: spacing.sm,
        borderWidth: 1,
        borderRadius: radii.control,
    },
    progressRow: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginRight: -spacing.sm,
    },
    progress: { flex: 1 },
})

export default SweepControl
