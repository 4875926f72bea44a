import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb'
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url'

const textFontUrls = import.meta.glob<string>('../../assets/fonts/*.ttf', {
    query: '?url',
    import: 'default',
    eager: true,
})

async function loadFont(family: string, url: string): Promise<void> {
    document.fonts.add(await new FontFace(family, `url(${url})`).load())
}

await Promise.all([
    LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
    loadFont('MaterialDesignIcons', iconFontUrl),
    ...Object.entries(textFontUrls).map(([path, url]) =>
        loadFont(path.replace(/^.*\/|\.ttf$/g, ''), url),
    ),
])
// Skia reads the global CanvasKit during module evaluation, so the app is imported afterwards.
await import('./render-app')
