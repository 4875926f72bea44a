import type { Language } from '@tonefall/models/settings'
import {
    de,
    en,
    es,
    fr,
    it,
    ja,
    ko,
    pt,
    registerTranslation,
    type TranslationsType,
    zh,
    zhTW,
} from 'react-native-paper-dates'

const TRANSLATIONS: Record<Language, TranslationsType> = {
    en,
    de,
    es,
    fr,
    it,
    ja,
    ko,
    pt,
    'zh-Hans': zh,
    'zh-Hant': zhTW,
}

export function registerDatePickerTranslations(): void {
    for (const [language, translation] of Object.entries(TRANSLATIONS)) {
        registerTranslation(language, translation)
    }
}
