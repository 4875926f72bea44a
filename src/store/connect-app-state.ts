import { AppState, type AppStateStatus } from 'react-native'

import { connectWidget } from './connect-widget'
import type { Runtime } from './runtime'

/** Stops the microphone and playback in the background, and writes what is pending. */
export function connectAppState({
    analyzerEngine,
    playbackEngine,
    storage,
    store,
    services,
    i18n,
}: Runtime): () => void {
    const widget = connectWidget({
        store,
        widgetStore: services.widgetStore,
        i18n,
    })

    const applyAppState = (appState: AppStateStatus): void => {
        // iOS is `inactive` under a system prompt or the control centre; the app is still visible then.
        const isActive = appState !== 'background'
        analyzerEngine.setAppActive(isActive)
        playbackEngine.setAppActive(isActive)
        if (!isActive) {
            storage.flush()
            widget.flush()
        }
    }

    applyAppState(AppState.currentState)
    const subscription = AppState.addEventListener('change', applyAppState)
    return () => {
        subscription.remove()
        widget.disconnect()
    }
}
