import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSetting } from '@tonefall/hooks/useSetting'
import { useTheme } from '@tonefall/hooks/useTheme'
import {
    SUPPRESSION_MODES,
    SUPPRESSION_RANGE_DB,
} from '@tonefall/models/settings'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import OptionMenu from './OptionMenu'
import SliderRow from './SliderRow'
import ToolbarButton from './ToolbarButton'

interface SuppressionMenuProps {
    isLabelShown: boolean
}

const SuppressionMenu: React.FC<SuppressionMenuProps> = ({ isLabelShown }) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { formatNumber } = useFormatters()
    const [mode, setMode] = useSetting('suppressionMode')
    const [thresholdDb, setThresholdDb] = useSetting('suppressionThresholdDb')
    const thresholdText = `${formatNumber(thresholdDb)} dB`

    return (
        <OptionMenu
            options={SUPPRESSION_MODES.map(value => ({
                value,
                label: t(`analyzer.suppression.modes.${value}`),
                description: t(`analyzer.suppression.descriptions.${value}`),
            }))}
            selectedValue={mode}
            onSelect={setMode}
            footer={
                <>
                    {/* Always present, because an open menu does not move when its height changes. */}
                    <SliderRow
                        label={t('analyzer.suppression.threshold')}
                        valueText={thresholdText}
                        value={thresholdDb}
                        range={SUPPRESSION_RANGE_DB}
                        step={1}
                        isDisabled={mode !== 'manual'}
                        onChange={setThresholdDb}
                    />
                    <AppText
                        variant="caption"
                        color="mutedText"
                        style={styles.note}
                    >
                        {t('analyzer.suppression.note')}
                    </AppText>
                </>
            }
            renderAnchor={openMenu => (
                <ToolbarButton
                    icon={
                        mode === 'off' ? (
                            <Icon name="blur-off" />
                        ) : (
                            <Icon name="blur" color={colors.accent} />
                        )
                    }
                    label={t('analyzer.suppression.title')}
                    accessibilityLabel={t('analyzer.suppression.label', {
                        mode: t(`analyzer.suppression.modes.${mode}`),
                    })}
                    isLabelShown={isLabelShown}
                    onPress={openMenu}
                />
            )}
        />
    )
}

const styles = StyleSheet.create({
    note: { marginBottom: spacing.sm },
})

export default SuppressionMenu
