import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb'
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url'

const textFontUrls = import.meta.glob<string>('../../assets/fonts/*.ttf', {
    query: '?url',
    import: 'default',
    eager: true,
})

/** A style rule, unlike a `FontFace` object, is copied into screenshots. */
async function loadFont(family: string, url: string): Promise<void> {
    const style = document.createElement('style')
    style.textContent = `@font-face { font-family: '${family}'; src: url(${url}) }`
    document.head.append(style)
    await document.fonts.load(`1em '${family}'`)
}

/** A screenshot reads Skia's canvases, which WebGL clears after each frame by default. */
function preserveDrawingBuffers(): void {
    const { getContext } = HTMLCanvasElement.prototype
    Object.assign(HTMLCanvasElement.prototype, {
        getContext(
            this: HTMLCanvasElement,
            contextId: string,
            options?: object,
        ) {
            return Reflect.apply(getContext, this, [
                contextId,
                { ...options, preserveDrawingBuffer: true },
            ])
        },
    })
}

preserveDrawingBuffers()
await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    loadFont('MaterialDesignIcons', iconFontUrl),
    ...Object.entries(textFontUrls).map(([path, url]) =>
        loadFont(path.replace(/^.*\/|\.ttf$/g, ''), url),
    ),
])
// Skia reads the global CanvasKit during module evaluation, so the app is imported afterwards.
await import('./render-app')
