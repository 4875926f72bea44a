import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import Touchable from '@tonefall/components/atoms/Touchable'
import { useTheme } from '@tonefall/hooks/useTheme'
import { MIN_TOUCH_TARGET, spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import ConfirmationDialog from './ConfirmationDialog'

export interface VolumeWarningDialogProps {
    isVisible: boolean
    isSuppressionChecked: boolean
    onSuppressionChange: (isChecked: boolean) => void
    onConfirm: () => void
    onCancel: () => void
}

/** Takes the `dialogProps` of `useVolumeWarning`. */
const VolumeWarningDialog: React.FC<VolumeWarningDialogProps> = ({
    isSuppressionChecked,
    onSuppressionChange,
    ...dialogProps
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()

    return (
        <ConfirmationDialog
            {...dialogProps}
            title={t('art.volumeWarning.title')}
            message={t('art.volumeWarning.message')}
            confirmLabel={t('art.volumeWarning.confirm')}
        >
            <Touchable
                role="checkbox"
                aria-label={t('art.volumeWarning.suppress')}
                aria-checked={isSuppressionChecked}
                onPress={() => onSuppressionChange(!isSuppressionChecked)}
                style={styles.checkbox}
            >
                <Icon
                    name={
                        isSuppressionChecked
                            ? 'checkbox-marked'
                            : 'checkbox-blank-outline'
                    }
                    size={24}
                    color={
                        isSuppressionChecked ? colors.accent : colors.mutedText
                    }
                />
                <AppText style={styles.label}>
                    {t('art.volumeWarning.suppress')}
                </AppText>
            </Touchable>
        </ConfirmationDialog>
    )
}

const styles = StyleSheet.create({
    checkbox: {
        minHeight: MIN_TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
    },
    label: { flex: 1 },
})

export default VolumeWarningDialog
