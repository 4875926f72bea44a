import AppText from '@tonefall/components/atoms/AppText'
import FilledButton from '@tonefall/components/atoms/FilledButton'
import AppDialog from '@tonefall/components/molecules/AppDialog'
import ChipGroup from '@tonefall/components/molecules/ChipGroup'
import { useSetting } from '@tonefall/hooks/useSetting'
import { settingsSchema } from '@tonefall/models/settings'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

interface WeightingDialogProps {
    isVisible: boolean
    onDismiss: () => void
}

const WeightingDialog: React.FC<WeightingDialogProps> = ({
    isVisible,
    onDismiss,
}) => {
    const { t } = useTranslation()
    const [frequencyWeighting, setFrequencyWeighting] =
        useSetting('frequencyWeighting')
    const [timeWeighting, setTimeWeighting] = useSetting('timeWeighting')

    return (
        <AppDialog
            isVisible={isVisible}
            title={t('analyzer.weighting.title')}
            onDismiss={onDismiss}
            actions={
                <FilledButton label={t('common.done')} onPress={onDismiss} />
            }
        >
            <View>
                <AppText variant="rowTitle">
                    {t('analyzer.weighting.frequency')}
                </AppText>
                <ChipGroup
                    options={settingsSchema.shape.frequencyWeighting.options.map(
                        value => ({ value, label: `dB${value}` }),
                    )}
                    selectedValue={frequencyWeighting}
                    onSelect={setFrequencyWeighting}
                />
            </View>
            <View>
                <AppText variant="rowTitle">
                    {t('analyzer.weighting.time')}
                </AppText>
                <ChipGroup
                    options={settingsSchema.shape.timeWeighting.options.map(
                        value => ({
                            value,
                            label: t(`analyzer.weighting.${value}`),
                        }),
                    )}
                    selectedValue={timeWeighting}
                    onSelect={setTimeWeighting}
                />
            </View>
            <AppText variant="caption" color="mutedText">
                {t('analyzer.weighting.note')}
            </AppText>
        </AppDialog>
    )
}

export default WeightingDialog
