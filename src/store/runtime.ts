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

/** Resolves when the microphone is closed and every record is written. */
type StopFunction = () => Promise<void>

const latestStopFunctions = new WeakMap<Services, StopFunction>()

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

/** Connects the parts once the settings are loaded. Returns the function that stops `runtime`. */
function connectRuntime(
    runtime: Runtime,
    onReady: (runtime: Runtime) => void,
): StopFunction {
    const { analyzerEngine, playbackEngine, services, storage, store } = runtime
    let disconnectFunctions: (() => void)[] = []
    let isStopped = false

    Promise.all([
        // After a failed check, the first-run screen asks for the permission.
        services.microphonePermission.getStatus().catch(() => null),
        storage.preferencesLoaded,
    ]).then(([permissionStatus]) => {
        if (isStopped) {
            return
        }
        if (permissionStatus === 'granted') {
            store.dispatch(updateSettings({ hasRequestedMicrophone: true }))
        }
        disconnectFunctions = [
            connectEngines(runtime),
            connectAppState(runtime),
            connectSettings(runtime),
        ]
        onReady(runtime)
    })

    return async () => {
        isStopped = true
        playbackEngine.dispose()
        const analyzerDisposed = analyzerEngine.dispose()
        disconnectFunctions.forEach(disconnect => disconnect())
        storage.disconnect()
        await Promise.all([
            analyzerDisposed,
            storage.flush(),
            storage.collectionsLoaded,
        ])
    }
}

/**
 * Calls `onReady` once the settings are loaded and applied. Returns the function
 * that stops the runtime.
 *
 * Android mounts `App` again with the same `services` when it recreates the
 * activity, possibly before the old one unmounts. A runtime therefore stops its
 * predecessor, and is created only when that has released the devices and storage.
 */
export function startRuntime(
    services: Services,
    onReady: (runtime: Runtime) => void,
): () => void {
    const predecessorStopped = latestStopFunctions.get(services)?.()
    let stopRuntime: StopFunction | undefined
    let stopped: Promise<void> | undefined

    Promise.resolve(predecessorStopped).then(() => {
        if (!stopped) {
            stopRuntime = connectRuntime(createRuntime(services), onReady)
        }
    })

    const stopOnce = (): Promise<void> =>
        (stopped ??= Promise.resolve(stopRuntime?.() ?? predecessorStopped))
    latestStopFunctions.set(services, stopOnce)
    return () => void stopOnce()
}
