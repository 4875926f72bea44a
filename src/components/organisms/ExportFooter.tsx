import AppText from '@tonefall/components/atoms/AppText'
import FilledButton from '@tonefall/components/atoms/FilledButton'
import FractionBar from '@tonefall/components/atoms/FractionBar'
import OutlinedButton from '@tonefall/components/atoms/OutlinedButton'
import Readout from '@tonefall/components/atoms/Readout'
import { useCsvSharing } from '@tonefall/hooks/useCsvSharing'
import type { ExportPlanState } from '@tonefall/hooks/useExportPlan'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { ExportKind } from '@tonefall/models/export-form'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import ExportNotice from './ExportNotice'

/** With large text the notice scrolls, so that the form stays visible. */
const MAX_NOTICE_HEIGHT_FRACTION = 0.25

interface ExportFooterProps {
    kind: ExportKind
    planState: ExportPlanState
    onRefresh: () => void
}

/** The row count and the export button, or the progress of a running export. */
const ExportFooter: React.FC<ExportFooterProps> = ({
    kind,
    planState,
    onRefresh,
}) => {
    const { t } = useTranslation()
    const { formatNumber } = useFormatters()
    const { height } = useWindowDimensions()
    const sharing = useCsvSharing()
    const source = planState.status === 'ready' ? planState.plan.source : null

    const exportRows = async (): Promise<void> => {
        // A running session has more rows by the time the share sheet closes.
        if (source && (await sharing.share(source))) {
            onRefresh()
        }
    }

    if (sharing.state.status === 'writing') {
        const { writtenRowCount, rowCount } = sharing.state
        return (
            <View style={[styles.footer, styles.row]}>
                <View
                    accessible
                    role="progressbar"
                    aria-label={t('export.writing')}
                    aria-valuemin={0}
                    aria-valuemax={rowCount}
                    aria-valuenow={writtenRowCount}
                    style={styles.progress}
                >
                    <AppText variant="control">
                        {t('export.progress', {
                            writtenRowCount: formatNumber(writtenRowCount),
                            rowCount: formatNumber(rowCount),
                        })}
                    </AppText>
                    <FractionBar fraction={writtenRowCount / rowCount} />
                </View>
                <OutlinedButton
                    label={t('common.cancel')}
                    onPress={sharing.cancel}
                />
            </View>
        )
    }

    return (
        <View style={styles.footer}>
            <ScrollView
                style={[
                    styles.notice,
                    { maxHeight: height * MAX_NOTICE_HEIGHT_FRACTION },
                ]}
            >
                <ExportNotice
                    kind={kind}
                    planState={planState}
                    sharingState={sharing.state}
                    onRetry={onRefresh}
                />
            </ScrollView>
            <View style={styles.row}>
                <Readout
                    label={t('export.rowCount')}
                    value={formatNumber(source?.rowCount ?? null)}
                    style={styles.rowCount}
                />
                <FilledButton
                    icon="export-variant"
                    label={t(
                        planState.status === 'counting'
                            ? 'export.counting'
                            : 'export.share',
                    )}
                    isLoading={planState.status === 'counting'}
                    isDisabled={!source?.rowCount}
                    onPress={exportRows}
                    style={styles.button}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    footer: { flex: 1, gap: spacing.sm },
    notice: { flexGrow: 0 },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.lg,
        rowGap: spacing.sm,
    },
    progress: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: spacing.sm },
    rowCount: { minWidth: 104 },
    button: { flexGrow: 1, flexShrink: 1 },
})

export default ExportFooter
