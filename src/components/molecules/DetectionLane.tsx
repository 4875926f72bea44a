import { usePlotReading } from '@tonefall/hooks/usePlotReading'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import type { WaterfallViewport } from '@tonefall/hooks/useWaterfallPicture'
import { splitOverlappingMarks } from '@tonefall/utils/detection-marks'
import React, { useCallback } from 'react'
import { StyleSheet, View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'

import DetectionMarkLabel, { DETECTION_MARK_HEIGHT } from './DetectionMarkLabel'

const LANE_MARGIN = 4
export const DETECTION_LANE_HEIGHT = DETECTION_MARK_HEIGHT + LANE_MARGIN

interface DetectionLaneProps {
    viewport: WaterfallViewport
    scrollFrameIndex: SharedValue<number>
    isVisible: boolean
}

/** Marks detections along the waterfall's time axis. */
const DetectionLane: React.FC<DetectionLaneProps> = ({
    viewport: { size, visibleFrameCount, rewindFrameCount },
    scrollFrameIndex,
    isVisible,
}) => {
    const { spectrogramEngine } = useRuntime()
    const readMarks = useCallback(() => {
        const endFrameIndex =
            spectrogramEngine.history.getNewestIndex() - rewindFrameCount
        return spectrogramEngine
            .getDetectionMarks()
            .filter(
                mark =>
                    mark.endFrameIndex >= endFrameIndex - visibleFrameCount &&
                    mark.startFrameIndex <= endFrameIndex,
            )
    }, [rewindFrameCount, spectrogramEngine, visibleFrameCount])
    const marks = usePlotReading(readMarks, isVisible)

    return (
        <View style={[styles.lane, { width: size.width }]}>
            {splitOverlappingMarks(marks).map(mark => (
                <DetectionMarkLabel
                    key={`${mark.id} ${mark.startFrameIndex}`}
                    mark={mark}
                    scrollFrameIndex={scrollFrameIndex}
                    laneWidth={size.width}
                    frameWidth={size.width / visibleFrameCount}
                />
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    lane: {
        height: DETECTION_MARK_HEIGHT,
        marginTop: LANE_MARGIN,
        overflow: 'hidden',
    },
})

export default DetectionLane
