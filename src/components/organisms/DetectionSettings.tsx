import { useNavigation } from '@react-navigation/native'
import AppText from '@tonefall/components/atoms/AppText'
import ChipGroup from '@tonefall/components/molecules/ChipGroup'
import DetectionSample from '@tonefall/components/molecules/DetectionSample'
import LinkRow from '@tonefall/components/molecules/LinkRow'
import RowCard from '@tonefall/components/molecules/RowCard'
import SliderRow from '@tonefall/components/molecules/SliderRow'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSetting } from '@tonefall/hooks/useSetting'
import {
    MIN_CONFIDENCE_RANGE,
    OPACITY_RANGE,
    settingsSchema,
} from '@tonefall/models/settings'
import { selectDisabledCategoryIds } from '@tonefall/store/reducers/categories'
import { spacing } from '@tonefall/theme/metrics'
import { CATEGORIES } from '@tonefall/utils/categories'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const FRACTION_STEP = 0.05

const DetectionSettings: React.FC = () => {
    const { t } = useTranslation()
    const { formatPercent } = useFormatters()
    const navigation = useNavigation()
    const [displayMode, setDisplayMode] = useSetting('displayMode')
    const [opacity, setOpacity] = useSetting('overlayOpacity')
    const [minConfidence, setMinConfidence] = useSetting(
        'detectionMinConfidence',
    )
    const disabledCount = useAppSelector(
        state => selectDisabledCategoryIds(state).length,
    )

    return (
        <RowCard>
            <View style={styles.display}>
                <DetectionSample />
                <View style={styles.modeRow}>
                    <AppText variant="rowTitle">
                        {t('settings.detections.display')}
                    </AppText>
                    <ChipGroup
                        options={settingsSchema.shape.displayMode.options.map(
                            value => ({
                                value,
                                label: t(`settings.detections.modes.${value}`),
                            }),
                        )}
                        selectedValue={displayMode}
                        onSelect={setDisplayMode}
                    />
                </View>
            </View>
            <SliderRow
                label={t('settings.detections.opacity')}
                valueText={formatPercent(opacity)}
                value={opacity}
                range={OPACITY_RANGE}
                step={FRACTION_STEP}
                onChange={setOpacity}
            />
            <SliderRow
                label={t('settings.detections.minConfidence')}
                valueText={formatPercent(minConfidence)}
                value={minConfidence}
                range={MIN_CONFIDENCE_RANGE}
                step={FRACTION_STEP}
                onChange={setMinConfidence}
            />
            <LinkRow
                title={t('filter.title')}
                value={t('settings.detections.enabledCount', {
                    enabled: CATEGORIES.length - disabledCount,
                    total: CATEGORIES.length,
                })}
                onPress={() => navigation.navigate('SoundFilter')}
            />
        </RowCard>
    )
}

const styles = StyleSheet.create({
    display: {
        gap: spacing.sm,
        paddingTop: spacing.lg,
        paddingBottom: spacing.sm,
    },
    modeRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
})

export default DetectionSettings
