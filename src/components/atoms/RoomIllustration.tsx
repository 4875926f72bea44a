import { useTheme } from '@tonefall/hooks/useTheme'
import React from 'react'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

const WAVEFRONTS = [
    { path: 'M92 58a30 30 0 0 1 0 32', opacity: 1 },
    { path: 'M114 50a56 56 0 0 1 0 48', opacity: 0.8 },
    { path: 'M138 45a80 80 0 0 1 0 58', opacity: 0.6 },
    { path: 'M164 42a106 106 0 0 1 0 64', opacity: 0.42 },
    { path: 'M192 42a134 134 0 0 1 0 64', opacity: 0.28 },
    { path: 'M222 45a164 164 0 0 1 0 58', opacity: 0.18 },
]

/** A speaker, its direct sound and two reflections, and a phone. Decorative. */
const RoomIllustration: React.FC = () => {
    const { colors } = useTheme()

    return (
        <Svg aria-hidden width="100%" height={148} viewBox="0 0 320 148">
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                <Rect
                    x={8}
                    y={8}
                    width={304}
                    height={132}
                    rx={12}
                    stroke={colors.track}
                    strokeWidth={2}
                />
                <Path
                    d="M84 54L168 10L250 54M84 94L168 138L250 94"
                    stroke={colors.secondaryAccent}
                    strokeWidth={1.5}
                    strokeDasharray="2 6"
                />
                {WAVEFRONTS.map(({ path, opacity }) => (
                    <Path
                        key={path}
                        d={path}
                        stroke={colors.accent}
                        strokeOpacity={opacity}
                        strokeWidth={3}
                    />
                ))}
                <G stroke={colors.text} strokeWidth={2}>
                    <Rect x={32} y={40} width={44} height={68} rx={8} />
                    <Circle cx={54} cy={57} r={5} />
                    <Circle cx={54} cy={85} r={13} />
                    <Circle cx={54} cy={85} r={4} />
                    <Rect x={258} y={46} width={32} height={56} rx={7} />
                </G>
                <Path
                    d="M266 72v4M271.5 66v16M277 69v10M282.5 73v2"
                    stroke={colors.accent}
                    strokeWidth={2}
                />
            </G>
        </Svg>
    )
}

export default React.memo(RoomIllustration)
