import { act, renderHook } from '@testing-library/react-native'
import { useBottomInset } from '@tonefall/hooks/useBottomInset'
import React from 'react'
import { DeviceEventEmitter, Platform } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'

const INSETS = { top: 0, right: 0, bottom: 48, left: 0 }

function renderBottomInset() {
    return renderHook(useBottomInset, {
        wrapper: ({ children }) => (
            <SafeAreaInsetsContext value={INSETS}>
                {children}
            </SafeAreaInsetsContext>
        ),
    }).result
}

afterEach(() => jest.restoreAllMocks())

test('is the system bar while the keyboard is hidden', () => {
    expect(renderBottomInset().current).toBe(48)
})

test.each([
    ['android', 348],
    ['ios', 300],
])('on %s, a keyboard of 300 pt covers %d pt', (platform, expectedInset) => {
    jest.replaceProperty(Platform, 'OS', platform)
    const inset = renderBottomInset()

    act(() =>
        DeviceEventEmitter.emit('keyboardDidShow', {
            endCoordinates: { height: 300 },
        }),
    )

    expect(inset.current).toBe(expectedInset)
})
