import Card from '@tonefall/components/atoms/Card'
import IconBadge from '@tonefall/components/atoms/IconBadge'
import { useAnnouncement } from '@tonefall/hooks/useAnnouncement'
import { useIsLandscape } from '@tonefall/hooks/useIsLandscape'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { GuitarStringReading } from '@tonefall/types/pitch'
import { getTuningStatus } from '@tonefall/utils/tuning'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import ListRow, { type ListRowProps } from './ListRow'

interface StrumSummaryProps {
    readings: GuitarStringReading[]
}

/** Counts the strings in tune and says what to do next. */
const StrumSummary: React.FC<StrumSummaryProps> = ({ readings }) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const isLandscape = useIsLandscape()
    const offsetsCents = readings.flatMap(
        ({ offsetCents }) => offsetCents ?? [],
    )
    const inTuneCount = offsetsCents.filter(
        offsetCents => getTuningStatus(offsetCents) === 'inTune',
    ).length
    const isAllInTune = inTuneCount === readings.length

    const getTexts = (): ListRowProps => {
        if (offsetsCents.length === 0) {
            return {
                title: t('tuner.poly.promptTitle'),
                description: t('tuner.poly.promptMessage'),
            }
        }
        return {
            title: isAllInTune
                ? t('tuner.poly.allInTune')
                : t('tuner.poly.inTuneCount', { count: inTuneCount }),
            description: t(
                offsetsCents.length < readings.length
                    ? 'tuner.poly.someNotHeard'
                    : 'tuner.poly.strumAgain',
            ),
        }
    }

    const texts = getTexts()
    useAnnouncement(offsetsCents.length > 0 ? texts.title : null)

    return (
        <Card
            accessible
            aria-live="polite"
            style={[styles.card, isLandscape && styles.growing]}
        >
            <ListRow
                {...texts}
                leading={
                    isAllInTune ? (
                        <IconBadge icon="check-all" color={colors.success} />
                    ) : (
                        <IconBadge icon="guitar-acoustic" />
                    )
                }
            />
        </Card>
    )
}

const styles = StyleSheet.create({
    growing: { flexGrow: 1 },
    // Room for two lines of description, so that the chart above keeps its height.
    card: { minHeight: 84, justifyContent: 'center', paddingVertical: 0 },
})

export default StrumSummary
