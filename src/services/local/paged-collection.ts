import type { KeyValueStorage } from '@tonefall/types/services'

import { type CollectionDefinition, Page, type RecordId } from './page'
import { findPageIndexes, hasBackupKey } from './page-format'
import { TaskQueue } from './task-queue'

/** Receives the records of one page, without those that have an unsaved change. */
export type PageListener<Item> = (
    records: Item[],
    loadedFraction: number,
) => void

/**
 * A list of records stored in pages. No index refers to the pages and a record
 * never moves between them, so storage is consistent after any single write.
 * Nothing is written until every page has been read.
 */
export class PagedCollection<Item> {
    /** An earlier launch replaced a damaged page, so records may be missing. */
    hasBackup = false

    /** In ascending order of `index`. */
    private pages: Page<Item>[] = []
    private arePagesListed = false
    /** A removed record keeps its entry, so that it is restored to the same page. */
    private readonly pagesById = new Map<RecordId, Page<Item>>()
    /** Changes that the pages do not hold yet; null is a removal. */
    private readonly pendingChanges = new Map<RecordId, Item | null>()
    private isClearPending = false
    private readonly queue = new TaskQueue()

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly definition: CollectionDefinition<Item>,
        private readonly onPageRead?: PageListener<Item>,
    ) {}

    /** Every page has been read. */
    get isLoaded(): boolean {
        return (
            this.arePagesListed &&
            this.pages.every(page => page.status !== 'unread')
        )
    }

    /** Every page has been read, and held only valid records of this format version. */
    get isIntact(): boolean {
        return (
            this.arePagesListed &&
            this.pages.every(page => page.status === 'intact')
        )
    }

    get hasUnsavedChanges(): boolean {
        return (
            this.isClearPending ||
            this.pendingChanges.size > 0 ||
            this.pages.some(page => page.isDirty)
        )
    }

    /** Adds each record, or replaces the one with the same id. */
    put(records: readonly Item[]): void {
        for (const record of records) {
            this.pendingChanges.set(this.definition.getId(record), record)
        }
    }

    remove(ids: readonly RecordId[]): void {
        for (const id of ids) {
            this.pendingChanges.set(id, null)
        }
    }

    /** Also deletes the pages that have not been read. */
    clear(): void {
        this.pendingChanges.clear()
        this.isClearPending = true
    }

    /** Reads the unread pages, and retries a failed read once. Never rejects. */
    load(): Promise<void> {
        return this.queue.run(async () => {
            await this.readPages()
            await this.readPages()
        })
    }

    /** Retries failed reads, then writes the changed pages. Never rejects: the next call retries what failed. */
    flush(): Promise<void> {
        return this.queue.run(async () => {
            await this.readPages()
            if (this.isLoaded) {
                this.applyPendingChanges()
                await this.writePages()
            }
        })
    }

    /** The records as of the last `load` or `flush`, in the order of insertion. */
    getRecords(): Item[] {
        return this.pages.flatMap(page => Array.from(page.records.values()))
    }

    private async readPages(): Promise<void> {
        if (!this.arePagesListed) {
            await this.listPages().catch(ignoreFailure)
        }
        for (const page of this.pages) {
            if (page.status !== 'unread') {
                continue
            }
            if (this.isClearPending) {
                page.clear()
            } else {
                await page
                    .read()
                    .then(() => this.indexPage(page), ignoreFailure)
            }
        }
    }

    private async listPages(): Promise<void> {
        const keys = await this.storage.getAllKeys()
        this.pages = findPageIndexes(this.definition.name, keys).map(
            pageIndex =>
                new Page(this.storage, this.definition, pageIndex, true),
        )
        this.hasBackup = hasBackupKey(this.definition.name, keys)
        this.arePagesListed = true
    }

    private indexPage(page: Page<Item>): void {
        const unchangedRecords: Item[] = []
        page.records.forEach((record, id) => {
            this.pagesById.set(id, page)
            if (!this.isClearPending && !this.pendingChanges.has(id)) {
                unchangedRecords.push(record)
            }
        })
        const readPageCount = this.pages.indexOf(page) + 1
        this.onPageRead?.(unchangedRecords, readPageCount / this.pages.length)
    }

    private applyPendingChanges(): void {
        if (this.isClearPending) {
            this.pages.forEach(page => page.clear())
            this.isClearPending = false
        }
        this.pendingChanges.forEach((record, id) => {
            if (record !== null && !this.pagesById.has(id)) {
                this.pagesById.set(id, this.allocatePage(record))
            }
            this.pagesById.get(id)?.setRecord(id, record)
        })
        this.pendingChanges.clear()
    }

    /** The last page if `record` fits into it, else a new page. */
    private allocatePage(record: Item): Page<Item> {
        const lastPage: Page<Item> | undefined =
            this.pages[this.pages.length - 1]
        if (lastPage?.reserveSpace(record)) {
            return lastPage
        }
        const pageIndex = lastPage ? lastPage.index + 1 : 0
        const page = new Page(this.storage, this.definition, pageIndex, false)
        page.reserveSpace(record)
        this.pages.push(page)
        return page
    }

    private async writePages(): Promise<void> {
        for (const page of this.pages.filter(({ isDirty }) => isDirty)) {
            await page.write().catch(ignoreFailure)
        }
    }
}

/** The page stays unread or dirty, so the next flush retries it. */
function ignoreFailure(): void {}
