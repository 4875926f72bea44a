import { useWindowDimensions } from 'react-native'

/** The window's shorter side divided by the font scale: the width in which text of the default size would wrap alike. */
export function useScaledWindowWidth(): number {
    const { width, height, fontScale } = useWindowDimensions()
    return Math.min(width, height) / fontScale
}
