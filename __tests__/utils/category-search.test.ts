import { getCategory } from '@tonefall/utils/categories'
import {
    createCategorySearchIndex,
    searchCategories,
} from '@tonefall/utils/category-search'

const SHOWN_NAMES = {
    Dog: 'イヌ',
    Owl: 'Käuzchen',
    'Walk, footsteps': 'Fußschritte',
    Thunder: 'Éclair',
}

const searchIndex = createCategorySearchIndex(id => [
    SHOWN_NAMES[getCategory(id).name] ?? '',
])

function searchNames(query) {
    return searchCategories(searchIndex, query).map(id => getCategory(id).name)
}

describe('searchCategories', () => {
    it.each([
        ['the shown name', 'イヌ', 'Dog'],
        ['the English name', 'owl', 'Owl'],
        ['another case', 'KÄUZ', 'Owl'],
        ['a missing accent', 'eclair', 'Thunder'],
        ['an extra accent', 'thündér', 'Thunder'],
        ['ss for ß', 'fussschritte', 'Walk, footsteps'],
        ['full-width letters', 'ｏｗｌ', 'Owl'],
        ['a space for a hyphen', 'bow wow', 'Bow-wow'],
        [
            'a typographic apostrophe',
            'dentist’s',
            "Dental drill, dentist's drill",
        ],
        ['surrounding spaces', ' owl ', 'Owl'],
        ['words in another order', 'bell church', 'Church bell'],
    ])('matches %s', (_description, query, expectedName) => {
        expect(searchNames(query)[0]).toBe(expectedName)
    })

    it('ranks the whole name, then whole words, then word starts, then other parts', () => {
        const expectedOrder = [
            'Car',
            'Car alarm',
            'Carnatic music',
            'Scary music',
        ]

        expect(
            searchNames('car').filter(name => expectedOrder.includes(name)),
        ).toEqual(expectedOrder)
    })

    it('treats pattern characters as text', () => {
        expect(searchNames('d*[')).toEqual([])
    })
})
