import AppText from '@tonefall/components/atoms/AppText'
import FractionBar from '@tonefall/components/atoms/FractionBar'
import Icon from '@tonefall/components/atoms/Icon'
import { useCategoryName } from '@tonefall/hooks/useCategoryName'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import type { RecognizedSound } from '@tonefall/types/recognition'
import { getCategoryIcon } from '@tonefall/utils/category-icons'
import React from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

interface RecognizedSoundLabelProps {
    sound: RecognizedSound
    hasConfidenceBar: boolean
    style?: StyleProp<ViewStyle>
}

const RecognizedSoundLabel: React.FC<RecognizedSoundLabelProps> = ({
    sound: { categoryId, confidence },
    hasConfidenceBar,
    style,
}) => {
    const { colors } = useTheme()
    const name = useCategoryName()(categoryId)
    const confidenceText = useFormatters().formatPercent(confidence)
    const textProps = {
        variant: 'control',
        numberOfLines: 1,
        maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE,
    } as const

    return (
        <View
            accessible
            aria-label={`${name} ${confidenceText}`}
            style={[styles.label, style]}
        >
            <View style={styles.row}>
                <Icon
                    name={getCategoryIcon(categoryId)}
                    size={18}
                    color={colors.secondaryAccent}
                />
                <AppText {...textProps} style={styles.name}>
                    {name}
                </AppText>
                <AppText
                    {...textProps}
                    color="accent"
                    style={styles.confidence}
                >
                    {confidenceText}
                </AppText>
            </View>
            {hasConfidenceBar && <FractionBar fraction={confidence} />}
        </View>
    )
}

const styles = StyleSheet.create({
    label: { gap: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    name: { flexGrow: 1, flexShrink: 1 },
    confidence: { flexShrink: 0 },
})

export default RecognizedSoundLabel
