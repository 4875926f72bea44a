import { createArtClip } from '@tonefall/dsp/art-clip'
import {
    applyArtEffects,
    convertImageToGrid,
} from '@tonefall/dsp/art-conversion'
import { BIN_WIDTH_HZ, HOP_SIZE } from '@tonefall/utils/audio-constants'
import {
    FREQUENCY_PRESETS,
    PRESET_RANGES,
} from '@tonefall/utils/frequency-presets'
import { max, maxIndex } from 'd3-array'
import fc from 'fast-check'

import {
    computeSpectrogram,
    correlateWithGrid,
    readClip,
} from '../../test/art-analysis'
import {
    buildPickedImage,
    getLandscapeBrightness,
} from '../../test/factories/picked-image-factory'
import { createRandom, measureRms } from '../../test/signals/basic-signals'

const MINUS_1_DBFS = 10 ** (-1 / 20)

const createGrid = (getBrightness, width = 170) =>
    convertImageToGrid(buildPickedImage(getBrightness, { width }))

const getRandom = createRandom(1)
const noiseGrid = createGrid(() => 255 * getRandom(), 64)
const landscapeGrid = createGrid(getLandscapeBrightness)
const GRIDS = {
    'a photo': landscapeGrid,
    'random cells': noiseGrid,
    'an outline': applyArtEffects(landscapeGrid, {
        isInverted: false,
        isOutlined: true,
    }),
}

describe.each(FREQUENCY_PRESETS)('in the %s preset', preset => {
    const range = PRESET_RANGES[preset]

    test.each(Object.entries(GRIDS))(
        'the spectrogram of %s correlates with its grid at 0.9 or more',
        (_, grid) => {
            const spectrogram = computeSpectrogram(
                readClip(createArtClip(grid, range)),
            )

            expect(
                correlateWithGrid(spectrogram, grid, range),
            ).toBeGreaterThanOrEqual(0.9)
        },
    )

    test.each([0, 64, 127])(
        'row %i sounds in its own 128th of the range, counted from the top',
        row => {
            const grid = createGrid((_, y) => (y === row ? 255 : 0), 4)
            const rowHeightHz = (range.maxHz - range.minHz) / 128

            const spectrogram = computeSpectrogram(
                readClip(createArtClip(grid, range)),
            )

            const offsetRows =
                (range.maxHz - maxIndex(spectrogram[2]) * BIN_WIDTH_HZ) /
                rowHeightHz
            expect(offsetRows).toBeGreaterThanOrEqual(row)
            expect(offsetRows).toBeLessThanOrEqual(row + 1)
        },
    )
})

test('the loudest column has an rms of −20 dBFS', () => {
    const grid = createGrid((_, y) => (y < 40 ? 255 : 0), 4)

    const samples = readClip(createArtClip(grid, PRESET_RANGES.birding))

    const rms = measureRms(samples.subarray(HOP_SIZE, 2 * HOP_SIZE))
    expect(20 * Math.log10(rms)).toBeCloseTo(-20, 0)
})

test('no sample of any grid exceeds −1 dBFS', () => {
    fc.assert(
        fc.property(
            fc.uint8Array({ minLength: 256, maxLength: 256 }),
            fc.constantFrom(...FREQUENCY_PRESETS),
            (cells, preset) => {
                const clip = createArtClip(
                    { columnCount: 2, cells },
                    PRESET_RANGES[preset],
                )

                expect(max(readClip(clip), Math.abs)).toBeLessThan(MINUS_1_DBFS)
            },
        ),
    )
})

test('a black grid is silent', () => {
    const grid = { columnCount: 2, cells: new Uint8Array(256) }

    const samples = readClip(createArtClip(grid, PRESET_RANGES.full))

    expect(measureRms(samples)).toBe(0)
})

test('blocks read out of order equal those of a sequential read', () => {
    const expectedSamples = readClip(
        createArtClip(landscapeGrid, PRESET_RANGES.music),
    )
    const clip = createArtClip(landscapeGrid, PRESET_RANGES.music)
    const block = new Float32Array(3000)

    for (const startIndex of [90001, 17, 3017, 2999]) {
        clip.readSamples(startIndex, block)
        expect(block).toEqual(
            expectedSamples.slice(startIndex, startIndex + 3000),
        )
    }
})

test('samples past the end are zero', () => {
    const clip = createArtClip(landscapeGrid, PRESET_RANGES.music)
    const block = new Float32Array(5000).fill(1)

    clip.readSamples(clip.sampleCount, block)

    expect(measureRms(block)).toBe(0)
})
