import { createContext } from 'react'

import { type ColorPalette, darkColors, lightColors } from './colors'

export interface Theme {
    isDark: boolean
    colors: ColorPalette
}

export const darkTheme: Theme = { isDark: true, colors: darkColors }
export const lightTheme: Theme = { isDark: false, colors: lightColors }

export const ThemeContext = createContext(darkTheme)
