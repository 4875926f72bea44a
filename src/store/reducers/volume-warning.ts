import { createSlice } from '@reduxjs/toolkit'

/** Never stored, so that the warning returns after a relaunch. */
export const volumeWarningSlice = createSlice({
    name: 'volumeWarning',
    initialState: { isSuppressed: false },
    reducers: {
        suppressVolumeWarning: state => {
            state.isSuppressed = true
        },
    },
    selectors: {
        selectIsVolumeWarningSuppressed: state => state.isSuppressed,
    },
})

export const { suppressVolumeWarning } = volumeWarningSlice.actions
export const { selectIsVolumeWarningSuppressed } = volumeWarningSlice.selectors
