import Icon from '@tonefall/components/atoms/Icon'
import { useAppDispatch } from '@tonefall/hooks/useAppDispatch'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { useCategoryName } from '@tonefall/hooks/useCategoryName'
import { useTheme } from '@tonefall/hooks/useTheme'
import {
    selectDisabledCategoryIds,
    setCategoriesEnabled,
} from '@tonefall/store/reducers/categories'
import { spacing } from '@tonefall/theme/metrics'
import {
    getCategory,
    getFilterAncestorIds,
    getSwitchedCategoryIds,
} from '@tonefall/utils/categories'
import { getCategoryIcon } from '@tonefall/utils/category-icons'
import React from 'react'
import { useTranslation } from 'react-i18next'

import SwitchRow from './SwitchRow'

const INDENT_WIDTH = spacing.md

interface CategorySwitchRowProps {
    categoryId: number
    /** A search result names its group and parent; any other row is indented beneath its parent. */
    isSearchResult: boolean
}

const CategorySwitchRow: React.FC<CategorySwitchRowProps> = ({
    categoryId,
    isSearchResult,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const dispatch = useAppDispatch()
    const getCategoryName = useCategoryName()
    const isOn = useAppSelector(
        state => !selectDisabledCategoryIds(state).includes(categoryId),
    )
    const ancestorIds = getFilterAncestorIds(categoryId)
    // A set, because the group Music and the category Music share a name.
    const pathNames = new Set([
        t(`filter.groups.${getCategory(categoryId).group}`),
        ...ancestorIds.slice(0, 1).map(getCategoryName),
    ])
    const indent = isSearchResult ? 0 : ancestorIds.length * INDENT_WIDTH

    return (
        <SwitchRow
            title={getCategoryName(categoryId)}
            description={
                isSearchResult ? [...pathNames].join(' › ') : undefined
            }
            leading={
                <Icon
                    name={getCategoryIcon(categoryId)}
                    size={20}
                    color={isOn ? colors.secondaryAccent : colors.mutedText}
                />
            }
            isOn={isOn}
            onChange={isEnabled =>
                dispatch(
                    setCategoriesEnabled({
                        categoryIds: getSwitchedCategoryIds(categoryId),
                        isEnabled,
                    }),
                )
            }
            style={{
                paddingLeft: spacing.lg + indent,
                paddingRight: spacing.lg,
            }}
        />
    )
}

export default CategorySwitchRow
