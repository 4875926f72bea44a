import * as skiaModule from '@shopify/react-native-skia'
import type { ImagePicker } from '@tonefall/types/image-picker'
import { validateImageFileSize } from '@tonefall/utils/image-limits'

import { readImageFile } from './image-file'

/** Resolves with null when the user closes the file dialog. */
function selectImageFile(): Promise<File | null> {
    return new Promise(resolve => {
        const input = document.createElement('input')
        input.type = 'file'
        input.accept = 'image/*'
        input.onchange = () => resolve(input.files?.[0] ?? null)
        input.oncancel = () => resolve(null)
        input.click()
    })
}

/** Import this module after `LoadSkiaWeb` has resolved. */
export function createBrowserImagePicker(): ImagePicker {
    return {
        async pick() {
            const file = await selectImageFile()
            if (!file) {
                return null
            }
            validateImageFileSize(file.size)
            const fileBytes = new Uint8Array(await file.arrayBuffer())
            return {
                uri: `file:///${encodeURIComponent(file.name)}`,
                fileName: file.name,
                sizeBytes: file.size,
                ...readImageFile(skiaModule, fileBytes),
            }
        },
    }
}
