import { expect, test } from '../preview'

test('acceptance check 8: dragging Waveform first and disabling 3D changes the pager', async ({
    preview,
    page,
}) => {
    await preview.open({ source: 'silence' })
    await preview.pressButton('Settings')
    await preview.getControl('switch', '3D').click()
    await preview.getControl('switch', 'Waterfall').scrollIntoViewIfNeeded()
    const source = await preview.getControl('switch', 'Waveform').boundingBox()
    const target = await preview.getControl('switch', 'Waterfall').boundingBox()
    const handleX = source.x - 26

    await page.mouse.move(handleX, source.y + source.height / 2)
    await page.mouse.down()
    await page.waitForTimeout(500)
    await page.mouse.move(handleX, target.y, { steps: 20 })
    await page.waitForTimeout(500)
    await page.mouse.up()
    await preview.pressButton('Back')

    await expect(page.getByRole('tablist').first().getByRole('tab')).toHaveText(
        ['Waveform', 'Waterfall', 'Spectrum', 'Octaves', 'Meter'],
    )
})

test('acceptance check 9: Japanese applies to the Analyzer and its detection labels', async ({
    preview,
    page,
}) => {
    await preview.open({ source: 'silence' })
    await preview.pressButton('Settings')

    await preview.pressButton(/^Language/)
    await preview.getControl('radio', '日本語').click()
    await preview.pressButton('戻る')
    await preview.playRecording('sounds', '1-110389-A-0.wav')

    await expect(preview.getControl('tab', '波形')).toBeVisible()
    await expect(page.getByLabel(/^犬 \d+%$/)).toBeVisible()
})

test('acceptance check 12: What’s New shows once after an update', async ({
    preview,
    page,
}) => {
    await preview.open({
        source: 'silence',
        storedData: { settings: { lastSeenVersion: '0.9.0' } },
    })
    await expect(preview.getControl('heading', 'What’s New')).toBeVisible()
    await preview.pressButton('Done')

    await page.reload()

    await expect(preview.getControl('heading', 'Analyzer')).toBeVisible()
    await expect(preview.getControl('heading', 'What’s New')).toBeHidden()
})
