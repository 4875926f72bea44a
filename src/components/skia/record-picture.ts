import {
    type SkCanvas,
    Skia,
    type SkPaint,
    type SkPicture,
} from '@shopify/react-native-skia'

/**
 * The picture holds its own references to the shaders and meshes that `drawContent`
 * uses, so their handles can be disposed while another thread draws it.
 */
export function recordPicture(
    drawContent: (canvas: SkCanvas, paint: SkPaint) => void,
): SkPicture {
    const recorder = Skia.PictureRecorder()
    const paint = Skia.Paint()
    // Antialiased edges would leave seams between adjacent tiles.
    paint.setAntiAlias(false)
    drawContent(recorder.beginRecording(), paint)
    const picture = recorder.finishRecordingAsPicture()
    paint.dispose()
    recorder.dispose()
    return picture
}
