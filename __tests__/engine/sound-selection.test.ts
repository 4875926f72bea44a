import { selectSounds } from '@tonefall/engine/sound-selection'
import { getCategory, getSwitchedCategoryIds } from '@tonefall/utils/categories'

import { createScores } from '../../dev/scripted-classifier'
import { getCategoryId } from '../../test/category-ids'

const BARK_SCORES = {
    Animal: 0.95,
    'Domestic animals, pets': 0.9,
    Dog: 0.85,
    Bark: 0.7,
    'Bow-wow': 0.6,
}

function selectNames(namedScores, disabledIds = []) {
    return selectSounds(
        createScores(namedScores),
        0.3,
        new Set(disabledIds),
    ).map(({ categoryId }) => getCategory(categoryId).name)
}

describe('selectSounds', () => {
    it('keeps scores from the minimum confidence up', () => {
        expect(selectNames({ Speech: 0.3, Rain: 0.29 })).toEqual(['Speech'])
    })

    it('orders unrelated sounds by confidence', () => {
        expect(selectNames({ Speech: 0.4, Rain: 0.8 })).toEqual([
            'Rain',
            'Speech',
        ])
    })

    it('reduces the labels of a bark to Dog', () => {
        expect(selectNames(BARK_SCORES)).toEqual(['Dog'])
    })

    it('keeps a broad category when no descendant is confident', () => {
        expect(selectNames({ Animal: 0.8, Dog: 0.2 })).toEqual(['Animal'])
    })

    it('drops a broad category for a distant descendant', () => {
        expect(selectNames({ Music: 0.9, Piano: 0.4 })).toEqual(['Piano'])
    })

    it('does not report a disabled Dog under another name', () => {
        const disabledIds = getSwitchedCategoryIds(getCategoryId('Dog'))

        expect(selectNames(BARK_SCORES, disabledIds)).toEqual([])
    })

    it('reports the enabled children of a disabled category', () => {
        expect(selectNames(BARK_SCORES, [getCategoryId('Dog')])).toEqual([
            'Bark',
            'Bow-wow',
        ])
    })

    it("follows a category's second parent", () => {
        expect(selectNames({ Cat: 0.6, Growling: 0.8 })).toEqual(['Cat'])
    })
})
