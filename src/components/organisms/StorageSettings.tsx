import AppText from '@tonefall/components/atoms/AppText'
import ChoiceRow from '@tonefall/components/molecules/ChoiceRow'
import ConfirmationDialog from '@tonefall/components/molecules/ConfirmationDialog'
import ListRow from '@tonefall/components/molecules/ListRow'
import RowCard from '@tonefall/components/molecules/RowCard'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useSetting } from '@tonefall/hooks/useSetting'
import { NO_VALUE } from '@tonefall/i18n/formatters'
import { MAX_RETENTION_DAYS } from '@tonefall/models/settings'
import React, { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

const RETENTION_OPTIONS_DAYS = [1, 7, 30, 90, MAX_RETENTION_DAYS]

interface ShorterRetention {
    days: number
    expiredCount: number
}

const StorageSettings: React.FC = () => {
    const { t } = useTranslation()
    const { formatFileSize, formatNumber } = useFormatters()
    const { storage } = useRuntime()
    const [retentionDays] = useSetting('retentionDays')
    const [pendingRetention, setPendingRetention] =
        useState<ShorterRetention | null>(null)
    const [usedBytes, setUsedBytes] = useState<number | null>(null)

    const measureStorage = useCallback(() => {
        storage.getUsedBytes().then(setUsedBytes, () => setUsedBytes(null))
    }, [storage])
    useEffect(measureStorage, [measureStorage])

    const applyRetention = async (days: number): Promise<void> => {
        setPendingRetention(null)
        await storage.applyRetention(days)
        measureStorage()
    }

    const selectRetention = async (days: number): Promise<void> => {
        if (days >= retentionDays) {
            return applyRetention(days)
        }
        await storage.collectionsLoaded
        setPendingRetention({
            days,
            expiredCount: storage.countExpiredDetections(days),
        })
    }

    const formatPeriod = (days: number): string =>
        t('settings.retention.days', { count: days })

    return (
        <>
            <RowCard>
                <ChoiceRow
                    title={t('settings.retention.title')}
                    message={t('settings.retention.message')}
                    options={RETENTION_OPTIONS_DAYS.map(value => ({
                        value,
                        label: formatPeriod(value),
                    }))}
                    selectedValue={retentionDays}
                    onSelect={selectRetention}
                />
                <ListRow
                    title={t('settings.storageUsed')}
                    trailing={
                        <AppText color="mutedText">
                            {usedBytes === null
                                ? NO_VALUE
                                : formatFileSize(usedBytes)}
                        </AppText>
                    }
                />
            </RowCard>
            {pendingRetention && (
                <ConfirmationDialog
                    isVisible
                    isDestructive
                    title={t('settings.retention.confirmTitle', {
                        period: formatPeriod(pendingRetention.days),
                    })}
                    message={t('settings.retention.confirmMessage', {
                        count: pendingRetention.expiredCount,
                        total: formatNumber(pendingRetention.expiredCount),
                    })}
                    confirmLabel={t('common.delete')}
                    onConfirm={() => applyRetention(pendingRetention.days)}
                    onCancel={() => setPendingRetention(null)}
                />
            )}
        </>
    )
}

export default StorageSettings
