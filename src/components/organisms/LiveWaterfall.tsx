import PlotSurface from '@tonefall/components/atoms/PlotSurface'
import SizedView from '@tonefall/components/atoms/SizedView'
import { useFrequencyZoom } from '@tonefall/hooks/useFrequencyZoom'
import { useSetting } from '@tonefall/hooks/useSetting'
import type { FrequencyScale } from '@tonefall/models/settings'
import React from 'react'
import { StyleSheet } from 'react-native'

import WaterfallPlot, { WATERFALL_FRAME_COUNT } from './WaterfallPlot'

interface LiveWaterfallProps {
    isVisible: boolean
    /** Replaces the user's scale, for a picture that needs a particular one. */
    scale?: FrequencyScale
    /** The width in hops; 8 s by default. */
    visibleFrameCount?: number
}

/** The waterfall without controls. It fills its parent. */
const LiveWaterfall: React.FC<LiveWaterfallProps> = ({
    isVisible,
    scale,
    visibleFrameCount = WATERFALL_FRAME_COUNT,
}) => {
    const [waterfallScale] = useSetting('waterfallScale')
    const { axis } = useFrequencyZoom(scale ?? waterfallScale)

    return (
        <PlotSurface style={styles.fill}>
            <SizedView style={styles.fill}>
                {size => (
                    <WaterfallPlot
                        size={size}
                        axis={axis}
                        isVisible={isVisible}
                        visibleFrameCount={visibleFrameCount}
                    />
                )}
            </SizedView>
        </PlotSurface>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
})

export default LiveWaterfall
