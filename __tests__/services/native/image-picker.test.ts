import { ImageFormat, Skia } from '@shopify/react-native-skia'
import { createNativeImagePicker } from '@tonefall/services/native/image-picker'
import { fromByteArray } from 'base64-js'

import { createImageFile } from '../../../test/image-files'

const PHOTO = {
    uri: 'file:///cache/temporary.heic',
    fileName: 'IMG_0042.heic',
    fileSize: 18e6,
    width: 16320,
    height: 12240,
}

function createPicker(response) {
    const pngBytes = createImageFile(Skia, {
        width: 400,
        height: 300,
        format: ImageFormat.PNG,
    })
    const launchImageLibrary = jest.fn().mockResolvedValue(response)
    const downsample = jest.fn().mockResolvedValue(fromByteArray(pngBytes))
    const deleteFile = jest.fn().mockResolvedValue(undefined)
    const picker = createNativeImagePicker({
        launchImageLibrary,
        downsampler: { downsample },
        deleteFile,
    })
    return { picker, launchImageLibrary, downsample, deleteFile }
}

test('a 200-megapixel HEIC photo is decoded subsampled and scaled to the grid', async () => {
    const { picker, downsample } = createPicker({ assets: [PHOTO] })

    const image = await picker.pick()

    expect(downsample).toHaveBeenCalledWith(PHOTO.uri, 1280)
    expect(image).toMatchObject({
        uri: PHOTO.uri,
        fileName: 'IMG_0042.heic',
        sizeBytes: 18e6,
        width: 171,
        height: 128,
    })
})

test('the library is asked neither to resize nor to convert', async () => {
    const { picker, launchImageLibrary } = createPicker({ didCancel: true })

    await picker.pick()

    expect(launchImageLibrary).toHaveBeenCalledWith({
        mediaType: 'photo',
        selectionLimit: 1,
        assetRepresentationMode: 'current',
    })
})

test('cancelling resolves with null', async () => {
    await expect(
        createPicker({ didCancel: true }).picker.pick(),
    ).resolves.toBeNull()
})

test('the name of the temporary copy on iOS is dropped', async () => {
    const asset = {
        ...PHOTO,
        uri: 'file:///tmp/0F3A.jpg',
        fileName: '0F3A.jpg',
    }

    const image = await createPicker({ assets: [asset] }).picker.pick()

    expect(image.fileName).toBe('')
})

test("the media id from Android's photo picker is dropped", async () => {
    const asset = { ...PHOTO, fileName: '1000000034.jpg' }

    const image = await createPicker({ assets: [asset] }).picker.pick()

    expect(image.fileName).toBe('')
})

test('the temporary copy is deleted after it is decoded', async () => {
    const { picker, downsample, deleteFile } = createPicker({ assets: [PHOTO] })

    await picker.pick()

    expect(deleteFile).toHaveBeenCalledWith(PHOTO.uri)
    expect(deleteFile.mock.invocationCallOrder[0]).toBeGreaterThan(
        downsample.mock.invocationCallOrder[0],
    )
})

test('the temporary copy of a rejected file is deleted', async () => {
    const { picker, deleteFile } = createPicker({
        assets: [{ ...PHOTO, fileSize: 20e6 + 1 }],
    })

    await expect(picker.pick()).rejects.toMatchObject({ code: 'fileTooLarge' })

    expect(deleteFile).toHaveBeenCalledWith(PHOTO.uri)
})

test('a failed deletion does not fail the import', async () => {
    const { picker, deleteFile } = createPicker({ assets: [PHOTO] })
    deleteFile.mockRejectedValue(new Error('Failed to unlink'))

    await expect(picker.pick()).resolves.toMatchObject({ height: 128 })
})

test.each([
    ['fileTooLarge', { fileSize: 20e6 + 1 }],
    ['tooManyPixels', { width: 30000, height: 30000 }],
    ['unreadableImage', { width: -1, height: -1 }],
    ['unreadableImage', { width: 0, height: 0 }],
])(
    'rejects with %s before decoding an asset with %j',
    async (code, properties) => {
        const { picker, downsample } = createPicker({
            assets: [{ ...PHOTO, ...properties }],
        })

        await expect(picker.pick()).rejects.toMatchObject({ code })
        expect(downsample).not.toHaveBeenCalled()
    },
)

test('an error of the library rejects with unreadableImage', async () => {
    const { picker } = createPicker({ errorCode: 'others' })

    await expect(picker.pick()).rejects.toMatchObject({
        code: 'unreadableImage',
    })
})

test('an error of the system decoder rejects with unreadableImage', async () => {
    const { picker, downsample } = createPicker({ assets: [PHOTO] })
    downsample.mockRejectedValue(new Error('Input was incomplete'))

    await expect(picker.pick()).rejects.toMatchObject({
        code: 'unreadableImage',
    })
})
