import OutlinedChip from '@tonefall/components/atoms/OutlinedChip'
import Readout from '@tonefall/components/atoms/Readout'
import { useCalibration } from '@tonefall/hooks/useCalibration'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useIsLandscape } from '@tonefall/hooks/useIsLandscape'
import { useLevelReading } from '@tonefall/hooks/useLevelReading'
import { useMessage } from '@tonefall/hooks/useMessage'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { formatElapsedTime } from '@tonefall/i18n/formatters'
import { spacing } from '@tonefall/theme/metrics'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import CalibrationDialog from './CalibrationDialog'
import LevelDial from './LevelDial'
import LevelHistory from './LevelHistory'

/** Keeps the content below the detection chips, also when it scrolls. */
const TOP_CLEARANCE = 44

interface MeterViewProps {
    isVisible: boolean
}

const MeterView: React.FC<MeterViewProps> = ({ isVisible }) => {
    const { t } = useTranslation()
    const { formatNumber, formatSignedNumber } = useFormatters()
    const { analyzerEngine, readoutClock } = useRuntime()
    const showMessage = useMessage()
    const isLandscape = useIsLandscape()
    const { offsetDb } = useCalibration()
    const reading = useLevelReading(isVisible)
    const [isCalibrating, setIsCalibrating] = useState(false)

    const startNewSession = (): void => {
        if (analyzerEngine.getSession()) {
            showMessage(t('analyzer.meter.sessionSaved'))
        }
        analyzerEngine.startNewSession()
        readoutClock.emitTick()
    }

    return (
        <ScrollView
            style={styles.scrollView}
            contentContainerStyle={[
                styles.content,
                isLandscape && styles.columns,
            ]}
        >
            <View style={[styles.section, isLandscape && styles.column]}>
                <LevelDial reading={reading} isVisible={isVisible} />
                <View style={styles.statistics}>
                    <Readout
                        label={t('analyzer.meter.min')}
                        value={formatNumber(reading.minDbA, 1)}
                        style={styles.statistic}
                    />
                    <Readout
                        label={t('analyzer.meter.leq')}
                        value={formatNumber(reading.leqDbA, 1)}
                        color="secondaryAccent"
                        style={styles.statistic}
                    />
                    <Readout
                        label={t('analyzer.meter.max')}
                        value={formatNumber(reading.maxDbA, 1)}
                        style={styles.statistic}
                    />
                    <Readout
                        label={t('analyzer.meter.elapsed')}
                        value={formatElapsedTime(reading.elapsedSec)}
                        color="mutedText"
                        style={styles.statistic}
                    />
                </View>
            </View>
            <View style={[styles.section, isLandscape && styles.column]}>
                <LevelHistory
                    latestSampleTime={
                        analyzerEngine.getRecentSplSamples().at(-1)?.t
                    }
                />
                <View style={styles.actions}>
                    <OutlinedChip
                        icon="tune-vertical"
                        label={
                            offsetDb === null
                                ? t('analyzer.meter.calibrate')
                                : t('analyzer.meter.calibration', {
                                      offset: formatSignedNumber(offsetDb, 1),
                                  })
                        }
                        onPress={() => setIsCalibrating(true)}
                    />
                    <OutlinedChip
                        icon="restore"
                        label={t('analyzer.meter.newSession')}
                        onPress={startNewSession}
                    />
                </View>
            </View>
            {isCalibrating && (
                <CalibrationDialog onClose={() => setIsCalibrating(false)} />
            )}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    scrollView: { marginTop: TOP_CLEARANCE },
    content: { flexGrow: 1, paddingBottom: spacing.xs },
    columns: { flexDirection: 'row' },
    section: { flexGrow: 1 },
    column: { width: '50%' },
    statistics: {
        flexDirection: 'row',
        paddingHorizontal: spacing.xs,
        paddingBottom: spacing.xs,
    },
    statistic: { flexGrow: 1, minWidth: '22%', alignItems: 'center' },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        paddingHorizontal: spacing.md,
    },
})

export default MeterView
