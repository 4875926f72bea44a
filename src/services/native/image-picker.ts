import * as skiaModule from '@shopify/react-native-skia'
import type { ImagePicker, PickedImage } from '@tonefall/types/image-picker'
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

/** Android's photo picker names a file by its media id, such as `1000000034.jpg`. */
const MEDIA_ID_NAME_PATTERN = /^\d+\.\w+$/

interface NativeImagePickerDependencies {
    launchImageLibrary: (
        options: ImageLibraryOptions,
    ) => Promise<ImagePickerResponse>
    /** The system's decoder. Unlike Skia, it reads HEIC and subsamples while it decodes. */
    downsampler: {
        /** Resolves with a base64 PNG of the upright image. */
        downsample(fileUri: string, maxSidePixels: number): Promise<string>
    }
    deleteFile: (fileUri: string) => Promise<void>
}

/** Empty for a generated name: a media id, or the UUID of the copy on iOS. */
function getOriginalFileName({ fileName = '', uri }: Asset): string {
    const isGenerated =
        MEDIA_ID_NAME_PATTERN.test(fileName) || uri?.endsWith(`/${fileName}`)
    return isGenerated ? '' : fileName
}

export function createNativeImagePicker({
    launchImageLibrary,
    downsampler,
    deleteFile,
}: NativeImagePickerDependencies): ImagePicker {
    const decodeAsset = async (
        asset: Asset,
        uri: string,
    ): Promise<PickedImage> => {
        const { fileSize = 0, width = 0, height = 0 } = asset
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
    }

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
            try {
                return await decodeAsset(asset, asset.uri)
            } finally {
                // The library never deletes its full-size copy. If this fails, the system clears it eventually.
                await deleteFile(asset.uri).catch(() => {})
            }
        },
    }
}
