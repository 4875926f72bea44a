import type { UnderlinedTabBarProps } from '@tonefall/components/molecules/UnderlinedTabBar'
import type { AnalyzerView } from '@tonefall/models/settings'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useSetting } from './useSetting'

export type AnalyzerTabs = UnderlinedTabBarProps<AnalyzerView>

/** The enabled views in the user's order. The first is selected until the user selects another. */
export function useAnalyzerTabs(): AnalyzerTabs {
    const { t } = useTranslation()
    const [viewOrder] = useSetting('viewOrder')
    const [enabledViews] = useSetting('enabledViews')
    const [chosenView, setChosenView] = useState<AnalyzerView | null>(null)
    const views = viewOrder.filter(view => enabledViews.includes(view))

    return {
        tabs: views.map(key => ({ key, title: t(`analyzer.views.${key}`) })),
        selectedKey: views.find(view => view === chosenView) ?? views[0],
        onSelect: setChosenView,
    }
}
