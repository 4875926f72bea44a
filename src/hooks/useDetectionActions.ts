import type { Detection } from '@tonefall/models/detection'
import {
    addDetection,
    removeDetections,
} from '@tonefall/store/reducers/detections'
import { getSwitchedCategoryIds } from '@tonefall/utils/categories'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppDispatch } from './useAppDispatch'
import { useCategoryName } from './useCategoryName'
import { useMessage } from './useMessage'
import { useUndoableCategorySwitch } from './useUndoableCategorySwitch'

/** Each action shows a message that offers to undo it. */
export interface DetectionActions {
    deleteDetection(detection: Detection): void
    setCategoryEnabled(categoryId: number, isEnabled: boolean): void
}

export function useDetectionActions(): DetectionActions {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const showMessage = useMessage()
    const getCategoryName = useCategoryName()
    const switchCategories = useUndoableCategorySwitch()

    return useMemo(
        () => ({
            deleteDetection(detection) {
                dispatch(removeDetections([detection]))
                showMessage(
                    t('log.deleted', {
                        name: getCategoryName(detection.categoryId),
                    }),
                    {
                        label: t('common.undo'),
                        onPress: () => dispatch(addDetection(detection)),
                    },
                )
            },
            setCategoryEnabled(categoryId, isEnabled) {
                const messageKey = isEnabled
                    ? 'log.resumedDetecting'
                    : 'log.stoppedDetecting'
                switchCategories(
                    getSwitchedCategoryIds(categoryId),
                    isEnabled,
                    t(messageKey, { name: getCategoryName(categoryId) }),
                )
            },
        }),
        [dispatch, getCategoryName, showMessage, switchCategories, t],
    )
}
