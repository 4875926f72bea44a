import AppText from '@tonefall/components/atoms/AppText'
import IconBadge from '@tonefall/components/atoms/IconBadge'
import LinkRow from '@tonefall/components/molecules/LinkRow'
import SoundSearchField from '@tonefall/components/molecules/SoundSearchField'
import { useCategoryName } from '@tonefall/hooks/useCategoryName'
import { useCategorySearch } from '@tonefall/hooks/useCategorySearch'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { DetectionChunks } from '@tonefall/store/detection-chunks'
import { countDetectionsByCategory } from '@tonefall/store/detection-log'
import { getCategoryIcon } from '@tonefall/utils/category-icons'
import { sort } from 'd3-array'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

const MAX_ROW_COUNT = 20

interface LoggedSoundListProps {
    chunks: DetectionChunks
    onSelect: (categoryId: number) => void
}

/** Picks one of the categories in the log, which are listed most frequent first. */
const LoggedSoundList: React.FC<LoggedSoundListProps> = ({
    chunks,
    onSelect,
}) => {
    const { t } = useTranslation()
    const { formatNumber } = useFormatters()
    const getCategoryName = useCategoryName()
    const [query, setQuery] = useState('')
    // Counted once, so that new detections do not reorder the rows during a tap.
    const [counts] = useState(() => countDetectionsByCategory(chunks))
    const matchingIds =
        useCategorySearch(query) ?? sort(counts.keys(), id => -counts[id])
    const categoryIds = matchingIds.filter(id => counts[id] > 0)

    return (
        <>
            <SoundSearchField query={query} onChange={setQuery} />
            <View>
                {categoryIds.slice(0, MAX_ROW_COUNT).map(id => (
                    <LinkRow
                        key={id}
                        title={getCategoryName(id)}
                        value={formatNumber(counts[id])}
                        leading={
                            <IconBadge icon={getCategoryIcon(id)} size={28} />
                        }
                        onPress={() => onSelect(id)}
                    />
                ))}
            </View>
            {categoryIds.length === 0 && (
                <AppText color="mutedText">{t('log.filters.noSounds')}</AppText>
            )}
            {categoryIds.length > MAX_ROW_COUNT && (
                <AppText color="mutedText">
                    {t('log.filters.moreSounds')}
                </AppText>
            )}
        </>
    )
}

export default LoggedSoundList
