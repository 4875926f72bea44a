import Slider from '@react-native-community/slider'
import { useTheme } from '@tonefall/hooks/useTheme'
import { MIN_TOUCH_TARGET } from '@tonefall/theme/metrics'
import {
    ADJUSTMENT_ACTIONS,
    getAdjustmentDirection,
} from '@tonefall/utils/adjustment-actions'
import { clamp } from '@tonefall/utils/clamp'
import React from 'react'
import {
    type AccessibilityActionEvent,
    type StyleProp,
    StyleSheet,
    View,
    type ViewStyle,
} from 'react-native'

interface ValueSliderProps {
    /** Spoken by screen readers, with `valueText`. */
    label: string
    valueText: string
    value: number
    range: { min: number; max: number }
    step: number
    /** The change per screen-reader action. */
    accessibilityStep?: number
    isDisabled?: boolean
    onChange: (value: number) => void
    style?: StyleProp<ViewStyle>
}

const ValueSlider: React.FC<ValueSliderProps> = ({
    label,
    valueText,
    value,
    range,
    step,
    accessibilityStep = step,
    isDisabled = false,
    onChange,
    style,
}) => {
    const { colors } = useTheme()

    // The native slider reports single-precision values, such as 0.30000001 for a step of 0.1.
    const reportValue = (rawValue: number): void =>
        onChange(clamp(Number(rawValue.toFixed(5)), range.min, range.max))

    const adjustValue = (event: AccessibilityActionEvent): void =>
        reportValue(value + getAdjustmentDirection(event) * accessibilityStep)

    // The wrapper is the accessible element, because the native slider speaks a percentage instead of `valueText`.
    return (
        <View
            accessible
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuetext={valueText}
            aria-disabled={isDisabled}
            accessibilityActions={ADJUSTMENT_ACTIONS}
            onAccessibilityAction={isDisabled ? undefined : adjustValue}
            style={style}
        >
            <View aria-hidden>
                <Slider
                    tapToSeek
                    disabled={isDisabled}
                    // The slider treats a value of 0 as unset, so its own range starts at 0.
                    value={value - range.min}
                    maximumValue={range.max - range.min}
                    step={step}
                    minimumTrackTintColor={colors.accent}
                    maximumTrackTintColor={colors.track}
                    thumbTintColor={colors.accent}
                    onValueChange={offset => reportValue(range.min + offset)}
                    style={styles.slider}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    slider: { height: MIN_TOUCH_TARGET },
})

export default ValueSlider
