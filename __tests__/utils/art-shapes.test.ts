import { createArtClip } from '@tonefall/dsp/art-clip'
import { convertImageToGrid } from '@tonefall/dsp/art-conversion'
import { ART_SHAPES, rasterizeShape } from '@tonefall/utils/art-shapes'
import { PRESET_RANGES } from '@tonefall/utils/frequency-presets'

import { loadHeadlessSkia } from '../../dev/headless-skia'
import {
    computeSpectrogram,
    correlateWithGrid,
    readClip,
} from '../../test/art-analysis'

let skiaModule

beforeAll(async () => {
    skiaModule = await loadHeadlessSkia()
})

test.each(ART_SHAPES)(
    'the spectrogram of the %s correlates with its grid at 0.9 or more in every preset',
    shape => {
        const grid = convertImageToGrid(rasterizeShape(skiaModule, shape))

        for (const range of Object.values(PRESET_RANGES)) {
            const spectrogram = computeSpectrogram(
                readClip(createArtClip(grid, range)),
            )
            expect(
                correlateWithGrid(spectrogram, grid, range),
            ).toBeGreaterThanOrEqual(0.9)
        }
    },
)

test('inner subpaths are holes', () => {
    const { columnCount, cells } = convertImageToGrid(
        rasterizeShape(skiaModule, 'smile'),
    )

    const [forehead, mouth] = [30, 84].map(
        row => cells[row * columnCount + columnCount / 2],
    )
    expect([forehead, mouth]).toEqual([255, 0])
})
