import { useNavigation } from '@react-navigation/native'
import Icon from '@tonefall/components/atoms/Icon'
import CaptureButton from '@tonefall/components/molecules/CaptureButton'
import ColormapMenu from '@tonefall/components/molecules/ColormapMenu'
import PresetMenu from '@tonefall/components/molecules/PresetMenu'
import SettingsAction from '@tonefall/components/molecules/SettingsAction'
import SuppressionMenu from '@tonefall/components/molecules/SuppressionMenu'
import ToolbarButton from '@tonefall/components/molecules/ToolbarButton'
import { useSetting } from '@tonefall/hooks/useSetting'
import { MIN_TOUCH_TARGET, spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

interface AnalyzerToolbarProps {
    isVertical: boolean
    /** Drops the labels and adds Settings, which then has no header to sit in. */
    isCompact: boolean
    isSharing: boolean
    onScreenshot: () => void
}

const AnalyzerToolbar: React.FC<AnalyzerToolbarProps> = ({
    isVertical,
    isCompact,
    isSharing,
    onScreenshot,
}) => {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const [preset] = useSetting('preset')
    const presetName = t(`common.presets.${preset}`)
    const isLabelShown = !isCompact
    const rowStyle = [styles.row, isCompact && styles.compactRow]

    const buttons = (
        <>
            {isCompact && <SettingsAction />}
            <PresetMenu
                renderAnchor={openMenu => (
                    <ToolbarButton
                        icon={<Icon name="arrow-expand-vertical" />}
                        label={presetName}
                        accessibilityLabel={t('analyzer.presetLabel', {
                            preset: presetName,
                        })}
                        isLabelShown={isLabelShown}
                        onPress={openMenu}
                    />
                )}
            />
            <ColormapMenu isLabelShown={isLabelShown} />
            <SuppressionMenu isLabelShown={isLabelShown} />
            <ToolbarButton
                icon={<Icon name="camera-outline" />}
                label={t('analyzer.screenshot')}
                isLabelShown={isLabelShown}
                isDisabled={isSharing}
                onPress={onScreenshot}
            />
            <ToolbarButton
                icon={<Icon name="export-variant" />}
                label={t('analyzer.export')}
                isLabelShown={isLabelShown}
                onPress={() => navigation.navigate('Export')}
            />
        </>
    )

    return (
        <View role="toolbar" style={isVertical ? styles.column : rowStyle}>
            {isVertical ? (
                <ScrollView
                    alwaysBounceVertical={false}
                    contentContainerStyle={styles.columnButtons}
                >
                    {buttons}
                </ScrollView>
            ) : (
                buttons
            )}
            <CaptureButton size={isCompact ? MIN_TOUCH_TARGET : 52} />
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-around',
        gap: spacing.xs,
        padding: spacing.sm,
    },
    compactRow: { gap: 0, padding: spacing.xs },
    column: {
        alignItems: 'center',
        paddingHorizontal: spacing.sm,
        paddingBottom: spacing.xs,
    },
    columnButtons: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'space-evenly',
    },
})

export default AnalyzerToolbar
