import { type Language, LANGUAGES } from '@tonefall/models/settings'
import type { Locale } from 'react-native-localize'

type SystemLocale = Pick<
    Locale,
    'languageCode' | 'scriptCode' | 'countryCode' | 'languageTag'
>

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO']

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
    en: 'English',
    de: 'Deutsch',
    es: 'Español',
    fr: 'Français',
    it: 'Italiano',
    ja: '日本語',
    ko: '한국어',
    pt: 'Português',
    'zh-Hans': '简体中文',
    'zh-Hant': '繁體中文',
}

function matchLanguage({
    languageCode,
    scriptCode,
    countryCode,
}: SystemLocale): Language | undefined {
    if (languageCode !== 'zh') {
        return LANGUAGES.find(language => language === languageCode)
    }
    const isTraditional = scriptCode
        ? scriptCode === 'Hant'
        : TRADITIONAL_CHINESE_REGIONS.includes(countryCode)
    return isTraditional ? 'zh-Hant' : 'zh-Hans'
}

/** Returns the first supported language among the user's preferred locales, or English. */
export function resolveSystemLanguage(systemLocales: SystemLocale[]): Language {
    return systemLocales.map(matchLanguage).find(Boolean) ?? 'en'
}

/** Returns the user's regional variant of `language`, such as `de-CH`, for numbers and dates. */
export function resolveFormatLocale(
    language: string,
    systemLocales: SystemLocale[],
): string {
    return (
        systemLocales.find(locale => matchLanguage(locale) === language)
            ?.languageTag ?? language
    )
}
