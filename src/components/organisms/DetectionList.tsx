import { FlashList, type ListRenderItem } from '@shopify/flash-list'
import AppText from '@tonefall/components/atoms/AppText'
import CardSegment from '@tonefall/components/atoms/CardSegment'
import FilledButton from '@tonefall/components/atoms/FilledButton'
import DetectionRow from '@tonefall/components/molecules/DetectionRow'
import StatusMessage from '@tonefall/components/molecules/StatusMessage'
import { useDetectionActions } from '@tonefall/hooks/useDetectionActions'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { Detection } from '@tonefall/models/detection'
import type { DetectionChunks } from '@tonefall/store/detection-chunks'
import {
    listLogItems,
    type LogFilter,
    type LogItem,
} from '@tonefall/store/detection-log'
import { spacing } from '@tonefall/theme/metrics'
import React, { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import DetectionDialog from './DetectionDialog'

/** The list grows by this many detections when its end comes near, so a long log costs no more to open. */
const PAGE_SIZE = 200
/** New detections scroll into view only while the list is at its top. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: spacing.xxl }

interface DetectionListProps {
    chunks: DetectionChunks
    filter: LogFilter
    onChangeFilter: (filter: LogFilter) => void
}

const DetectionList: React.FC<DetectionListProps> = ({
    chunks,
    filter,
    onChangeFilter,
}) => {
    const { t } = useTranslation()
    const { formatDay } = useFormatters()
    const actions = useDetectionActions()
    const [maxCount, setMaxCount] = useState(PAGE_SIZE)
    const [openDetection, setOpenDetection] = useState<Detection | null>(null)
    const items = useMemo(
        () => listLogItems(chunks, filter, maxCount),
        [chunks, filter, maxCount],
    )

    const renderItem: ListRenderItem<LogItem> = ({ item }) =>
        item.type === 'day' ? (
            <AppText
                role="heading"
                variant="overline"
                color="mutedText"
                style={styles.day}
            >
                {formatDay(item.key)}
            </AppText>
        ) : (
            <CardSegment isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
                <DetectionRow
                    detection={item.detection}
                    actions={actions}
                    onPress={setOpenDetection}
                />
            </CardSegment>
        )

    const loadNextPage = (): void => {
        if (items.length >= maxCount) {
            setMaxCount(maxCount + PAGE_SIZE)
        }
    }

    if (items.length === 0) {
        return (
            <StatusMessage
                icon="filter-off-outline"
                title={t('log.noMatches.title')}
                message={t('log.noMatches.message')}
            >
                <FilledButton
                    label={t('log.noMatches.action')}
                    onPress={() => onChangeFilter({})}
                />
            </StatusMessage>
        )
    }

    return (
        <>
            <FlashList
                data={items}
                renderItem={renderItem}
                keyExtractor={item => item.key}
                getItemType={item => item.type}
                onEndReached={loadNextPage}
                onEndReachedThreshold={4}
                maintainVisibleContentPosition={SCROLL_ANCHORING}
                contentContainerStyle={styles.content}
            />
            {openDetection && (
                <DetectionDialog
                    detection={openDetection}
                    actions={actions}
                    onShowCategory={categoryId =>
                        onChangeFilter({ categoryId })
                    }
                    onClose={() => setOpenDetection(null)}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    day: { paddingTop: spacing.md, paddingBottom: spacing.sm },
})

export default DetectionList
