import {
    combineSlices,
    configureStore,
    createListenerMiddleware,
} from '@reduxjs/toolkit'

import { artImagesSlice } from './reducers/art-images'
import { categoriesSlice } from './reducers/categories'
import {
    detectionsSlice,
    loadDetections,
    removeDetections,
} from './reducers/detections'
import { roomTestsSlice } from './reducers/room-tests'
import { sessionsSlice } from './reducers/sessions'
import { settingsSlice } from './reducers/settings'
import { tonePresetsSlice } from './reducers/tone-presets'
import { volumeWarningSlice } from './reducers/volume-warning'

const rootReducer = combineSlices(
    artImagesSlice,
    categoriesSlice,
    detectionsSlice,
    roomTestsSlice,
    sessionsSlice,
    settingsSlice,
    tonePresetsSlice,
    volumeWarningSlice,
)

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `AppStore` is inferred from it.
export function createStore() {
    return configureStore({
        reducer: rootReducer,
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                // This development check would otherwise visit every detection on every action.
                serializableCheck: {
                    ignoredPaths: [detectionsSlice.reducerPath],
                    ignoredActions: [
                        loadDetections.type,
                        removeDetections.type,
                    ],
                },
            }).prepend(createListenerMiddleware().middleware),
    })
}

export type RootState = ReturnType<typeof rootReducer>
export type AppStore = ReturnType<typeof createStore>
export type AppDispatch = AppStore['dispatch']
