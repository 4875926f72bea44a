import PlotButton from '@tonefall/components/atoms/PlotButton'
import React from 'react'
import { useTranslation } from 'react-i18next'

interface PeakHoldButtonProps {
    onReset: () => void
}

/** Names the held peaks in their color, and resets them. */
const PeakHoldButton: React.FC<PeakHoldButtonProps> = ({ onReset }) => {
    const { t } = useTranslation()

    return (
        <PlotButton
            icon="restore"
            color="secondaryAccent"
            label={t('plots.spectrum.peakHold')}
            accessibilityLabel={t('plots.spectrum.resetPeakHold')}
            onPress={onReset}
        />
    )
}

export default PeakHoldButton
