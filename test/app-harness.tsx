import { act, fireEvent, render, screen } from '@testing-library/react-native'
import App from '@tonefall/App'
import { HOP_SIZE, SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import React from 'react'
import {
    AppState,
    type AppStateStatus,
    Dimensions,
    type ScaledSize,
} from 'react-native'

import { createFakeServices, type FakeServices } from './fakes/fake-services'
import { seedStorage } from './seed-storage'

const VIEW_LAYOUT = { x: 0, y: 0, width: 390, height: 480 }
const SETTLE_TIME_MS = 400

const measuredViews = new WeakSet()

/** The test renderer computes no layout, so each new view with an `onLayout` handler gets `VIEW_LAYOUT`. */
function emitLayouts() {
    const views = screen.UNSAFE_root.findAll(
        node => typeof node.type === 'string' && node.props.onLayout,
    )
    for (const view of views.filter(node => !measuredViews.has(node))) {
        measuredViews.add(view)
        view.props.onLayout({
            nativeEvent: { layout: VIEW_LAYOUT },
            persist() {},
        })
    }
}

export async function advanceTime(durationMs: number) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Lays out new views, and runs pending promises and animations. */
export async function settleApp() {
    for (let pass = 0; pass < 2; pass++) {
        await advanceTime(SETTLE_TIME_MS / 2)
        await act(async () => emitLayouts())
    }
}

/** Launches the whole app under fake timers. Pass earlier `services` to relaunch on their storage. */
export async function launchApp(
    storedData: Parameters<typeof seedStorage>[1] = {},
    services: FakeServices = createFakeServices(),
) {
    if (Object.keys(storedData).length > 0) {
        await seedStorage(services.storage, storedData)
    }
    render(<App services={services} />)
    await settleApp()
    return services
}

/** Unmounts the app, as when the user closes it. */
export async function closeApp() {
    await changeAppState('background')
    screen.unmount()
    await advanceTime(SETTLE_TIME_MS)
}

export async function pressControl(role: string, name: string | RegExp) {
    fireEvent.press(screen.getByRole(role, { name }))
    await settleApp()
}

export const pressButton = (name: string | RegExp) =>
    pressControl('button', name)
export const pressTab = (name: string | RegExp) => pressControl('tab', name)

/** Delivers `samples` hop by hop, with the clock advancing in step. */
export async function feedAudio(services: FakeServices, samples: Float32Array) {
    await act(async () => {
        for (let offset = 0; offset < samples.length; offset += HOP_SIZE) {
            const block = samples.subarray(offset, offset + HOP_SIZE)
            await jest.advanceTimersByTimeAsync(
                (1000 * block.length) / SAMPLE_RATE_HZ,
            )
            await services.audioInput.feed(block)
        }
    })
}

export async function changeAppState(appState: AppStateStatus) {
    await act(async () => AppState.emitChange(appState))
    await advanceTime(0)
}

export async function runAccessibilityAction(
    role: string,
    name: string | RegExp,
    actionName: string,
) {
    fireEvent(screen.getByRole(role, { name }), 'accessibilityAction', {
        nativeEvent: { actionName },
    })
    await settleApp()
}

/** Moves a slider as a screen reader does; a negative `stepCount` decrements. */
export async function adjustSlider(name: string | RegExp, stepCount: number) {
    for (let step = 0; step < Math.abs(stepCount); step++) {
        await runAccessibilityAction(
            'adjustable',
            name,
            stepCount > 0 ? 'increment' : 'decrement',
        )
    }
}

export async function typeText(label: string, text: string) {
    fireEvent.changeText(screen.getByLabelText(label), text)
    await settleApp()
}

export async function changeWindow(metrics: Partial<ScaledSize>) {
    await act(async () =>
        Dimensions.set({ window: { ...Dimensions.get('window'), ...metrics } }),
    )
    await settleApp()
}
