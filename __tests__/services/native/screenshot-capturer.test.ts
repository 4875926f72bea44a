import { fileURLToPath } from 'node:url'

import { Skia } from '@shopify/react-native-skia'
import { NativeFileStore } from '@tonefall/services/native/file-store'
import { createScreenshotCapturer } from '@tonefall/services/native/screenshot-capturer'

import { FakeFileAccess } from '../../../test/fakes/fake-file-access'

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex')
const PNG_WIDTH_OFFSET = 16

function createCapturer(platform = 'ios') {
    const fileAccess = new FakeFileAccess(platform)
    const makeImageFromView = jest.fn()
    const capturer = createScreenshotCapturer({
        platform,
        captureRef: async () => PNG_SIGNATURE.toString('base64'),
        makeImageFromView,
        fileStore: new NativeFileStore(fileAccess.getLibrary()),
    })
    return { fileAccess, capturer, makeImageFromView }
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

    it("writes Skia's image as a PNG file on Android", async () => {
        const { fileAccess, capturer, makeImageFromView } =
            createCapturer('android')
        makeImageFromView.mockResolvedValue(
            Skia.Surface.Make(4, 3).makeImageSnapshot(),
        )

        const uri = await capturer.captureView({})

        const fileBytes = fileAccess.files.get(fileURLToPath(uri))
        expect(fileBytes.subarray(0, 8)).toEqual(PNG_SIGNATURE)
        expect(fileBytes.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(4)
    })

    it('rejects when Skia returns no image', async () => {
        const { capturer, makeImageFromView } = createCapturer('android')
        makeImageFromView.mockResolvedValue(null)

        await expect(capturer.captureView({})).rejects.toThrow('no image')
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
