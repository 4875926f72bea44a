import { useTheme } from '@tonefall/hooks/useTheme'
import { fontFamilies } from '@tonefall/theme/fonts'
import React from 'react'
import { Text, type TextProps } from 'react-native-svg'

export const PLOT_LABEL_FONT_SIZE = 11

interface PlotLabelProps extends Omit<TextProps, 'y'> {
    /** Vertical centre of the text. */
    y: number
    fontSize?: number
}

/** Text inside an SVG plot. */
const PlotLabel: React.FC<PlotLabelProps> = ({
    y,
    fontSize = PLOT_LABEL_FONT_SIZE,
    ...textProps
}) => {
    const { colors } = useTheme()
    const baselineOffset = 0.36 * fontSize

    return (
        <Text
            fill={colors.mutedText}
            fontFamily={fontFamilies.regular}
            textAnchor="middle"
            {...textProps}
            fontSize={fontSize}
            y={y + baselineOffset}
        />
    )
}

export default PlotLabel
