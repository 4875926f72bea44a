import { useTheme } from '@tonefall/hooks/useTheme'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { type PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

interface CardSegmentProps extends PropsWithChildren {
    isFirst: boolean
    isLast: boolean
}

/** One row of a card in a virtualized list, where no view can wrap the card's rows. */
const CardSegment: React.FC<CardSegmentProps> = ({
    isFirst,
    isLast,
    children,
}) => {
    const { colors } = useTheme()

    return (
        <View
            style={[
                styles.segment,
                isFirst && styles.first,
                isLast && styles.last,
                { backgroundColor: colors.surface },
            ]}
        >
            {children}
            {!isLast && (
                <View
                    style={[
                        styles.divider,
                        { backgroundColor: colors.divider },
                    ]}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    segment: { overflow: 'hidden' },
    first: {
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
    },
    last: {
        borderBottomLeftRadius: radii.card,
        borderBottomRightRadius: radii.card,
    },
    divider: {
        position: 'absolute',
        bottom: 0,
        left: spacing.lg,
        right: spacing.lg,
        height: StyleSheet.hairlineWidth,
    },
})

export default CardSegment
