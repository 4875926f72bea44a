import SectionTitle from '@tonefall/components/atoms/SectionTitle'
import { radii, spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import LiveWaterfall from './LiveWaterfall'

/** 2 s, so that the whole picture stays in view for a moment after it has played. */
const MARGIN_FRAME_COUNT = 47

interface ArtLiveViewProps {
    columnCount: number
}

/** The microphone's spectrogram on a linear scale, on which the art rows are evenly spaced. */
const ArtLiveView: React.FC<ArtLiveViewProps> = ({ columnCount }) => {
    const { t } = useTranslation()

    return (
        <View style={styles.container}>
            <SectionTitle title={t('art.liveTitle')} />
            <View style={styles.plot}>
                <LiveWaterfall
                    isVisible
                    scale="linear"
                    visibleFrameCount={columnCount + MARGIN_FRAME_COUNT}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flex: 1, gap: spacing.md, paddingBottom: spacing.xs },
    plot: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
})

export default ArtLiveView
