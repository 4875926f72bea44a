import type { Services } from '@tonefall/types/services'

import { COLLECTIONS, type RecordTypes } from './collection-definitions'
import { PagedCollection, type PageListener } from './paged-collection'
import { SpectrumFrameStore } from './spectrum-frame-store'
import { SplSampleStore } from './spl-sample-store'

type CollectionName = keyof RecordTypes
type PageListeners = {
    [Name in CollectionName]?: PageListener<RecordTypes[Name]>
}

/** Everything that the app stores. */
export type Database = {
    [Name in CollectionName]: PagedCollection<RecordTypes[Name]>
} & { splSamples: SplSampleStore; spectrumFrames: SpectrumFrameStore }

export function openDatabase(
    { storage, fileStore }: Pick<Services, 'storage' | 'fileStore'>,
    listeners: PageListeners = {},
): Database {
    const openCollection = <Name extends CollectionName>(
        name: Name,
    ): PagedCollection<RecordTypes[Name]> =>
        new PagedCollection(storage, COLLECTIONS[name], listeners[name])
    return {
        settings: openCollection('settings'),
        categories: openCollection('categories'),
        detections: openCollection('detections'),
        sessions: openCollection('sessions'),
        artImages: openCollection('artImages'),
        tonePresets: openCollection('tonePresets'),
        roomTests: openCollection('roomTests'),
        splSamples: new SplSampleStore(storage),
        spectrumFrames: new SpectrumFrameStore(fileStore),
    }
}

/** Never rejects: the next call retries what failed. */
export async function flushDatabase(database: Database): Promise<void> {
    await Promise.all(Object.values(database).map(part => part.flush()))
}
