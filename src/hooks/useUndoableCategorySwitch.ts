import {
    selectDisabledCategoryIds,
    setCategoriesEnabled,
} from '@tonefall/store/reducers/categories'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppDispatch } from './useAppDispatch'
import { useAppSelector } from './useAppSelector'
import { useMessage } from './useMessage'

type SwitchCategories = (
    categoryIds: number[],
    isEnabled: boolean,
    message: string,
) => void

/** Returns a function that switches categories and shows `message` with an action that restores each one's previous state. */
export function useUndoableCategorySwitch(): SwitchCategories {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const showMessage = useMessage()
    const disabledIds = useAppSelector(selectDisabledCategoryIds)

    return useCallback(
        (categoryIds, isEnabled, message) => {
            const changedIds = categoryIds.filter(
                id => disabledIds.includes(id) === isEnabled,
            )
            dispatch(
                setCategoriesEnabled({ categoryIds: changedIds, isEnabled }),
            )
            showMessage(message, {
                label: t('common.undo'),
                onPress: () =>
                    dispatch(
                        setCategoriesEnabled({
                            categoryIds: changedIds,
                            isEnabled: !isEnabled,
                        }),
                    ),
            })
        },
        [disabledIds, dispatch, showMessage, t],
    )
}
