import AppText from '@tonefall/components/atoms/AppText'
import Card from '@tonefall/components/atoms/Card'
import FractionBar from '@tonefall/components/atoms/FractionBar'
import RoomIllustration from '@tonefall/components/atoms/RoomIllustration'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

/** The part of the bar that the measuring phase fills; the analysis fills the rest. */
const MEASURING_FRACTION = 0.8

interface RoomTestProgressProps {
    status: 'measuring' | 'analyzing'
    /** From 0 to 1 within the phase. */
    progress: number
}

/** Shows no live plot: on a slow device its drawing could stall the playback or the capture. */
const RoomTestProgress: React.FC<RoomTestProgressProps> = ({
    status,
    progress,
}) => {
    const { t } = useTranslation()
    const { formatPercent } = useFormatters()
    const title = t(`roomTest.${status}.title`)
    const fraction =
        status === 'measuring'
            ? MEASURING_FRACTION * progress
            : MEASURING_FRACTION + (1 - MEASURING_FRACTION) * progress

    return (
        <Card style={styles.card}>
            <RoomIllustration />
            <View style={styles.heading}>
                <AppText role="heading" variant="heading" style={styles.title}>
                    {title}
                </AppText>
                <AppText variant="value" color="accent">
                    {formatPercent(fraction)}
                </AppText>
            </View>
            <FractionBar
                accessible
                role="progressbar"
                aria-label={title}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round(100 * fraction)}
                fraction={fraction}
            />
            <AppText color="mutedText">
                {t(`roomTest.${status}.message`)}
            </AppText>
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { marginVertical: 'auto', gap: spacing.md },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
})

export default RoomTestProgress
