import { Canvas, Fill, Group, Picture } from '@shopify/react-native-skia'
import { HORIZONTAL_AXIS_HEIGHT } from '@tonefall/components/atoms/HorizontalAxis'
import DetectionLane, {
    DETECTION_LANE_HEIGHT,
} from '@tonefall/components/molecules/DetectionLane'
import FrequencyGestureArea from '@tonefall/components/molecules/FrequencyGestureArea'
import SpectrumStrip, {
    SPECTRUM_STRIP_WIDTH,
} from '@tonefall/components/molecules/SpectrumStrip'
import WaterfallAxes from '@tonefall/components/molecules/WaterfallAxes'
import WaterfallCursor from '@tonefall/components/molecules/WaterfallCursor'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { FrequencyZoom } from '@tonefall/hooks/useFrequencyZoom'
import { useSetting } from '@tonefall/hooks/useSetting'
import { useWaterfallPicture } from '@tonefall/hooks/useWaterfallPicture'
import type { FrequencyAxis, PlotSize } from '@tonefall/types/plots'
import { HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import { getColormapColor } from '@tonefall/utils/colormaps'
import { getAreaStyle, VERTICAL_AXIS_WIDTH } from '@tonefall/utils/plot-area'
import React, { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'

/** 8 s. */
export const WATERFALL_FRAME_COUNT = 188

interface WaterfallPlotProps {
    size: PlotSize
    axis: FrequencyAxis
    isVisible: boolean
    visibleFrameCount: number
    rewindFrameCount?: number
    /** Adds the gestures, the cursor and the detection marks. */
    zoom?: FrequencyZoom
}

/** The scrolling spectrogram with its axes and its live spectrum strip. */
const WaterfallPlot: React.FC<WaterfallPlotProps> = ({
    size,
    axis,
    isVisible,
    visibleFrameCount,
    rewindFrameCount = 0,
    zoom,
}) => {
    const { t } = useTranslation()
    const { formatDuration, formatFrequencyRange } = useFormatters()
    const [colormap] = useSetting('colormap')
    const timeAxisY = size.height - HORIZONTAL_AXIS_HEIGHT
    const width = size.width - VERTICAL_AXIS_WIDTH - SPECTRUM_STRIP_WIDTH
    const height = Math.max(1, timeAxisY - (zoom ? DETECTION_LANE_HEIGHT : 0))
    const area = {
        left: VERTICAL_AXIS_WIDTH,
        top: 0,
        right: VERTICAL_AXIS_WIDTH + width,
        bottom: height,
    }

    const viewport = useMemo(
        () => ({
            size: { width, height },
            axis,
            visibleFrameCount,
            rewindFrameCount,
        }),
        [axis, height, rewindFrameCount, visibleFrameCount, width],
    )
    const { picture, pictureFrameIndex, scrollFrameIndex } =
        useWaterfallPicture(viewport, isVisible)
    const frameWidth = width / visibleFrameCount
    const scrollTransform = useDerivedValue(() => [
        {
            translateX:
                (pictureFrameIndex.get() - scrollFrameIndex.get()) * frameWidth,
        },
    ])

    const summary = t('plots.waterfall.summary', {
        range: formatFrequencyRange(axis),
        duration: formatDuration(visibleFrameCount * HOP_DURATION_SEC),
    })

    return (
        <>
            <View
                aria-hidden
                pointerEvents="none"
                style={StyleSheet.absoluteFill}
            >
                <Canvas colorSpace="srgb" style={getAreaStyle(area)}>
                    <Fill color={getColormapColor(colormap, 0)} />
                    <Group transform={scrollTransform}>
                        <Picture picture={picture} />
                    </Group>
                </Canvas>
                <View style={[styles.layer, { left: area.right }]}>
                    <SpectrumStrip viewport={viewport} isVisible={isVisible} />
                </View>
                <WaterfallAxes
                    size={size}
                    area={area}
                    viewport={viewport}
                    timeAxisY={timeAxisY}
                />
            </View>
            {zoom ? (
                <>
                    <View
                        style={[
                            styles.layer,
                            { left: area.left, top: area.bottom },
                        ]}
                    >
                        <DetectionLane
                            viewport={viewport}
                            scrollFrameIndex={scrollFrameIndex}
                            isVisible={isVisible}
                        />
                    </View>
                    <FrequencyGestureArea
                        area={area}
                        direction="up"
                        zoom={zoom}
                        summary={summary}
                    >
                        {cursor =>
                            cursor && (
                                <WaterfallCursor
                                    cursor={cursor}
                                    viewport={viewport}
                                    isVisible={isVisible}
                                />
                            )
                        }
                    </FrequencyGestureArea>
                </>
            ) : (
                <View
                    accessible
                    role="img"
                    aria-label={summary}
                    style={getAreaStyle(area)}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    layer: { position: 'absolute' },
})

export default WaterfallPlot
