import {
    type SkCanvas,
    Skia,
    type SkPaint,
    type SkPicture,
} from '@shopify/react-native-skia'

/**
 * The picture holds its own references to the shaders and meshes that `draw`
 * uses, so their handles can be disposed while another thread draws it.
 */
export function recordPicture(
    draw: (canvas: SkCanvas, paint: SkPaint) => void,
): SkPicture {
    const recorder = Skia.PictureRecorder()
    const paint = Skia.Paint()
    // Antialiased edges would leave seams between adjacent tiles.
    paint.setAntiAlias(false)
    draw(recorder.beginRecording(), paint)
    const picture = recorder.finishRecordingAsPicture()
    paint.dispose()
    recorder.dispose()
    return picture
}
