import { fileURLToPath } from 'node:url'

import { NativeFileStore } from '@tonefall/services/native/file-store'
import { createScreenshotCapturer } from '@tonefall/services/native/screenshot-capturer'

import { FakeFileAccess } from '../../../test/fakes/fake-file-access'

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex')

function createCapturer() {
    const fileAccess = new FakeFileAccess('android')
    const capturer = createScreenshotCapturer(
        async () => PNG_SIGNATURE.toString('base64'),
        new NativeFileStore(fileAccess.getLibrary()),
    )
    return { fileAccess, capturer }
}

describe('createScreenshotCapturer', () => {
    beforeEach(() =>
        jest.useFakeTimers({ now: new Date(2026, 0, 15, 9, 30, 5) }),
    )
    afterEach(() => jest.useRealTimers())

    it('writes the image to the export cache under its local time', async () => {
        const { fileAccess, capturer } = createCapturer()

        const uri = await capturer.captureView({})

        expect(uri).toBe('file:///cache/exports/tonefall-2026-01-15-093005.png')
        expect(fileAccess.files.get(fileURLToPath(uri))).toEqual(PNG_SIGNATURE)
    })

    it('replaces an image of the same second', async () => {
        const { fileAccess, capturer } = createCapturer()

        await capturer.captureView({})
        await capturer.captureView({})

        expect([...fileAccess.files.values()]).toEqual([PNG_SIGNATURE])
    })

    it('deletes earlier screenshots, but no CSV file', async () => {
        const { fileAccess, capturer } = createCapturer()
        await capturer.captureView({})
        fileAccess.files.set('/cache/exports/levels.csv', Buffer.alloc(1))
        jest.advanceTimersByTime(1000)

        await capturer.captureView({})

        expect([...fileAccess.files.keys()]).toEqual([
            '/cache/exports/levels.csv',
            '/cache/exports/tonefall-2026-01-15-093006.png',
        ])
    })
})
