import { act, screen } from '@testing-library/react-native'
import type { AnalyzerView, Settings } from '@tonefall/models/settings'
import { createGestureController } from 'react-native-gesture-handler/jest-utils'

import { launchApp } from './app-harness'

/** Launches the app with `view` as the Analyzer's only page. */
export function launchView(
    view: AnalyzerView,
    settings: Partial<Settings> = {},
) {
    return launchApp({ settings: { enabledViews: [view], ...settings } })
}

/** Runs the gesture with `testID` from touch to release, with one update per entry of `events`. */
export function performGesture(
    testID: string,
    ...events: Record<string, number>[]
) {
    const gesture = createGestureController(testID)
    act(() => gesture.begin(events[0]))
    act(() => gesture.activate(events[0]))
    events.forEach(event => act(() => gesture.update(event)))
    act(() => gesture.end(events.at(-1)))
}

export function getCursor() {
    return screen.getByRole('adjustable', { name: 'Cursor' })
}
