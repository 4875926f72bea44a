// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules'

import { createInstance, type i18n as I18n, type TFunction } from 'i18next'
import { getLocales, uses24HourClock } from 'react-native-localize'

import { createFormatters, type Formatters } from './formatters'
import { resolveFormatLocale, resolveSystemLanguage } from './languages'
import { resources } from './resources'

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'ui'
        resources: typeof resources.en
    }
}

export function createI18n(): I18n {
    const i18n = createInstance()
    i18n.init({
        resources,
        lng: resolveSystemLanguage(getLocales()),
        fallbackLng: 'en',
        load: 'currentOnly',
        defaultNS: 'ui',
        initAsync: false,
        interpolation: { escapeValue: false },
    })
    return i18n
}

const formattersByKey = new Map<string, Formatters>()

/** Returns the formatters for the current language, region and clock format. */
export function getFormatters(i18n: I18n): Formatters {
    const locale = resolveFormatLocale(i18n.language, getLocales())
    const is24HourClock = uses24HourClock()
    const key = `${locale} ${is24HourClock}`
    const formatters =
        formattersByKey.get(key) ??
        createFormatters(i18n.getFixedT(i18n.language), locale, is24HourClock)
    formattersByKey.set(key, formatters)
    return formatters
}

export function getCategoryName(t: TFunction, categoryId: number): string {
    return t(String(categoryId) as keyof typeof resources.en.categories, {
        ns: 'categories',
    })
}
