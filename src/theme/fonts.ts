import type { TextStyle } from 'react-native'

/** Each weight is its own family, named like its file, which both platforms resolve. */
export const fontFamilies = {
    regular: 'Inter-Regular',
    medium: 'Inter-Medium',
    semiBold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
    extraBold: 'Inter-ExtraBold',
}

export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] }

export const textStyles = {
    screenTitle: {
        fontFamily: fontFamilies.extraBold,
        fontSize: 26,
        lineHeight: 32,
        letterSpacing: -0.4,
    },
    heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 28 },
    sectionTitle: {
        fontFamily: fontFamilies.bold,
        fontSize: 17,
        lineHeight: 24,
    },
    rowTitle: {
        fontFamily: fontFamilies.semiBold,
        fontSize: 15,
        lineHeight: 20,
    },
    body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
    control: {
        fontFamily: fontFamilies.semiBold,
        fontSize: 13,
        lineHeight: 18,
        ...TABULAR_FIGURES,
    },
    caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
    footnote: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 16 },
    overline: {
        fontFamily: fontFamilies.semiBold,
        fontSize: 11,
        lineHeight: 16,
        letterSpacing: 0.6,
        textTransform: 'uppercase',
    },
    value: {
        fontFamily: fontFamilies.semiBold,
        fontSize: 24,
        lineHeight: 30,
        ...TABULAR_FIGURES,
    },
    display: {
        fontFamily: fontFamilies.bold,
        fontSize: 40,
        lineHeight: 48,
        ...TABULAR_FIGURES,
    },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof textStyles

/** Limit of the system text scale for text in fixed-size chrome, such as bars and readouts. */
export const MAX_CHROME_FONT_SCALE = 1.3
