import { useNavigation } from '@react-navigation/native'
import IconAction from '@tonefall/components/atoms/IconAction'
import ActionRow from '@tonefall/components/molecules/ActionRow'
import ConfirmationDialog from '@tonefall/components/molecules/ConfirmationDialog'
import { useAppDispatch } from '@tonefall/hooks/useAppDispatch'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { useTheme } from '@tonefall/hooks/useTheme'
import {
    clearDetections,
    selectAreDetectionsLoaded,
    selectLatestDetection,
} from '@tonefall/store/reducers/detections'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Menu } from 'react-native-paper'

interface LogMenuProps {
    /** False on the Sessions tab, where "Clear all" would seem to mean the sessions. */
    hasClearAll: boolean
}

const LogMenu: React.FC<LogMenuProps> = ({ hasClearAll }) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const navigation = useNavigation()
    const dispatch = useAppDispatch()
    const [openOverlay, setOpenOverlay] = useState<
        'menu' | 'confirmation' | null
    >(null)
    const canClear = useAppSelector(
        state =>
            selectAreDetectionsLoaded(state) &&
            selectLatestDetection(state) !== null,
    )

    const closeOverlay = (): void => setOpenOverlay(null)

    const openSettings = (): void => {
        closeOverlay()
        navigation.navigate('Settings')
    }

    const clearLog = (): void => {
        closeOverlay()
        dispatch(clearDetections())
    }

    return (
        <>
            <Menu
                visible={openOverlay === 'menu'}
                anchor={
                    <IconAction
                        icon="dots-vertical"
                        label={t('log.moreOptions')}
                        onPress={() => setOpenOverlay('menu')}
                    />
                }
                anchorPosition="bottom"
                onDismiss={closeOverlay}
                overlayAccessibilityLabel={t('common.close')}
                contentStyle={[styles.menu, { borderColor: colors.divider }]}
            >
                <View style={styles.commands}>
                    <ActionRow
                        icon="cog-outline"
                        label={t('settings.title')}
                        onPress={openSettings}
                    />
                    {hasClearAll && (
                        <ActionRow
                            isDestructive
                            icon="delete-sweep-outline"
                            label={t('log.clearAll.action')}
                            isDisabled={!canClear}
                            onPress={() => setOpenOverlay('confirmation')}
                        />
                    )}
                </View>
            </Menu>
            <ConfirmationDialog
                isDestructive
                isVisible={openOverlay === 'confirmation'}
                title={t('log.clearAll.title')}
                message={t('log.clearAll.message')}
                confirmLabel={t('common.delete')}
                onConfirm={clearLog}
                onCancel={closeOverlay}
            />
        </>
    )
}

const styles = StyleSheet.create({
    menu: { borderRadius: radii.card, borderWidth: 1 },
    commands: { width: 224, paddingHorizontal: spacing.lg },
})

export default LogMenu
