import Card from '@tonefall/components/atoms/Card'
import Readout from '@tonefall/components/atoms/Readout'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { SessionReport } from '@tonefall/services/data/session-report'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

const PERCENTILES = [
    { label: 'L10', key: 'l10DbA' },
    { label: 'L50', key: 'l50DbA' },
    { label: 'L90', key: 'l90DbA' },
] as const

interface SessionFiguresProps {
    report: SessionReport
}

const SessionFigures: React.FC<SessionFiguresProps> = ({
    report: { session, percentileLevels },
}) => {
    const { t } = useTranslation()
    const { formatNumber } = useFormatters()

    return (
        <Card style={styles.card}>
            <Readout
                label={t('analyzer.meter.leq')}
                value={formatNumber(session.leqDbA, 1)}
                unit="dBA"
                color="accent"
                style={styles.figure}
            />
            <Readout
                label={t('analyzer.meter.max')}
                value={formatNumber(session.maxDbA, 1)}
                style={styles.figure}
            />
            <Readout
                label={t('analyzer.meter.min')}
                value={formatNumber(session.minDbA, 1)}
                style={styles.figure}
            />
            {PERCENTILES.map(({ label, key }) => (
                <Readout
                    key={key}
                    label={label}
                    value={formatNumber(percentileLevels?.[key] ?? null, 1)}
                    style={styles.figure}
                />
            ))}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
    figure: { width: '33.3%' },
})

export default SessionFigures
