import AppText from '@tonefall/components/atoms/AppText'
import PlotButton from '@tonefall/components/atoms/PlotButton'
import PlotPage from '@tonefall/components/molecules/PlotPage'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'

import WaveformPlot from './WaveformPlot'

/** The first is the default. */
const DURATIONS_MS = [20, 50, 5]

interface WaveformViewProps {
    isVisible: boolean
}

const WaveformView: React.FC<WaveformViewProps> = ({ isVisible }) => {
    const { t } = useTranslation()
    const [durationIndex, setDurationIndex] = useState(0)
    const durationMs = DURATIONS_MS[durationIndex]

    return (
        <PlotPage
            isVisible={isVisible}
            renderPlot={size => (
                <WaveformPlot
                    key={durationMs}
                    size={size}
                    durationMs={durationMs}
                    isVisible={isVisible}
                />
            )}
            legend={
                <AppText
                    variant="footnote"
                    color="mutedText"
                    maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                >
                    {t('plots.waveform.legend')}
                </AppText>
            }
            controls={
                <PlotButton
                    icon="arrow-expand-horizontal"
                    label={t('plots.waveform.duration', {
                        duration: durationMs,
                    })}
                    accessibilityLabel={t('plots.waveform.changeDuration', {
                        duration: durationMs,
                    })}
                    onPress={() =>
                        setDurationIndex(
                            (durationIndex + 1) % DURATIONS_MS.length,
                        )
                    }
                />
            }
        />
    )
}

export default WaveformView
