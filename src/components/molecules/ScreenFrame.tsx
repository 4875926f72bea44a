import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useIsLandscape } from '@tonefall/hooks/useIsLandscape'
import { useTheme } from '@tonefall/hooks/useTheme'
import React, { type PropsWithChildren, useContext } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** A screen's background. Keeps its children clear of the system bars and the keyboard. */
const ScreenFrame: React.FC<PropsWithChildren> = ({ children }) => {
    const { colors } = useTheme()
    const insets = useSafeAreaInsets()
    const isLandscape = useIsLandscape()
    // The tab bar covers the bottom inset in portrait and the left inset in landscape.
    const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined
    const padding = {
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingLeft: hasTabBar && isLandscape ? 0 : insets.left,
        paddingBottom: hasTabBar && !isLandscape ? 0 : insets.bottom,
    }

    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.fill, { backgroundColor: colors.background }]}
        >
            <View style={[styles.fill, padding]}>{children}</View>
        </KeyboardAvoidingView>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
})

export default ScreenFrame
