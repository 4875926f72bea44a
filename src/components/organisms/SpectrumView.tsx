import FrequencyAxisControls from '@tonefall/components/molecules/FrequencyAxisControls'
import PeakHoldButton from '@tonefall/components/molecules/PeakHoldButton'
import PlotPage from '@tonefall/components/molecules/PlotPage'
import { AveragedSpectrum } from '@tonefall/engine/plots/averaged-spectrum'
import { useFrequencyZoom } from '@tonefall/hooks/useFrequencyZoom'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useSetting } from '@tonefall/hooks/useSetting'
import React, { useState } from 'react'

import SpectrumPlot from './SpectrumPlot'

interface SpectrumViewProps {
    isVisible: boolean
}

const SpectrumView: React.FC<SpectrumViewProps> = ({ isVisible }) => {
    const { spectrogramEngine } = useRuntime()
    const [scale, setScale] = useSetting('spectrumScale')
    const zoom = useFrequencyZoom(scale)
    const [spectrum] = useState(
        () => new AveragedSpectrum(spectrogramEngine.history),
    )

    const resetHold = (): void => {
        spectrum.resetHold()
        spectrogramEngine.requestRedraw()
    }

    return (
        <PlotPage
            isVisible={isVisible}
            renderPlot={size => (
                <SpectrumPlot
                    size={size}
                    spectrum={spectrum}
                    zoom={zoom}
                    isVisible={isVisible}
                />
            )}
            legend={<PeakHoldButton onReset={resetHold} />}
            controls={
                <FrequencyAxisControls
                    scale={scale}
                    onScaleChange={setScale}
                    onZoomReset={zoom.isZoomed ? zoom.resetZoom : undefined}
                />
            }
        />
    )
}

export default SpectrumView
