import {
    applyArtEffects,
    convertImageToGrid,
    getDefaultEffects,
    isBlankGrid,
} from '@tonefall/dsp/art-conversion'

import { buildPickedImage } from '../../test/factories/picked-image-factory'

const WIDTH = 128
const isInSquare = (x, y) => x >= 32 && x < 96 && y >= 32 && y < 96
const buildSquareImage = (squareGray, backgroundGray) =>
    buildPickedImage(
        (x, y) => (isInSquare(x, y) ? squareGray : backgroundGray),
        { width: WIDTH },
    )
const getCell = (grid, x, y) => grid.cells[y * WIDTH + x]

test('a dim image is stretched to full contrast', () => {
    const grid = convertImageToGrid(buildSquareImage(40, 10))

    expect([getCell(grid, 64, 64), getCell(grid, 0, 0)]).toEqual([255, 0])
})

test('pure green has the BT.601 luma of 0.587', () => {
    const image = buildSquareImage(255, 0)
    image.pixels.set([0, 255, 0, 255])

    expect(getCell(convertImageToGrid(image), 0, 0)).toBe(150)
})

test.each([
    ['black', 0],
    ['white', 255],
])(
    'a %s logo on transparency sounds, and its surround is silent',
    (_, gray) => {
        const image = buildSquareImage(gray, 0)
        for (let index = 0; index < WIDTH * 128; index++) {
            image.pixels[4 * index + 3] = isInSquare(
                index % WIDTH,
                Math.floor(index / WIDTH),
            )
                ? 255
                : 0
        }

        const sourceGrid = convertImageToGrid(image)
        const grid = applyArtEffects(sourceGrid, getDefaultEffects(sourceGrid))

        expect([getCell(grid, 64, 64), getCell(grid, 0, 0)]).toEqual([255, 0])
    },
)

test.each([
    ['black', 0, 0],
    ['white', 255, 255],
    ['black with compression noise', 3, 0],
])('an image that is all %s is blank', (_, squareGray, backgroundGray) => {
    expect(
        isBlankGrid(
            convertImageToGrid(buildSquareImage(squareGray, backgroundGray)),
        ),
    ).toBe(true)
})

test.each([
    [true, 'light', 20, 230],
    [false, 'dark', 230, 20],
])(
    'Invert defaults to %s on a %s background',
    (isInverted, _, squareGray, backgroundGray) => {
        const grid = convertImageToGrid(
            buildSquareImage(squareGray, backgroundGray),
        )

        expect(getDefaultEffects(grid)).toEqual({
            isInverted,
            isOutlined: false,
        })
    },
)

test.each([false, true])(
    'Outline keeps only the edges when isInverted is %s',
    isInverted => {
        const grid = applyArtEffects(
            convertImageToGrid(buildSquareImage(255, 0)),
            { isInverted, isOutlined: true },
        )

        expect(getCell(grid, 32, 64)).toBeGreaterThan(200)
        expect(getCell(grid, 64, 32)).toBeGreaterThan(200)
        expect([getCell(grid, 64, 64), getCell(grid, 0, 0)]).toEqual([0, 0])
    },
)
