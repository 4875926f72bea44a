import { convertImageToGrid, isBlankGrid } from '@tonefall/dsp/art-conversion'

import { loadHeadlessSkia } from '../../dev/headless-skia'
import { readImageFile } from '../../dev/image-file'
import {
    addExifOrientation,
    createBlackPngFile,
    createImageFile,
} from '../../test/image-files'

let skiaModule

beforeAll(async () => {
    skiaModule = await loadHeadlessSkia()
})

function createFile(formatName, options) {
    return createImageFile(skiaModule.Skia, {
        width: 640,
        height: 320,
        format: skiaModule.ImageFormat[formatName],
        ...options,
    })
}

function getPixel({ width, height, pixels }, xFraction, yFraction) {
    const offset =
        4 *
        (Math.floor(yFraction * height) * width + Math.floor(xFraction * width))
    return [...pixels.subarray(offset, offset + 4)]
}

// Where the stored top left corner belongs, by the EXIF standard's table of orientations.
test.each([
    [1, 256, 0.25, 0.25],
    [2, 256, 0.75, 0.25],
    [3, 256, 0.75, 0.75],
    [4, 256, 0.25, 0.75],
    [5, 64, 0.25, 0.25],
    [6, 64, 0.75, 0.25],
    [7, 64, 0.75, 0.75],
    [8, 64, 0.25, 0.75],
])(
    'a JPEG with EXIF orientation %i is upright',
    (orientation, expectedWidth, markX, markY) => {
        const image = readImageFile(
            skiaModule,
            addExifOrientation(createFile('JPEG'), orientation),
        )

        expect([image.width, image.height]).toEqual([expectedWidth, 128])
        expect(getPixel(image, markX, markY)).toEqual([255, 255, 255, 255])
    },
)

test('a PNG keeps its transparency', () => {
    const file = createFile('PNG', {
        backgroundColor: 'transparent',
        markColor: 'red',
    })

    const image = readImageFile(skiaModule, file)

    expect(getPixel(image, 0.25, 0.25)).toEqual([255, 0, 0, 255])
    expect(getPixel(image, 0.75, 0.75)[3]).toBe(0)
})

test.each([
    ['panorama', 6000, 500, 400],
    ['long screenshot', 200, 4000, 32],
])(
    'a %s is kept whole, within the column limits',
    (_, width, height, expectedWidth) => {
        const image = readImageFile(
            skiaModule,
            createFile('JPEG', { width, height }),
        )

        expect(image.width).toBe(expectedWidth)
        expect(getPixel(image, 0.4, 0.4)[0]).toBeGreaterThan(250)
        expect(getPixel(image, 0.6, 0.4)[0]).toBeLessThan(5)
    },
)

test.each([
    [1, 1],
    [800, 600],
])('a black image of %i × %i gives a blank grid', (width, height) => {
    const image = readImageFile(skiaModule, createBlackPngFile(width, height))

    expect(isBlankGrid(convertImageToGrid(image))).toBe(true)
})

test.each([
    ['fileTooLarge', 'over 20 MB', () => new Uint8Array(20e6 + 1)],
    [
        'tooManyPixels',
        'of 256 megapixels',
        () => createBlackPngFile(16000, 16000),
    ],
    ['unreadableImage', 'that is empty', () => new Uint8Array(0)],
    [
        'unreadableImage',
        'with a truncated header',
        () => createFile('JPEG').slice(0, 40),
    ],
])('throws %s for a file %s', (code, _, createBytes) => {
    expect(() => readImageFile(skiaModule, createBytes())).toThrow(
        expect.objectContaining({ code }),
    )
})

test('an image over the pixel limit never reaches the decoder', () => {
    const decode = jest.spyOn(skiaModule.Skia.Image, 'MakeImageFromEncoded')

    expect(() =>
        readImageFile(skiaModule, createBlackPngFile(16000, 16000)),
    ).toThrow('at most 250 megapixels')
    expect(decode).not.toHaveBeenCalled()
})
