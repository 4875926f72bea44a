import * as skiaModule from '@shopify/react-native-skia'
import type { ImagePicker } from '@tonefall/types/image-picker'
import { decodeImageFile } from '@tonefall/utils/art-rasterization'
import { DeviceError } from '@tonefall/utils/device-error'
import {
    validateImageDimensions,
    validateImageFileSize,
} from '@tonefall/utils/image-limits'
import { toByteArray } from 'base64-js'
import type {
    Asset,
    ImageLibraryOptions,
    ImagePickerResponse,
} from 'react-native-image-picker'

/** Leaves 128 rows to a panorama of 10:1, and decodes to at most 7 MB. */
const MAX_DECODED_SIDE_PIXELS = 1280

/**
 * The picker copies the file and reads only its header. Its resizing, and its
 * HEIC conversion in the other representation modes, would decode at full size.
 */
const PICKER_OPTIONS: ImageLibraryOptions = {
    mediaType: 'photo',
    selectionLimit: 1,
    assetRepresentationMode: 'current',
}

interface NativeImagePickerDependencies {
    launchImageLibrary: (
        options: ImageLibraryOptions,
    ) => Promise<ImagePickerResponse>
    /** The system's decoder. Unlike Skia, it reads HEIC and subsamples while it decodes. */
    downsampler: {
        /** Resolves with a base64 PNG of the upright image. */
        downsample(fileUri: string, maxSidePixels: number): Promise<string>
    }
}

/** The picker names a file without a known name by a UUID, which means nothing to the user. */
function getOriginalFileName({ fileName = '', uri }: Asset): string {
    return uri?.endsWith(`/${fileName}`) ? '' : fileName
}

export function createNativeImagePicker({
    launchImageLibrary,
    downsampler,
}: NativeImagePickerDependencies): ImagePicker {
    return {
        async pick() {
            const response = await launchImageLibrary(PICKER_OPTIONS)
            if (response.didCancel) {
                return null
            }
            const asset = response.assets?.[0]
            if (!asset?.uri) {
                throw new DeviceError(
                    'unreadableImage',
                    `The picker returned no file: errorCode ${response.errorCode}`,
                )
            }
            const { uri, fileSize = 0, width = 0, height = 0 } = asset
            validateImageFileSize(fileSize)
            validateImageDimensions(width, height)
            const pngBase64 = await downsampler
                .downsample(uri, MAX_DECODED_SIDE_PIXELS)
                .catch((error: unknown) => {
                    throw new DeviceError('unreadableImage', String(error))
                })
            return {
                uri,
                fileName: getOriginalFileName(asset),
                sizeBytes: fileSize,
                ...decodeImageFile(skiaModule, toByteArray(pngBase64)),
            }
        },
    }
}
