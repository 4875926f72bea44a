import React, {
    createContext,
    type PropsWithChildren,
    useCallback,
    useState,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

/** Counts a dialog or menu as open until the returned function is called. */
type RegisterOverlay = () => () => void

export const OverlayContext = createContext<RegisterOverlay>(() => () => {})

/** Hosts Paper's portals, and hides its children from screen readers while an overlay is open. */
export const OverlayProvider: React.FC<PropsWithChildren> = ({ children }) => {
    const [overlayCount, setOverlayCount] = useState(0)
    const isCovered = overlayCount > 0

    const registerOverlay = useCallback<RegisterOverlay>(() => {
        setOverlayCount(count => count + 1)
        return () => setOverlayCount(count => count - 1)
    }, [])

    return (
        <OverlayContext value={registerOverlay}>
            <Portal.Host>
                <View
                    // A flattened view would reparent the screens each time it is hidden.
                    collapsable={false}
                    accessibilityElementsHidden={isCovered}
                    importantForAccessibility={
                        isCovered ? 'no-hide-descendants' : 'auto'
                    }
                    style={styles.content}
                >
                    {children}
                </View>
            </Portal.Host>
        </OverlayContext>
    )
}

const styles = StyleSheet.create({
    content: { flex: 1 },
})
