import { FlashList, type ListRenderItem } from '@shopify/flash-list'
import AppText from '@tonefall/components/atoms/AppText'
import CardSegment from '@tonefall/components/atoms/CardSegment'
import BulkSwitchButtons from '@tonefall/components/molecules/BulkSwitchButtons'
import CategoryGroupRow from '@tonefall/components/molecules/CategoryGroupRow'
import CategorySwitchRow from '@tonefall/components/molecules/CategorySwitchRow'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { selectDisabledCategoryIds } from '@tonefall/store/reducers/categories'
import { TABULAR_FIGURES } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import {
    CATEGORIES,
    CATEGORY_GROUPS,
    type CategoryGroup,
    getGroupCategoryIds,
} from '@tonefall/utils/categories'
import React, { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const ALL_CATEGORY_IDS = CATEGORIES.map(({ id }) => id)

/** A group's row, or the id of a category in an expanded group. */
type ListItem = CategoryGroup | number

/** Every category in collapsible groups, one card each. */
const CategoryGroupList: React.FC = () => {
    const { t } = useTranslation()
    const enabledCount =
        CATEGORIES.length - useAppSelector(selectDisabledCategoryIds).length
    const [expandedGroups, setExpandedGroups] = useState<
        Partial<Record<CategoryGroup, boolean>>
    >({})
    const items = useMemo<ListItem[]>(
        () =>
            CATEGORY_GROUPS.flatMap(group => [
                group,
                ...(expandedGroups[group] ? getGroupCategoryIds(group) : []),
            ]),
        [expandedGroups],
    )

    const renderItem: ListRenderItem<ListItem> = ({ item, index }) => {
        const isLast = typeof items[index + 1] !== 'number'
        if (typeof item === 'number') {
            return (
                <CardSegment isFirst={false} isLast={isLast}>
                    <CategorySwitchRow
                        categoryId={item}
                        isSearchResult={false}
                    />
                </CardSegment>
            )
        }
        const isExpanded = expandedGroups[item] ?? false
        return (
            <View style={styles.group}>
                <CardSegment isFirst isLast={isLast}>
                    <CategoryGroupRow
                        group={item}
                        isExpanded={isExpanded}
                        onPress={() =>
                            setExpandedGroups({
                                ...expandedGroups,
                                [item]: !isExpanded,
                            })
                        }
                    />
                </CardSegment>
            </View>
        )
    }

    return (
        <FlashList
            data={items}
            renderItem={renderItem}
            keyExtractor={String}
            getItemType={item => typeof item}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                <>
                    <AppText variant="caption" color="mutedText">
                        {t('filter.explanation')}
                    </AppText>
                    <View style={styles.summary}>
                        <AppText variant="rowTitle" style={styles.count}>
                            {t('filter.enabledCount', {
                                enabled: enabledCount,
                                total: CATEGORIES.length,
                            })}
                        </AppText>
                        <BulkSwitchButtons
                            name={t('filter.allSounds')}
                            categoryIds={ALL_CATEGORY_IDS}
                            enabledCount={enabledCount}
                        />
                    </View>
                </>
            }
        />
    )
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    summary: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs,
        paddingTop: spacing.sm,
    },
    count: TABULAR_FIGURES,
    group: { paddingTop: spacing.sm },
})

export default CategoryGroupList
