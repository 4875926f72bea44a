import FilledButton from '@tonefall/components/atoms/FilledButton'
import type { IconName } from '@tonefall/components/atoms/Icon'
import IconBadge from '@tonefall/components/atoms/IconBadge'
import ListRow from '@tonefall/components/molecules/ListRow'
import LogoHeading from '@tonefall/components/molecules/LogoHeading'
import RowCard from '@tonefall/components/molecules/RowCard'
import ScreenFrame from '@tonefall/components/molecules/ScreenFrame'
import { useIsLandscape } from '@tonefall/hooks/useIsLandscape'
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

/** A full screen with the logo, a list of points and one button. In landscape the list is beside the rest. */
const IntroductionLayout: React.FC<IntroductionLayoutProps> = ({
    title,
    message,
    points,
    buttonLabel,
    isBusy,
    onContinue,
}) => {
    const isLandscape = useIsLandscape()
    const pointList = (
        <RowCard>
            {points.map(({ icon, ...text }) => (
                <ListRow
                    key={icon}
                    {...text}
                    leading={<IconBadge icon={icon} />}
                />
            ))}
        </RowCard>
    )

    return (
        <ScreenFrame>
            <View style={styles.columns}>
                <View style={styles.column}>
                    <ScrollView contentContainerStyle={styles.content}>
                        <LogoHeading title={title} message={message} />
                        {!isLandscape && pointList}
                    </ScrollView>
                    <FilledButton
                        label={buttonLabel}
                        isLoading={isBusy}
                        onPress={onContinue}
                        style={styles.button}
                    />
                </View>
                {isLandscape && (
                    <View style={styles.column}>
                        <ScrollView contentContainerStyle={styles.content}>
                            {pointList}
                        </ScrollView>
                    </View>
                )}
            </View>
        </ScreenFrame>
    )
}

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
    column: { flex: 1, maxWidth: 520 },
    content: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    button: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
})

export default IntroductionLayout
