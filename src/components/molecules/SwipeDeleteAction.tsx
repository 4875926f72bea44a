import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import { useTheme } from '@tonefall/hooks/useTheme'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, {
    type SharedValue,
    useAnimatedStyle,
} from 'react-native-reanimated'

interface SwipeDeleteActionProps {
    /** 0 while the row is closed. */
    progress: SharedValue<number>
}

/** What a swiped row uncovers. */
const SwipeDeleteAction: React.FC<SwipeDeleteActionProps> = ({ progress }) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    // Behind a closed row, the fill would tint the card's anti-aliased corners.
    const visibility = useAnimatedStyle(() => ({
        opacity: progress.value > 0 ? 1 : 0,
    }))

    return (
        <Animated.View
            aria-hidden
            style={[
                styles.action,
                { backgroundColor: colors.error },
                visibility,
            ]}
        >
            <Icon name="delete" color={colors.onAccent} />
            <AppText variant="control" color="onAccent">
                {t('common.delete')}
            </AppText>
        </Animated.View>
    )
}

const styles = StyleSheet.create({
    action: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
    },
})

export default SwipeDeleteAction
