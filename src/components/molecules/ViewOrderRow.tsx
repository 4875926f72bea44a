import CardSegment from '@tonefall/components/atoms/CardSegment'
import Icon from '@tonefall/components/atoms/Icon'
import { useTheme } from '@tonefall/hooks/useTheme'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Sortable from 'react-native-sortables'

import SwitchRow from './SwitchRow'

interface ViewOrderRowProps {
    title: string
    index: number
    rowCount: number
    isEnabled: boolean
    onEnabledChange: (isEnabled: boolean) => void
    /** Called by the screen-reader actions; dragging is handled by the list. */
    onMove: (newIndex: number) => void
}

const ViewOrderRow: React.FC<ViewOrderRowProps> = ({
    title,
    index,
    rowCount,
    isEnabled,
    onEnabledChange,
    onMove,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const isFirst = index === 0
    const isLast = index === rowCount - 1
    const moveActions = [
        ...(isFirst
            ? []
            : [{ name: 'moveUp', label: t('settings.views.moveUp') }]),
        ...(isLast
            ? []
            : [{ name: 'moveDown', label: t('settings.views.moveDown') }]),
    ]

    return (
        <CardSegment isFirst={isFirst} isLast={isLast}>
            <View style={styles.row}>
                <Sortable.Handle>
                    <View style={styles.handle}>
                        <Icon
                            name="drag-horizontal-variant"
                            color={colors.mutedText}
                        />
                    </View>
                </Sortable.Handle>
                <SwitchRow
                    title={title}
                    isOn={isEnabled}
                    onChange={onEnabledChange}
                    accessibilityActions={moveActions}
                    onAccessibilityAction={({ nativeEvent }) =>
                        onMove(
                            index +
                                (nativeEvent.actionName === 'moveUp' ? -1 : 1),
                        )
                    }
                    style={styles.switch}
                />
            </View>
        </CardSegment>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: spacing.lg,
    },
    handle: {
        width: 52,
        height: 52,
        alignItems: 'center',
        justifyContent: 'center',
    },
    switch: { flex: 1 },
})

export default ViewOrderRow
