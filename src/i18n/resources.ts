import about from './locales/en/about.json'
import analyzer from './locales/en/analyzer.json'
import art from './locales/en/art.json'
import categories from './locales/en/categories.json'
import common from './locales/en/common.json'
import exportText from './locales/en/export.json'
import filter from './locales/en/filter.json'
import generator from './locales/en/generator.json'
import log from './locales/en/log.json'
import permission from './locales/en/permission.json'
import plots from './locales/en/plots.json'
import roomTest from './locales/en/roomTest.json'
import session from './locales/en/session.json'
import settings from './locales/en/settings.json'
import tuner from './locales/en/tuner.json'
import whatsNew from './locales/en/whatsNew.json'
import widget from './locales/en/widget.json'

export const resources = {
    en: {
        categories,
        ui: {
            about,
            analyzer,
            art,
            common,
            export: exportText,
            filter,
            generator,
            log,
            permission,
            plots,
            roomTest,
            session,
            settings,
            tuner,
            whatsNew,
            widget,
        },
    },
}
