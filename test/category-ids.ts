import { findCategoryByName } from '@tonefall/utils/categories'

export function getCategoryId(name: string): number {
    return findCategoryByName(name)!.id
}
