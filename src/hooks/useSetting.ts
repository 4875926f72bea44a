import type { Settings } from '@tonefall/models/settings'
import {
    selectSettings,
    updateSettings,
} from '@tonefall/store/reducers/settings'
import { useCallback } from 'react'

import { useAppDispatch } from './useAppDispatch'
import { useAppSelector } from './useAppSelector'

/** Reads and writes one stored setting, like `useState`. */
export function useSetting<Key extends keyof Settings>(
    key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
    const dispatch = useAppDispatch()
    const value = useAppSelector(state => selectSettings(state)[key])
    const setValue = useCallback(
        (newValue: Settings[Key]) => {
            dispatch(updateSettings({ [key]: newValue }))
        },
        [dispatch, key],
    )
    return [value, setValue]
}
