import type { ColorToken } from '@tonefall/theme/colors'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

import AppText from './AppText'

interface ReadoutProps {
    label: string
    value: string
    unit?: string
    /** Follows the label, in its own letter case. */
    detail?: string
    color?: ColorToken
    style?: StyleProp<ViewStyle>
}

/** A labelled figure. Screen readers read it as one element: label, value, unit, detail. */
const Readout: React.FC<ReadoutProps> = ({
    label,
    value,
    unit,
    detail,
    color,
    style,
}) => {
    const textProps = {
        numberOfLines: 1,
        maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE,
    }

    return (
        <View
            accessible
            aria-label={[label, value, unit, detail].filter(Boolean).join(' ')}
            style={style}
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
                {detail !== undefined && (
                    <AppText
                        {...textProps}
                        variant="footnote"
                        color="mutedText"
                        style={styles.detail}
                    >
                        {detail}
                    </AppText>
                )}
            </View>
            <View style={styles.row}>
                <AppText {...textProps} variant="value" color={color}>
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
    shrinking: { flexShrink: 1 },
    detail: { flexShrink: 0, fontVariant: ['tabular-nums'] },
})

export default Readout
