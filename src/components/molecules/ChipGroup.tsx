import OutlinedChip from '@tonefall/components/atoms/OutlinedChip'
import { spacing } from '@tonefall/theme/metrics'
import React, { type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

interface ChipGroupProps<Value> {
    options: { value: Value; label: string }[]
    selectedValue: Value
    onSelect: (value: Value) => void
}

/** A wrapping row of chips, of which one is selected. */
const ChipGroup = <Value,>({
    options,
    selectedValue,
    onSelect,
}: ChipGroupProps<Value>): ReactNode => (
    <View style={styles.group}>
        {options.map(({ value, label }) => (
            <OutlinedChip
                key={label}
                label={label}
                isSelected={value === selectedValue}
                onPress={() => onSelect(value)}
            />
        ))}
    </View>
)

const styles = StyleSheet.create({
    group: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        flexShrink: 1,
        columnGap: spacing.sm,
    },
})

export default ChipGroup
