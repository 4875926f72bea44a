import AppText from '@tonefall/components/atoms/AppText'
import type { IconName } from '@tonefall/components/atoms/Icon'
import IconBadge from '@tonefall/components/atoms/IconBadge'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import React, { type PropsWithChildren } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

interface StatusMessageProps extends PropsWithChildren {
    icon: IconName
    title: string
    message: string
}

/** An empty, blocked or failed state, centred in the available space. Its children are the buttons. */
const StatusMessage: React.FC<StatusMessageProps> = ({
    icon,
    title,
    message,
    children,
}) => (
    <ScrollView contentContainerStyle={styles.content}>
        <IconBadge icon={icon} size={72} />
        <AppText
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={[styles.text, styles.title]}
        >
            {title}
        </AppText>
        <AppText color="mutedText" style={styles.text}>
            {message}
        </AppText>
        {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
)

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.xl,
    },
    text: { maxWidth: 340, textAlign: 'center' },
    title: { marginTop: spacing.sm },
    actions: {
        minWidth: 220,
        maxWidth: '100%',
        gap: spacing.sm,
        marginTop: spacing.lg,
    },
})

export default StatusMessage
