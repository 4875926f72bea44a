import { Canvas, Picture } from '@shopify/react-native-skia'
import { HORIZONTAL_AXIS_HEIGHT } from '@tonefall/components/atoms/HorizontalAxis'
import SurfaceAxes from '@tonefall/components/molecules/SurfaceAxes'
import { SurfaceRenderer } from '@tonefall/components/skia/surface-renderer'
import {
    SURFACE_FRAME_COUNT,
    SurfaceProjection,
    TILT_RANGE_DEG,
} from '@tonefall/dsp/plots/surface-projection'
import { SurfaceSlices } from '@tonefall/engine/plots/surface-slices'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { usePlotDrawing } from '@tonefall/hooks/usePlotDrawing'
import { usePlotReading } from '@tonefall/hooks/usePlotReading'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useSetting } from '@tonefall/hooks/useSetting'
import { useSharedPicture } from '@tonefall/hooks/useSharedPicture'
import { spacing } from '@tonefall/theme/metrics'
import type { FrequencyAxis, LevelRange, PlotSize } from '@tonefall/types/plots'
import {
    ADJUSTMENT_ACTIONS,
    getAdjustmentDirection,
} from '@tonefall/utils/adjustment-actions'
import { HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import { clamp } from '@tonefall/utils/clamp'
import { fitLevelAxis } from '@tonefall/utils/level-axis'
import { VERTICAL_AXIS_WIDTH } from '@tonefall/utils/plot-area'
import React, { useCallback, useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'

const DEFAULT_TILT_DEG = 45
const TILT_DEG_PER_POINT = 0.25
const TILT_STEP_DEG = 10
/** The background lies on the floor rather than on a pedestal. */
const FLOOR_OFFSET_DB = 10

interface SurfacePlotProps {
    size: PlotSize
    axis: FrequencyAxis
    isVisible: boolean
}

const SurfacePlot: React.FC<SurfacePlotProps> = ({ size, axis, isVisible }) => {
    const { t } = useTranslation()
    const { formatDuration, formatFrequencyRange } = useFormatters()
    const { spectrogramEngine } = useRuntime()
    const [colormap] = useSetting('colormap')
    const [tiltDeg, setTiltDeg] = useState(DEFAULT_TILT_DEG)
    const { picture, showPicture } = useSharedPicture()

    const readLevelAxis = useCallback(
        (currentAxis?: LevelRange) => {
            const { minDb, maxDb } = spectrogramEngine.getColorRange()
            return fitLevelAxis(
                { minDb: minDb + FLOOR_OFFSET_DB, maxDb },
                currentAxis,
            )
        },
        [spectrogramEngine],
    )
    const levelAxis = usePlotReading(readLevelAxis, isVisible)
    // Each new tilt rebuilds the whole mesh, so a drag applies it in whole degrees.
    const roundedTiltDeg = Math.round(tiltDeg)
    const projection = useMemo(() => {
        const area = {
            left: VERTICAL_AXIS_WIDTH,
            top: spacing.xl,
            right: size.width - VERTICAL_AXIS_WIDTH,
            bottom: size.height - HORIZONTAL_AXIS_HEIGHT,
        }
        return new SurfaceProjection(area, roundedTiltDeg)
    }, [size, roundedTiltDeg])
    const slices = useMemo(
        () => new SurfaceSlices(spectrogramEngine.history, axis),
        [axis, spectrogramEngine],
    )
    const renderer = useMemo(
        () =>
            new SurfaceRenderer({
                projection,
                levelAxis,
                columnFractions: slices.columnFractions,
            }),
        [levelAxis, projection, slices],
    )
    useEffect(() => () => renderer.dispose(), [renderer])

    const drawSurface = useCallback(
        () =>
            showPicture(
                renderer.record(
                    slices.getSlices(),
                    colormap,
                    spectrogramEngine.getColorRange(),
                ),
            ),
        [colormap, renderer, showPicture, slices, spectrogramEngine],
    )
    usePlotDrawing(drawSurface, isVisible)

    const changeTilt = (changeDeg: number): void =>
        setTiltDeg(currentDeg =>
            clamp(
                currentDeg + changeDeg,
                TILT_RANGE_DEG.min,
                TILT_RANGE_DEG.max,
            ),
        )
    // A horizontal movement fails the gesture, which leaves it to the pager.
    const tiltGesture = usePanGesture({
        disableReanimated: true,
        testID: 'surface-tilt',
        activeOffsetY: [-6, 6],
        failOffsetX: [-10, 10],
        onUpdate: ({ changeY }) => changeTilt(TILT_DEG_PER_POINT * changeY),
    })
    const runAction = (event: AccessibilityActionEvent): void =>
        changeTilt(getAdjustmentDirection(event) * TILT_STEP_DEG)

    return (
        <GestureDetector gesture={tiltGesture}>
            <View
                accessible
                accessibilityRole="adjustable"
                aria-label={t('plots.surface.summary', {
                    range: formatFrequencyRange(axis),
                    duration: formatDuration(
                        SURFACE_FRAME_COUNT * HOP_DURATION_SEC,
                    ),
                })}
                aria-valuetext={t('plots.surface.tilt', {
                    angle: roundedTiltDeg,
                })}
                accessibilityActions={ADJUSTMENT_ACTIONS}
                onAccessibilityAction={runAction}
                style={StyleSheet.absoluteFill}
            >
                <SurfaceAxes
                    size={size}
                    projection={projection}
                    axis={axis}
                    levelAxis={levelAxis}
                />
                <Canvas
                    colorSpace="srgb"
                    pointerEvents="none"
                    style={StyleSheet.absoluteFill}
                >
                    <Picture picture={picture} />
                </Canvas>
            </View>
        </GestureDetector>
    )
}

export default SurfacePlot
