import type { FileLocation } from '@tonefall/types/file-store'
import type { ScreenshotCapturer } from '@tonefall/types/services'
import dayjs from 'dayjs'
import type * as ViewShot from 'react-native-view-shot'

import type { NativeFileStore } from './file-store'

async function deleteScreenshots(fileStore: NativeFileStore): Promise<void> {
    for (const { fileName } of await fileStore.listFiles('cache')) {
        if (fileName.endsWith('.png')) {
            await fileStore.deleteFile({ directory: 'cache', fileName })
        }
    }
}

/**
 * Writes through `fileStore`, because on Android the library's own temporary
 * file may be in the external cache, which the share provider does not expose.
 * Only the latest screenshot is kept.
 */
export function createScreenshotCapturer(
    captureRef: typeof ViewShot.captureRef,
    fileStore: NativeFileStore,
): ScreenshotCapturer {
    return {
        async captureView(view) {
            const base64 = await captureRef(view, {
                format: 'png',
                result: 'base64',
                // An opaque Skia canvas is a SurfaceView.
                handleGLSurfaceViewOnAndroid: true,
            })
            const location: FileLocation = {
                directory: 'cache',
                fileName: `tonefall-${dayjs().format('YYYY-MM-DD-HHmmss')}.png`,
            }
            await deleteScreenshots(fileStore)
            await fileStore.appendBase64(location, base64)
            return fileStore.getUri(location)
        },
    }
}
