import type { KeyValueStorage } from '@tonefall/types/services'
import type { z } from 'zod'

import {
    createBackupKey,
    getPageKey,
    parsePage,
    serializePage,
} from './page-format'

/** Android cannot read a value above about 2 MB. */
const MAX_TEXT_LENGTH = 256 * 1024
const EMPTY_TEXT_LENGTH = serializePage([]).length

export type RecordId = string | number

export interface CollectionDefinition<Item> {
    name: string
    schema: z.ZodType<Item>
    getId(record: Item): RecordId
}

/** The records under one storage key. */
export class Page<Item> {
    status: 'unread' | 'intact' | 'damaged' | 'newer'
    isDirty = false
    readonly records = new Map<RecordId, Item>()
    private readonly key: string
    private textLength = EMPTY_TEXT_LENGTH
    /** Stored text that needs a backup before the page is overwritten. */
    private damagedText: string | null = null

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly definition: CollectionDefinition<Item>,
        readonly index: number,
        isStored: boolean,
    ) {
        this.key = getPageKey(definition.name, index)
        this.status = isStored ? 'unread' : 'intact'
    }

    async read(): Promise<void> {
        const text = (await this.storage.getItem(this.key)) ?? serializePage([])
        const { status, records } = parsePage(text, this.definition.schema)
        for (const record of records) {
            this.records.set(this.definition.getId(record), record)
        }
        this.status = status
        this.textLength = text.length
        if (status === 'damaged') {
            this.damagedText = text
            this.isDirty = true
        }
    }

    /** Reserves space for `record`; false when it does not fit. An empty page fits any record. */
    reserveSpace(record: Item): boolean {
        const textLength = this.textLength + JSON.stringify(record).length + 1
        const isFull = this.records.size > 0 && textLength > MAX_TEXT_LENGTH
        if (isFull || this.status === 'newer') {
            return false
        }
        this.textLength = textLength
        return true
    }

    /** A null `record` deletes `id`. */
    setRecord(id: RecordId, record: Item | null): void {
        if (record === null) {
            this.records.delete(id)
        } else {
            this.records.set(id, record)
        }
        this.isDirty = true
    }

    clear(): void {
        this.records.clear()
        this.status = 'intact'
        this.textLength = EMPTY_TEXT_LENGTH
        this.damagedText = null
        this.isDirty = true
    }

    async write(): Promise<void> {
        if (this.damagedText !== null) {
            const backupKey = createBackupKey(this.key)
            await this.storage.setItem(backupKey, this.damagedText)
            this.damagedText = null
        }
        const text = serializePage(Array.from(this.records.values()))
        this.textLength = text.length
        if (this.records.size === 0) {
            await this.storage.removeItem(this.key)
        } else {
            await this.storage.setItem(this.key, text)
        }
        this.isDirty = false
    }
}
