import * as skiaModule from '@shopify/react-native-skia'
import {
    applyArtEffects,
    type ArtEffects,
    convertImageToGrid,
    getDefaultEffects,
} from '@tonefall/dsp/art-conversion'
import type { ArtImage } from '@tonefall/models/art-image'
import { decodeArtImageGrid } from '@tonefall/services/data/art-import'
import type { ArtGrid } from '@tonefall/utils/art-grid'
import { type ArtShape, rasterizeShape } from '@tonefall/utils/art-shapes'
import { useMemo, useState } from 'react'

export type ArtSource = { shape: ArtShape } | { image: ArtImage }

export const DEFAULT_ART_SOURCE: ArtSource = { shape: 'bird' }

interface SelectionState {
    source: ArtSource
    sourceGrid: ArtGrid
    effects: ArtEffects
}

export interface ArtSelection {
    source: ArtSource
    effects: ArtEffects
    /** The source with its effects: what the preview shows and Play synthesizes. */
    grid: ArtGrid
    /** Also resets the effects to the defaults of `source`. */
    selectSource: (source: ArtSource) => void
    toggleEffect: (effect: keyof ArtEffects) => void
}

function createSelectionState(source: ArtSource): SelectionState {
    const sourceGrid =
        'shape' in source
            ? convertImageToGrid(rasterizeShape(skiaModule, source.shape))
            : decodeArtImageGrid(source.image)
    return { source, sourceGrid, effects: getDefaultEffects(sourceGrid) }
}

export function useArtSelection(): ArtSelection {
    const [{ source, sourceGrid, effects }, setState] = useState(() =>
        createSelectionState(DEFAULT_ART_SOURCE),
    )
    const grid = useMemo(
        () => applyArtEffects(sourceGrid, effects),
        [sourceGrid, effects],
    )

    return {
        source,
        effects,
        grid,
        selectSource: nextSource => setState(createSelectionState(nextSource)),
        toggleEffect: effect =>
            setState({
                source,
                sourceGrid,
                effects: { ...effects, [effect]: !effects[effect] },
            }),
    }
}
