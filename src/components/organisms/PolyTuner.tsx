import StrumSummary from '@tonefall/components/molecules/StrumSummary'
import { useAnalyzerReading } from '@tonefall/hooks/useAnalyzerReading'
import { GUITAR_STRINGS } from '@tonefall/utils/guitar-strings'
import React from 'react'

import StringChart from './StringChart'
import TunerPage from './TunerPage'

const UNDETECTED_READINGS = GUITAR_STRINGS.map(({ noteName }) => ({
    noteName,
    offsetCents: null,
}))

interface PolyTunerProps {
    isVisible: boolean
}

const PolyTuner: React.FC<PolyTunerProps> = ({ isVisible }) => {
    const readings =
        useAnalyzerReading('guitarStrings', payload => payload, isVisible) ??
        UNDETECTED_READINGS

    return (
        <TunerPage display={<StringChart readings={readings} />}>
            <StrumSummary readings={readings} />
        </TunerPage>
    )
}

export default PolyTuner
