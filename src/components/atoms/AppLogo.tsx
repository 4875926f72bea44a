import { darkColors } from '@tonefall/theme/colors'
import React from 'react'
import Svg, { G, Path, Rect } from 'react-native-svg'

interface AppLogoProps {
    size: number
}

/** The app icon of assets/icon.svg. */
const AppLogo: React.FC<AppLogoProps> = ({ size }) => (
    <Svg width={size} height={size} viewBox="18 18 72 72">
        <Rect
            x={18}
            y={18}
            width={72}
            height={72}
            rx={16}
            fill={darkColors.surface}
        />
        <G fill="none" strokeWidth={6.4} strokeLinecap="round">
            <Path
                d="M35 35v4M44.5 35v13M54 35v25M63.5 35v9M73 35v6"
                stroke={darkColors.accent}
            />
            <Path
                d="M35 48v.01M44.5 57v3M54 69v1.5M63.5 53v4M73 50v.01"
                stroke="#ffb800"
                opacity={0.82}
            />
            <Path
                d="M35 57v.01M44.5 69v.01M54 79.5v.01M63.5 66v.01"
                stroke="#ff9500"
                opacity={0.55}
            />
        </G>
    </Svg>
)

export default AppLogo
