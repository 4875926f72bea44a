import { z } from 'zod'

const FORMAT_VERSION = 1
const KEY_PREFIX = 'tonefall:'
const BACKUP_INFIX = ':backup:'

const versionSchema = z.object({ version: z.int().positive() })
const pageSchema = z.object({ records: z.custom<unknown[]>(Array.isArray) })

export interface ParsedPage<Item> {
    /** `damaged`: the text is corrupt or holds an invalid record. `newer`: a later release wrote it. */
    status: 'intact' | 'damaged' | 'newer'
    /** The valid records. */
    records: Item[]
}

export function getPageKey(collectionName: string, pageIndex: number): string {
    const firstKey = KEY_PREFIX + collectionName
    return pageIndex === 0 ? firstKey : `${firstKey}:${pageIndex}`
}

/** The indexes of the pages of `collectionName` among `keys`, in ascending order. */
export function findPageIndexes(
    collectionName: string,
    keys: readonly string[],
): number[] {
    const firstKey = getPageKey(collectionName, 0)
    return keys
        .filter(key => key.startsWith(firstKey))
        .map(key => key.slice(firstKey.length))
        .filter(suffix => /^(:\d+)?$/.test(suffix))
        .map(suffix => Number(suffix.slice(1)))
        .sort((first, second) => first - second)
}

export function createBackupKey(pageKey: string): string {
    return `${pageKey}${BACKUP_INFIX}${Date.now()}`
}

export function hasBackupKey(
    collectionName: string,
    keys: readonly string[],
): boolean {
    const firstKey = getPageKey(collectionName, 0)
    return keys.some(
        key => key.startsWith(`${firstKey}:`) && key.includes(BACKUP_INFIX),
    )
}

export function serializePage(records: readonly unknown[]): string {
    return JSON.stringify({ version: FORMAT_VERSION, records })
}

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text)
    } catch {
        return undefined
    }
}

export function parsePage<Item>(
    text: string,
    recordSchema: z.ZodType<Item>,
): ParsedPage<Item> {
    const json = parseJson(text)
    const version = versionSchema.safeParse(json).data?.version
    if (version !== undefined && version > FORMAT_VERSION) {
        return { status: 'newer', records: [] }
    }
    const candidates = pageSchema.safeParse(json).data?.records
    const records: Item[] = []
    for (const candidate of candidates ?? []) {
        const result = recordSchema.safeParse(candidate)
        if (result.success) {
            records.push(result.data)
        }
    }
    const isIntact = records.length === candidates?.length
    return { status: isIntact ? 'intact' : 'damaged', records }
}
