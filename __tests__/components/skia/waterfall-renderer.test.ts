import { WaterfallRenderer } from '@tonefall/components/skia/waterfall-renderer'
import { COLORMAPS } from '@tonefall/models/settings'
import { HOP_SIZE } from '@tonefall/utils/audio-constants'
import { getColormapColor } from '@tonefall/utils/colormaps'
import {
    FREQUENCY_PRESETS,
    PRESET_RANGES,
} from '@tonefall/utils/frequency-presets'
import { cross, greatest, max, range, sum } from 'd3-array'
import { rgb } from 'd3-color'
import { scaleLinear, scaleLog } from 'd3-scale'

import { rasterizePicture } from '../../../test/picture-pixels'
import {
    concatenateSignals,
    createSine,
} from '../../../test/signals/basic-signals'
import { createSpectrogram, getRms } from '../../../test/spectrogram-harness'

const SIZE = { width: 8, height: 300 }
/** The center of bin 256, at three quarters of the color range. */
const TONE_HZ = 3000
const TONE_DB = 70
const COLOR_RANGE = { minDb: 25, maxDb: 85 }

const createTone = (hopCount, frequencyHz = TONE_HZ) =>
    createSine(frequencyHz, {
        durationSec: (hopCount * HOP_SIZE) / 48000,
        rms: getRms(TONE_DB),
    })

function createScene(history, overrides) {
    return {
        size: SIZE,
        axis: { ...PRESET_RANGES.full, scale: 'linear' },
        colormap: 'inferno',
        colorRange: COLOR_RANGE,
        endFrameIndex: history.getNewestIndex(),
        visibleFrameCount: 4,
        ...overrides,
    }
}

function drawWaterfall(history, overrides = {}) {
    const scene = createScene(history, overrides)
    return rasterizePicture(
        new WaterfallRenderer(history).record(scene),
        scene.size,
    )
}

const findBrightestRow = readPixel =>
    greatest(range(SIZE.height), y => sum(readPixel(4, y)))

function expectColor(pixel, colormap, fraction) {
    const { r, g, b } = rgb(getColormapColor(colormap, fraction))
    expect(
        max([r, g, b, 255], (channel, index) =>
            Math.abs(channel - pixel[index]),
        ),
    ).toBeLessThanOrEqual(10)
}

let toneHistory

beforeAll(async () => {
    toneHistory = (await createSpectrogram(createTone(8))).history
})

it.each(cross(FREQUENCY_PRESETS, ['linear', 'logarithmic']))(
    'draws a tone on its row in its color for preset %s on a %s scale',
    (preset, scale) => {
        const { minHz, maxHz } = PRESET_RANGES[preset]
        const expectedY = (scale === 'linear' ? scaleLinear : scaleLog)(
            [minHz, maxHz],
            [SIZE.height, 0],
        )(TONE_HZ)

        const readPixel = drawWaterfall(toneHistory, {
            axis: { minHz, maxHz, scale },
        })

        expect(
            Math.abs(findBrightestRow(readPixel) + 0.5 - expectedY),
        ).toBeLessThan(0.55)
        expectColor(readPixel(4, findBrightestRow(readPixel)), 'inferno', 0.75)
    },
)

it.each(COLORMAPS)('draws the tone and the background in %s', colormap => {
    const readPixel = drawWaterfall(toneHistory, { colormap })

    expectColor(readPixel(4, 262), colormap, 0.75)
    expectColor(readPixel(4, 20), colormap, 0)
})

it('draws a tone on its row in a zoomed range', () => {
    const readPixel = drawWaterfall(toneHistory, {
        axis: { minHz: 2899.5, maxHz: 3199.5, scale: 'linear' },
    })

    expect(findBrightestRow(readPixel)).toBe(199)
})

it('keeps the color of a tone where 40 bins share a row', async () => {
    const { history } = await createSpectrogram(createTone(8, 21000))

    const readPixel = drawWaterfall(history, {
        axis: { ...PRESET_RANGES.full, scale: 'logarithmic' },
    })

    expectColor(readPixel(4, findBrightestRow(readPixel)), 'inferno', 0.75)
})

describe('with a tone that ended 40 frames ago', () => {
    const overrides = {
        size: { width: 100, height: 4 },
        axis: { minHz: 2950, maxHz: 3350, scale: 'linear' },
        visibleFrameCount: 100,
    }
    const TONE_ROW = 3
    let history

    beforeAll(async () => {
        history = (
            await createSpectrogram(
                concatenateSignals(
                    createTone(80),
                    new Float32Array(40 * HOP_SIZE),
                ),
            )
        ).history
    })

    it('draws it up to its time, without a seam between tiles', () => {
        const readPixel = drawWaterfall(history, overrides)

        range(0, 59).forEach(x =>
            expectColor(readPixel(x, TONE_ROW), 'inferno', 0.75),
        )
        range(63, 100).forEach(x =>
            expectColor(readPixel(x, TONE_ROW), 'inferno', 0),
        )
    })

    it('draws it at the right edge when rewound', () => {
        const readPixel = drawWaterfall(history, {
            ...overrides,
            endFrameIndex: history.getNewestIndex() - 41,
        })

        expectColor(readPixel(99, TONE_ROW), 'inferno', 0.75)
    })
})

it('keeps a picture drawable after its renderer is disposed', () => {
    const renderer = new WaterfallRenderer(toneHistory)
    const picture = renderer.record(createScene(toneHistory, {}))

    renderer.dispose()

    expectColor(rasterizePicture(picture, SIZE)(4, 262), 'inferno', 0.75)
})
