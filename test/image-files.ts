import { crc32, deflateSync } from 'node:zlib'

import type { ImageFormat, Skia as SkiaApi } from '@shopify/react-native-skia'

interface ImageFileOptions {
    width: number
    height: number
    format: ImageFormat
    backgroundColor?: string
    /** The colour of the top left quarter. */
    markColor?: string
}

/** Encodes an image whose top left quarter is marked, which shows its orientation. */
export function createImageFile(
    Skia: typeof SkiaApi,
    {
        width,
        height,
        format,
        backgroundColor = 'black',
        markColor = 'white',
    }: ImageFileOptions,
): Uint8Array {
    const surface = Skia.Surface.Make(width, height)!
    const canvas = surface.getCanvas()
    canvas.clear(Skia.Color(backgroundColor))
    const paint = Skia.Paint()
    paint.setColor(Skia.Color(markColor))
    canvas.drawRect(Skia.XYWHRect(0, 0, width / 2, height / 2), paint)
    return surface.makeImageSnapshot().encodeToBytes(format, 90)
}

/** Inserts an EXIF segment with `orientation` (1 to 8) after a JPEG file's start marker. */
export function addExifOrientation(
    jpegBytes: Uint8Array,
    orientation: number,
): Uint8Array {
    const segment = Buffer.from(
        [
            'ffe1 0022 457869660000', // APP1, its length, "Exif"
            '4d4d002a 00000008', // Big-endian TIFF header
            `0001 0112 0003 00000001 000${orientation}0000`, // One entry: Orientation
            '00000000', // No further directory
        ]
            .join('')
            .replace(/ /g, ''),
        'hex',
    )
    return new Uint8Array(
        Buffer.concat([
            jpegBytes.subarray(0, 2),
            segment,
            jpegBytes.subarray(2),
        ]),
    )
}

function createPngChunk(type: string, data: Buffer): Buffer {
    const chunk = Buffer.alloc(data.length + 12)
    chunk.writeUInt32BE(data.length)
    chunk.write(type, 4)
    chunk.set(data, 8)
    chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4)
    return chunk
}

/** A black 1-bit PNG file, which stays small at any size. */
export function createBlackPngFile(width: number, height: number): Uint8Array {
    const header = Buffer.alloc(13)
    header.writeUInt32BE(width, 0)
    header.writeUInt32BE(height, 4)
    header.writeUInt8(1, 8)
    const rows = Buffer.alloc(height * (1 + Math.ceil(width / 8)))
    return new Uint8Array(
        Buffer.concat([
            Buffer.from('89504e470d0a1a0a', 'hex'),
            createPngChunk('IHDR', header),
            createPngChunk('IDAT', deflateSync(rows, { level: 1 })),
            createPngChunk('IEND', Buffer.alloc(0)),
        ]),
    )
}
