import ColorKey from '@tonefall/components/molecules/ColorKey'
import FrequencyAxisControls from '@tonefall/components/molecules/FrequencyAxisControls'
import HistoryScrubber from '@tonefall/components/molecules/HistoryScrubber'
import PlotPage from '@tonefall/components/molecules/PlotPage'
import { useCaptureState } from '@tonefall/hooks/useCaptureState'
import { useFrequencyZoom } from '@tonefall/hooks/useFrequencyZoom'
import { useIsLandscape } from '@tonefall/hooks/useIsLandscape'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useSetting } from '@tonefall/hooks/useSetting'
import { spacing } from '@tonefall/theme/metrics'
import React, { useState } from 'react'
import { StyleSheet } from 'react-native'

import WaterfallPlot, { WATERFALL_FRAME_COUNT } from './WaterfallPlot'

interface WaterfallViewProps {
    isVisible: boolean
}

const WaterfallView: React.FC<WaterfallViewProps> = ({ isVisible }) => {
    const { history } = useRuntime().spectrogramEngine
    const isRunning = useCaptureState().status === 'running'
    const isLandscape = useIsLandscape()
    const [scale, setScale] = useSetting('waterfallScale')
    const zoom = useFrequencyZoom(scale)
    const [rewindFrameCount, setRewindFrameCount] = useState(0)
    if (isRunning && rewindFrameCount !== 0) {
        setRewindFrameCount(0)
    }

    const canRewind =
        !isRunning && history.getNewestIndex() > WATERFALL_FRAME_COUNT
    const scrubber = canRewind && (
        <HistoryScrubber
            visibleFrameCount={WATERFALL_FRAME_COUNT}
            rewindFrameCount={rewindFrameCount}
            onChange={setRewindFrameCount}
            style={isLandscape ? styles.footerScrubber : styles.scrubberRow}
        />
    )

    return (
        <PlotPage
            isVisible={isVisible}
            renderPlot={size => (
                <WaterfallPlot
                    size={size}
                    axis={zoom.axis}
                    zoom={zoom}
                    isVisible={isVisible}
                    visibleFrameCount={WATERFALL_FRAME_COUNT}
                    rewindFrameCount={rewindFrameCount}
                />
            )}
            accessory={!isLandscape && scrubber}
            legend={<ColorKey isVisible={isVisible} />}
            controls={
                <>
                    {isLandscape && scrubber}
                    <FrequencyAxisControls
                        scale={scale}
                        onScaleChange={setScale}
                        onZoomReset={zoom.isZoomed ? zoom.resetZoom : undefined}
                    />
                </>
            }
        />
    )
}

const styles = StyleSheet.create({
    scrubberRow: { marginHorizontal: spacing.md },
    footerScrubber: { flex: 1, marginHorizontal: spacing.sm },
})

export default WaterfallView
