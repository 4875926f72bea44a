import type { FrequencyZoom } from '@tonefall/hooks/useFrequencyZoom'
import type { PlotPoint } from '@tonefall/types/plots'
import type { PlotArea } from '@tonefall/utils/axis-ticks'
import { clamp } from '@tonefall/utils/clamp'
import type { ZoomStep } from '@tonefall/utils/frequency-axis'
import { getAreaSize, getAreaStyle } from '@tonefall/utils/plot-area'
import React, { type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type AccessibilityActionEvent, View } from 'react-native'
import {
    GestureDetector,
    useCompetingGestures,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from 'react-native-gesture-handler'

const LONG_PRESS_DURATION_MS = 300

/** Screen-reader equivalents of the two-finger gestures. */
const ZOOM_ACTIONS = {
    zoomIn: { factor: 2, fromFraction: 0.5, toFraction: 0.5 },
    zoomOut: { factor: 0.5, fromFraction: 0.5, toFraction: 0.5 },
    showHigher: { factor: 1, fromFraction: 1, toFraction: 0.5 },
    showLower: { factor: 1, fromFraction: 0, toFraction: 0.5 },
} satisfies Record<string, ZoomStep>
type ZoomAction = keyof typeof ZOOM_ACTIONS

interface FrequencyGestureAreaProps {
    area: PlotArea
    /** The direction in which frequency rises. */
    direction: 'up' | 'right'
    zoom: FrequencyZoom
    /** The spoken summary of the plot. */
    summary: string
    /** Drawn over `area`. `cursorPosition` is relative to `area`, and null without a cursor. */
    children: (cursorPosition: PlotPoint | null) => ReactNode
}

/**
 * Two fingers zoom and shift the frequency axis, a long press places the cursor
 * and a tap removes it. A one-finger swipe activates none of them, which leaves
 * it to the pager.
 */
const FrequencyGestureArea: React.FC<FrequencyGestureAreaProps> = ({
    area,
    direction,
    zoom,
    summary,
    children,
}) => {
    const { t } = useTranslation()
    const { width, height } = getAreaSize(area)
    // Fractions of the area keep the cursor in place when the layout changes.
    const [cursorFractions, setCursorFractions] = useState<PlotPoint | null>(
        null,
    )
    const isGestureActive = useRef(false)

    const getFraction = (x: number, y: number): number =>
        direction === 'up' ? 1 - y / height : x / width
    const moveCursor = ({ x, y }: PlotPoint): void => {
        isGestureActive.current = true
        setCursorFractions({
            x: clamp(x / width, 0, 1),
            y: clamp(y / height, 0, 1),
        })
    }
    const applyZoom = (step: ZoomStep): void => {
        isGestureActive.current = true
        zoom.applyZoom(step)
    }
    const endGesture = (): void => {
        isGestureActive.current = false
    }

    const pinchGesture = usePinchGesture({
        disableReanimated: true,
        onDeactivate: endGesture,
        testID: 'frequency-pinch',
        onUpdate: ({ scaleChange, focalX, focalY }) => {
            const fraction = getFraction(focalX, focalY)
            applyZoom({
                factor: scaleChange,
                fromFraction: fraction,
                toFraction: fraction,
            })
        },
    })
    // It also claims two fingers before the pager can take them for a swipe.
    const shiftGesture = usePanGesture({
        disableReanimated: true,
        onDeactivate: endGesture,
        minPointers: 2,
        minDistance: 0,
        averageTouches: true,
        onUpdate: ({ changeX, changeY }) =>
            applyZoom({
                factor: 1,
                fromFraction: getFraction(0, 0),
                toFraction: getFraction(changeX, changeY),
            }),
    })
    const cursorGesture = usePanGesture({
        disableReanimated: true,
        onDeactivate: endGesture,
        testID: 'frequency-cursor',
        maxPointers: 1,
        activateAfterLongPress: LONG_PRESS_DURATION_MS,
        onActivate: moveCursor,
        onUpdate: moveCursor,
    })
    const dismissGesture = useTapGesture({
        disableReanimated: true,
        testID: 'frequency-tap',
        maxDuration: LONG_PRESS_DURATION_MS,
        maxDistance: 10,
        onActivate: () => setCursorFractions(null),
    })
    const gesture = useCompetingGestures(
        useSimultaneousGestures(pinchGesture, shiftGesture),
        cursorGesture,
        dismissGesture,
    )

    const runAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
        zoom.applyZoom(ZOOM_ACTIONS[nativeEvent.actionName as ZoomAction])
    const actions = (Object.keys(ZOOM_ACTIONS) as ZoomAction[]).map(name => ({
        name,
        label: t(`plots.zoom.${name}`),
    }))

    return (
        <>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="img"
                    aria-label={summary}
                    accessibilityActions={actions}
                    onAccessibilityAction={runAction}
                    // Keeps the touch from an enclosing responder, such as a pager, during a gesture.
                    onStartShouldSetResponder={() => true}
                    onResponderTerminationRequest={() =>
                        !isGestureActive.current
                    }
                    style={getAreaStyle(area)}
                />
            </GestureDetector>
            <View pointerEvents="none" style={getAreaStyle(area)}>
                {children(
                    cursorFractions && {
                        x: cursorFractions.x * width,
                        y: cursorFractions.y * height,
                    },
                )}
            </View>
        </>
    )
}

export default FrequencyGestureArea
