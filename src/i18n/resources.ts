import type { Language } from '@tonefall/models/settings'

import deCategories from './locales/de/categories.json'
import deUi from './locales/de/ui.json'
import enCategories from './locales/en/categories.json'
import enUi from './locales/en/ui.json'
import esCategories from './locales/es/categories.json'
import esUi from './locales/es/ui.json'
import frCategories from './locales/fr/categories.json'
import frUi from './locales/fr/ui.json'
import itCategories from './locales/it/categories.json'
import itUi from './locales/it/ui.json'
import jaCategories from './locales/ja/categories.json'
import jaUi from './locales/ja/ui.json'
import koCategories from './locales/ko/categories.json'
import koUi from './locales/ko/ui.json'
import ptCategories from './locales/pt/categories.json'
import ptUi from './locales/pt/ui.json'
import zhHansCategories from './locales/zh-Hans/categories.json'
import zhHansUi from './locales/zh-Hans/ui.json'
import zhHantCategories from './locales/zh-Hant/categories.json'
import zhHantUi from './locales/zh-Hant/ui.json'

/** English is the source; the other languages are model-translated. */
export const resources = {
    en: { ui: enUi, categories: enCategories },
    de: { ui: deUi, categories: deCategories },
    es: { ui: esUi, categories: esCategories },
    fr: { ui: frUi, categories: frCategories },
    it: { ui: itUi, categories: itCategories },
    ja: { ui: jaUi, categories: jaCategories },
    ko: { ui: koUi, categories: koCategories },
    pt: { ui: ptUi, categories: ptCategories },
    'zh-Hans': { ui: zhHansUi, categories: zhHansCategories },
    'zh-Hant': { ui: zhHantUi, categories: zhHantCategories },
} satisfies Record<
    Language,
    { ui: typeof enUi; categories: typeof enCategories }
>
