import { defineConfig } from '@playwright/test'

import { getLaunchOptions } from './e2e/chromium'

const PREVIEW_URL = 'http://127.0.0.1:5391'

export default defineConfig({
    outputDir: 'build/e2e',
    timeout: 180_000,
    expect: { timeout: 30_000 },
    // The app analyzes in real time on a software GPU, so a second browser would starve it.
    workers: 1,
    reporter: 'list',
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        actionTimeout: 30_000,
        launchOptions: getLaunchOptions(),
    },
    projects: [
        { name: 'flows', testDir: 'e2e/flows' },
        {
            name: 'screenshots',
            testDir: 'e2e/screenshots',
            use: { deviceScaleFactor: 2 },
        },
    ],
    webServer: {
        command: 'npm run dev',
        url: PREVIEW_URL,
        reuseExistingServer: !process.env.CI,
    },
})
