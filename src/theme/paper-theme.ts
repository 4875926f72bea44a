import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper'

import { applyOpacity } from './colors'
import { fontFamilies } from './fonts'
import type { Theme } from './themes'

function applyFontFamilies(fonts: MD3Theme['fonts']): MD3Theme['fonts'] {
    const entries = Object.entries(fonts).map(([variant, font]) => [
        variant,
        {
            ...font,
            fontFamily:
                font.fontWeight === '500'
                    ? fontFamilies.semiBold
                    : fontFamilies.regular,
            fontWeight: 'normal',
        },
    ])
    return Object.fromEntries(entries)
}

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme
    const { surface } = colors
    return {
        ...baseTheme,
        fonts: applyFontFamilies(baseTheme.fonts),
        colors: {
            ...baseTheme.colors,
            primary: colors.accent,
            onPrimary: colors.onAccent,
            primaryContainer: applyOpacity(colors.accent, 0.2),
            onPrimaryContainer: colors.text,
            secondary: colors.secondaryAccent,
            secondaryContainer: colors.accent,
            onSecondaryContainer: colors.onAccent,
            background: colors.background,
            onBackground: colors.text,
            surface,
            onSurface: colors.text,
            surfaceVariant: colors.track,
            onSurfaceVariant: colors.mutedText,
            inverseSurface: colors.text,
            inverseOnSurface: colors.background,
            outline: colors.mutedText,
            outlineVariant: colors.divider,
            error: colors.error,
            backdrop: '#000000a6',
            elevation: {
                level0: 'transparent',
                level1: surface,
                level2: surface,
                level3: surface,
                level4: surface,
                level5: surface,
            },
        },
    }
}
