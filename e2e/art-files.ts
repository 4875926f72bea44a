import type { Preview } from './preview'

/** Presses Import image and answers the file dialog with `buffer`. */
export async function importImageFile(
    preview: Preview,
    name: string,
    buffer: Buffer,
) {
    const fileChooser = preview.page.waitForEvent('filechooser')
    await preview.pressButton('Import image')
    await (await fileChooser).setFiles({ name, mimeType: 'image/png', buffer })
}

/** A PNG file of dark lettering on white paper. */
export async function createDrawingFile({ page }: Preview) {
    const dataUri = await page.evaluate(() => {
        const canvas = document.createElement('canvas')
        canvas.width = 1200
        canvas.height = 800
        const context = canvas.getContext('2d')!
        context.fillStyle = 'white'
        context.fillRect(0, 0, 1200, 800)
        context.font = '420px Inter-ExtraBold'
        context.fillStyle = 'navy'
        context.fillText('Hello', 70, 520)
        context.fillRect(90, 590, 1020, 40)
        return canvas.toDataURL()
    })
    return Buffer.from(dataUri.split(',')[1], 'base64')
}
