import AlertText from '@tonefall/components/atoms/AlertText'
import AppText from '@tonefall/components/atoms/AppText'
import Card from '@tonefall/components/atoms/Card'
import Readout from '@tonefall/components/atoms/Readout'
import {
    getMidReverberationTimeSec,
    getResponseVariationDb,
    MID_BAND_RANGE,
    VARIATION_RANGE,
} from '@tonefall/dsp/room-test-figures'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { RoomTestResult } from '@tonefall/models/room-test'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

const FIGURES = [
    {
        name: 'reverberation',
        getValue: getMidReverberationTimeSec,
        range: MID_BAND_RANGE,
        unit: 's',
        fractionDigitCount: 2,
    },
    {
        name: 'variation',
        getValue: getResponseVariationDb,
        range: VARIATION_RANGE,
        unit: 'dB',
        fractionDigitCount: 1,
    },
] as const

interface RoomTestFiguresProps {
    latest: RoomTestResult
    previous?: RoomTestResult
}

/** The key figures, and when each run was measured. */
const RoomTestFigures: React.FC<RoomTestFiguresProps> = ({
    latest,
    previous,
}) => {
    const { t } = useTranslation()
    const { formatDay, formatFrequencyRange, formatNumber, formatTime } =
        useFormatters()

    const describeRun = (
        run: 'latest' | 'previous',
        { measuredAt }: RoomTestResult,
    ): string =>
        t('roomTest.runLabel', {
            run: t(`roomTest.${run}`),
            day: formatDay(measuredAt),
            time: formatTime(measuredAt),
        })

    return (
        <Card style={styles.card}>
            <View style={styles.figures}>
                {FIGURES.map(
                    ({ name, getValue, range, unit, fractionDigitCount }) => (
                        <View key={name} style={styles.figure}>
                            <Readout
                                label={t(`roomTest.figures.${name}`)}
                                value={formatNumber(
                                    getValue(latest),
                                    fractionDigitCount,
                                )}
                                unit={unit}
                                color="accent"
                            />
                            <AppText
                                variant="footnote"
                                color="mutedText"
                                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                            >
                                {formatFrequencyRange(range)}
                            </AppText>
                            {previous && (
                                <AppText
                                    variant="caption"
                                    maxFontSizeMultiplier={
                                        MAX_CHROME_FONT_SCALE
                                    }
                                >
                                    {t('roomTest.figures.previous', {
                                        value: `${formatNumber(getValue(previous), fractionDigitCount)} ${unit}`,
                                    })}
                                </AppText>
                            )}
                        </View>
                    ),
                )}
            </View>
            <Divider />
            <View>
                <AlertText>{describeRun('latest', latest)}</AlertText>
                <AppText variant="caption" color="mutedText">
                    {previous
                        ? describeRun('previous', previous)
                        : t('roomTest.compareHint')}
                </AppText>
            </View>
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    figures: { flexDirection: 'row', gap: spacing.md },
    figure: { flex: 1 },
})

export default RoomTestFigures
