import {
    createSelector,
    createSlice,
    type Draft,
    original,
    type PayloadAction,
} from '@reduxjs/toolkit'
import type { Detection } from '@tonefall/models/detection'
import {
    deleteDetections,
    type DetectionChunks,
    sliceDetections,
    upsertDetections,
} from '@tonefall/store/detection-chunks'

interface DetectionsState {
    readonly chunks: DetectionChunks
    readonly isLoaded: boolean
}

const initialState: DetectionsState = { chunks: [], isLoaded: false }

/** Works on the plain state and freezes the result shallowly, so that Immer neither drafts nor visits the detections. */
function updateChunks(
    draft: Draft<DetectionsState>,
    getNextChunks: (chunks: DetectionChunks) => DetectionChunks,
): DetectionsState {
    const state: DetectionsState = original(draft)
    return Object.freeze({ ...state, chunks: getNextChunks(state.chunks) })
}

export const detectionsSlice = createSlice({
    name: 'detections',
    initialState,
    reducers: {
        loadDetections: (state, { payload }: PayloadAction<Detection[]>) =>
            updateChunks(state, chunks => upsertDetections(chunks, payload)),
        finishLoadingDetections: state =>
            Object.freeze({ ...original(state), isLoaded: true }),
        /** Restores a removed detection, which is saved at once. */
        addDetection: (state, { payload }: PayloadAction<Detection>) =>
            updateChunks(state, chunks => upsertDetections(chunks, [payload])),
        /** Adds or extends one of the analyzer's detections, which `AnalyzerRecorder` saves periodically. */
        recordDetection: (state, { payload }: PayloadAction<Detection>) =>
            updateChunks(state, chunks => upsertDetections(chunks, [payload])),
        removeDetections: (state, { payload }: PayloadAction<Detection[]>) =>
            updateChunks(state, chunks => deleteDetections(chunks, payload)),
        clearDetections: state => updateChunks(state, () => []),
    },
    selectors: {
        selectAreDetectionsLoaded: state => state.isLoaded,
        /** Oldest first. A chunk keeps its identity until one of its detections changes. */
        selectDetectionChunks: state => state.chunks,
        selectLatestDetection: (state): Detection | null =>
            state.chunks.at(-1)?.at(-1) ?? null,
        /** Detections with `startMs <= startedAt < endMs`, oldest first. */
        selectDetectionsInRange: createSelector(
            (state: DetectionsState) => state.chunks,
            (_state: DetectionsState, startMs: number) => startMs,
            (_state: DetectionsState, _startMs: number, endMs: number) => endMs,
            sliceDetections,
        ),
    },
})

export const {
    addDetection,
    clearDetections,
    recordDetection,
    finishLoadingDetections,
    loadDetections,
    removeDetections,
} = detectionsSlice.actions

export const {
    selectAreDetectionsLoaded,
    selectDetectionChunks,
    selectDetectionsInRange,
    selectLatestDetection,
} = detectionsSlice.selectors
