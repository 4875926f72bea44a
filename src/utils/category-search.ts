import { min, sort } from 'd3-array'

import { CATEGORIES } from './categories'

/** Normalized names by category id. */
export type CategorySearchIndex = string[][]

/** Removes differences of case, accents, character width and punctuation. */
function normalizeText(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
        .replace(/ß/g, 'ss')
        .replace(/[\s,.()'’-]+/g, ' ')
        .trim()
}

/** Indexes the names from `getNames` and each of the model's comma-separated English names. */
export function createCategorySearchIndex(
    getNames: (categoryId: number) => string[],
): CategorySearchIndex {
    return CATEGORIES.map(({ id, name }) =>
        [...getNames(id), ...name.split(',')].map(normalizeText),
    )
}

/** Lower is better: the whole name, a whole word, the start of a word, any other part. */
function getMatchRank(name: string, query: string): number {
    const paddedName = ` ${name} `
    if (name === query) {
        return 0
    }
    if (paddedName.includes(` ${query} `)) {
        return 1
    }
    return paddedName.includes(` ${query}`) ? 2 : 3
}

/** Ids of the categories whose names contain every word of `query`, best match first. */
export function searchCategories(
    searchIndex: CategorySearchIndex,
    query: string,
): number[] {
    const normalizedQuery = normalizeText(query)
    const words = normalizedQuery.split(' ')
    const matchingIds = CATEGORIES.map(({ id }) => id).filter(id =>
        words.every(word => searchIndex[id].some(name => name.includes(word))),
    )
    return sort(matchingIds, id =>
        min(searchIndex[id], name => getMatchRank(name, normalizedQuery)),
    )
}
