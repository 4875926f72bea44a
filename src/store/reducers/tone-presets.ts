import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'
import type { TonePreset } from '@tonefall/models/tone'

const adapter = createEntityAdapter<TonePreset>()

export const tonePresetsSlice = createSlice({
    name: 'tonePresets',
    initialState: adapter.getInitialState(),
    reducers: {
        loadTonePresets: adapter.setMany,
        /** Adds the preset, or replaces the one with the same `id`. */
        saveTonePreset: adapter.setOne,
        removeTonePreset: adapter.removeOne,
    },
    selectors: {
        /** Oldest first. */
        selectTonePresets: adapter.getSelectors().selectAll,
    },
})

export const { loadTonePresets, removeTonePreset, saveTonePreset } =
    tonePresetsSlice.actions
export const { selectTonePresets } = tonePresetsSlice.selectors
