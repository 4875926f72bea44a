import type { ColorToken } from '@tonefall/theme/colors'
import {
    MAX_CHROME_FONT_SCALE,
    TABULAR_FIGURES,
    textStyles,
} from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import { clamp } from '@tonefall/utils/clamp'
import React from 'react'
import {
    type StyleProp,
    StyleSheet,
    useWindowDimensions,
    View,
    type ViewStyle,
} from 'react-native'

import AppText from './AppText'

/** The window width that a row of readouts needs at the default text size. It limits the size of their text. */
const MIN_ROW_WIDTH = 350

interface ReadoutProps {
    label: string
    value: string
    unit?: string
    /** A remark in its own letter case. */
    detail?: string
    color?: ColorToken
    /** Puts label, value, unit and detail in one line, to save height. */
    isSingleLine?: boolean
    style?: StyleProp<ViewStyle>
}

/** A labelled figure. Screen readers read it as one element: label, value, unit, detail. */
const Readout: React.FC<ReadoutProps> = ({
    label,
    value,
    unit,
    detail,
    color,
    isSingleLine,
    style,
}) => {
    const { width, height } = useWindowDimensions()
    const rowScale = Math.min(width, height) / MIN_ROW_WIDTH
    const valueSize = {
        fontSize: Math.min(1, rowScale) * textStyles.value.fontSize,
    }
    const textProps = {
        numberOfLines: 1,
        maxFontSizeMultiplier: clamp(rowScale, 1, MAX_CHROME_FONT_SCALE),
    }

    const detailText = detail !== undefined && (
        <AppText
            {...textProps}
            variant="footnote"
            color="mutedText"
            style={styles.detail}
        >
            {detail}
        </AppText>
    )

    return (
        <View
            accessible
            aria-label={[label, value, unit, detail].filter(Boolean).join(' ')}
            style={[isSingleLine && styles.singleLine, style]}
        >
            <View style={styles.row}>
                <AppText
                    {...textProps}
                    variant="overline"
                    color="mutedText"
                    style={styles.shrinking}
                >
                    {label}
                </AppText>
                {!isSingleLine && detailText}
            </View>
            <View style={styles.row}>
                <AppText
                    {...textProps}
                    variant="value"
                    color={color}
                    style={valueSize}
                >
                    {value}
                </AppText>
                {unit !== undefined && (
                    <AppText
                        {...textProps}
                        variant="caption"
                        color="mutedText"
                        style={styles.shrinking}
                    >
                        {unit}
                    </AppText>
                )}
                {isSingleLine && detailText}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'baseline',
        gap: spacing.xs,
        maxWidth: '100%',
    },
    singleLine: {
        flexDirection: 'row',
        alignItems: 'baseline',
        gap: spacing.sm,
    },
    shrinking: { flexShrink: 1 },
    detail: { flexShrink: 0, ...TABULAR_FIGURES },
})

export default Readout
