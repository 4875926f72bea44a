import { readFile } from 'node:fs/promises'

import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless'
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb'
import { createArtClip } from '@tonefall/dsp/art-clip'
import {
    applyArtEffects,
    convertImageToGrid,
    getDefaultEffects,
    isBlankGrid,
} from '@tonefall/dsp/art-conversion'
import type { AudioClip } from '@tonefall/types/playback'
import { decodeImageFile } from '@tonefall/utils/art-rasterization'
import {
    type FrequencyPreset,
    PRESET_RANGES,
} from '@tonefall/utils/frequency-presets'

/** The clip that the Art screen plays for an imported file with its default effects. */
export async function loadArtClip(
    imageFilePath: string,
    preset: FrequencyPreset,
): Promise<AudioClip> {
    await LoadSkiaWeb()
    const skiaModule = { ...headlessSkia, ...headlessSkia.getSkiaExports() }
    const fileBytes = new Uint8Array(await readFile(imageFilePath))
    const grid = convertImageToGrid(decodeImageFile(skiaModule, fileBytes))
    if (isBlankGrid(grid)) {
        throw new Error(`${imageFilePath} has a single colour`)
    }
    return createArtClip(
        applyArtEffects(grid, getDefaultEffects(grid)),
        PRESET_RANGES[preset],
    )
}
