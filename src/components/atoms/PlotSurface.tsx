import { darkTheme, ThemeContext } from '@tonefall/theme/themes'
import React from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

/** The plot background. Its children use the dark palette in both themes. */
const PlotSurface: React.FC<ViewProps> = ({ style, ...viewProps }) => (
    <ThemeContext value={darkTheme}>
        <View {...viewProps} style={[styles.surface, style]} />
    </ThemeContext>
)

const styles = StyleSheet.create({
    surface: {
        backgroundColor: darkTheme.colors.plotBackground,
        overflow: 'hidden',
    },
})

export default PlotSurface
