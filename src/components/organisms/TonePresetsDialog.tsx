import AppText from '@tonefall/components/atoms/AppText'
import FilledButton from '@tonefall/components/atoms/FilledButton'
import Icon from '@tonefall/components/atoms/Icon'
import IconAction from '@tonefall/components/atoms/IconAction'
import IconBadge from '@tonefall/components/atoms/IconBadge'
import TextButton from '@tonefall/components/atoms/TextButton'
import Touchable from '@tonefall/components/atoms/Touchable'
import WaveformIcon from '@tonefall/components/atoms/WaveformIcon'
import AppDialog from '@tonefall/components/molecules/AppDialog'
import ListRow from '@tonefall/components/molecules/ListRow'
import NoticeBanner from '@tonefall/components/molecules/NoticeBanner'
import { useAppDispatch } from '@tonefall/hooks/useAppDispatch'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import { useToneDescription } from '@tonefall/hooks/useToneDescription'
import type { Tone, TonePreset } from '@tonefall/models/tone'
import {
    removeTonePreset,
    saveTonePreset,
    selectTonePresets,
} from '@tonefall/store/reducers/tone-presets'
import { spacing } from '@tonefall/theme/metrics'
import { getAudibleSettings } from '@tonefall/utils/tone-settings'
import React, { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallowEqual } from 'react-redux'
import { v4 as createUuid } from 'uuid'

interface TonePresetsDialogProps {
    tone: Tone
    onApply: (changes: Partial<Tone>) => void
    onClose: () => void
}

const TonePresetsDialog: React.FC<TonePresetsDialogProps> = ({
    tone,
    onApply,
    onClose,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { formatPercent } = useFormatters()
    const describeTone = useToneDescription()
    const dispatch = useAppDispatch()
    const presets = useAppSelector(selectTonePresets)
    const [deletedPreset, setDeletedPreset] = useState<TonePreset | null>(null)
    const currentPreset = presets.find(preset =>
        shallowEqual(getAudibleSettings(preset), getAudibleSettings(tone)),
    )

    const savePreset = (preset: TonePreset): void => {
        dispatch(saveTonePreset(preset))
        setDeletedPreset(null)
    }

    const deletePreset = (preset: TonePreset): void => {
        dispatch(removeTonePreset(preset.id))
        setDeletedPreset(preset)
    }

    const applyPreset = (preset: TonePreset): void => {
        onApply(getAudibleSettings(preset))
        onClose()
    }

    const renderPreset = (preset: TonePreset): ReactNode => {
        const title = describeTone(preset)
        const description = t('generator.presets.volume', {
            volume: formatPercent(preset.volume / 100),
        })
        const isCurrent = preset === currentPreset
        return (
            <View
                key={preset.id}
                style={[styles.row, { borderColor: colors.divider }]}
            >
                <Touchable
                    aria-label={`${title}, ${description}`}
                    aria-selected={isCurrent}
                    onPress={() => applyPreset(preset)}
                    style={styles.preset}
                >
                    <ListRow
                        title={title}
                        description={description}
                        leading={
                            <WaveformIcon
                                waveform={preset.waveform}
                                color={
                                    isCurrent ? colors.accent : colors.mutedText
                                }
                            />
                        }
                        trailing={
                            isCurrent && (
                                <Icon
                                    name="check"
                                    size={20}
                                    color={colors.accent}
                                />
                            )
                        }
                    />
                </Touchable>
                <IconAction
                    icon="trash-can-outline"
                    color="mutedText"
                    label={t('generator.presets.delete', { tone: title })}
                    onPress={() => deletePreset(preset)}
                />
            </View>
        )
    }

    return (
        <AppDialog
            isVisible
            title={t('generator.presets.title')}
            onDismiss={onClose}
            actions={
                <>
                    {deletedPreset && (
                        <NoticeBanner
                            icon="trash-can-outline"
                            message={t('generator.presets.deleted', {
                                tone: describeTone(deletedPreset),
                            })}
                            action={{
                                label: t('common.undo'),
                                onPress: () => savePreset(deletedPreset),
                            }}
                            style={styles.notice}
                        />
                    )}
                    <TextButton label={t('common.close')} onPress={onClose} />
                    <FilledButton
                        label={t('generator.presets.save')}
                        isDisabled={currentPreset !== undefined}
                        onPress={() =>
                            savePreset({ ...tone, id: createUuid() })
                        }
                    />
                </>
            }
        >
            {presets.length > 0 ? (
                <View>{presets.map(renderPreset).reverse()}</View>
            ) : (
                <View style={styles.emptyState}>
                    <IconBadge icon="bookmark-outline" size={56} />
                    <AppText variant="rowTitle" style={styles.emptyText}>
                        {t('generator.presets.emptyTitle')}
                    </AppText>
                    <AppText color="mutedText" style={styles.emptyText}>
                        {t('generator.presets.emptyMessage')}
                    </AppText>
                </View>
            )}
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    preset: { flex: 1 },
    notice: { width: '100%' },
    emptyState: {
        alignItems: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.md,
    },
    emptyText: { textAlign: 'center' },
})

export default TonePresetsDialog
