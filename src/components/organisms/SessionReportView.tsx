import AppText from '@tonefall/components/atoms/AppText'
import PlotSurface from '@tonefall/components/atoms/PlotSurface'
import SectionTitle from '@tonefall/components/atoms/SectionTitle'
import NoticeBanner from '@tonefall/components/molecules/NoticeBanner'
import UnderlinedTabBar from '@tonefall/components/molecules/UnderlinedTabBar'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { SessionReport } from '@tonefall/services/data/session-report'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import LoudestEventList from './LoudestEventList'
import NoiseSourceList from './NoiseSourceList'
import SessionChart from './SessionChart'
import SessionFigures from './SessionFigures'

const REPORT_TABS = ['overview', 'events'] as const

interface SessionReportViewProps {
    report: SessionReport
    name: string
    note: string
}

/** The part of the Session screen that is shared as an image. */
const SessionReportView: React.FC<SessionReportViewProps> = ({
    report,
    name,
    note,
}) => {
    const { t } = useTranslation()
    const {
        formatDate,
        formatDuration,
        formatEndTime,
        formatSignedNumber,
        formatTime,
    } = useFormatters()
    const [selectedTab, setSelectedTab] =
        useState<(typeof REPORT_TABS)[number]>('overview')
    const { session, startMs, endMs } = report
    const period = `${formatDate(startMs)}, ${formatTime(startMs)}–${formatEndTime(endMs, startMs)} · ${formatDuration(session.durationSec)}`
    const calibration =
        session.calibrationOffsetDb === null
            ? t('session.uncalibrated')
            : t('analyzer.meter.calibration', {
                  offset: formatSignedNumber(session.calibrationOffsetDb, 1),
              })

    return (
        <>
            <View style={styles.heading}>
                {name !== '' && <AppText variant="heading">{name}</AppText>}
                <AppText variant="caption" color="mutedText">
                    {`${period}\n${calibration}`}
                </AppText>
                {note !== '' && <AppText>{note}</AppText>}
            </View>
            {session.hasOverload && (
                <NoticeBanner
                    isError
                    icon="alert-outline"
                    message={t('session.overload')}
                />
            )}
            <SessionFigures report={report} />
            <View style={styles.tabs}>
                <UnderlinedTabBar
                    tabs={REPORT_TABS.map(key => ({
                        key,
                        title: t(`session.tabs.${key}`),
                    }))}
                    selectedKey={selectedTab}
                    onSelect={setSelectedTab}
                />
            </View>
            {selectedTab === 'events' ? (
                <LoudestEventList detections={report.loudestDetections} />
            ) : (
                <>
                    <PlotSurface style={styles.chart}>
                        <SessionChart report={report} />
                    </PlotSurface>
                    <SectionTitle title={t('session.sources.title')} />
                    <NoiseSourceList noiseSources={session.noiseSources} />
                    <AppText variant="caption" color="mutedText">
                        {`${t('session.sources.note')} ${t('session.percentileNote')}`}
                    </AppText>
                </>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    heading: { gap: spacing.xs },
    tabs: { marginTop: -spacing.sm },
    chart: { borderRadius: radii.card },
})

export default SessionReportView
