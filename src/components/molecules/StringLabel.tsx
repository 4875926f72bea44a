import AppText from '@tonefall/components/atoms/AppText'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTuningSummary } from '@tonefall/hooks/useTuningSummary'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import { TUNING_APPEARANCES } from '@tonefall/theme/tuning-appearance'
import type { GuitarStringReading } from '@tonefall/types/pitch'
import { getTuningStatus } from '@tonefall/utils/tuning'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

/** A string's name and offset, spoken as one element. */
const StringLabel: React.FC<GuitarStringReading> = ({
    noteName,
    offsetCents,
}) => {
    const { t } = useTranslation()
    const { formatSignedNumber } = useFormatters()
    const getSummary = useTuningSummary()
    const isHeard = offsetCents !== null

    return (
        <View
            accessible
            role="img"
            aria-label={
                isHeard
                    ? getSummary(
                          noteName,
                          offsetCents,
                          getTuningStatus(offsetCents),
                      )
                    : t('tuner.summary.notHeard', { note: noteName })
            }
            style={styles.label}
        >
            <AppText
                variant="sectionTitle"
                color={
                    isHeard
                        ? TUNING_APPEARANCES[getTuningStatus(offsetCents)].color
                        : 'mutedText'
                }
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
                {noteName}
            </AppText>
            <AppText
                variant={isHeard ? 'control' : 'footnote'}
                color={isHeard ? 'text' : 'mutedText'}
                adjustsFontSizeToFit
                numberOfLines={isHeard ? 1 : 2}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={[styles.offset, !isHeard && styles.notHeard]}
            >
                {isHeard
                    ? `${formatSignedNumber(offsetCents)}¢`
                    : t('tuner.poly.notHeard')}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    label: { flex: 1, alignItems: 'center', minHeight: 56 },
    notHeard: { paddingHorizontal: spacing.xs },
    offset: { textAlign: 'center' },
})

export default StringLabel
