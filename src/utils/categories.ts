import categoryTable from './category-table.json'

/** In display order. */
export const CATEGORY_GROUPS = [
    'animals',
    'people',
    'music',
    'vehicles',
    'nature',
    'home',
    'alarms',
    'machines',
    'impacts',
    'other',
] as const

export type CategoryGroup = (typeof CATEGORY_GROUPS)[number]

export interface Category {
    /** Index of the model's score. */
    id: number
    /** The model's English name. Screens translate `id` instead. */
    name: string
    group: CategoryGroup
    /** The nearest ancestors in the ontology that the model also scores. */
    parentIds: readonly number[]
}

type CategoryRow = [
    id: number,
    name: string,
    group: CategoryGroup,
    parentIds: number[],
]

/**
 * Indexed by id. Ids and names are those of YAMNet (Google, Apache-2.0), and
 * parents those of the AudioSet ontology (Google, CC BY-SA 4.0).
 */
export const CATEGORIES: readonly Category[] = (
    categoryTable as CategoryRow[]
).map(([id, name, group, parentIds]) => ({ id, name, group, parentIds }))

export function getCategory(categoryId: number): Category {
    return CATEGORIES[categoryId]
}

/** Matches the model's English name, ignoring case. */
export function findCategoryByName(name: string): Category | undefined {
    const lowerCaseName = name.toLowerCase()
    return CATEGORIES.find(
        category => category.name.toLowerCase() === lowerCaseName,
    )
}

/** Follows every parent of the ontology; an id can occur more than once. */
export function getAncestorIds(categoryId: number): number[] {
    return getCategory(categoryId).parentIds.flatMap(parentId => [
        parentId,
        ...getAncestorIds(parentId),
    ])
}

/**
 * The categories above `categoryId` in the sound filter, nearest first. There
 * a category has one parent: its nearest preceding ancestor in id order, if
 * that is in the same group.
 */
export function getFilterAncestorIds(categoryId: number): number[] {
    const precedingIds = getAncestorIds(categoryId).filter(
        ancestorId => ancestorId < categoryId,
    )
    if (precedingIds.length === 0) {
        return []
    }
    const parent = getCategory(Math.max(...precedingIds))
    return parent.group === getCategory(categoryId).group
        ? [parent.id, ...getFilterAncestorIds(parent.id)]
        : []
}

export function getGroupCategoryIds(group: CategoryGroup): number[] {
    return CATEGORIES.filter(category => category.group === group).map(
        ({ id }) => id,
    )
}

/** The category and those beneath it in the sound filter. */
export function getSwitchedCategoryIds(categoryId: number): number[] {
    return getGroupCategoryIds(getCategory(categoryId).group).filter(
        id =>
            id === categoryId || getFilterAncestorIds(id).includes(categoryId),
    )
}
