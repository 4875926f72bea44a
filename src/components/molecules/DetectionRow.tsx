import AppText from '@tonefall/components/atoms/AppText'
import FractionBar from '@tonefall/components/atoms/FractionBar'
import IconBadge from '@tonefall/components/atoms/IconBadge'
import { useCategoryName } from '@tonefall/hooks/useCategoryName'
import type { DetectionActions } from '@tonefall/hooks/useDetectionActions'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { Detection } from '@tonefall/models/detection'
import { MAX_CHROME_FONT_SCALE, TABULAR_FIGURES } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import { getCategoryIcon } from '@tonefall/utils/category-icons'
import { getDetectionDurationSec } from '@tonefall/utils/detection-duration'
import React, { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native'

import ListRow from './ListRow'
import SwipeToDelete from './SwipeToDelete'

interface DetectionRowProps {
    detection: Detection
    actions: DetectionActions
    onPress: (detection: Detection) => void
}

const DetectionRow: React.FC<DetectionRowProps> = ({
    detection,
    actions,
    onPress,
}) => {
    const { t } = useTranslation()
    const { formatDuration, formatNumber, formatPercent, formatTime } =
        useFormatters()
    const getCategoryName = useCategoryName()
    const texts = {
        name: getCategoryName(detection.categoryId),
        time: formatTime(detection.startedAt),
        duration: formatDuration(getDetectionDurationSec(detection)),
        level: formatNumber(detection.peakDb),
        confidence: formatPercent(detection.confidence),
    }

    const runAccessibilityAction = ({
        nativeEvent: { actionName },
    }: AccessibilityActionEvent): void => {
        if (actionName === 'delete') {
            actions.deleteDetection(detection)
        } else if (actionName === 'stopDetecting') {
            actions.setCategoryEnabled(detection.categoryId, false)
        }
    }

    return (
        <SwipeToDelete
            itemId={detection.id}
            onDelete={() => actions.deleteDetection(detection)}
            aria-label={t('log.row.spokenSummary', texts)}
            accessibilityActions={[
                { name: 'delete', label: t('common.delete') },
                {
                    name: 'stopDetecting',
                    label: t('log.details.stopDetecting'),
                },
            ]}
            onAccessibilityAction={runAccessibilityAction}
            onPress={() => onPress(detection)}
        >
            <ListRow
                title={texts.name}
                description={t('log.row.summary', texts)}
                leading={
                    <IconBadge icon={getCategoryIcon(detection.categoryId)} />
                }
                trailing={
                    <View style={styles.confidence}>
                        <AppText
                            variant="rowTitle"
                            color="accent"
                            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                            style={styles.percent}
                        >
                            {texts.confidence}
                        </AppText>
                        <FractionBar fraction={detection.confidence} />
                    </View>
                }
            />
        </SwipeToDelete>
    )
}

const styles = StyleSheet.create({
    confidence: { minWidth: 44, gap: spacing.xs },
    percent: { textAlign: 'right', ...TABULAR_FIGURES },
})

export default memo(DetectionRow)
