import { connectStorage } from '@tonefall/store/connect-storage'
import { createStore } from '@tonefall/store/store'

import { EngineHarness } from './engine-harness'
import { FakeFileStore } from './fakes/fake-file-store'
import { FakeStorage } from './fakes/fake-storage'
import { seedStorage, type StoredData } from './seed-storage'

interface StorageServices {
    storage: FakeStorage
    fileStore: FakeFileStore
}

export async function createStorageServices(
    storedData: StoredData = {},
): Promise<StorageServices> {
    const storage = new FakeStorage()
    await seedStorage(storage, storedData)
    return { storage, fileStore: new FakeFileStore() }
}

/** Connects a new store and engine to `services`, without waiting for anything to load. */
export function connectStore(
    services: StorageServices,
    analyzer = new EngineHarness(),
) {
    analyzer.timeMs = Date.now()
    const store = createStore()
    const connection = connectStorage({
        store,
        services,
        analyzerEngine: analyzer.engine,
    })
    return { store, connection, analyzer }
}

export async function launchStore(
    services: StorageServices,
    analyzer?: EngineHarness,
) {
    const app = connectStore(services, analyzer)
    await app.connection.collectionsLoaded
    return app
}

/** Launches on a copy of the stored values, as after a killed process. */
export function relaunchStore({ storage, fileStore }: StorageServices) {
    return launchStore({ storage: new FakeStorage(storage.values), fileStore })
}
