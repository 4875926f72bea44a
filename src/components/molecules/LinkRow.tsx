import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import Touchable from '@tonefall/components/atoms/Touchable'
import { useTheme } from '@tonefall/hooks/useTheme'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { StyleSheet } from 'react-native'

import ListRow, { type ListRowProps } from './ListRow'

interface LinkRowProps extends Omit<ListRowProps, 'trailing'> {
    value?: string
    onPress: () => void
}

/** A row that opens a screen, a menu or a dialog. */
const LinkRow: React.FC<LinkRowProps> = ({ value, onPress, ...rowProps }) => {
    const { colors } = useTheme()

    return (
        <Touchable
            aria-label={[rowProps.title, rowProps.description, value]
                .filter(Boolean)
                .join(', ')}
            onPress={onPress}
        >
            <ListRow
                {...rowProps}
                trailing={
                    <>
                        {value !== undefined && (
                            <AppText color="mutedText" style={styles.value}>
                                {value}
                            </AppText>
                        )}
                        <Icon
                            name="chevron-right"
                            size={20}
                            color={colors.mutedText}
                        />
                    </>
                }
            />
        </Touchable>
    )
}

const styles = StyleSheet.create({
    value: { maxWidth: '45%', marginRight: -spacing.sm, textAlign: 'right' },
})

export default LinkRow
