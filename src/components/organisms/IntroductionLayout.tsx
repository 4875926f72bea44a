import FilledButton from '@tonefall/components/atoms/FilledButton'
import type { IconName } from '@tonefall/components/atoms/Icon'
import IconBadge from '@tonefall/components/atoms/IconBadge'
import ListRow from '@tonefall/components/molecules/ListRow'
import LogoHeading from '@tonefall/components/molecules/LogoHeading'
import RowCard from '@tonefall/components/molecules/RowCard'
import ScreenFrame from '@tonefall/components/molecules/ScreenFrame'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

interface IntroductionLayoutProps {
    title: string
    message: string
    points: { icon: IconName; title: string; description: string }[]
    buttonLabel: string
    isBusy?: boolean
    onContinue: () => void
}

/** A full screen with the logo, a list of points and one button. */
const IntroductionLayout: React.FC<IntroductionLayoutProps> = ({
    title,
    message,
    points,
    buttonLabel,
    isBusy,
    onContinue,
}) => (
    <ScreenFrame>
        <ScrollView contentContainerStyle={[styles.column, styles.content]}>
            <LogoHeading title={title} message={message} />
            <RowCard>
                {points.map(({ icon, ...text }) => (
                    <ListRow
                        key={icon}
                        {...text}
                        leading={<IconBadge icon={icon} />}
                    />
                ))}
            </RowCard>
        </ScrollView>
        <View style={[styles.column, styles.footer]}>
            <FilledButton
                label={buttonLabel}
                isLoading={isBusy}
                onPress={onContinue}
            />
        </View>
    </ScreenFrame>
)

const styles = StyleSheet.create({
    column: {
        width: '100%',
        maxWidth: 520,
        alignSelf: 'center',
        paddingHorizontal: spacing.lg,
    },
    content: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: spacing.md,
        paddingVertical: spacing.sm,
    },
    footer: { paddingVertical: spacing.md },
})

export default IntroductionLayout
