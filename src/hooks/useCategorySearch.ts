import englishNames from '@tonefall/i18n/locales/en/categories.json'
import {
    createCategorySearchIndex,
    searchCategories,
} from '@tonefall/utils/category-search'
import { useMemo } from 'react'

import { useCategoryName } from './useCategoryName'

const ENGLISH_NAMES = Object.values(englishNames)

/** Ids of the categories whose shown or English name matches `query`; null while `query` is blank. */
export function useCategorySearch(query: string): number[] | null {
    const getCategoryName = useCategoryName()
    const searchIndex = useMemo(
        () =>
            createCategorySearchIndex(id => [
                getCategoryName(id),
                ENGLISH_NAMES[id],
            ]),
        [getCategoryName],
    )
    return useMemo(
        () => (query.trim() ? searchCategories(searchIndex, query) : null),
        [searchIndex, query],
    )
}
