import { convertImageToGrid, isBlankGrid } from '@tonefall/dsp/art-conversion'
import type { ArtImage } from '@tonefall/models/art-image'
import type { ImagePicker, PickedImage } from '@tonefall/types/image-picker'
import { ART_ROW_COUNT, type ArtGrid } from '@tonefall/utils/art-grid'
import { getDeviceErrorCode } from '@tonefall/utils/device-error'
import { fromByteArray, toByteArray } from 'base64-js'
import { v4 as createUuid } from 'uuid'

export type ArtImportFailureReason =
    'fileTooLarge' | 'tooManyPixels' | 'unreadableImage' | 'blankImage'

type ArtImportResult =
    | { status: 'imported'; image: ArtImage }
    | { status: 'cancelled' }
    | { status: 'failed'; reason: ArtImportFailureReason }

const FILE_EXTENSION_PATTERN = /\.[^.]*$/

function convertPickedImage(pickedImage: PickedImage): ArtImportResult {
    const grid = convertImageToGrid(pickedImage)
    if (isBlankGrid(grid)) {
        return { status: 'failed', reason: 'blankImage' }
    }
    const image = {
        id: createUuid(),
        name: pickedImage.fileName.replace(FILE_EXTENSION_PATTERN, ''),
        sourceUri: pickedImage.uri,
        gridWidth: grid.columnCount,
        gridHeight: ART_ROW_COUNT,
        gridBase64: fromByteArray(grid.cells),
        createdAt: new Date().toISOString(),
    }
    return { status: 'imported', image }
}

/** Opens the picker and converts the selected image. Never rejects. */
export async function importArtImage(
    imagePicker: ImagePicker,
): Promise<ArtImportResult> {
    try {
        const pickedImage = await imagePicker.pick()
        return pickedImage
            ? convertPickedImage(pickedImage)
            : { status: 'cancelled' }
    } catch (error) {
        const code = getDeviceErrorCode(error)
        const isOverLimit = code === 'fileTooLarge' || code === 'tooManyPixels'
        return {
            status: 'failed',
            reason: isOverLimit ? code : 'unreadableImage',
        }
    }
}

export function decodeArtImageGrid(image: ArtImage): ArtGrid {
    return {
        columnCount: image.gridWidth,
        cells: toByteArray(image.gridBase64),
    }
}
