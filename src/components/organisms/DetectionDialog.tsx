import AppText from '@tonefall/components/atoms/AppText'
import Readout from '@tonefall/components/atoms/Readout'
import TextButton from '@tonefall/components/atoms/TextButton'
import ActionRow from '@tonefall/components/molecules/ActionRow'
import AppDialog from '@tonefall/components/molecules/AppDialog'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { useCategoryName } from '@tonefall/hooks/useCategoryName'
import type { DetectionActions } from '@tonefall/hooks/useDetectionActions'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { Detection } from '@tonefall/models/detection'
import { selectDisabledCategoryIds } from '@tonefall/store/reducers/categories'
import { spacing } from '@tonefall/theme/metrics'
import { getSwitchedCategoryIds } from '@tonefall/utils/categories'
import { getDetectionDurationSec } from '@tonefall/utils/detection-duration'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface DetectionDialogProps {
    detection: Detection
    actions: DetectionActions
    onShowCategory: (categoryId: number) => void
    onClose: () => void
}

/** A detection's figures and the commands for it. */
const DetectionDialog: React.FC<DetectionDialogProps> = ({
    detection,
    actions,
    onShowCategory,
    onClose,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const {
        formatDay,
        formatDuration,
        formatNumber,
        formatPercent,
        formatTimeWithSeconds,
    } = useFormatters()
    const getCategoryName = useCategoryName()
    const { categoryId, startedAt } = detection
    const isEnabled = !useAppSelector(selectDisabledCategoryIds).includes(
        categoryId,
    )
    const firstChildId = getSwitchedCategoryIds(categoryId).at(1)

    const closeAfter = (runCommand: () => void) => (): void => {
        runCommand()
        onClose()
    }

    return (
        <AppDialog
            isVisible
            title={getCategoryName(categoryId)}
            onDismiss={onClose}
            actions={<TextButton label={t('common.close')} onPress={onClose} />}
        >
            <AppText color="mutedText" style={styles.time}>
                {`${formatDay(startedAt)}, ${formatTimeWithSeconds(startedAt)}`}
            </AppText>
            <View style={[styles.figures, { borderColor: colors.divider }]}>
                <Readout
                    label={t('log.details.duration')}
                    value={formatDuration(getDetectionDurationSec(detection))}
                />
                <Readout
                    label={t('log.details.peak')}
                    value={formatNumber(detection.peakDb, 1)}
                    unit="dBA"
                />
                <Readout
                    label={t('log.details.confidence')}
                    value={formatPercent(detection.confidence)}
                />
            </View>
            <View>
                <ActionRow
                    icon="filter-outline"
                    label={t('log.details.showOnly')}
                    onPress={closeAfter(() => onShowCategory(categoryId))}
                />
                <ActionRow
                    icon={isEnabled ? 'ear-hearing-off' : 'ear-hearing'}
                    label={t(
                        isEnabled
                            ? 'log.details.stopDetecting'
                            : 'log.details.resumeDetecting',
                    )}
                    description={
                        firstChildId === undefined
                            ? undefined
                            : t('log.details.includesRelated', {
                                  name: getCategoryName(firstChildId),
                              })
                    }
                    onPress={closeAfter(() =>
                        actions.setCategoryEnabled(categoryId, !isEnabled),
                    )}
                />
                <ActionRow
                    isDestructive
                    icon="delete-outline"
                    label={t('common.delete')}
                    onPress={closeAfter(() =>
                        actions.deleteDetection(detection),
                    )}
                />
            </View>
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    time: { marginTop: -spacing.sm },
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        gap: spacing.md,
        paddingTop: spacing.xs,
        paddingBottom: spacing.lg,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
})

export default DetectionDialog
