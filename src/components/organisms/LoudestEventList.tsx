import AppText from '@tonefall/components/atoms/AppText'
import IconBadge from '@tonefall/components/atoms/IconBadge'
import ListRow from '@tonefall/components/molecules/ListRow'
import NoticeBanner from '@tonefall/components/molecules/NoticeBanner'
import RowCard from '@tonefall/components/molecules/RowCard'
import { useCategoryName } from '@tonefall/hooks/useCategoryName'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { Detection } from '@tonefall/models/detection'
import { getCategoryIcon } from '@tonefall/utils/category-icons'
import { getDetectionDurationSec } from '@tonefall/utils/detection-duration'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

interface LoudestEventListProps {
    detections: Detection[]
}

const LoudestEventList: React.FC<LoudestEventListProps> = ({ detections }) => {
    const { t } = useTranslation()
    const { formatDuration, formatNumber, formatTimeWithSeconds } =
        useFormatters()
    const getCategoryName = useCategoryName()

    if (detections.length === 0) {
        return (
            <NoticeBanner icon="ear-hearing" message={t('session.noEvents')} />
        )
    }
    return (
        <RowCard>
            {detections.map(detection => (
                <View key={detection.id} accessible>
                    <ListRow
                        title={getCategoryName(detection.categoryId)}
                        description={`${formatTimeWithSeconds(detection.startedAt)} · ${formatDuration(getDetectionDurationSec(detection))}`}
                        leading={
                            <IconBadge
                                icon={getCategoryIcon(detection.categoryId)}
                            />
                        }
                        trailing={
                            <AppText variant="rowTitle" color="accent">
                                {`${formatNumber(detection.peakDb, 1)} dBA`}
                            </AppText>
                        }
                    />
                </View>
            ))}
        </RowCard>
    )
}

export default LoudestEventList
