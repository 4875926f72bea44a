import AppText from '@tonefall/components/atoms/AppText'
import { useBottomInset } from '@tonefall/hooks/useBottomInset'
import { useOverlay } from '@tonefall/hooks/useOverlay'
import { spacing } from '@tonefall/theme/metrics'
import React, { type PropsWithChildren, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Modal, Portal, useTheme as usePaperTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const MAX_WIDTH = 440
const CORNER_RADIUS = 24

interface AppDialogProps extends PropsWithChildren {
    isVisible: boolean
    title: string
    /** Called for the backdrop and the Android back button. */
    onDismiss: () => void
    /** Buttons, the main one last. */
    actions: ReactNode
    /** False for forms, so that a stray tap on the backdrop discards no typed text. */
    isDismissedByBackdrop?: boolean
}

/** Its children render in a portal, outside the screen's contexts. */
const AppDialog: React.FC<AppDialogProps> = ({
    isVisible,
    title,
    onDismiss,
    actions,
    isDismissedByBackdrop = true,
    children,
}) => {
    const { t } = useTranslation()
    // Unlike `useTheme`, it keeps the app's palette when the dialog opens from a `PlotSurface`.
    const { colors } = usePaperTheme()
    const insets = useSafeAreaInsets()
    const bottomInset = useBottomInset()
    const { width, height } = useWindowDimensions()
    const [contentHeight, setContentHeight] = useState(0)
    const [viewportHeight, setViewportHeight] = useState(0)
    const isOverflowing = contentHeight > viewportHeight + 1
    useOverlay(isVisible)

    // On iOS, Paper splits `contentContainerStyle` between two views, which defeats relative sizes in it.
    const size = {
        width: Math.min(MAX_WIDTH, width - 2 * spacing.lg),
        maxHeight: height - insets.top - bottomInset - 2 * spacing.sm,
    }

    return (
        <Portal>
            <Modal
                visible={isVisible}
                dismissable={isDismissedByBackdrop}
                dismissableBackButton
                onDismiss={onDismiss}
                overlayAccessibilityLabel={t('common.close')}
                style={[styles.container, { marginBottom: bottomInset }]}
                contentContainerStyle={[
                    styles.surface,
                    { backgroundColor: colors.surface },
                ]}
            >
                <View
                    style={[
                        styles.dialog,
                        size,
                        { borderColor: colors.outlineVariant },
                    ]}
                >
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        alwaysBounceVertical={false}
                        persistentScrollbar
                        onLayout={({ nativeEvent }) =>
                            setViewportHeight(nativeEvent.layout.height)
                        }
                        onContentSizeChange={(_width, newHeight) =>
                            setContentHeight(newHeight)
                        }
                        style={styles.scrollView}
                        contentContainerStyle={styles.content}
                    >
                        <AppText
                            role="heading"
                            variant="heading"
                            color="accent"
                        >
                            {title}
                        </AppText>
                        {children}
                    </ScrollView>
                    <View
                        style={[
                            styles.actions,
                            isOverflowing && {
                                borderColor: colors.outlineVariant,
                            },
                        ]}
                    >
                        {actions}
                    </View>
                </View>
            </Modal>
        </Portal>
    )
}

const styles = StyleSheet.create({
    container: { alignItems: 'center' },
    surface: { borderRadius: CORNER_RADIUS },
    dialog: { borderRadius: CORNER_RADIUS, borderWidth: 1, overflow: 'hidden' },
    scrollView: { flexGrow: 0 },
    content: {
        padding: spacing.xl,
        paddingBottom: spacing.sm,
        gap: spacing.md,
    },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
        borderTopWidth: 1,
        borderColor: 'transparent',
    },
})

export default AppDialog
