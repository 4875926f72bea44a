import { SurfaceRenderer } from '@tonefall/components/skia/surface-renderer'
import { SurfaceProjection } from '@tonefall/dsp/plots/surface-projection'
import { SurfaceSlices } from '@tonefall/engine/plots/surface-slices'
import { HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import { greatest, range, sum } from 'd3-array'

import { rasterizePicture } from '../../../test/picture-pixels'
import {
    createSine,
    createWhiteNoise,
    mixSignals,
} from '../../../test/signals/basic-signals'
import { createSpectrogram, getRms } from '../../../test/spectrogram-harness'

const SIZE = { width: 300, height: 300 }
const LEVEL_RANGE = { minDb: 20, maxDb: 80 }
const AXIS = { minHz: 1000, maxHz: 3500, scale: 'linear' }
const projection = new SurfaceProjection(
    { left: 0, top: 0, right: 300, bottom: 300 },
    60,
)

async function drawSurface(samples) {
    const { history } = await createSpectrogram(samples)
    const slices = new SurfaceSlices(history, AXIS)
    const renderer = new SurfaceRenderer({
        projection,
        levelAxis: LEVEL_RANGE,
        columnFractions: slices.columnFractions,
    })
    return rasterizePicture(
        renderer.record(slices.getSlices(), 'inferno', LEVEL_RANGE),
        SIZE,
    )
}

it.each([10, 50, 100])(
    'draws the crest of a steady tone at its frequency and level, %i frames back',
    async ageFrames => {
        const durationSec = 120 * HOP_DURATION_SEC
        const readPixel = await drawSurface(
            mixSignals(
                createSine(3000, { durationSec, rms: getRms(80) }),
                createWhiteNoise(1, { durationSec, rms: getRms(50) }),
            ),
        )

        const crest = projection.projectPoint(0.8, 1, ageFrames)

        const brightestX = greatest(range(SIZE.width), x =>
            sum(readPixel(x, crest.y)),
        )
        expect(Math.abs(brightestX - crest.x)).toBeLessThan(3)
    },
)

it('draws nothing without frames', async () => {
    const readPixel = await drawSurface(new Float32Array(0))

    expect(readPixel(150, 290)).toEqual([0, 0, 0, 0])
})
