import {
    decodeImageFile,
    type PixelImage,
    type SkiaModule,
} from '@tonefall/utils/art-rasterization'
import {
    validateImageDimensions,
    validateImageFileSize,
} from '@tonefall/utils/image-limits'
import { imageDimensionsFromData } from 'image-dimensions'

/** Checks the limits on the file's size and header, as the phone does on what its picker reports, and only then decodes. */
export function readImageFile(
    skiaModule: SkiaModule,
    fileBytes: Uint8Array,
): PixelImage {
    validateImageFileSize(fileBytes.length)
    const { width = 0, height = 0 } = imageDimensionsFromData(fileBytes) ?? {}
    validateImageDimensions(width, height)
    return decodeImageFile(skiaModule, fileBytes)
}
