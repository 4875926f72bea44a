import { getCategoryName } from '@tonefall/i18n/i18n'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

/** Returns a function that names a category in the app's language. */
export function useCategoryName(): (categoryId: number) => string {
    const { t } = useTranslation()
    return useCallback(categoryId => getCategoryName(t, categoryId), [t])
}
