import { resources } from '@tonefall/i18n/resources'
import { LANGUAGES } from '@tonefall/models/settings'

const CATEGORY_IDS = Array.from({ length: 521 }, (_, id) => String(id))

function listTexts(node, path = ''): [string, string][] {
    return typeof node === 'string'
        ? [[path, node]]
        : Object.entries(node).flatMap(([key, child]) =>
              listTexts(child, `${path}.${key}`),
          )
}

function getPlaceholdersByKey(ui) {
    return Object.fromEntries(
        listTexts(ui).map(([key, text]) => [
            key,
            (text.match(/{{\w+}}/g) ?? []).sort(),
        ]),
    )
}

describe.each(LANGUAGES)('%s', language => {
    const { ui, categories } = resources[language]

    test('has the keys and placeholders of English', () => {
        expect(getPlaceholdersByKey(ui)).toEqual(
            getPlaceholdersByKey(resources.en.ui),
        )
    })

    test('has no empty text', () => {
        expect(
            listTexts({ ui, categories }).filter(
                ([, text]) => text.trim() === '',
            ),
        ).toEqual([])
    })

    test('has a distinct name for each of the 521 categories', () => {
        expect(Object.keys(categories)).toEqual(CATEGORY_IDS)
        expect(new Set(Object.values(categories)).size).toBe(
            CATEGORY_IDS.length,
        )
    })
})
