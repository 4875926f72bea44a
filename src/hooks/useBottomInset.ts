import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The height at the window's bottom edge that the keyboard and the system bar cover together. */
export function useBottomInset(): number {
    const systemBarHeight = useSafeAreaInsets().bottom
    const [keyboardHeight, setKeyboardHeight] = useState(0)

    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
                setKeyboardHeight(endCoordinates.height),
            ),
            Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
        ]
        return () =>
            subscriptions.forEach(subscription => subscription.remove())
    }, [])

    // Android reports the keyboard's height above the navigation bar; iOS includes the home indicator.
    return Platform.OS === 'android'
        ? keyboardHeight + systemBarHeight
        : Math.max(keyboardHeight, systemBarHeight)
}
