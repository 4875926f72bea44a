import { useIsFocused } from '@react-navigation/native'
import React, { type ReactNode } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { TabView } from 'react-native-tab-view'

import UnderlinedTabBar, {
    type UnderlinedTabBarProps,
} from './UnderlinedTabBar'

interface UnderlinedTabViewProps<
    Key extends string,
> extends UnderlinedTabBarProps<Key> {
    /** `isVisible` is true for the selected page while the screen is focused. */
    renderPage: (key: Key, isVisible: boolean) => ReactNode
    /** False when the pages have horizontal gestures of their own. */
    isSwipeEnabled?: boolean
    /** False when the screen places an `UnderlinedTabBar` itself. */
    hasTabBar?: boolean
}

const UnderlinedTabView = <Key extends string>({
    tabs,
    selectedKey,
    onSelect,
    renderPage,
    isSwipeEnabled = true,
    hasTabBar = true,
}: UnderlinedTabViewProps<Key>): ReactNode => {
    const isFocused = useIsFocused()
    const isMotionReduced = useReducedMotion()

    return (
        <TabView
            lazy
            lazyPreloadDistance={1}
            swipeEnabled={isSwipeEnabled}
            animationEnabled={!isMotionReduced}
            navigationState={{
                routes: tabs,
                index: tabs.findIndex(({ key }) => key === selectedKey),
            }}
            onIndexChange={tabIndex => onSelect(tabs[tabIndex].key)}
            renderScene={({ route }) =>
                renderPage(route.key, isFocused && route.key === selectedKey)
            }
            renderTabBar={({ jumpTo }) =>
                hasTabBar && (
                    <UnderlinedTabBar
                        tabs={tabs}
                        selectedKey={selectedKey}
                        onSelect={jumpTo}
                    />
                )
            }
        />
    )
}

export default UnderlinedTabView
