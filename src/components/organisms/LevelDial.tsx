import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import SizedView from '@tonefall/components/atoms/SizedView'
import Touchable from '@tonefall/components/atoms/Touchable'
import LevelGauge, {
    GAUGE_VIEW_BOX,
} from '@tonefall/components/molecules/LevelGauge'
import { useCalibration } from '@tonefall/hooks/useCalibration'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSetting } from '@tonefall/hooks/useSetting'
import { darkColors } from '@tonefall/theme/colors'
import { MIN_TOUCH_TARGET, spacing } from '@tonefall/theme/metrics'
import type { LevelReading } from '@tonefall/types/analyzer'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import WeightingDialog from './WeightingDialog'

interface LevelDialProps {
    reading: LevelReading
    isVisible: boolean
}

/** The gauge with the live number and its weighting inside. */
const LevelDial: React.FC<LevelDialProps> = ({
    reading: { weightedLevelDb, isOverloaded },
    isVisible,
}) => {
    const { t } = useTranslation()
    const { formatNumber } = useFormatters()
    const [frequencyWeighting] = useSetting('frequencyWeighting')
    const [timeWeighting] = useSetting('timeWeighting')
    const isCalibrated = useCalibration().offsetDb !== null
    const [isDialogVisible, setIsDialogVisible] = useState(false)
    const level = formatNumber(weightedLevelDb, 1)
    const unit = `dB${frequencyWeighting}`
    const weighting = `${unit} · ${t(`analyzer.weighting.${timeWeighting}`)}`
    const approximateMark = isCalibrated
        ? ' '
        : t('analyzer.readouts.approximate')

    return (
        <>
            <SizedView style={styles.dial}>
                {({ width, height }) => {
                    const scale = Math.min(
                        width / GAUGE_VIEW_BOX.width,
                        height / GAUGE_VIEW_BOX.height,
                        2,
                    )
                    return (
                        <View style={styles.centered}>
                            <View aria-hidden>
                                <LevelGauge
                                    width={scale * GAUGE_VIEW_BOX.width}
                                    isVisible={isVisible}
                                />
                            </View>
                            <View
                                style={[
                                    styles.figures,
                                    { paddingTop: 60 * scale },
                                ]}
                            >
                                <AppText
                                    variant={
                                        isOverloaded ? 'overline' : 'footnote'
                                    }
                                    color={isOverloaded ? 'error' : 'mutedText'}
                                    allowFontScaling={false}
                                >
                                    {isOverloaded
                                        ? t('analyzer.readouts.overload')
                                        : approximateMark}
                                </AppText>
                                <AppText
                                    variant="display"
                                    color={isOverloaded ? 'error' : 'text'}
                                    aria-label={t('analyzer.meter.summary', {
                                        level,
                                        unit,
                                    })}
                                    allowFontScaling={false}
                                    style={{
                                        fontSize: 54 * scale,
                                        lineHeight: 60 * scale,
                                    }}
                                >
                                    {level}
                                </AppText>
                                <Touchable
                                    aria-label={t('analyzer.weighting.label', {
                                        weighting,
                                    })}
                                    onPress={() => setIsDialogVisible(true)}
                                    style={styles.weighting}
                                >
                                    <AppText
                                        variant="control"
                                        color="accent"
                                        allowFontScaling={false}
                                    >
                                        {weighting}
                                    </AppText>
                                    <Icon
                                        name="menu-down"
                                        size={20}
                                        color={darkColors.accent}
                                    />
                                </Touchable>
                            </View>
                        </View>
                    )
                }}
            </SizedView>
            <WeightingDialog
                isVisible={isDialogVisible}
                onDismiss={() => setIsDialogVisible(false)}
            />
        </>
    )
}

const styles = StyleSheet.create({
    dial: { flexGrow: 3, minHeight: 156, marginBottom: spacing.sm },
    centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    figures: { position: 'absolute', alignItems: 'center' },
    weighting: {
        height: MIN_TOUCH_TARGET,
        marginTop: -spacing.sm,
        paddingLeft: spacing.md,
        flexDirection: 'row',
        alignItems: 'center',
    },
})

export default LevelDial
