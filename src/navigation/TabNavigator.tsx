import {
    type BottomTabBarProps,
    createBottomTabNavigator,
} from '@react-navigation/bottom-tabs'
import { useIsLandscape } from '@tonefall/hooks/useIsLandscape'
import AnalyzerScreen from '@tonefall/screens/AnalyzerScreen'
import ArtScreen from '@tonefall/screens/ArtScreen'
import GeneratorScreen from '@tonefall/screens/GeneratorScreen'
import LogScreen from '@tonefall/screens/LogScreen'
import TunerScreen from '@tonefall/screens/TunerScreen'
import type { TabParamList } from '@tonefall/types/navigation'
import React, { type ReactNode } from 'react'

import TabBar from './TabBar'

const Tab = createBottomTabNavigator<TabParamList>()

function renderTabBar(props: BottomTabBarProps): ReactNode {
    return <TabBar {...props} />
}

const TabNavigator: React.FC = () => {
    const isLandscape = useIsLandscape()

    return (
        <Tab.Navigator
            tabBar={renderTabBar}
            screenOptions={{
                headerShown: false,
                tabBarPosition: isLandscape ? 'left' : 'bottom',
            }}
        >
            <Tab.Screen name="Analyzer" component={AnalyzerScreen} />
            <Tab.Screen name="Tuner" component={TunerScreen} />
            <Tab.Screen name="Generator" component={GeneratorScreen} />
            <Tab.Screen name="Art" component={ArtScreen} />
            <Tab.Screen name="Log" component={LogScreen} />
        </Tab.Navigator>
    )
}

export default TabNavigator
