import Card from '@tonefall/components/atoms/Card'
import PlotSurface from '@tonefall/components/atoms/PlotSurface'
import Readout from '@tonefall/components/atoms/Readout'
import SizedView from '@tonefall/components/atoms/SizedView'
import PitchTraceChart from '@tonefall/components/molecules/PitchTraceChart'
import PlaybackNotice from '@tonefall/components/molecules/PlaybackNotice'
import ReferenceToneControls from '@tonefall/components/molecules/ReferenceToneControls'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useReferenceTone } from '@tonefall/hooks/useReferenceTone'
import { TRACE_DURATION_SEC, useTuning } from '@tonefall/hooks/useTuning'
import { NO_VALUE } from '@tonefall/i18n/formatters'
import { radii, spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import TunerDial from './TunerDial'
import TunerPage from './TunerPage'

interface MonoTunerProps {
    isVisible: boolean
}

const MonoTuner: React.FC<MonoTunerProps> = ({ isVisible }) => {
    const { t } = useTranslation()
    const { formatNumber, formatSignedNumber } = useFormatters()
    const { tuning, needleOffsetCents, noteHistory } = useTuning(isVisible)
    const referenceTone = useReferenceTone(tuning?.note.midiNote, isVisible)

    return (
        <TunerPage
            display={
                <TunerDial
                    tuning={tuning}
                    needleOffsetCents={needleOffsetCents}
                />
            }
            notice={<PlaybackNotice state={referenceTone.playbackState} />}
            controls={<ReferenceToneControls {...referenceTone} />}
        >
            <Card style={styles.readouts}>
                <Readout
                    label={t('tuner.frequency')}
                    value={formatNumber(tuning?.frequencyHz ?? null, 2)}
                    unit="Hz"
                    style={styles.fill}
                />
                <Readout
                    label={t('tuner.offset')}
                    value={
                        tuning
                            ? formatSignedNumber(tuning.note.offsetCents, 1)
                            : NO_VALUE
                    }
                    unit={t('tuner.cents')}
                    style={styles.fill}
                />
            </Card>
            <PlotSurface
                accessible
                role="img"
                aria-label={t('tuner.traceSummary', {
                    seconds: TRACE_DURATION_SEC,
                })}
                style={styles.trace}
            >
                <SizedView style={styles.fill}>
                    {size => (
                        <PitchTraceChart
                            {...size}
                            noteHistory={noteHistory}
                            isVisible={isVisible}
                        />
                    )}
                </SizedView>
            </PlotSurface>
        </TunerPage>
    )
}

const styles = StyleSheet.create({
    readouts: {
        flexDirection: 'row',
        gap: spacing.sm,
        paddingVertical: spacing.md,
    },
    fill: { flex: 1 },
    trace: { flexGrow: 1, height: 104, borderRadius: radii.card },
})

export default MonoTuner
