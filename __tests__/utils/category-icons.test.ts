import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json'
import { CATEGORIES } from '@tonefall/utils/categories'
import { getCategoryIcon, getGroupIcon } from '@tonefall/utils/category-icons'

import { getCategoryId } from '../../test/category-ids'

describe('getCategoryIcon', () => {
    it('returns only icons of the font', () => {
        const icons = CATEGORIES.map(({ id }) => getCategoryIcon(id))

        expect(icons.filter(icon => !(icon in glyphMap))).toEqual([])
    })

    it("prefers the category's own icon", () => {
        expect(getCategoryIcon(getCategoryId('Owl'))).toBe('owl')
    })

    it('inherits the icon of the nearest ancestor', () => {
        expect(getCategoryIcon(getCategoryId('Hoot'))).toBe('owl')
    })

    it("falls back to the group's icon", () => {
        expect(getCategoryIcon(getCategoryId('Bang'))).toBe(
            getGroupIcon('impacts'),
        )
    })
})
