import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { RoomTestResult } from '@tonefall/models/room-test'

const MAX_RESULT_COUNT = 2

const initialState: RoomTestResult[] = []

export const roomTestsSlice = createSlice({
    name: 'roomTests',
    initialState,
    reducers: {
        /** `payload` is oldest first, and older than every result in the state. */
        loadRoomTests: (state, { payload }: PayloadAction<RoomTestResult[]>) =>
            [...state, ...[...payload].reverse()].slice(0, MAX_RESULT_COUNT),
        addRoomTest: (state, { payload }: PayloadAction<RoomTestResult>) =>
            [payload, ...state].slice(0, MAX_RESULT_COUNT),
    },
    selectors: {
        /** The last two results, newest first. */
        selectRoomTests: state => state,
    },
})

export const { addRoomTest, loadRoomTests } = roomTestsSlice.actions
export const { selectRoomTests } = roomTestsSlice.selectors
