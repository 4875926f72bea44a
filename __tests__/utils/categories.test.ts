import shownNames from '@tonefall/i18n/locales/en/categories.json'
import {
    CATEGORIES,
    CATEGORY_GROUPS,
    findCategoryByName,
    getCategory,
    getGroupCategoryIds,
    getSwitchedCategoryIds,
} from '@tonefall/utils/categories'

import { getCategoryId } from '../../test/category-ids'

function getSwitchedNames(name: string) {
    return getSwitchedCategoryIds(getCategoryId(name)).map(
        id => getCategory(id).name,
    )
}

describe('the category table', () => {
    it('lists the 521 categories in the order of the scores', () => {
        expect(CATEGORIES.map(({ id }) => id)).toEqual([...Array(521).keys()])
    })

    it('assigns every category to one group', () => {
        expect(CATEGORY_GROUPS.flatMap(getGroupCategoryIds)).toHaveLength(521)
    })

    it('has a distinct shown name for every category', () => {
        const names = CATEGORIES.map(({ id }) => shownNames[id].toLowerCase())

        expect(new Set(names).size).toBe(521)
    })
})

describe('findCategoryByName', () => {
    it('ignores case', () => {
        expect(findCategoryByName('dog')?.id).toBe(69)
    })

    it('returns undefined for an unknown name', () => {
        expect(findCategoryByName('Dragon')).toBeUndefined()
    })
})

describe('getSwitchedCategoryIds', () => {
    it('returns the category and those beneath it', () => {
        expect(getSwitchedNames('Dog')).toEqual([
            'Dog',
            'Bark',
            'Yip',
            'Howl',
            'Bow-wow',
            'Growling',
            'Whimper (dog)',
        ])
    })

    it('leaves out a child that has a nearer preceding parent', () => {
        expect(getSwitchedNames('Cat')).not.toContain('Growling')
    })

    it('includes descendants at any depth', () => {
        expect(getSwitchedNames('Animal')).toContain('Chirp, tweet')
    })

    it('leaves out descendants in another group', () => {
        expect(getSwitchedNames('Music')).not.toContain('Church bell')
    })
})
