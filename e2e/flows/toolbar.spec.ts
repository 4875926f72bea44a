import { expect, test } from '@playwright/test'

test('the preview starts on the demo signal, and its toolbar denies and restores the microphone', async ({
    page,
}) => {
    await page.setViewportSize({ width: 1100, height: 900 })
    await page.goto('/')
    const app = page.frameLocator('iframe')
    await expect(app.getByLabel(/^Level \d/)).toBeVisible({ timeout: 120_000 })

    await page.getByLabel('Microphone denied').check()
    await expect(app.getByText('Microphone access is off')).toBeVisible()

    await page.getByLabel('Microphone denied').uncheck()
    await expect(app.getByText('Microphone access is off')).toBeHidden()
})
