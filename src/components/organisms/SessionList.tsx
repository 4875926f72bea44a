import { useIsFocused, useNavigation } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import CardSegment from '@tonefall/components/atoms/CardSegment'
import LoadingIndicator from '@tonefall/components/atoms/LoadingIndicator'
import EmptyLogMessage from '@tonefall/components/molecules/EmptyLogMessage'
import SessionRow from '@tonefall/components/molecules/SessionRow'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { useVisibleSelector } from '@tonefall/hooks/useVisibleSelector'
import {
    selectAreSessionsLoaded,
    selectSessions,
} from '@tonefall/store/reducers/sessions'
import { CONTENT_COLUMN, spacing } from '@tonefall/theme/metrics'
import React, { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const SessionList: React.FC = () => {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const isFocused = useIsFocused()
    const isLoaded = useAppSelector(selectAreSessionsLoaded)
    const sessions = useVisibleSelector(selectSessions, isFocused)
    const openSession = useCallback(
        (sessionId: string) => navigation.navigate('Session', { sessionId }),
        [navigation],
    )

    if (!isLoaded) {
        return <LoadingIndicator />
    }
    if (sessions.length === 0) {
        return (
            <EmptyLogMessage
                icon="chart-areaspline"
                title={t('session.empty.title')}
                message={t('session.empty.message')}
            />
        )
    }
    return (
        <View style={styles.column}>
            <FlashList
                data={sessions}
                keyExtractor={({ id }) => id}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
                renderItem={({ item, index }) => (
                    <CardSegment
                        isFirst={index === 0}
                        isLast={index === sessions.length - 1}
                    >
                        <SessionRow session={item} onPress={openSession} />
                    </CardSegment>
                )}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    column: {
        flex: 1,
        ...CONTENT_COLUMN,
    },
    content: { padding: spacing.lg },
})

export default SessionList
