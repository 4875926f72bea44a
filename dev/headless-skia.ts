import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb'
import type { SkiaModule } from '@tonefall/utils/art-rasterization'

/** Skia for Node, through the library's headless entry point. */
export async function loadHeadlessSkia(): Promise<SkiaModule> {
    await LoadSkiaWeb()
    const skiaModule = { ...headlessSkia, ...headlessSkia.getSkiaExports() }
    // The headless build has its own copy of the type declarations, and their enums are not assignable.
    return skiaModule as unknown as SkiaModule
}
