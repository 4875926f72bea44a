import { readFile } from 'node:fs/promises'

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

import { loadHeadlessSkia } from './headless-skia'

/** The clip that the Art screen plays for an imported file with its default effects. */
export async function loadArtClip(
    imageFilePath: string,
    preset: FrequencyPreset,
): Promise<AudioClip> {
    const skiaModule = await loadHeadlessSkia()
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
