import Card from '@tonefall/components/atoms/Card'
import ViewOrderRow from '@tonefall/components/molecules/ViewOrderRow'
import { useMessage } from '@tonefall/hooks/useMessage'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useSetting } from '@tonefall/hooks/useSetting'
import type { AnalyzerView } from '@tonefall/models/settings'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet } from 'react-native'
import Sortable from 'react-native-sortables'

const ViewOrderSettings: React.FC = () => {
    const { t } = useTranslation()
    const { haptics } = useRuntime().services
    const showMessage = useMessage()
    const [viewOrder, setViewOrder] = useSetting('viewOrder')
    const [enabledViews, setEnabledViews] = useSetting('enabledViews')

    const setViewEnabled = (view: AnalyzerView, isEnabled: boolean): void => {
        const newViews = isEnabled
            ? [...enabledViews, view]
            : enabledViews.filter(enabledView => enabledView !== view)
        if (newViews.length === 0) {
            showMessage(t('settings.views.lastView'))
        } else {
            setEnabledViews(newViews)
        }
    }

    const moveView = (view: AnalyzerView, newIndex: number): void => {
        const newOrder = viewOrder.filter(otherView => otherView !== view)
        newOrder.splice(newIndex, 0, view)
        setViewOrder(newOrder)
        AccessibilityInfo.announceForAccessibility(
            t('settings.views.position', {
                position: newIndex + 1,
                total: newOrder.length,
            }),
        )
    }

    return (
        <Card style={styles.card}>
            <Sortable.Grid
                customHandle
                data={viewOrder}
                dragActivationDelay={0}
                activeItemScale={1.02}
                overDrag="vertical"
                onOrderChange={() => haptics.trigger('selection')}
                onDragEnd={({ data }) => setViewOrder(data)}
                renderItem={({ item: view }) => (
                    <ViewOrderRow
                        title={t(`settings.views.names.${view}`)}
                        index={viewOrder.indexOf(view)}
                        rowCount={viewOrder.length}
                        isEnabled={enabledViews.includes(view)}
                        onEnabledChange={isEnabled =>
                            setViewEnabled(view, isEnabled)
                        }
                        onMove={newIndex => moveView(view, newIndex)}
                    />
                )}
            />
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { padding: 0 },
})

export default ViewOrderSettings
