import { getCategoryName, getFormatters } from '@tonefall/i18n/i18n'
import type { Detection } from '@tonefall/models/detection'
import { WidgetUpdater } from '@tonefall/services/data/widget-updater'
import type { WidgetContent, WidgetStore } from '@tonefall/types/services'
import type { i18n as I18n } from 'i18next'

import {
    selectAreDetectionsLoaded,
    selectLatestDetection,
} from './reducers/detections'
import type { AppStore } from './store'

interface WidgetDependencies {
    store: AppStore
    widgetStore: WidgetStore
    i18n: I18n
}

export interface WidgetConnection {
    /** Writes a pending change now. Never rejects. */
    flush(): Promise<void>
    disconnect(): void
}

function createWidgetContent(
    i18n: I18n,
    detection: Detection | null,
): WidgetContent {
    const { t } = i18n
    const title = t('widget.title')
    if (detection === null) {
        return {
            title,
            label: t('widget.empty'),
            confidenceText: '',
            timeText: '',
        }
    }
    const { formatDate, formatPercent, formatTime } = getFormatters(i18n)
    return {
        title,
        label: getCategoryName(t, detection.categoryId),
        confidenceText: formatPercent(detection.confidence),
        // The widget may show this text for days, so it is never relative.
        timeText: t('widget.time', {
            date: formatDate(detection.startedAt),
            time: formatTime(detection.startedAt),
        }),
    }
}

/** Keeps the home-screen widget on the latest detection, in the app's language. */
export function connectWidget({
    store,
    widgetStore,
    i18n,
}: WidgetDependencies): WidgetConnection {
    const updater = new WidgetUpdater(widgetStore)
    let shownDetection: Detection | null | undefined
    let shownLanguage: string | undefined

    function updateWidget(): void {
        const state = store.getState()
        const detection = selectLatestDetection(state)
        const hasChanged =
            detection !== shownDetection || i18n.language !== shownLanguage
        if (hasChanged && selectAreDetectionsLoaded(state)) {
            shownDetection = detection
            shownLanguage = i18n.language
            updater.update(createWidgetContent(i18n, detection))
        }
    }

    const unsubscribe = store.subscribe(updateWidget)
    i18n.on('languageChanged', updateWidget)
    updateWidget()

    return {
        flush: () => updater.flush(),
        disconnect: () => {
            unsubscribe()
            i18n.off('languageChanged', updateWidget)
            updater.cancelTimer()
        },
    }
}
