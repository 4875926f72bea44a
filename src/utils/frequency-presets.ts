export const FREQUENCY_PRESETS = ['birding', 'speech', 'music', 'full'] as const

export type FrequencyPreset = (typeof FREQUENCY_PRESETS)[number]

export interface FrequencyRange {
    minHz: number
    maxHz: number
}

export const PRESET_RANGES: Record<FrequencyPreset, FrequencyRange> = {
    birding: { minHz: 1000, maxHz: 12000 },
    speech: { minHz: 80, maxHz: 4000 },
    music: { minHz: 27, maxHz: 4200 },
    full: { minHz: 20, maxHz: 24000 },
}
