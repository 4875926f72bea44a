import {
    resolveFormatLocale,
    resolveSystemLanguage,
} from '@tonefall/i18n/languages'

function createLocale(languageTag) {
    const { language, script, region } = new Intl.Locale(languageTag)
    return {
        languageTag,
        languageCode: language,
        scriptCode: script,
        countryCode: region,
    }
}

test.each([
    [['pt-BR'], 'pt'],
    [['de-CH'], 'de'],
    [['zh-TW'], 'zh-Hant'],
    [['zh-HK'], 'zh-Hant'],
    [['zh-CN'], 'zh-Hans'],
    [['zh-Hans-HK'], 'zh-Hans'],
    [['zh-Hant-US'], 'zh-Hant'],
    [['nl-NL', 'fr-BE'], 'fr'],
    [['nl-NL'], 'en'],
])(
    'the system languages %j resolve to %s',
    (languageTags, expectedLanguage) => {
        expect(resolveSystemLanguage(languageTags.map(createLocale))).toBe(
            expectedLanguage,
        )
    },
)

test('formats follow the regional variant of the app language', () => {
    expect(
        resolveFormatLocale('de', ['en-GB', 'de-CH'].map(createLocale)),
    ).toBe('de-CH')
})

test('formats follow the app language when the system has no variant of it', () => {
    expect(resolveFormatLocale('ja', [createLocale('en-GB')])).toBe('ja')
})
