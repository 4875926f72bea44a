import AppLogo from '@tonefall/components/atoms/AppLogo'
import AppText from '@tonefall/components/atoms/AppText'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { StyleSheet, View } from 'react-native'

interface LogoHeadingProps {
    title: string
    message: string
}

const LogoHeading: React.FC<LogoHeadingProps> = ({ title, message }) => (
    <View style={styles.heading}>
        <AppLogo size={88} />
        <AppText
            role="heading"
            variant="screenTitle"
            color="accent"
            style={[styles.text, styles.title]}
        >
            {title}
        </AppText>
        <AppText color="mutedText" style={styles.text}>
            {message}
        </AppText>
    </View>
)

const styles = StyleSheet.create({
    heading: {
        alignItems: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.md,
    },
    text: { maxWidth: 340, textAlign: 'center' },
    title: { marginTop: spacing.sm },
})

export default LogoHeading
