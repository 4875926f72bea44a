import { useScreenInsets } from '@tonefall/hooks/useScreenInsets'
import { useTheme } from '@tonefall/hooks/useTheme'
import React, { type PropsWithChildren } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'

import PlaybackBar from './PlaybackBar'

interface ScreenFrameProps extends PropsWithChildren {
    /** Lets scrolling content pass under the home indicator; the content then adds the inset itself. */
    isBottomEdgeOpen?: boolean
}

/** A screen's background. Keeps its children clear of the system bars and the keyboard. */
const ScreenFrame: React.FC<ScreenFrameProps> = ({
    isBottomEdgeOpen,
    children,
}) => {
    const { colors } = useTheme()
    const insets = useScreenInsets()
    const padding = {
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingLeft: insets.left,
        paddingBottom: isBottomEdgeOpen ? 0 : insets.bottom,
    }

    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.fill, { backgroundColor: colors.background }]}
        >
            <View style={[styles.fill, padding]}>
                {children}
                <PlaybackBar
                    bottomInset={isBottomEdgeOpen ? insets.bottom : 0}
                />
            </View>
        </KeyboardAvoidingView>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
})

export default ScreenFrame
