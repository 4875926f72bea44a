import AlertText from '@tonefall/components/atoms/AlertText'
import ChipGroup from '@tonefall/components/molecules/ChipGroup'
import DateRow from '@tonefall/components/molecules/DateRow'
import ListRow from '@tonefall/components/molecules/ListRow'
import RowCard from '@tonefall/components/molecules/RowCard'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { ExportForm } from '@tonefall/models/export-form'
import type { StoredSession } from '@tonefall/models/session'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

export type ExportedSession = Pick<
    StoredSession,
    'id' | 'name' | 'startedAt' | 'endedAt'
>

interface ExportPeriodCardProps {
    control: Control<ExportForm>
    /** Without a session, the period is always a date range. */
    session: ExportedSession | undefined
}

const ExportPeriodCard: React.FC<ExportPeriodCardProps> = ({
    control,
    session,
}) => {
    const { t } = useTranslation()
    const { formatDay, formatEndTime, formatTime } = useFormatters()
    const rules = { deps: 'lastDay' } as const
    const scope = useController({ control, name: 'scope', rules }).field
    const firstDay = useController({ control, name: 'firstDay', rules }).field
    const lastDay = useController({ control, name: 'lastDay' })
    const isDateRange = scope.value === 'days' || !session

    const describeSession = ({ startedAt, endedAt }: ExportedSession): string =>
        t(
            endedAt
                ? 'export.period.endedSession'
                : 'export.period.runningSession',
            {
                day: formatDay(startedAt),
                startTime: formatTime(startedAt),
                endTime: endedAt && formatEndTime(endedAt, startedAt),
            },
        )

    return (
        <RowCard>
            {session && (
                <View style={styles.scopes}>
                    <ChipGroup
                        options={[
                            {
                                value: 'session',
                                label: t(
                                    session.endedAt
                                        ? 'export.period.thisSession'
                                        : 'export.period.currentSession',
                                ),
                            },
                            { value: 'days', label: t('export.period.days') },
                        ]}
                        selectedValue={scope.value}
                        onSelect={scope.onChange}
                    />
                </View>
            )}
            {!isDateRange && (
                <ListRow
                    title={session.name || describeSession(session)}
                    description={
                        session.name ? describeSession(session) : undefined
                    }
                />
            )}
            {isDateRange && (
                <DateRow
                    title={t('export.period.firstDay')}
                    date={firstDay.value}
                    onChange={firstDay.onChange}
                />
            )}
            {isDateRange && (
                <>
                    <DateRow
                        title={t('export.period.lastDay')}
                        date={lastDay.field.value}
                        onChange={lastDay.field.onChange}
                    />
                    {lastDay.fieldState.invalid && (
                        <AlertText color="error" style={styles.error}>
                            {t('export.period.reversed')}
                        </AlertText>
                    )}
                </>
            )}
        </RowCard>
    )
}

const styles = StyleSheet.create({
    scopes: { paddingVertical: spacing.sm },
    error: { paddingBottom: spacing.md },
})

export default ExportPeriodCard
