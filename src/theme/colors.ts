export interface ColorPalette {
    background: string
    /** Cards, the tab bar and dialogs. */
    surface: string
    /** Titles, the main action and the live trace. */
    accent: string
    /** Text and icons on an `accent`, `success` or `error` fill. */
    onAccent: string
    secondaryAccent: string
    text: string
    mutedText: string
    success: string
    error: string
    divider: string
    /** The unfilled part of sliders, switches and bars. */
    track: string
    plotBackground: string
}

export type ColorToken = keyof ColorPalette

export const darkColors: ColorPalette = {
    background: '#303030',
    surface: '#1a1a1a',
    accent: '#ffd600',
    onAccent: '#1a1a1a',
    secondaryAccent: '#7ac6ff',
    text: '#ffffff',
    mutedText: '#cec6b4',
    success: '#40dd50',
    error: '#ffb4ab',
    divider: '#ffffff1f',
    track: '#4d4d4d',
    plotBackground: '#0b0b0d',
}

export const lightColors: ColorPalette = {
    background: '#ffffff',
    surface: '#eeeeee',
    accent: '#005d8f',
    onAccent: '#ffffff',
    secondaryAccent: '#665600',
    text: '#101010',
    mutedText: '#555555',
    success: '#1f7031',
    error: '#b3261e',
    divider: '#0000001f',
    track: '#bdbdbd',
    plotBackground: '#0b0b0d',
}

/** Returns the six-digit `hexColor` with an opacity from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
    return (
        hexColor +
        Math.round(opacity * 255)
            .toString(16)
            .padStart(2, '0')
    )
}
