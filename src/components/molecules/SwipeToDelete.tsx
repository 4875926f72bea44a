import Touchable from '@tonefall/components/atoms/Touchable'
import { useTheme } from '@tonefall/hooks/useTheme'
import { spacing } from '@tonefall/theme/metrics'
import React, {
    type PropsWithChildren,
    useLayoutEffect,
    useRef,
    useState,
} from 'react'
import { type AccessibilityProps, StyleSheet } from 'react-native'
import Swipeable, {
    type SwipeableMethods,
    type SwipeableProps,
} from 'react-native-gesture-handler/ReanimatedSwipeable'

import SwipeDeleteAction from './SwipeDeleteAction'

const DELETE_DISTANCE = 112
const SLIDE_OUT_SPRING = { mass: 1, stiffness: 900, damping: 60 }

const renderDeleteAction: SwipeableProps['renderRightActions'] = progress => (
    <SwipeDeleteAction progress={progress} />
)

interface SwipeToDeleteProps extends PropsWithChildren<AccessibilityProps> {
    /** A change closes the row, because a list recycles it for another item. */
    itemId: string
    onPress: () => void
    onDelete: () => void
}

/** A pressable row that deletes on a swipe to the left. Offer screen readers the same through `accessibilityActions`. */
const SwipeToDelete: React.FC<SwipeToDeleteProps> = ({
    itemId,
    onPress,
    onDelete,
    children,
    ...accessibilityProps
}) => {
    const { colors } = useTheme()
    const swipeableRef = useRef<SwipeableMethods>(null)
    // The release that ends a swipe must not also count as a press.
    const isSwipingRef = useRef(false)
    const [deletionCount, setDeletionCount] = useState(0)

    useLayoutEffect(() => {
        swipeableRef.current?.reset()
        isSwipingRef.current = false
    }, [itemId])

    const pressUnlessSwiping = (): void => {
        if (!isSwipingRef.current) {
            onPress()
        }
        // A cancelled swipe emits no close event.
        isSwipingRef.current = false
    }

    const deleteItem = (): void => {
        isSwipingRef.current = false
        setDeletionCount(deletionCount + 1)
        onDelete()
    }

    return (
        <Swipeable
            // `reset` leaves an opened row's tap gesture enabled, which would cancel presses on its next item.
            key={deletionCount}
            ref={swipeableRef}
            rightThreshold={DELETE_DISTANCE}
            overshootRight={false}
            animationOptions={SLIDE_OUT_SPRING}
            renderRightActions={renderDeleteAction}
            onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
            onSwipeableClose={() => (isSwipingRef.current = false)}
            onSwipeableOpen={deleteItem}
            childrenContainerStyle={{ backgroundColor: colors.surface }}
        >
            <Touchable
                {...accessibilityProps}
                onPress={pressUnlessSwiping}
                style={styles.row}
            >
                {children}
            </Touchable>
        </Swipeable>
    )
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: spacing.lg },
})

export default SwipeToDelete
