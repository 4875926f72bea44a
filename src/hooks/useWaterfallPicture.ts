import type { SkPicture } from '@shopify/react-native-skia'
import {
    MAX_SCROLL_LAG_FRAMES,
    WaterfallRenderer,
} from '@tonefall/components/skia/waterfall-renderer'
import type { FrequencyAxis, PlotSize } from '@tonefall/types/plots'
import { useCallback, useEffect, useMemo } from 'react'
import {
    Easing,
    type SharedValue,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated'

import { usePlotDrawing } from './usePlotDrawing'
import { useRuntime } from './useRuntime'
import { useSetting } from './useSetting'
import { useSharedPicture } from './useSharedPicture'

/**
 * Longer than a hop, so that the next frame retargets the animation before it
 * ends. The speed then stays even although audio arrives in uneven blocks.
 */
const SCROLL_DURATION_MS = 130

export interface WaterfallViewport {
    size: PlotSize
    axis: FrequencyAxis
    visibleFrameCount: number
    /** Frames between the right edge and the newest frame. */
    rewindFrameCount: number
}

interface WaterfallPicture {
    picture: SharedValue<SkPicture>
    /** The frame at the right edge of `picture`. */
    pictureFrameIndex: SharedValue<number>
    /** The fractional frame at the right edge of the plot. */
    scrollFrameIndex: SharedValue<number>
}

/** Records the waterfall once per draw event and scrolls it on the UI thread. `viewport` must be memoized. */
export function useWaterfallPicture(
    viewport: WaterfallViewport,
    isVisible: boolean,
): WaterfallPicture {
    const { spectrogramEngine } = useRuntime()
    const [colormap] = useSetting('colormap')
    const { picture, showPicture } = useSharedPicture()
    const pictureFrameIndex = useSharedValue(0)
    const scrollFrameIndex = useSharedValue(0)
    const renderer = useMemo(
        () => new WaterfallRenderer(spectrogramEngine.history),
        [spectrogramEngine],
    )

    useEffect(() => () => renderer.dispose(), [renderer])

    const drawWaterfall = useCallback(() => {
        const endFrameIndex =
            spectrogramEngine.history.getNewestIndex() -
            viewport.rewindFrameCount
        const colorRange = spectrogramEngine.getColorRange()
        const isLive = viewport.rewindFrameCount === 0
        showPicture(
            renderer.record({
                ...viewport,
                colormap,
                colorRange,
                endFrameIndex,
            }),
            () => {
                'worklet'
                const lagFrames = endFrameIndex - scrollFrameIndex.get()
                const isAnimated =
                    isLive &&
                    lagFrames > 0 &&
                    lagFrames <= MAX_SCROLL_LAG_FRAMES
                pictureFrameIndex.set(endFrameIndex)
                scrollFrameIndex.set(
                    isAnimated
                        ? withTiming(endFrameIndex, {
                              duration: SCROLL_DURATION_MS,
                              easing: Easing.linear,
                          })
                        : endFrameIndex,
                )
            },
        )
    }, [
        colormap,
        pictureFrameIndex,
        renderer,
        scrollFrameIndex,
        showPicture,
        spectrogramEngine,
        viewport,
    ])
    usePlotDrawing(drawWaterfall, isVisible)

    return { picture, pictureFrameIndex, scrollFrameIndex }
}
