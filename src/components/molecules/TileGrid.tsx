import { useScaledWindowWidth } from '@tonefall/hooks/useScaledWindowWidth'
import { spacing } from '@tonefall/theme/metrics'
import React, { type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

/** Below this scaled window width, the longest translated word exceeds a quarter of the row. */
const MIN_FOUR_COLUMN_WIDTH = 316

interface TileGridProps {
    label: string
    /** Keyed tiles, a multiple of four. Each needs `flexGrow` to fill its cell's height. */
    tiles: ReactElement[]
}

/** A radio group of equally wide tiles: four per row, or two with large text. */
const TileGrid: React.FC<TileGridProps> = ({ label, tiles }) => {
    const hasFourColumns = useScaledWindowWidth() >= MIN_FOUR_COLUMN_WIDTH

    return (
        <View role="radiogroup" aria-label={label} style={styles.grid}>
            {tiles.map(tile => (
                <View
                    key={tile.key}
                    style={hasFourColumns ? styles.quarter : styles.half}
                >
                    {tile}
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    // The widths leave room for the gaps; the cells then grow to fill the row.
    quarter: { width: '21%', flexGrow: 1 },
    half: { width: '42%', flexGrow: 1 },
})

export default TileGrid
