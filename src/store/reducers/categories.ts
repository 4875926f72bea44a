import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { CategorySwitch } from '@tonefall/models/category-switch'
import { difference, sort, union } from 'd3-array'

interface CategoriesState {
    /** In ascending order. */
    disabledIds: number[]
}

interface CategoriesChange {
    categoryIds: readonly number[]
    isEnabled: boolean
}

const initialState: CategoriesState = { disabledIds: [] }

export const categoriesSlice = createSlice({
    name: 'categories',
    initialState,
    reducers: {
        loadCategories(state, { payload }: PayloadAction<CategorySwitch[]>) {
            const disabledIds = new Set(state.disabledIds)
            for (const { id, enabled } of payload) {
                if (enabled) {
                    disabledIds.delete(id)
                } else {
                    disabledIds.add(id)
                }
            }
            state.disabledIds = sort(disabledIds)
        },
        setCategoriesEnabled(state, action: PayloadAction<CategoriesChange>) {
            const { categoryIds, isEnabled } = action.payload
            state.disabledIds = sort(
                isEnabled
                    ? difference(state.disabledIds, categoryIds)
                    : union(state.disabledIds, categoryIds),
            )
        },
    },
    selectors: {
        selectDisabledCategoryIds: state => state.disabledIds,
    },
})

export const { loadCategories, setCategoriesEnabled } = categoriesSlice.actions
export const { selectDisabledCategoryIds } = categoriesSlice.selectors
