import AppText from '@tonefall/components/atoms/AppText'
import { spacing } from '@tonefall/theme/metrics'
import React, { type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

export interface ListRowProps {
    title: string
    description?: string
    leading?: ReactNode
    trailing?: ReactNode
}

/** The layout of a row, without a role of its own. */
const ListRow: React.FC<ListRowProps> = ({
    title,
    description,
    leading,
    trailing,
}) => (
    <View style={styles.row}>
        {leading}
        <View style={styles.text}>
            <AppText variant="rowTitle">{title}</AppText>
            {description !== undefined && (
                <AppText variant="caption" color="mutedText">
                    {description}
                </AppText>
            )}
        </View>
        {trailing}
    </View>
)

const styles = StyleSheet.create({
    row: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    text: { flex: 1, gap: 2 },
})

export default ListRow
