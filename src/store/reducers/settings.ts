import {
    createSelector,
    createSlice,
    type PayloadAction,
} from '@reduxjs/toolkit'
import { DEFAULT_SETTINGS, type Settings } from '@tonefall/models/settings'
import { BUILT_IN_MICROPHONE_ID } from '@tonefall/types/audio-input'

interface CalibrationChange {
    microphoneId: string
    /** Null marks the microphone as uncalibrated. */
    offsetDb: number | null
}

function mergeSettings(
    state: Settings,
    { payload }: PayloadAction<Partial<Settings>>,
): void {
    Object.assign(state, payload)
}

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        loadSettings: mergeSettings,
        updateSettings: mergeSettings,
        setCalibrationOffset(state, action: PayloadAction<CalibrationChange>) {
            const { microphoneId, offsetDb } = action.payload
            if (microphoneId === BUILT_IN_MICROPHONE_ID) {
                state.calibrationOffsetDb = offsetDb
            } else if (offsetDb === null) {
                delete state.externalCalibrationOffsetsDb[microphoneId]
            } else {
                state.externalCalibrationOffsetsDb[microphoneId] = offsetDb
            }
        },
    },
    selectors: {
        selectSettings: state => state,
        /** Offsets of the calibrated microphones, by `microphoneId`. */
        selectCalibrationOffsetsDb: createSelector(
            (state: Settings) => state.calibrationOffsetDb,
            (state: Settings) => state.externalCalibrationOffsetsDb,
            (builtInOffsetDb, externalOffsetsDb): Record<string, number> => ({
                ...externalOffsetsDb,
                ...(builtInOffsetDb !== null && {
                    [BUILT_IN_MICROPHONE_ID]: builtInOffsetDb,
                }),
            }),
        ),
    },
})

export const { loadSettings, setCalibrationOffset, updateSettings } =
    settingsSlice.actions
export const { selectCalibrationOffsetsDb, selectSettings } =
    settingsSlice.selectors
