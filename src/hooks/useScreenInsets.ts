import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import {
    type EdgeInsets,
    useSafeAreaInsets,
} from 'react-native-safe-area-context'

import { useIsLandscape } from './useIsLandscape'

/** The safe-area insets without the edge that the tab bar covers: bottom in portrait, left in landscape. */
export function useScreenInsets(): EdgeInsets {
    const insets = useSafeAreaInsets()
    const coveredEdge = useIsLandscape() ? 'left' : 'bottom'
    const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined
    return hasTabBar ? { ...insets, [coveredEdge]: 0 } : insets
}
