import { FlashList } from '@shopify/flash-list'
import CardSegment from '@tonefall/components/atoms/CardSegment'
import CategorySwitchRow from '@tonefall/components/molecules/CategorySwitchRow'
import StatusMessage from '@tonefall/components/molecules/StatusMessage'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

interface CategorySearchResultsProps {
    categoryIds: number[]
}

const CategorySearchResults: React.FC<CategorySearchResultsProps> = ({
    categoryIds,
}) => {
    const { t } = useTranslation()

    if (categoryIds.length === 0) {
        return (
            <StatusMessage
                icon="magnify"
                title={t('filter.noMatches.title')}
                message={t('filter.noMatches.message')}
            />
        )
    }

    return (
        <FlashList
            data={categoryIds}
            renderItem={({ item, index }) => (
                <CardSegment
                    isFirst={index === 0}
                    isLast={index === categoryIds.length - 1}
                >
                    <CategorySwitchRow isSearchResult categoryId={item} />
                </CardSegment>
            )}
            keyExtractor={String}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    )
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})

export default CategorySearchResults
