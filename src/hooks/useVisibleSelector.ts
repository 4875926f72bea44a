import type { RootState } from '@tonefall/store/store'

import { useAppSelector } from './useAppSelector'

/** Like `useAppSelector`, but ignores changes unless `isVisible`: records change twice a second during capture. */
export function useVisibleSelector<Value>(
    selectValue: (state: RootState) => Value,
    isVisible: boolean,
): Value {
    return useAppSelector(
        selectValue,
        (previous, next) => !isVisible || previous === next,
    )
}
