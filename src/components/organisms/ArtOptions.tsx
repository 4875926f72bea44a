import OutlinedChip from '@tonefall/components/atoms/OutlinedChip'
import NoticeBanner from '@tonefall/components/molecules/NoticeBanner'
import PresetMenu from '@tonefall/components/molecules/PresetMenu'
import type { ArtEffects } from '@tonefall/dsp/art-conversion'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSetting } from '@tonefall/hooks/useSetting'
import { spacing } from '@tonefall/theme/metrics'
import { PRESET_RANGES } from '@tonefall/utils/frequency-presets'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface ArtOptionsProps {
    effects: ArtEffects
    onToggleEffect: (effect: keyof ArtEffects) => void
}

const ArtOptions: React.FC<ArtOptionsProps> = ({
    effects: { isInverted, isOutlined },
    onToggleEffect,
}) => {
    const { t } = useTranslation()
    const { formatFrequencyRange } = useFormatters()
    const [preset, setPreset] = useSetting('preset')
    const presetName = t(`common.presets.${preset}`)
    const range = formatFrequencyRange(PRESET_RANGES[preset])
    const isFullRange = preset === 'full'
    const chipLabel = isFullRange ? presetName : `${presetName} · ${range}`

    return (
        <View style={styles.options}>
            <View style={styles.chips}>
                <PresetMenu
                    renderAnchor={openMenu => (
                        <OutlinedChip
                            label={chipLabel}
                            accessibilityLabel={t('art.rangeLabel', {
                                preset: presetName,
                                range,
                            })}
                            trailingIcon="menu-down"
                            onPress={openMenu}
                        />
                    )}
                />
                <OutlinedChip
                    label={t('art.invert')}
                    icon="invert-colors"
                    isSelected={isInverted && !isOutlined}
                    isDisabled={isOutlined}
                    onPress={() => onToggleEffect('isInverted')}
                />
                <OutlinedChip
                    label={t('art.outline')}
                    isSelected={isOutlined}
                    onPress={() => onToggleEffect('isOutlined')}
                />
            </View>
            {isFullRange && (
                <NoticeBanner
                    icon="information-outline"
                    message={t('art.fullRangeNotice')}
                    action={{
                        label: t('art.useBirding'),
                        onPress: () => setPreset('birding'),
                    }}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    options: { gap: spacing.xs },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
})

export default ArtOptions
