import type { RecognizedSound } from '@tonefall/types/recognition'
import { getAncestorIds } from '@tonefall/utils/categories'

/** Categories such as Animal, Music and Vehicle, which say less than any of their descendants. */
const BROAD_CATEGORY_IDS = new Set([
    56, 67, 68, 81, 93, 103, 106, 121, 132, 133, 134, 147, 156, 180, 184, 190,
    195, 282, 294, 300, 301, 322, 329, 348, 382, 398, 412, 431, 438,
])

/**
 * Reduces one window's scores to one label per sound, highest confidence
 * first. The model scores a bark as Animal, Pet, Dog, Bark and Bow-wow at once.
 */
export function selectSounds(
    scores: readonly number[],
    minConfidence: number,
    disabledCategoryIds: ReadonlySet<number>,
): RecognizedSound[] {
    const confidentIds: number[] = []
    scores.forEach((score, categoryId) => {
        if (score >= minConfidence) {
            confidentIds.push(categoryId)
        }
    })

    // Disabled descendants count here, or a disabled Dog would be reported as Animal.
    const ancestorIds = new Set(confidentIds.flatMap(getAncestorIds))
    const enabledIds = confidentIds
        .filter(id => !(BROAD_CATEGORY_IDS.has(id) && ancestorIds.has(id)))
        .filter(id => !disabledCategoryIds.has(id))

    return enabledIds
        .filter(id =>
            getAncestorIds(id).every(
                ancestorId => !enabledIds.includes(ancestorId),
            ),
        )
        .map(categoryId => ({ categoryId, confidence: scores[categoryId] }))
        .sort((first, second) => second.confidence - first.confidence)
}
