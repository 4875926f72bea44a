import LoadingIndicator from '@tonefall/components/atoms/LoadingIndicator'
import EmptyLogMessage from '@tonefall/components/molecules/EmptyLogMessage'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { useVisibleSelector } from '@tonefall/hooks/useVisibleSelector'
import type { LogFilter } from '@tonefall/store/detection-log'
import {
    selectAreDetectionsLoaded,
    selectDetectionChunks,
} from '@tonefall/store/reducers/detections'
import { CONTENT_COLUMN } from '@tonefall/theme/metrics'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import DetectionList from './DetectionList'
import LogFilterBar from './LogFilterBar'

interface DetectionLogProps {
    isVisible: boolean
}

const DetectionLog: React.FC<DetectionLogProps> = ({ isVisible }) => {
    const { t } = useTranslation()
    const [filter, setFilter] = useState<LogFilter>({})
    const isLoaded = useAppSelector(selectAreDetectionsLoaded)
    const chunks = useVisibleSelector(selectDetectionChunks, isVisible)

    if (!isLoaded) {
        return <LoadingIndicator />
    }
    if (chunks.length === 0) {
        return (
            <EmptyLogMessage
                icon="ear-hearing"
                title={t('log.empty.title')}
                message={t('log.empty.message')}
            />
        )
    }

    return (
        <View style={styles.column}>
            <LogFilterBar
                chunks={chunks}
                filter={filter}
                onChange={setFilter}
            />
            <DetectionList
                // A new filter starts at the top of its first page.
                key={filter.group ?? filter.categoryId}
                chunks={chunks}
                filter={filter}
                onChangeFilter={setFilter}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    column: {
        flex: 1,
        ...CONTENT_COLUMN,
    },
})

export default DetectionLog
