import PlotSurface from '@tonefall/components/atoms/PlotSurface'
import { useCaptureRequest } from '@tonefall/hooks/useCaptureRequest'
import { useCaptureState } from '@tonefall/hooks/useCaptureState'
import { useSetting } from '@tonefall/hooks/useSetting'
import type { Tone } from '@tonefall/models/tone'
import { radii, spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { StyleSheet, View } from 'react-native'

import CaptureNotice from './CaptureNotice'
import LiveWaterfall from './LiveWaterfall'
import Oscilloscope from './Oscilloscope'

interface ToneDisplayProps {
    tone: Tone
    positionSec: number
    isPlaying: boolean
    isVisible: boolean
}

/** The oscilloscope and, when switched on, what the microphone hears. */
const ToneDisplay: React.FC<ToneDisplayProps> = props => {
    const [isSpectrogramShown] = useSetting('isToneSpectrogramShown')
    const { status } = useCaptureState()
    const hasWaterfall =
        isSpectrogramShown && status !== 'denied' && status !== 'failed'
    useCaptureRequest(isSpectrogramShown && props.isVisible)

    return (
        <View style={styles.display}>
            <Oscilloscope
                {...props}
                style={
                    hasWaterfall
                        ? styles.compactOscilloscope
                        : styles.oscilloscope
                }
            />
            {hasWaterfall && (
                <PlotSurface style={styles.waterfall}>
                    <LiveWaterfall
                        isVisible={props.isVisible}
                        scale="logarithmic"
                    />
                </PlotSurface>
            )}
            {isSpectrogramShown && <CaptureNotice />}
        </View>
    )
}

const styles = StyleSheet.create({
    display: { flexGrow: 1, gap: spacing.sm },
    oscilloscope: { flexGrow: 1, minHeight: 120 },
    compactOscilloscope: { flexGrow: 1, minHeight: 100 },
    waterfall: { flexGrow: 1, minHeight: 132, borderRadius: radii.card },
})

export default ToneDisplay
