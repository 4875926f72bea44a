import AppText from '@tonefall/components/atoms/AppText'
import Icon, { type IconName } from '@tonefall/components/atoms/Icon'
import ChoiceTile from '@tonefall/components/molecules/ChoiceTile'
import {
    EXPORT_KINDS,
    type ExportForm,
    type ExportKind,
} from '@tonefall/models/export-form'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const ICONS: Record<ExportKind, IconName> = {
    spl: 'chart-line',
    spectrum: 'equalizer',
    detections: 'ear-hearing',
}

interface ExportKindTilesProps {
    control: Control<ExportForm>
}

const ExportKindTiles: React.FC<ExportKindTilesProps> = ({ control }) => {
    const { t } = useTranslation()
    const { field } = useController({ control, name: 'kind' })

    return (
        <View style={styles.field}>
            <View
                role="radiogroup"
                aria-label={t('export.data')}
                style={styles.tiles}
            >
                {EXPORT_KINDS.map(kind => (
                    <ChoiceTile
                        key={kind}
                        label={t(`export.kinds.${kind}.name`)}
                        renderIcon={color => (
                            <Icon name={ICONS[kind]} color={color} />
                        )}
                        isSelected={kind === field.value}
                        onPress={() => field.onChange(kind)}
                        style={styles.tile}
                    />
                ))}
            </View>
            <AppText variant="caption" color="mutedText">
                {t(`export.kinds.${field.value}.description`)}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    tiles: { flexDirection: 'row', gap: spacing.sm },
    tile: {
        flex: 1,
        justifyContent: 'flex-start',
        paddingVertical: spacing.md,
    },
})

export default ExportKindTiles
