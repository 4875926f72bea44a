import Card from '@tonefall/components/atoms/Card'
import Readout from '@tonefall/components/atoms/Readout'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useIsLandscape } from '@tonefall/hooks/useIsLandscape'
import type { SessionReport } from '@tonefall/services/data/session-report'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

/** The first column is wider, because it holds the unit. */
const COLUMN_WIDTHS = {
    portrait: ['41%', '29%', '29%'],
    landscape: ['24%', '15%', '15%', '15%', '15%', '15%'],
} as const

interface SessionFiguresProps {
    report: SessionReport
}

const SessionFigures: React.FC<SessionFiguresProps> = ({
    report: { session, percentileLevels },
}) => {
    const { t } = useTranslation()
    const { formatNumber } = useFormatters()
    const columnWidths =
        COLUMN_WIDTHS[useIsLandscape() ? 'landscape' : 'portrait']
    const figures = [
        {
            label: t('analyzer.meter.leq'),
            levelDbA: session.leqDbA,
            unit: 'dBA',
            color: 'accent' as const,
        },
        { label: t('analyzer.meter.max'), levelDbA: session.maxDbA },
        { label: t('analyzer.meter.min'), levelDbA: session.minDbA },
        { label: 'L10', levelDbA: percentileLevels?.l10DbA },
        { label: 'L50', levelDbA: percentileLevels?.l50DbA },
        { label: 'L90', levelDbA: percentileLevels?.l90DbA },
    ]

    return (
        <Card style={styles.card}>
            {figures.map(
                ({ levelDbA = null, ...readoutProps }, figureIndex) => (
                    <Readout
                        key={readoutProps.label}
                        {...readoutProps}
                        value={formatNumber(levelDbA, 1)}
                        style={{
                            width: columnWidths[
                                figureIndex % columnWidths.length
                            ],
                        }}
                    />
                ),
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
})

export default SessionFigures
