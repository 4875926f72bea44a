import { readFileSync } from 'node:fs'
import path from 'node:path'

import { expect, type Page, test as baseTest } from '@playwright/test'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { WaveFile } from 'wavefile'

import type { PreviewControls } from '../dev/preview/preview-controls'
import { FakeStorage } from '../test/fakes/fake-storage'
import { seedStorage } from '../test/seed-storage'

const SCREENSHOT_DIRECTORY = 'build/screenshots'

/** Sizes and safe-area insets in points. */
export const DEVICES = {
    phone: {
        width: 390,
        height: 844,
        insets: { top: 47, bottom: 34, left: 0, right: 0 },
    },
    small: {
        width: 320,
        height: 568,
        insets: { top: 20, bottom: 0, left: 0, right: 0 },
    },
    landscape: {
        width: 844,
        height: 390,
        insets: { top: 0, bottom: 21, left: 47, right: 47 },
    },
    tablet: {
        width: 820,
        height: 1180,
        insets: { top: 24, bottom: 20, left: 0, right: 0 },
    },
}

interface OpenOptions {
    storedData?: Parameters<typeof seedStorage>[1]
    device?: keyof typeof DEVICES
    permission?: 'granted' | 'requestable' | 'blocked'
    promptResult?: 'granted' | 'blocked'
    /** The demo signal by default. */
    source?: 'microphone' | 'silence'
}

export function getRecordingPath(kind: 'sounds' | 'notes', fileName: string) {
    if (!process.env.RECORDINGS_DIRECTORY) {
        throw new Error('RECORDINGS_DIRECTORY is not set; see docs/testing.md')
    }
    return path.resolve(process.env.RECORDINGS_DIRECTORY, kind, fileName)
}

/** Drives the app in the browser preview. */
export class Preview {
    constructor(readonly page: Page) {}

    async open({
        storedData = {},
        device = 'phone',
        ...parameters
    }: OpenOptions = {}) {
        const storage = new FakeStorage()
        await seedStorage(storage, storedData)
        await this.page.goto('/toolbar.css')
        await this.page.evaluate(
            entries => {
                localStorage.clear()
                entries.forEach(([key, value]) =>
                    localStorage.setItem(key, value),
                )
            },
            [...storage.values],
        )
        await this.setDevice(device)
        await this.page.goto(`/app.html?${new URLSearchParams(parameters)}`)
        await this.page
            .getByRole('button')
            .first()
            .waitFor({ timeout: 120_000 })
    }

    async setDevice(device: keyof typeof DEVICES) {
        const { insets, ...viewport } = DEVICES[device]
        const session = await this.page.context().newCDPSession(this.page)
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
        await this.page.setViewportSize(viewport)
    }

    /** Calls one of the preview's controls in the page. */
    callControl<Name extends keyof PreviewControls>(
        name: Name,
        ...args: unknown[]
    ) {
        return this.page.evaluate(
            ([controlName, controlArguments]) =>
                window.previewControls[controlName](...controlArguments),
            [name, args],
        )
    }

    /** Plays 48 kHz samples, in pascals, into the app's microphone. */
    async playSamples(samples: Float32Array, { isLooping = true } = {}) {
        const wav = new WaveFile()
        wav.fromScratch(1, SAMPLE_RATE_HZ, '32f', samples)
        await this.playWavBytes(Buffer.from(wav.toBuffer()), isLooping)
    }

    async playRecording(
        kind: 'sounds' | 'notes',
        fileName: string,
        { isLooping = true } = {},
    ) {
        await this.playWavBytes(
            readFileSync(getRecordingPath(kind, fileName)),
            isLooping,
        )
    }

    /** Finds a visible control by its exact accessible name, or by a pattern. */
    getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
        return this.page.getByRole(role, { name, exact: true })
    }

    pressButton(name: string | RegExp) {
        return this.getControl('button', name).click()
    }

    pressTab(name: string | RegExp) {
        return this.getControl('tab', name).click()
    }

    /** Waits for transitions to end, then writes build/screenshots/`name`.png. */
    async saveScreenshot(name: string) {
        await this.page.waitForTimeout(500)
        await this.page.screenshot({
            path: `${SCREENSHOT_DIRECTORY}/${name}.png`,
        })
    }

    private playWavBytes(bytes: Buffer, isLooping: boolean) {
        return this.page.evaluate(
            ([base64, shouldLoop]) =>
                window.previewControls.selectWavFile(
                    Uint8Array.from(atob(base64), character =>
                        character.charCodeAt(0),
                    ),
                    shouldLoop,
                ),
            [bytes.toString('base64'), isLooping],
        )
    }
}

/** Every test fails on an uncaught error in the page. */
export const test = baseTest.extend<{ preview: Preview }>({
    preview: async ({ page }, provideFixture) => {
        const pageErrors: Error[] = []
        page.on('pageerror', error => pageErrors.push(error))
        await provideFixture(new Preview(page))
        expect(pageErrors).toEqual([])
    },
})

export { expect }
