import { useOverlay } from '@tonefall/hooks/useOverlay'
import { useTheme } from '@tonefall/hooks/useTheme'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { type PropsWithChildren, type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import {
    BackHandler,
    Platform,
    StyleSheet,
    useWindowDimensions,
    View,
} from 'react-native'
import { Menu } from 'react-native-paper'

const MENU_WIDTH = 272

interface AppMenuProps extends PropsWithChildren {
    isOpen: boolean
    anchor: ReactNode
    /** True for an anchor at the right end of the header: the menu opens below it, aligned with it. */
    isInHeader?: boolean
    /** Called for a tap outside the menu and for the Android back button. */
    onDismiss: () => void
}

/** Rows that open beside an anchor. They render in a portal, outside the screen's contexts. */
const AppMenu: React.FC<AppMenuProps> = ({
    isOpen,
    anchor,
    isInHeader,
    onDismiss,
    children,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const windowWidth = useWindowDimensions().width
    useOverlay(isOpen)

    // Paper's handler does not consume the press, which would then also leave the screen or the app.
    useEffect(() => {
        if (isOpen && Platform.OS === 'android') {
            const subscription = BackHandler.addEventListener(
                'hardwareBackPress',
                () => {
                    onDismiss()
                    return true
                },
            )
            return () => subscription.remove()
        }
    }, [isOpen, onDismiss])

    if (!isOpen) {
        return anchor
    }
    // Paper aligns a menu with either edge of its anchor, and a narrow window may have room for neither.
    const centeredPosition = !isInHeader &&
        windowWidth < 2 * MENU_WIDTH && {
            left: (windowWidth - MENU_WIDTH) / 2,
        }
    return (
        <Menu
            visible
            anchor={anchor}
            anchorPosition={isInHeader ? 'bottom' : 'top'}
            // In edge-to-edge mode, the anchor's position already includes the status bar.
            statusBarHeight={0}
            style={centeredPosition}
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.close')}
            contentStyle={[styles.menu, { borderColor: colors.divider }]}
        >
            <View style={styles.rows}>{children}</View>
        </Menu>
    )
}

const styles = StyleSheet.create({
    menu: { borderRadius: radii.card, borderWidth: 1 },
    rows: { width: MENU_WIDTH, paddingHorizontal: spacing.lg },
})

export default AppMenu
