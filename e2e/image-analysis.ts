/** Returns the fraction of pixels in the bright half of the Inferno colormap. It runs in the page. */
export async function measureBrightFraction(pngBase64: string) {
    const image = await createImageBitmap(
        await (await fetch(`data:image/png;base64,${pngBase64}`)).blob(),
    )
    const context = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
    )!
    context.drawImage(image, 0, 0)
    const { data } = context.getImageData(0, 0, image.width, image.height)
    const brightPixelCount = data.filter(
        (red, index) => index % 4 === 0 && red > 190 && data[index + 2] < 100,
    ).length
    return brightPixelCount / (image.width * image.height)
}
