import type { Services } from '@tonefall/types/services'
import { sum } from 'd3-array'

/** Stored text is almost entirely ASCII, so a character counts as one byte. */
export async function measureUsedBytes({
    storage,
    fileStore,
}: Pick<Services, 'storage' | 'fileStore'>): Promise<number> {
    let usedBytes = sum(
        await fileStore.listFiles('data'),
        file => file.sizeBytes,
    )
    for (const key of await storage.getAllKeys()) {
        usedBytes += (await storage.getItem(key))?.length ?? 0
    }
    return usedBytes
}
