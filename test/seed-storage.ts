import type { ArtImage } from '@tonefall/models/art-image'
import type { Detection } from '@tonefall/models/detection'
import type { RoomTestResult } from '@tonefall/models/room-test'
import type { SplSample, StoredSession } from '@tonefall/models/session'
import type { Settings } from '@tonefall/models/settings'
import { splitSettings } from '@tonefall/models/settings-field'
import type { TonePreset } from '@tonefall/models/tone'
import { flushDatabase, openDatabase } from '@tonefall/services/local/database'
import type { KeyValueStorage } from '@tonefall/types/services'

import { FakeFileStore } from './fakes/fake-file-store'

export interface StoredData {
    settings?: Partial<Settings>
    disabledCategoryIds?: number[]
    detections?: Detection[]
    sessions?: StoredSession[]
    splSamples?: SplSample[]
    artImages?: ArtImage[]
    tonePresets?: TonePreset[]
    /** Oldest first. */
    roomTests?: RoomTestResult[]
}

/** Writes `data` as an earlier run of the app would have. */
export async function seedStorage(
    storage: KeyValueStorage,
    data: StoredData,
): Promise<void> {
    const database = openDatabase({ storage, fileStore: new FakeFileStore() })
    database.settings.put(splitSettings(data.settings ?? {}))
    database.categories.put(
        data.disabledCategoryIds?.map(id => ({ id, enabled: false })) ?? [],
    )
    database.detections.put(data.detections ?? [])
    database.sessions.put(data.sessions ?? [])
    database.artImages.put(data.artImages ?? [])
    database.tonePresets.put(data.tonePresets ?? [])
    database.roomTests.put(data.roomTests ?? [])
    data.splSamples?.forEach(sample => database.splSamples.append(sample))
    await flushDatabase(database)
}
