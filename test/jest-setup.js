require('react-native-reanimated').setUpTests()

jest.mock('react-native-localize', () => require('react-native-localize/mock'))
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
)
// Container.native.js requires the native Skia module; offscreen drawing needs the platform-neutral file.
jest.mock('@shopify/react-native-skia/lib/module/sksg/Container', () =>
    jest.requireActual(
        '@shopify/react-native-skia/lib/module/sksg/Container.js',
    ),
)

// The preset's AppState keeps no listeners.
const { AppState } = require('react-native')
const appStateListeners = new Set()
AppState.currentState = 'active'
AppState.addEventListener = (_eventName, listener) => {
    appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
}
AppState.emitChange = appState =>
    [...appStateListeners].forEach(listener => listener(appState))
