import type { SplSample } from '@tonefall/models/session'
import type { KeyValueStorage } from '@tonefall/types/services'

import { defineSplCollection } from './collection-definitions'
import { PagedCollection } from './paged-collection'

/** The SPL samples of all sessions, one collection per session. */
export class SplSampleStore {
    /** The collection that is being appended to, and those with unsaved changes. */
    private readonly openCollections = new Map<
        string,
        PagedCollection<SplSample>
    >()
    private lastAppendedSessionId: string | null = null

    constructor(private readonly storage: KeyValueStorage) {}

    append(sample: SplSample): void {
        this.lastAppendedSessionId = sample.sessionId
        this.openCollection(sample.sessionId).put([sample])
    }

    deleteSession(sessionId: string): void {
        this.openCollection(sessionId).clear()
    }

    /** Never rejects: the next call retries what failed. */
    async flush(): Promise<void> {
        for (const [id, collection] of Array.from(this.openCollections)) {
            await collection.flush()
            const isFinished = id !== this.lastAppendedSessionId
            if (isFinished && !collection.hasUnsavedChanges) {
                this.openCollections.delete(id)
            }
        }
    }

    /** Includes unsaved samples. Rejects when a page cannot be read, so a result is never incomplete. */
    async readSession(
        sessionId: string,
        onProgress?: (fraction: number) => void,
    ): Promise<SplSample[]> {
        const openCollection = this.openCollections.get(sessionId)
        const collection =
            openCollection ??
            new PagedCollection(
                this.storage,
                defineSplCollection(sessionId),
                (_samples, loadedFraction) => onProgress?.(loadedFraction),
            )
        await (openCollection ? collection.flush() : collection.load())
        if (!collection.isLoaded) {
            throw new Error(`Cannot read the SPL samples of ${sessionId}`)
        }
        return collection.getRecords()
    }

    private openCollection(sessionId: string): PagedCollection<SplSample> {
        const collection =
            this.openCollections.get(sessionId) ??
            new PagedCollection(this.storage, defineSplCollection(sessionId))
        this.openCollections.set(sessionId, collection)
        return collection
    }
}
