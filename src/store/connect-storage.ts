import type { Detection } from '@tonefall/models/detection'
import type { SplSample } from '@tonefall/models/session'
import { MAX_RETENTION_DAYS } from '@tonefall/models/settings'
import { joinSettings } from '@tonefall/models/settings-field'
import { deleteOldExports } from '@tonefall/services/data/csv-file'
import { getRetentionCutoffMs } from '@tonefall/services/data/retention'
import { measureUsedBytes } from '@tonefall/services/data/storage-usage'
import {
    type Database,
    flushDatabase,
    openDatabase,
} from '@tonefall/services/local/database'
import type { Services } from '@tonefall/types/services'

import { AnalyzerRecorder, type RecordedEngine } from './analyzer-recorder'
import { sliceDetections } from './detection-chunks'
import { persistChanges } from './persist-changes'
import { loadArtImages } from './reducers/art-images'
import { loadCategories } from './reducers/categories'
import {
    finishLoadingDetections,
    loadDetections,
    removeDetections,
    selectDetectionChunks,
} from './reducers/detections'
import { loadRoomTests } from './reducers/room-tests'
import { finishLoadingSessions, loadSessions } from './reducers/sessions'
import {
    loadSettings,
    selectSettings,
    updateSettings,
} from './reducers/settings'
import { loadTonePresets } from './reducers/tone-presets'
import type { AppStore } from './store'

/** Each batch ends with a write, which yields the JS thread. */
const DELETION_BATCH_LENGTH = 2000

type StorageServices = Pick<Services, 'storage' | 'fileStore'>

interface StorageDependencies {
    store: AppStore
    services: StorageServices
    analyzerEngine: RecordedEngine
}

export interface StorageConnection {
    /** Resolves when the settings and categories are in the store, or could not be read. */
    preferencesLoaded: Promise<void>
    /** Resolves when the other collections are loaded too, and retention has run. */
    collectionsLoaded: Promise<void>
    spectrumFrames: Database['spectrumFrames']
    /** Writes every unsaved change. Never rejects. */
    flush(): Promise<void>
    /** Rejects when the samples cannot be read. */
    readSplSamples(
        sessionId: string,
        onProgress?: (fraction: number) => void,
    ): Promise<SplSample[]>
    getUsedBytes(): Promise<number>
    countExpiredDetections(retentionDays: number): number
    /** Saves the setting, and deletes the detections and spectrum frames that it expires. */
    applyRetention(retentionDays: number): Promise<void>
    disconnect(): void
}

function openStoreDatabase(
    { dispatch }: AppStore,
    services: StorageServices,
): Database {
    return openDatabase(services, {
        settings: fields => dispatch(loadSettings(joinSettings(fields))),
        categories: switches => dispatch(loadCategories(switches)),
        detections: detections => dispatch(loadDetections(detections)),
        sessions: sessions => dispatch(loadSessions(sessions)),
        artImages: images => dispatch(loadArtImages(images)),
        tonePresets: presets => dispatch(loadTonePresets(presets)),
        roomTests: results => dispatch(loadRoomTests(results)),
    })
}

/** Loads the stored collections into `store`, saves its changes and records the analyzer's results. */
export function connectStorage({
    store,
    services,
    analyzerEngine,
}: StorageDependencies): StorageConnection {
    const database = openStoreDatabase(store, services)
    const stopPersisting = persistChanges(store, database)
    const stopRecording = new AnalyzerRecorder(
        store,
        database,
        analyzerEngine,
    ).start()

    function findExpiredDetections(retentionDays: number): Detection[] {
        const chunks = selectDetectionChunks(store.getState())
        return sliceDetections(
            chunks,
            -Infinity,
            getRetentionCutoffMs(retentionDays),
        )
    }

    async function deleteExpiredData(): Promise<void> {
        const { retentionDays } = selectSettings(store.getState())
        const detections = findExpiredDetections(retentionDays)
        while (detections.length > 0) {
            const batch = detections.splice(-DELETION_BATCH_LENGTH)
            store.dispatch(removeDetections(batch))
            await database.detections.flush()
        }
        await database.spectrumFrames
            .deleteBefore(getRetentionCutoffMs(retentionDays))
            .catch(ignoreCleanupFailure)
    }

    /** The default `retentionDays` never deletes anything while it may be standing in for a longer stored period. */
    async function applyLaunchRetention(): Promise<void> {
        const { settings } = database
        if (!settings.isIntact) {
            return
        }
        const isPeriodStored = settings
            .getRecords()
            .some(({ id }) => id === 'retentionDays')
        if (settings.hasBackup && !isPeriodStored) {
            store.dispatch(
                updateSettings({ retentionDays: MAX_RETENTION_DAYS }),
            )
        }
        await deleteExpiredData()
    }

    async function loadPreferences(): Promise<void> {
        await Promise.all([
            database.settings.load(),
            database.categories.load(),
        ])
    }

    async function loadCollections(): Promise<void> {
        await Promise.all([
            deleteOldExports(services.fileStore).catch(ignoreCleanupFailure),
            database.artImages.load(),
            database.tonePresets.load(),
            database.roomTests.load(),
            database.sessions.load(),
        ])
        store.dispatch(finishLoadingSessions())
        await database.detections.load()
        await applyLaunchRetention()
        store.dispatch(finishLoadingDetections())
    }

    const preferencesLoaded = loadPreferences()
    const collectionsLoaded = preferencesLoaded.then(loadCollections)

    return {
        preferencesLoaded,
        collectionsLoaded,
        spectrumFrames: database.spectrumFrames,
        flush: () => flushDatabase(database),
        readSplSamples: (sessionId, onProgress) =>
            database.splSamples.readSession(sessionId, onProgress),
        getUsedBytes: async () => {
            await flushDatabase(database)
            return measureUsedBytes(services)
        },
        countExpiredDetections: retentionDays =>
            findExpiredDetections(retentionDays).length,
        applyRetention: async retentionDays => {
            store.dispatch(updateSettings({ retentionDays }))
            await collectionsLoaded
            await deleteExpiredData()
        },
        disconnect: () => {
            stopRecording()
            stopPersisting()
        },
    }
}

/** The next launch repeats the cleanup. */
function ignoreCleanupFailure(): void {}
