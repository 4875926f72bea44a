import AppText from '@tonefall/components/atoms/AppText'
import { useKeyboardHeight } from '@tonefall/hooks/useKeyboardHeight'
import { useTheme } from '@tonefall/hooks/useTheme'
import { spacing } from '@tonefall/theme/metrics'
import React, { type PropsWithChildren, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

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

/** Its children render in a portal, outside the navigation context. */
const AppDialog: React.FC<AppDialogProps> = ({
    isVisible,
    title,
    onDismiss,
    actions,
    isDismissedByBackdrop = true,
    children,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const insets = useSafeAreaInsets()
    const keyboardHeight = useKeyboardHeight()

    return (
        <Portal>
            <Modal
                visible={isVisible}
                dismissable={isDismissedByBackdrop}
                dismissableBackButton
                onDismiss={onDismiss}
                overlayAccessibilityLabel={t('common.close')}
                style={[
                    styles.container,
                    { marginBottom: Math.max(keyboardHeight, insets.bottom) },
                ]}
                contentContainerStyle={[
                    styles.dialog,
                    {
                        backgroundColor: colors.surface,
                        borderColor: colors.divider,
                    },
                ]}
            >
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.content}
                >
                    <AppText role="heading" variant="heading" color="accent">
                        {title}
                    </AppText>
                    {children}
                </ScrollView>
                <View style={styles.actions}>{actions}</View>
            </Modal>
        </Portal>
    )
}

const styles = StyleSheet.create({
    container: { padding: spacing.lg, alignItems: 'center' },
    dialog: {
        width: '100%',
        maxWidth: 440,
        maxHeight: '100%',
        borderRadius: 24,
        borderWidth: 1,
    },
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
        padding: spacing.lg,
        paddingTop: spacing.sm,
    },
})

export default AppDialog
