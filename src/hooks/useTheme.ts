import { type Theme, ThemeContext } from '@tonefall/theme/themes'
import { useContext } from 'react'

export function useTheme(): Theme {
    return useContext(ThemeContext)
}
