import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { OverlayProvider } from '@tonefall/context/overlay-context'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useSetting } from '@tonefall/hooks/useSetting'
import { useTheme } from '@tonefall/hooks/useTheme'
import AboutScreen from '@tonefall/screens/AboutScreen'
import ExportScreen from '@tonefall/screens/ExportScreen'
import LicensesScreen from '@tonefall/screens/LicensesScreen'
import RoomTestScreen from '@tonefall/screens/RoomTestScreen'
import SessionScreen from '@tonefall/screens/SessionScreen'
import SettingsScreen from '@tonefall/screens/SettingsScreen'
import SoundFilterScreen from '@tonefall/screens/SoundFilterScreen'
import WelcomeScreen from '@tonefall/screens/WelcomeScreen'
import WhatsNewScreen from '@tonefall/screens/WhatsNewScreen'
import type { RootStackParamList } from '@tonefall/types/navigation'
import { compare, validate } from 'compare-versions'
import React, { useEffect } from 'react'
import { Linking } from 'react-native'

import TabNavigator from './TabNavigator'

/** The widget's link. A cold start opens the Analyzer without it. */
const ANALYZER_URL = 'tonefall://analyzer'

const SCREEN_OPTIONS = {
    headerShown: false,
    // From iOS 26, a swipe anywhere goes back by default, also one on a slider or a chart.
    fullScreenGestureEnabled: false,
}

const Stack = createNativeStackNavigator<RootStackParamList>()

const RootNavigator: React.FC = () => {
    const { isDark, colors } = useTheme()
    const { appVersion } = useRuntime().services
    const navigationRef = useNavigationContainerRef<RootStackParamList>()
    const [hasRequestedMicrophone] = useSetting('hasRequestedMicrophone')
    const [lastSeenVersion, setLastSeenVersion] = useSetting('lastSeenVersion')
    const baseTheme = isDark ? DarkTheme : DefaultTheme

    const showWhatsNewAfterUpdate = (): void => {
        const isUpdated =
            validate(lastSeenVersion) &&
            compare(lastSeenVersion, appVersion, '<')
        setLastSeenVersion(appVersion)
        if (isUpdated) {
            navigationRef.navigate('WhatsNew')
        }
    }

    useEffect(() => {
        const subscription = Linking.addEventListener('url', ({ url }) => {
            if (url === ANALYZER_URL && hasRequestedMicrophone) {
                navigationRef.navigate(
                    'Tabs',
                    { screen: 'Analyzer' },
                    { pop: true },
                )
            }
        })
        return () => subscription.remove()
    }, [navigationRef, hasRequestedMicrophone])

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={{
                ...baseTheme,
                colors: { ...baseTheme.colors, background: colors.background },
            }}
            onReady={showWhatsNewAfterUpdate}
        >
            <OverlayProvider>
                <Stack.Navigator
                    screenOptions={{
                        ...SCREEN_OPTIONS,
                        statusBarStyle: isDark ? 'light' : 'dark',
                    }}
                >
                    {hasRequestedMicrophone ? (
                        <>
                            <Stack.Screen
                                name="Tabs"
                                component={TabNavigator}
                            />
                            <Stack.Screen
                                name="Settings"
                                component={SettingsScreen}
                            />
                            <Stack.Screen
                                name="SoundFilter"
                                component={SoundFilterScreen}
                            />
                            <Stack.Screen
                                name="Export"
                                component={ExportScreen}
                            />
                            <Stack.Screen
                                name="Session"
                                component={SessionScreen}
                            />
                            <Stack.Screen
                                name="RoomTest"
                                component={RoomTestScreen}
                            />
                            <Stack.Screen
                                name="About"
                                component={AboutScreen}
                            />
                            <Stack.Screen
                                name="Licenses"
                                component={LicensesScreen}
                            />
                        </>
                    ) : (
                        <Stack.Screen
                            name="Welcome"
                            component={WelcomeScreen}
                        />
                    )}
                    <Stack.Screen
                        name="WhatsNew"
                        component={WhatsNewScreen}
                        options={{ presentation: 'fullScreenModal' }}
                    />
                </Stack.Navigator>
            </OverlayProvider>
        </NavigationContainer>
    )
}

export default RootNavigator
