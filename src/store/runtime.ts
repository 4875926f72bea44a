import { AnalyzerEngine } from '@tonefall/engine/analyzer-engine'
import { PlaybackEngine } from '@tonefall/engine/playback-engine'
import { ReadoutClock } from '@tonefall/engine/readout-clock'
import { SpectrogramEngine } from '@tonefall/engine/spectrogram-engine'
import { createI18n } from '@tonefall/i18n/i18n'
import type { Services } from '@tonefall/types/services'
import type { i18n as I18n } from 'i18next'

import { connectAppState } from './connect-app-state'
import { connectEngines } from './connect-engines'
import { connectSettings } from './connect-settings'
import { connectStorage, type StorageConnection } from './connect-storage'
import { updateSettings } from './reducers/settings'
import { type AppStore, createStore } from './store'

/** The objects that live as long as the app. */
export interface Runtime {
    services: Services
    store: AppStore
    i18n: I18n
    analyzerEngine: AnalyzerEngine
    playbackEngine: PlaybackEngine
    spectrogramEngine: SpectrogramEngine
    readoutClock: ReadoutClock
    storage: StorageConnection
}

function createRuntime(services: Services): Runtime {
    const store = createStore()
    const analyzerEngine = new AnalyzerEngine(services)
    return {
        services,
        store,
        i18n: createI18n(),
        analyzerEngine,
        playbackEngine: new PlaybackEngine(services),
        spectrogramEngine: new SpectrogramEngine(analyzerEngine.events),
        readoutClock: new ReadoutClock(analyzerEngine.events),
        storage: connectStorage({ store, services, analyzerEngine }),
    }
}

/** Calls `onReady` once the settings are loaded and applied. Returns the function that stops the runtime. */
export function startRuntime(
    services: Services,
    onReady: (runtime: Runtime) => void,
): () => void {
    const runtime = createRuntime(services)
    let disconnectFunctions: (() => void)[] = []
    let isStopped = false

    Promise.all([
        services.microphonePermission.getStatus(),
        runtime.storage.preferencesLoaded,
    ]).then(([permissionStatus]) => {
        if (isStopped) {
            return
        }
        if (permissionStatus === 'granted') {
            runtime.store.dispatch(
                updateSettings({ hasRequestedMicrophone: true }),
            )
        }
        disconnectFunctions = [
            connectEngines(runtime),
            connectAppState(runtime),
            connectSettings(runtime),
        ]
        onReady(runtime)
    })

    return () => {
        isStopped = true
        runtime.analyzerEngine.setAppActive(false)
        runtime.playbackEngine.setAppActive(false)
        disconnectFunctions.forEach(disconnect => disconnect())
        runtime.storage.flush()
        runtime.storage.disconnect()
    }
}
