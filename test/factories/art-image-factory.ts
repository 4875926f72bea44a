import type { ArtImage } from '@tonefall/models/art-image'
import { fromByteArray } from 'base64-js'
import { Factory } from 'fishery'

export const artImageFactory = Factory.define<ArtImage>(
    ({ sequence, params: { gridWidth = 4, gridHeight = 128 } }) => ({
        id: `art-image-${sequence}`,
        name: `Image ${sequence}`,
        sourceUri: `file:///pictures/${sequence}.png`,
        gridWidth,
        gridHeight,
        gridBase64: fromByteArray(
            new Uint8Array(gridWidth * gridHeight).fill(255),
        ),
        createdAt: new Date(Date.UTC(2026, 0, sequence)).toISOString(),
    }),
)
