import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'
import type { ArtImage } from '@tonefall/models/art-image'
import { descending } from 'd3-array'

const adapter = createEntityAdapter<ArtImage>({
    sortComparer: (first, second) =>
        descending(first.createdAt, second.createdAt),
})

export const artImagesSlice = createSlice({
    name: 'artImages',
    initialState: adapter.getInitialState(),
    reducers: {
        loadArtImages: adapter.setMany,
        /** Adds the image, or replaces the one with the same `id`. */
        saveArtImage: adapter.setOne,
        removeArtImage: adapter.removeOne,
    },
    selectors: {
        /** Newest first. */
        selectArtImages: adapter.getSelectors().selectAll,
    },
})

export const { loadArtImages, removeArtImage, saveArtImage } =
    artImagesSlice.actions
export const { selectArtImages } = artImagesSlice.selectors
