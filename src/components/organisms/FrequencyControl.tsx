import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import IconAction from '@tonefall/components/atoms/IconAction'
import Touchable from '@tonefall/components/atoms/Touchable'
import ValueSlider from '@tonefall/components/atoms/ValueSlider'
import NumberDialog from '@tonefall/components/molecules/NumberDialog'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSetting } from '@tonefall/hooks/useSetting'
import { useTheme } from '@tonefall/hooks/useTheme'
import { type Tone, TONE_FREQUENCY_RANGE_HZ } from '@tonefall/models/tone'
import { MAX_CHROME_FONT_SCALE, TABULAR_FIGURES } from '@tonefall/theme/fonts'
import { MIN_TOUCH_TARGET, spacing } from '@tonefall/theme/metrics'
import { findNearestNote, formatNoteName } from '@tonefall/utils/notes'
import {
    getAdjacentNoteHz,
    getSliderFraction,
    getSliderFrequencyHz,
    normalizeFrequencyHz,
} from '@tonefall/utils/tone-settings'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const UNIT = 'Hz'
const SLIDER_RANGE = { min: 0, max: 1 }
const SLIDER_STEP = 0.001
/** A third of an octave. */
const SLIDER_ACCESSIBILITY_STEP = 1 / 30

interface FrequencyControlProps {
    frequencyHz: number
    onChange: (changes: Partial<Tone>) => void
}

const FrequencyControl: React.FC<FrequencyControlProps> = ({
    frequencyHz,
    onChange,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { formatNumber, formatSignedNumber, formatTrimmedNumber } =
        useFormatters()
    const [a4Hz] = useSetting('a4Hz')
    const [isTyping, setIsTyping] = useState(false)

    const setFrequency = (newFrequencyHz: number): void =>
        onChange({ freqHz: normalizeFrequencyHz(newFrequencyHz) })
    const isAtMin = frequencyHz <= TONE_FREQUENCY_RANGE_HZ.min
    const isAtMax = frequencyHz >= TONE_FREQUENCY_RANGE_HZ.max
    const label = t('generator.frequency.label')
    const valueText = `${formatTrimmedNumber(frequencyHz)} ${UNIT}`
    const fractionDigitCount =
        Number(frequencyHz.toFixed(1)) === frequencyHz ? 1 : 2
    const { noteName, offsetCents } = findNearestNote(frequencyHz, a4Hz)
    const centsText =
        Math.abs(offsetCents) < 0.5
            ? ''
            : ` ${formatSignedNumber(offsetCents)}¢`

    return (
        <View>
            <View style={styles.row}>
                <IconAction
                    icon="minus-circle-outline"
                    color="accent"
                    label={t('generator.frequency.decrease')}
                    isDisabled={isAtMin}
                    onPress={() => setFrequency(frequencyHz - 1)}
                />
                <Touchable
                    aria-label={`${label}, ${valueText}`}
                    accessibilityHint={t('generator.frequency.typeHint')}
                    onPress={() => setIsTyping(true)}
                    style={styles.readout}
                >
                    <View style={styles.number}>
                        <AppText
                            variant="display"
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            maxFontSizeMultiplier={1}
                            style={styles.numberText}
                        >
                            {formatNumber(frequencyHz, fractionDigitCount)}
                        </AppText>
                        <AppText
                            variant="caption"
                            color="mutedText"
                            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                        >
                            {UNIT}
                        </AppText>
                    </View>
                    <View style={styles.note}>
                        <AppText
                            variant="caption"
                            color="mutedText"
                            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                            style={styles.noteText}
                        >
                            {formatNoteName(noteName) + centsText}
                        </AppText>
                        <Icon
                            name="pencil-outline"
                            size={14}
                            color={colors.accent}
                        />
                    </View>
                </Touchable>
                <IconAction
                    icon="plus-circle-outline"
                    color="accent"
                    label={t('generator.frequency.increase')}
                    isDisabled={isAtMax}
                    onPress={() => setFrequency(frequencyHz + 1)}
                />
            </View>
            <View style={styles.row}>
                <IconAction
                    icon="music-accidental-flat"
                    color="accent"
                    label={t('generator.frequency.previousNote')}
                    isDisabled={isAtMin}
                    onPress={() =>
                        setFrequency(getAdjacentNoteHz(frequencyHz, -1, a4Hz))
                    }
                />
                <ValueSlider
                    label={label}
                    valueText={valueText}
                    value={getSliderFraction(frequencyHz)}
                    range={SLIDER_RANGE}
                    step={SLIDER_STEP}
                    accessibilityStep={SLIDER_ACCESSIBILITY_STEP}
                    onChange={fraction =>
                        setFrequency(getSliderFrequencyHz(fraction))
                    }
                    style={styles.slider}
                />
                <IconAction
                    icon="music-accidental-sharp"
                    color="accent"
                    label={t('generator.frequency.nextNote')}
                    isDisabled={isAtMax}
                    onPress={() =>
                        setFrequency(getAdjacentNoteHz(frequencyHz, 1, a4Hz))
                    }
                />
            </View>
            {isTyping && (
                <NumberDialog
                    label={label}
                    unit={UNIT}
                    range={TONE_FREQUENCY_RANGE_HZ}
                    initialValue={frequencyHz}
                    onSubmit={setFrequency}
                    onClose={() => setIsTyping(false)}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: -spacing.sm,
    },
    readout: { flex: 1, minHeight: MIN_TOUCH_TARGET, alignItems: 'center' },
    number: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'baseline',
        gap: spacing.xs,
    },
    numberText: { flexShrink: 1, fontSize: 30, lineHeight: 36 },
    note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    noteText: TABULAR_FIGURES,
    slider: { flex: 1 },
})

export default React.memo(FrequencyControl)
