import { decodeLevelDb } from '@tonefall/dsp/plots/level-codes'
import {
    SpectrogramEngine,
    type SpectrogramOptions,
} from '@tonefall/engine/spectrogram-engine'
import { DEFAULT_SETTINGS } from '@tonefall/models/settings'
import {
    BIN_WIDTH_HZ,
    ONE_PASCAL_LEVEL_DB,
} from '@tonefall/utils/audio-constants'

import { createStartedEngine } from './engine-harness'

export function getRms(levelDb: number) {
    return 10 ** ((levelDb - ONE_PASCAL_LEVEL_DB) / 20)
}

/** A `SpectrogramEngine` behind a started analyzer that has been fed `samples`. */
export async function createSpectrogram(
    samples: Float32Array,
    options: Partial<SpectrogramOptions> = {},
) {
    const harness = await createStartedEngine()
    const spectrogram = new SpectrogramEngine(harness.engine.events)
    spectrogram.configure({ ...DEFAULT_SETTINGS, ...options })
    await harness.feed(samples)
    return { harness, spectrogram, history: spectrogram.history }
}

/** Returns the level that the pictures show at `frequencyHz` in the newest frame. */
export function getDisplayedLevelDb(
    { history }: SpectrogramEngine,
    frequencyHz: number,
) {
    const levelCodes = history.getLevelCodes(history.getNewestIndex())
    return decodeLevelDb(levelCodes[Math.round(frequencyHz / BIN_WIDTH_HZ)])
}
