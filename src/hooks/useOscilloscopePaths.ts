import {
    createOscilloscopeTrace,
    getTraceSampleCount,
    type OscilloscopeTrace,
} from '@tonefall/dsp/oscilloscope-trace'
import { useEffect, useRef } from 'react'
import {
    type SharedValue,
    useReducedMotion,
    useSharedValue,
} from 'react-native-reanimated'

import { useRuntime } from './useRuntime'

/** Path coordinates are integers in this fraction of a point, because integers convert to text faster. */
export const PATH_UNITS_PER_POINT = 10

const FRAME_INTERVAL_MS = 40
const REDUCED_MOTION_FRAME_INTERVAL_MS = 500
const PERSISTENT_FRAME_COUNT = 3

export interface OscilloscopeOptions {
    isPlaying: boolean
    isVisible: boolean
    width: number
    height: number
    windowSampleCount: number
    /** The sample value at the top edge. */
    maxAmplitude: number
}

/** Returns SVG paths of the audible samples: the current frame first, then the fading ones. */
export function useOscilloscopePaths({
    isPlaying,
    isVisible,
    width,
    height,
    windowSampleCount,
    maxAmplitude,
}: OscilloscopeOptions): SharedValue<string[]> {
    const { playbackEngine } = useRuntime()
    const isMotionReduced = useReducedMotion()
    const paths = useSharedValue<string[]>([])
    // Reading a shared value from the JS thread blocks until the UI thread answers.
    const latestPaths = useRef<string[]>([])

    useEffect(() => {
        if (!isVisible) {
            return undefined
        }
        const samples = new Float32Array(getTraceSampleCount(windowSampleCount))
        const frameCount = isMotionReduced ? 1 : PERSISTENT_FRAME_COUNT
        let timer: ReturnType<typeof setTimeout> | undefined

        const drawFrame = (): void => {
            if (isPlaying) {
                playbackEngine.readPlayedSamples(samples)
            }
            const path = formatPath(
                createOscilloscopeTrace(samples, windowSampleCount),
                width,
                height,
                maxAmplitude,
            )
            latestPaths.current = [path, ...latestPaths.current].slice(
                0,
                frameCount,
            )
            paths.set(latestPaths.current)
            if (
                isPlaying ||
                latestPaths.current.some(fadingPath => fadingPath !== path)
            ) {
                timer = setTimeout(
                    drawFrame,
                    isMotionReduced
                        ? REDUCED_MOTION_FRAME_INTERVAL_MS
                        : FRAME_INTERVAL_MS,
                )
            }
        }

        drawFrame()
        return () => clearTimeout(timer)
    }, [
        height,
        isMotionReduced,
        isPlaying,
        isVisible,
        maxAmplitude,
        paths,
        playbackEngine,
        width,
        windowSampleCount,
    ])

    return paths
}

function formatPath(
    { x, y }: OscilloscopeTrace,
    width: number,
    height: number,
    maxAmplitude: number,
): string {
    const xScale = PATH_UNITS_PER_POINT * width
    const centerY = (PATH_UNITS_PER_POINT * height) / 2
    const yScale = centerY / maxAmplitude
    return `M${x.map((position, index) => `${Math.round(xScale * position)} ${Math.round(centerY - yScale * y[index])}`).join('L')}`
}
