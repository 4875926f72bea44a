import type { KeyValueStorage } from '@tonefall/types/services'

export type StorageOperation = keyof KeyValueStorage

/** Android's CursorWindow size. */
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024

/** An in-memory map that, like Android, writes a value above 2 MB but cannot read it. */
export class FakeStorage implements KeyValueStorage {
    readonly values: Map<string, string>
    /** While true, every call rejects. */
    isFailing = false
    /** A call rejects when this returns true. */
    shouldFail: (operation: StorageOperation, key?: string) => boolean = () =>
        false

    constructor(entries: Iterable<readonly [string, string]> = []) {
        this.values = new Map(entries)
    }

    async getItem(key: string): Promise<string | null> {
        this.throwIfFailing('getItem', key)
        const value = this.values.get(key) ?? null
        if (value !== null && value.length > MAX_READABLE_VALUE_LENGTH) {
            throw new Error(`Value of ${key} exceeds the CursorWindow size`)
        }
        return value
    }

    async setItem(key: string, value: string): Promise<void> {
        this.throwIfFailing('setItem', key)
        this.values.set(key, value)
    }

    async removeItem(key: string): Promise<void> {
        this.throwIfFailing('removeItem', key)
        this.values.delete(key)
    }

    async getAllKeys(): Promise<string[]> {
        this.throwIfFailing('getAllKeys')
        return Array.from(this.values.keys())
    }

    private throwIfFailing(operation: StorageOperation, key?: string): void {
        if (this.isFailing || this.shouldFail(operation, key)) {
            throw new Error(`Simulated failure of ${operation}(${key ?? ''})`)
        }
    }
}
