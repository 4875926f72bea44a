import AppText from '@tonefall/components/atoms/AppText'
import IconBadge from '@tonefall/components/atoms/IconBadge'
import Touchable from '@tonefall/components/atoms/Touchable'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { StoredSession } from '@tonefall/models/session'
import { TABULAR_FIGURES } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import { getCategoryIcon } from '@tonefall/utils/category-icons'
import React, { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import ListRow from './ListRow'

interface SessionRowProps {
    session: StoredSession
    onPress: (sessionId: string) => void
}

const SessionRow: React.FC<SessionRowProps> = ({ session, onPress }) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { formatDay, formatDuration, formatNumber, formatTime } =
        useFormatters()
    const isRunning = session.endedAt === null
    const date = `${formatDay(session.startedAt)}, ${formatTime(session.startedAt)}`
    const title = session.name || date
    const description = [
        session.name && date,
        formatDuration(session.durationSec),
        isRunning && t('session.running'),
    ]
        .filter(Boolean)
        .join(' · ')
    const level = formatNumber(session.leqDbA, 1)
    const mainSource = session.noiseSources[0]?.source
    const sourceIcon =
        typeof mainSource === 'number'
            ? getCategoryIcon(mainSource)
            : 'chart-areaspline'

    return (
        <Touchable
            aria-label={t('session.rowSummary', { title, description, level })}
            onPress={() => onPress(session.id)}
            style={styles.row}
        >
            <ListRow
                title={title}
                description={description}
                leading={
                    isRunning ? (
                        <IconBadge
                            icon="microphone-outline"
                            color={colors.success}
                        />
                    ) : (
                        <IconBadge icon={sourceIcon} />
                    )
                }
                trailing={
                    <View style={styles.level}>
                        <AppText
                            variant="sectionTitle"
                            color="accent"
                            style={styles.figure}
                        >
                            {level}
                        </AppText>
                        <AppText variant="footnote" color="mutedText">
                            {`${t('analyzer.meter.leq')} dBA`}
                        </AppText>
                    </View>
                }
            />
        </Touchable>
    )
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: spacing.lg },
    level: { alignItems: 'flex-end' },
    figure: TABULAR_FIGURES,
})

export default memo(SessionRow)
