import { readFile } from 'node:fs/promises'

import { createArtClip } from '@tonefall/dsp/art-clip'
import {
    applyArtEffects,
    convertImageToGrid,
    getDefaultEffects,
    isBlankGrid,
} from '@tonefall/dsp/art-conversion'
import type { AudioClip } from '@tonefall/types/playback'
import {
    type FrequencyPreset,
    PRESET_RANGES,
} from '@tonefall/utils/frequency-presets'

import { loadHeadlessSkia } from './headless-skia'
import { readImageFile } from './image-file'

/** The clip that the Art screen plays for an imported file with its default effects. */
export async function loadArtClip(
    imageFilePath: string,
    preset: FrequencyPreset,
): Promise<AudioClip> {
    const skiaModule = await loadHeadlessSkia()
    const fileBytes = new Uint8Array(await readFile(imageFilePath))
    const grid = convertImageToGrid(readImageFile(skiaModule, fileBytes))
    if (isBlankGrid(grid)) {
        throw new Error(`${imageFilePath} has a single colour`)
    }
    return createArtClip(
        applyArtEffects(grid, getDefaultEffects(grid)),
        PRESET_RANGES[preset],
    )
}
