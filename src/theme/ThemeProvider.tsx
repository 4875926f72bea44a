import Icon, { type IconName } from '@tonefall/components/atoms/Icon'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { selectSettings } from '@tonefall/store/reducers/settings'
import React, { type PropsWithChildren, useMemo } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider } from 'react-native-paper'

import { createPaperTheme } from './paper-theme'
import { darkTheme, lightTheme, ThemeContext } from './themes'

const PAPER_SETTINGS: React.ComponentProps<typeof PaperProvider>['settings'] = {
    icon: ({ name, size, color }) => (
        <Icon name={name as IconName} size={size} color={color} />
    ),
}

const ThemeProvider: React.FC<PropsWithChildren> = ({ children }) => {
    const themeMode = useAppSelector(state => selectSettings(state).themeMode)
    const systemMode = useColorScheme()
    const activeMode = themeMode === 'system' ? systemMode : themeMode
    const theme = activeMode === 'light' ? lightTheme : darkTheme
    const paperTheme = useMemo(() => createPaperTheme(theme), [theme])

    return (
        <ThemeContext value={theme}>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                {children}
            </PaperProvider>
        </ThemeContext>
    )
}

export default ThemeProvider
