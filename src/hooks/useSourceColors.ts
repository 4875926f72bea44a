import type { NoiseSource } from '@tonefall/models/session'

import { useTheme } from './useTheme'

/** Returns a colour for each of the four categories with the largest shares, in that order. */
export function useSourceColors(
    noiseSources: NoiseSource[],
): Map<number, string> {
    const { colors } = useTheme()
    const palette = [
        colors.accent,
        colors.secondaryAccent,
        colors.error,
        colors.success,
    ]
    const categoryIds = noiseSources
        .map(({ source }) => source)
        .filter(source => typeof source === 'number')
        .slice(0, palette.length)
    return new Map(
        categoryIds.map((categoryId, rank) => [categoryId, palette[rank]]),
    )
}
