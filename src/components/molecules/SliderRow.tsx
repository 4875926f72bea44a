import AppText from '@tonefall/components/atoms/AppText'
import ValueSlider from '@tonefall/components/atoms/ValueSlider'
import { TABULAR_FIGURES } from '@tonefall/theme/fonts'
import { DISABLED_OPACITY, spacing } from '@tonefall/theme/metrics'
import React, { type ComponentProps } from 'react'
import { StyleSheet, View } from 'react-native'

/** A slider below its visible label and value. */
const SliderRow: React.FC<ComponentProps<typeof ValueSlider>> = ({
    style,
    ...sliderProps
}) => (
    <View
        style={[styles.row, sliderProps.isDisabled && styles.disabled, style]}
    >
        <View aria-hidden style={styles.heading}>
            <AppText variant="rowTitle" style={styles.label}>
                {sliderProps.label}
            </AppText>
            <AppText color="mutedText" style={styles.value}>
                {sliderProps.valueText}
            </AppText>
        </View>
        <ValueSlider {...sliderProps} />
    </View>
)

const styles = StyleSheet.create({
    row: { paddingTop: spacing.md },
    disabled: { opacity: DISABLED_OPACITY },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
    label: { flexShrink: 1 },
    value: TABULAR_FIGURES,
})

export default SliderRow
