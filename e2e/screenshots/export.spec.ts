import dayjs from 'dayjs'

import { detectionFactory } from '../../test/factories/detection-factory'
import { buildStreetSession } from '../../test/session-scene'
import { expect, test } from '../preview'

test('export, dark', async ({ page, preview }) => {
    await preview.open({
        storedData: { settings: { enabledViews: ['meter'] } },
    })
    await preview.callControl('skipAhead', 100)
    await preview.pressButton('Export')
    await preview.saveScreenshot('export-spl')

    await preview.getControl('radio', 'Spectrum frames').click()
    await expect(page.getByText(/stops at 200,000 rows/)).toBeVisible()
    await preview.saveScreenshot('export-truncated')

    for (const device of ['small', 'landscape', 'tablet'] as const) {
        await preview.setDevice(device)
        await preview.saveScreenshot(`export-spectrum-${device}`)
    }

    await preview.setDevice('phone')
    await preview.pressButton('Date range')
    await preview.pressButton(/^First day/)
    await preview.saveScreenshot('export-calendar')
})

test('export, progress and full disk', async ({ page, preview }) => {
    await page.clock.install()
    await preview.open({ source: 'silence', storedData: buildStreetSession() })
    await preview.pressButton('Export')
    await preview.getControl('button', 'Export CSV').click({ trial: true })

    // Each block of rows waits for a timer, so a paused clock holds the export.
    await page.clock.pauseAt(dayjs().add(10, 'minute').toDate())
    await preview.pressButton('Export CSV')
    await page.clock.runFor(1)
    await preview.saveScreenshot('export-progress')

    await preview.callControl('fillDisk')
    await page.clock.resume()
    await expect(page.getByText(/not enough free space/)).toBeVisible()
    await preview.saveScreenshot('export-disk-full')
})

test('export, light', async ({ page, preview }) => {
    await page.clock.setFixedTime(dayjs().date(20).toDate())
    await preview.open({
        source: 'silence',
        storedData: {
            settings: { themeMode: 'light', enabledViews: ['meter'] },
            detections: detectionFactory.buildList(1234, {
                startedAt: dayjs().date(18).toISOString(),
            }),
        },
    })
    await preview.pressButton('Export')
    await preview.saveScreenshot('export-empty-light')

    await preview.getControl('radio', 'Detections').click()
    await preview.saveScreenshot('export-detections-light')

    await preview.pressButton(/^Last day/)
    await page
        .getByTestId(
            `react-native-paper-dates-day-${dayjs().year()}-${dayjs().month()}-3`,
        )
        .click()
    await preview.saveScreenshot('export-calendar-light')

    await preview.pressButton('Save')
    await preview.saveScreenshot('export-reversed-light')
})
