import AppText from '@tonefall/components/atoms/AppText'
import Touchable from '@tonefall/components/atoms/Touchable'
import { useTheme } from '@tonefall/hooks/useTheme'
import { fontFamilies, MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { type ReactNode } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

interface ChoiceTileProps {
    label: string
    renderIcon: (color: string) => ReactNode
    isSelected: boolean
    onPress: () => void
    style?: StyleProp<ViewStyle>
}

const ChoiceTile: React.FC<ChoiceTileProps> = ({
    label,
    renderIcon,
    isSelected,
    onPress,
    style,
}) => {
    const { colors } = useTheme()
    const contentColor = isSelected ? 'onAccent' : 'mutedText'

    return (
        <Touchable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            style={[
                styles.tile,
                {
                    backgroundColor: isSelected
                        ? colors.accent
                        : colors.surface,
                },
                style,
            ]}
        >
            {renderIcon(colors[contentColor])}
            <AppText
                variant="footnote"
                color={contentColor}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={styles.label}
            >
                {label}
            </AppText>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    tile: {
        minHeight: 60,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        padding: spacing.xs,
        borderRadius: radii.tile,
    },
    label: { fontFamily: fontFamilies.semiBold, textAlign: 'center' },
})

export default ChoiceTile
