import { DEFAULT_TONE, type TonePreset } from '@tonefall/models/tone'
import { Factory } from 'fishery'

export const tonePresetFactory = Factory.define<TonePreset>(({ sequence }) => ({
    ...DEFAULT_TONE,
    id: `tone-preset-${sequence}`,
}))
