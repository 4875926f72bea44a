import NoticeBanner from '@tonefall/components/molecules/NoticeBanner'
import type { CsvSharingState } from '@tonefall/hooks/useCsvSharing'
import type { ExportPlanState } from '@tonefall/hooks/useExportPlan'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { ExportKind } from '@tonefall/models/export-form'
import React from 'react'
import { useTranslation } from 'react-i18next'

interface ExportNoticeProps {
    kind: ExportKind
    planState: ExportPlanState
    sharingState: CsvSharingState
    onRetry: () => void
}

/** Explains why the export is unavailable, failed or cut short. */
const ExportNotice: React.FC<ExportNoticeProps> = ({
    kind,
    planState,
    sharingState,
    onRetry,
}) => {
    const { t } = useTranslation()
    const { formatDate, formatNumber, formatTimeWithSeconds } = useFormatters()

    if (planState.status === 'failed') {
        return (
            <NoticeBanner
                isError
                icon="alert-circle-outline"
                message={t('export.errors.unreadable')}
                action={{ label: t('common.retry'), onPress: onRetry }}
            />
        )
    }
    if (planState.status !== 'ready') {
        return null
    }
    const { source, truncatedAt } = planState.plan
    if ('source' in sharingState && sharingState.source === source) {
        return (
            <NoticeBanner
                isError
                icon="alert-circle-outline"
                message={t(`export.errors.${sharingState.status}`)}
            />
        )
    }
    if (source.rowCount === 0) {
        return (
            <NoticeBanner
                icon="information-outline"
                message={t(`export.kinds.${kind}.empty`)}
            />
        )
    }
    return (
        truncatedAt !== null && (
            <NoticeBanner
                icon="content-cut"
                message={t(
                    `export.truncated.${kind === 'spectrum' ? 'spectrum' : 'list'}`,
                    {
                        rowCount: formatNumber(source.rowCount),
                        date: formatDate(truncatedAt),
                        time: formatTimeWithSeconds(truncatedAt),
                    },
                )}
            />
        )
    )
}

export default ExportNotice
