import Icon from '@tonefall/components/atoms/Icon'
import IconBadge from '@tonefall/components/atoms/IconBadge'
import Touchable from '@tonefall/components/atoms/Touchable'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { useTheme } from '@tonefall/hooks/useTheme'
import { selectDisabledCategoryIds } from '@tonefall/store/reducers/categories'
import { spacing } from '@tonefall/theme/metrics'
import {
    type CategoryGroup,
    getGroupCategoryIds,
} from '@tonefall/utils/categories'
import { getGroupIcon } from '@tonefall/utils/category-icons'
import { difference } from 'd3-array'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import BulkSwitchButtons from './BulkSwitchButtons'
import ListRow from './ListRow'

interface CategoryGroupRowProps {
    group: CategoryGroup
    isExpanded: boolean
    onPress: () => void
}

const CategoryGroupRow: React.FC<CategoryGroupRowProps> = ({
    group,
    isExpanded,
    onPress,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const disabledIds = useAppSelector(selectDisabledCategoryIds)
    const categoryIds = getGroupCategoryIds(group)
    const enabledCount = difference(categoryIds, disabledIds).size
    const name = t(`filter.groups.${group}`)
    const countText = t('filter.enabledCount', {
        enabled: enabledCount,
        total: categoryIds.length,
    })

    return (
        <View style={styles.row}>
            <Touchable
                aria-label={`${name}, ${countText}`}
                aria-expanded={isExpanded}
                onPress={onPress}
            >
                <ListRow
                    title={name}
                    description={countText}
                    leading={
                        <IconBadge
                            icon={getGroupIcon(group)}
                            color={
                                enabledCount === 0
                                    ? colors.mutedText
                                    : undefined
                            }
                        />
                    }
                    trailing={
                        <Icon
                            name={isExpanded ? 'chevron-up' : 'chevron-down'}
                            color={colors.mutedText}
                        />
                    }
                />
            </Touchable>
            {isExpanded && (
                <View style={styles.buttons}>
                    <BulkSwitchButtons
                        name={name}
                        categoryIds={categoryIds}
                        enabledCount={enabledCount}
                    />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: spacing.lg },
    buttons: { paddingBottom: spacing.sm },
})

export default CategoryGroupRow
