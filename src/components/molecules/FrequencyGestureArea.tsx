import type { FrequencyZoom } from '@tonefall/hooks/useFrequencyZoom'
import { usePlotCursor } from '@tonefall/hooks/usePlotCursor'
import type {
    FrequencyDirection,
    PlotCursorState,
    PlotPoint,
} from '@tonefall/types/plots'
import type { PlotArea } from '@tonefall/utils/axis-ticks'
import type { ZoomStep } from '@tonefall/utils/frequency-axis'
import { getAreaSize, getAreaStyle } from '@tonefall/utils/plot-area'
import React, { type ReactNode, useRef } from 'react'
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
    direction: FrequencyDirection
    zoom: FrequencyZoom
    /** The spoken summary of the plot. */
    summary: string
    /** Drawn over `area`. */
    children: (cursor: PlotCursorState | null) => ReactNode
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
    const { cursor, moveCursor, centerCursor, removeCursor } = usePlotCursor(
        { width, height },
        direction,
    )
    const isGestureActive = useRef(false)

    const getFraction = (x: number, y: number): number =>
        direction === 'up' ? 1 - y / height : x / width
    const dragCursor = (position: PlotPoint): void => {
        isGestureActive.current = true
        moveCursor(position)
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
        onActivate: dragCursor,
        onUpdate: dragCursor,
    })
    const dismissGesture = useTapGesture({
        disableReanimated: true,
        testID: 'frequency-tap',
        maxDuration: LONG_PRESS_DURATION_MS,
        maxDistance: 10,
        onActivate: removeCursor,
    })
    const gesture = useCompetingGestures(
        useSimultaneousGestures(pinchGesture, shiftGesture),
        cursorGesture,
        dismissGesture,
    )

    const runAction = ({
        nativeEvent: { actionName },
    }: AccessibilityActionEvent): void => {
        if (actionName === 'placeCursor') {
            centerCursor()
        } else if (actionName === 'removeCursor') {
            removeCursor()
        } else {
            zoom.applyZoom(ZOOM_ACTIONS[actionName as ZoomAction])
        }
    }
    const actions = [
        ...(Object.keys(ZOOM_ACTIONS) as ZoomAction[]).map(name => ({
            name,
            label: t(`plots.zoom.${name}`),
        })),
        cursor
            ? { name: 'removeCursor', label: t('plots.cursor.remove') }
            : { name: 'placeCursor', label: t('plots.cursor.place') },
    ]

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
                {children(cursor)}
            </View>
        </>
    )
}

export default FrequencyGestureArea
