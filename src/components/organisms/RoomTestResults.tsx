import RoomChartCard from '@tonefall/components/molecules/RoomChartCard'
import RoomResponseChart from '@tonefall/components/molecules/RoomResponseChart'
import RoomReverberationChart from '@tonefall/components/molecules/RoomReverberationChart'
import { REVERBERATION_BANDS_HZ } from '@tonefall/dsp/room-test/reverberation-time'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { RoomTestResult } from '@tonefall/models/room-test'
import { greatest, least } from 'd3-array'
import React from 'react'
import { useTranslation } from 'react-i18next'

import RoomTestFigures from './RoomTestFigures'

interface RoomTestResultsProps {
    latest: RoomTestResult
    previous?: RoomTestResult
}

const RoomTestResults: React.FC<RoomTestResultsProps> = runs => {
    const { latest, previous } = runs
    const { t } = useTranslation()
    const { formatNumber } = useFormatters()

    const measuredPoints = latest.response.filter(
        ({ levelDb }) => levelDb !== null,
    )
    const loudestPoint = greatest(measuredPoints, ({ levelDb }) => levelDb)
    const quietestPoint = least(measuredPoints, ({ levelDb }) => levelDb)
    const responseSummary = t('roomTest.response.summary', {
        loudestHz: formatNumber(loudestPoint?.frequencyHz ?? null),
        loudestDb: formatNumber(loudestPoint?.levelDb ?? null),
        quietestHz: formatNumber(quietestPoint?.frequencyHz ?? null),
        quietestDb: formatNumber(quietestPoint?.levelDb ?? null),
    })

    const describeBand = (
        timeSec: number | null,
        bandIndex: number,
    ): string => {
        const frequency = formatNumber(REVERBERATION_BANDS_HZ[bandIndex])
        if (timeSec === null) {
            return t('roomTest.reverberation.missingBand', { frequency })
        }
        const time = formatNumber(timeSec, 2)
        const previousTimeSec =
            previous?.reverberationTimesSec[bandIndex] ?? null
        return previousTimeSec === null
            ? t('roomTest.reverberation.band', { frequency, time })
            : t('roomTest.reverberation.bandWithPrevious', {
                  frequency,
                  time,
                  previousTime: formatNumber(previousTimeSec, 2),
              })
    }

    return (
        <>
            <RoomTestFigures {...runs} />
            <RoomChartCard
                hasLegend={previous !== undefined}
                title={t('roomTest.response.title')}
                description={t('roomTest.response.description')}
                summary={responseSummary}
                footnote={
                    measuredPoints.length < latest.response.length
                        ? t('roomTest.response.gaps')
                        : null
                }
            >
                {size => <RoomResponseChart {...size} {...runs} />}
            </RoomChartCard>
            <RoomChartCard
                hasLegend={previous !== undefined}
                title={t('roomTest.reverberation.title')}
                description={t('roomTest.reverberation.description')}
                summary={t('roomTest.reverberation.summary', {
                    bands: latest.reverberationTimesSec
                        .map(describeBand)
                        .join(' '),
                })}
                footnote={
                    latest.reverberationTimesSec.includes(null)
                        ? t('roomTest.reverberation.gaps')
                        : null
                }
            >
                {size => <RoomReverberationChart {...size} {...runs} />}
            </RoomChartCard>
        </>
    )
}

export default RoomTestResults
