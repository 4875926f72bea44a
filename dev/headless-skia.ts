import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb'
import type { SkiaModule } from '@tonefall/utils/art-rasterization'

/** Skia for Node, through the library's headless entry point. */
export async function loadHeadlessSkia(): Promise<SkiaModule> {
    await LoadSkiaWeb()
    return { ...headlessSkia, ...headlessSkia.getSkiaExports() }
}
