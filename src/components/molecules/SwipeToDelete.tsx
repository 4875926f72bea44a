import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import { useTheme } from '@tonefall/hooks/useTheme'
import { spacing } from '@tonefall/theme/metrics'
import React, {
    type PropsWithChildren,
    type ReactNode,
    useLayoutEffect,
    useRef,
} from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
    type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'

const DELETE_DISTANCE = 112
const SLIDE_OUT_SPRING = { mass: 1, stiffness: 900, damping: 60 }

interface SwipeToDeleteProps extends PropsWithChildren {
    /** A change closes the row, because a list recycles it for another item. */
    itemId: string
    onDelete: () => void
}

/** Deletes on a swipe to the left. The children must offer the same action to screen readers. */
const SwipeToDelete: React.FC<SwipeToDeleteProps> = ({
    itemId,
    onDelete,
    children,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const swipeableRef = useRef<SwipeableMethods>(null)

    useLayoutEffect(() => swipeableRef.current?.reset(), [itemId])

    const renderAction = (): ReactNode => (
        <View
            aria-hidden
            style={[styles.action, { backgroundColor: colors.error }]}
        >
            <Icon name="delete" color={colors.onAccent} />
            <AppText variant="control" color="onAccent">
                {t('common.delete')}
            </AppText>
        </View>
    )

    return (
        <Swipeable
            ref={swipeableRef}
            rightThreshold={DELETE_DISTANCE}
            overshootRight={false}
            animationOptions={SLIDE_OUT_SPRING}
            renderRightActions={renderAction}
            onSwipeableOpen={onDelete}
            childrenContainerStyle={{ backgroundColor: colors.surface }}
        >
            {children}
        </Swipeable>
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

export default SwipeToDelete
