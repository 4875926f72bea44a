import AlertText from '@tonefall/components/atoms/AlertText'
import Icon, { type IconName } from '@tonefall/components/atoms/Icon'
import OutlinedChip from '@tonefall/components/atoms/OutlinedChip'
import { useTheme } from '@tonefall/hooks/useTheme'
import { radii, spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

interface NoticeBannerProps {
    icon: IconName
    message: string
    isError?: boolean
    action?: { label: string; onPress: () => void }
    style?: StyleProp<ViewStyle>
}

/** An inline explanation with at most one action. */
const NoticeBanner: React.FC<NoticeBannerProps> = ({
    icon,
    message,
    isError,
    action,
    style,
}) => {
    const { colors } = useTheme()

    return (
        <View
            style={[
                styles.banner,
                {
                    backgroundColor: colors.surface,
                    borderColor: isError ? colors.error : colors.divider,
                },
                style,
            ]}
        >
            <View style={styles.content}>
                <Icon
                    name={icon}
                    size={20}
                    color={isError ? colors.error : colors.secondaryAccent}
                />
                <AlertText style={styles.message}>{message}</AlertText>
            </View>
            {action && <OutlinedChip {...action} />}
        </View>
    )
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: spacing.md,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.tile,
        borderWidth: 1,
    },
    content: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 160,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.sm,
    },
    message: { flex: 1 },
})

export default NoticeBanner
