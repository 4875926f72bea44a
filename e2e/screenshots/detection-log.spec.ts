import { getSwitchedCategoryIds } from '@tonefall/utils/categories'

import { getCategoryId } from '../../test/category-ids'
import { dragRow, SAMPLE_DETECTIONS } from '../detection-log'
import { test } from '../preview'

const storedData = {
    detections: SAMPLE_DETECTIONS,
    disabledCategoryIds: ['Speech', 'Cat']
        .map(getCategoryId)
        .flatMap(getSwitchedCategoryIds),
}

test('log states', async ({ preview, page }) => {
    await preview.open({ storedData, source: 'silence' })
    await preview.pressTab('Log')
    await preview.saveScreenshot('log')
    await preview.getControl('button', /^Dog,/).first().click()
    await preview.saveScreenshot('log-details')
    await preview.pressButton('Show only this sound')
    await preview.saveScreenshot('log-one-sound')
    await preview.pressButton(/choose another sound/)
    await preview.saveScreenshot('log-choose-sound')
    await preview.pressButton('Cancel')
    await preview.pressButton('Home')
    await preview.saveScreenshot('log-no-matches')
    await preview.pressButton('Show all')
    await dragRow(preview, /^Truck,/, 160)
    await preview.saveScreenshot('log-swipe')
    await page.mouse.up()
    await preview.getControl('button', 'Undo').waitFor()
    await preview.saveScreenshot('log-undo')
    await preview.getControl('button', 'Undo').waitFor({ state: 'hidden' })
    await preview.pressButton('More options')
    await preview.saveScreenshot('log-menu')
    await preview.pressButton('Clear all')
    await preview.saveScreenshot('log-clear-all')
    await preview.pressButton('Delete')
    await preview.saveScreenshot('log-empty')
})

test('sound filter states', async ({ preview, page }) => {
    await preview.open({ storedData, source: 'silence' })
    await preview.pressTab('Log')
    await preview.pressButton('Sound filter')
    await preview.saveScreenshot('sound-filter')
    await preview.pressButton(/^Animals,/)
    await preview.saveScreenshot('sound-filter-group')
    await page.getByRole('searchbox').fill('car')
    await preview.saveScreenshot('sound-filter-search')
    await page.getByRole('searchbox').fill('nightingale')
    await preview.saveScreenshot('sound-filter-no-matches')
})

test('light theme on other devices', async ({ preview }) => {
    await preview.open({
        storedData: { ...storedData, settings: { themeMode: 'light' } },
        source: 'silence',
    })
    const saveOnDevices = async (name: string) => {
        for (const device of ['small', 'landscape', 'tablet'] as const) {
            await preview.setDevice(device)
            await preview.saveScreenshot(`${name}-light-${device}`)
        }
    }
    await preview.pressTab('Log')
    await saveOnDevices('log')
    await preview.pressButton('Sound filter')
    await preview.pressButton(/^Animals,/)
    await saveOnDevices('sound-filter')
})
