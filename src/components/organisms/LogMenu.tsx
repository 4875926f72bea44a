import { useNavigation } from '@react-navigation/native'
import IconAction from '@tonefall/components/atoms/IconAction'
import ActionRow from '@tonefall/components/molecules/ActionRow'
import AppMenu from '@tonefall/components/molecules/AppMenu'
import ConfirmationDialog from '@tonefall/components/molecules/ConfirmationDialog'
import { useAppDispatch } from '@tonefall/hooks/useAppDispatch'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import {
    clearDetections,
    selectAreDetectionsLoaded,
    selectLatestDetection,
} from '@tonefall/store/reducers/detections'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'

const LogMenu: React.FC = () => {
    const { t } = useTranslation()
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
            <AppMenu
                isInHeader
                isOpen={openOverlay === 'menu'}
                anchor={
                    <IconAction
                        icon="dots-vertical"
                        label={t('log.moreOptions')}
                        onPress={() => setOpenOverlay('menu')}
                    />
                }

                onDismiss={closeOverlay}
            >
                <ActionRow
                    icon="cog-outline"
                    label={t('settings.title')}
                    onPress={openSettings}
                />
                <ActionRow
                    isDestructive
                    icon="delete-sweep-outline"
                    label={t('log.clearAll.action')}
                    isDisabled={!canClear}
                    onPress={() => setOpenOverlay('confirmation')}
                />
            </AppMenu>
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

export default LogMenu
