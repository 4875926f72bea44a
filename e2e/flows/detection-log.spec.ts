import { detectionFactory } from '../../test/factories/detection-factory'
import { dragRow, SAMPLE_DETECTIONS } from '../detection-log'
import { expect, test } from '../preview'

test('a swipe deletes one row, and undo restores it', async ({
    preview,
    page,
}) => {
    await preview.open({
        storedData: { detections: SAMPLE_DETECTIONS },
        source: 'silence',
    })
    await preview.pressTab('Log')

    await dragRow(preview, /^Truck,/, 220)
    await page.mouse.up()

    await expect(preview.getControl('button', /^Truck,/)).toBeHidden()
    await expect(preview.getControl('button', /^Church bell,/)).toBeInViewport({
        ratio: 1,
    })
    await preview.pressButton('Undo')
    await expect(preview.getControl('button', /^Truck,/)).toBeInViewport({
        ratio: 1,
    })
})

test('scrolling reaches a detection beyond the first pages', async ({
    preview,
    page,
}) => {
    const detections = [
        detectionFactory.build({ categoryId: 114, label: 'Owl' }),
        ...detectionFactory.buildList(500),
    ]
    await preview.open({ storedData: { detections }, source: 'silence' })
    await preview.pressTab('Log')
    await preview.getControl('button', /^Dog,/).first().hover()

    await expect(async () => {
        await page.mouse.wheel(0, 10000)
        await expect(preview.getControl('button', /^Owl,/)).toBeInViewport({
            timeout: 1000,
        })
    }).toPass()
})

test('the undo message lies above the playback bar', async ({
    preview,
    page,
}) => {
    await preview.open({
        storedData: { detections: SAMPLE_DETECTIONS },
        source: 'silence',
    })
    await preview.pressTab('Generator')
    await preview.pressButton('Play')
    await preview.pressTab('Log')

    await dragRow(preview, /^Truck,/, 220)
    await page.mouse.up()

    const undoBox = await preview.getControl('button', 'Undo').boundingBox()
    const stopBox = await preview
        .getControl('button', 'Stop, Generator')
        .boundingBox()
    expect(undoBox.y + undoBox.height).toBeLessThan(stopBox.y)
})
