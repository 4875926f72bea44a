import type * as Skia from '@shopify/react-native-skia'
import type { FileLocation } from '@tonefall/types/file-store'
import type { ScreenshotCapturer } from '@tonefall/types/services'
import dayjs from 'dayjs'
import type { PlatformOSType, View } from 'react-native'
import type * as ViewShot from 'react-native-view-shot'

import type { NativeFileStore } from './file-store'

interface ScreenshotCapturerDependencies {
    platform: PlatformOSType
    captureRef: typeof ViewShot.captureRef
    makeImageFromView: typeof Skia.makeImageFromView
    fileStore: NativeFileStore
}

/** On Android `captureRef` paints every Skia canvas last, which hides the labels above a plot. */
async function capturePngBase64(
    view: View,
    { platform, captureRef, makeImageFromView }: ScreenshotCapturerDependencies,
): Promise<string> {
    if (platform === 'ios') {
        return captureRef(view, { format: 'png', result: 'base64' })
    }
    const image = await makeImageFromView({ current: view })
    if (!image) {
        throw new Error('makeImageFromView returned no image')
    }
    try {
        return image.encodeToBase64()
    } finally {
        image.dispose()
    }
}

async function deleteScreenshots(fileStore: NativeFileStore): Promise<void> {
    for (const { fileName } of await fileStore.listFiles('cache')) {
        if (fileName.endsWith('.png')) {
            await fileStore.deleteFile({ directory: 'cache', fileName })
        }
    }
}

/** Keeps only the latest screenshot. */
export function createScreenshotCapturer(
    dependencies: ScreenshotCapturerDependencies,
): ScreenshotCapturer {
    const { fileStore } = dependencies
    return {
        async captureView(view) {
            const base64 = await capturePngBase64(view, dependencies)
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
