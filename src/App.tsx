import React from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { MessageProvider } from './context/message-context'
import { RuntimeProvider } from './context/runtime-context'
import RootNavigator from './navigation/RootNavigator'
import RecoveryScreen from './screens/RecoveryScreen'
import { darkColors } from './theme/colors'
import ThemeProvider from './theme/ThemeProvider'
import type { Services } from './types/services'

interface AppProps {
    services: Services
}

const App: React.FC<AppProps> = ({ services }) => (
    <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
            <RuntimeProvider services={services}>
                <ThemeProvider>
                    <ErrorBoundary FallbackComponent={RecoveryScreen}>
                        <MessageProvider>
                            <RootNavigator />
                        </MessageProvider>
                    </ErrorBoundary>
                </ThemeProvider>
            </RuntimeProvider>
        </SafeAreaProvider>
    </GestureHandlerRootView>
)

const styles = StyleSheet.create({
    // The launch screen's colour, until the theme is loaded.
    root: { flex: 1, backgroundColor: darkColors.background },
})

export default App
