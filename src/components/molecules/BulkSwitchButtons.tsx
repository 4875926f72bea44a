import OutlinedChip from '@tonefall/components/atoms/OutlinedChip'
import { useUndoableCategorySwitch } from '@tonefall/hooks/useUndoableCategorySwitch'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface BulkSwitchButtonsProps {
    /** Names the categories for screen readers and in the undo message. */
    name: string
    categoryIds: number[]
    enabledCount: number
}

/** "Enable all" and "Disable all" for a set of categories. */
const BulkSwitchButtons: React.FC<BulkSwitchButtonsProps> = ({
    name,
    categoryIds,
    enabledCount,
}) => {
    const { t } = useTranslation()
    const switchCategories = useUndoableCategorySwitch()

    return (
        <View style={styles.buttons}>
            <OutlinedChip
                label={t('filter.enableAll')}
                accessibilityLabel={t('filter.actionInGroup', {
                    action: t('filter.enableAll'),
                    name,
                })}
                isDisabled={enabledCount === categoryIds.length}
                onPress={() =>
                    switchCategories(
                        categoryIds,
                        true,
                        t('filter.enabled', { name }),
                    )
                }
            />
            <OutlinedChip
                label={t('filter.disableAll')}
                accessibilityLabel={t('filter.actionInGroup', {
                    action: t('filter.disableAll'),
                    name,
                })}
                isDisabled={enabledCount === 0}
                onPress={() =>
                    switchCategories(
                        categoryIds,
                        false,
                        t('filter.disabled', { name }),
                    )
                }
            />
        </View>
    )
}

const styles = StyleSheet.create({
    buttons: {
        flexShrink: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: spacing.sm,
    },
})

export default BulkSwitchButtons
