import { type ActionCreatorWithPayload, addListener } from '@reduxjs/toolkit'
import { splitSettings } from '@tonefall/models/settings-field'
import { type Database, flushDatabase } from '@tonefall/services/local/database'
import { BUILT_IN_MICROPHONE_ID } from '@tonefall/types/audio-input'

import { removeArtImage, saveArtImage } from './reducers/art-images'
import { setCategoriesEnabled } from './reducers/categories'
import {
    addDetection,
    clearDetections,
    removeDetections,
} from './reducers/detections'
import { addRoomTest, selectRoomTests } from './reducers/room-tests'
import { removeSession } from './reducers/sessions'
import {
    selectSettings,
    setCalibrationOffset,
    updateSettings,
} from './reducers/settings'
import { removeTonePreset, saveTonePreset } from './reducers/tone-presets'
import type { AppStore, RootState } from './store'

/**
 * Saves each of the user's changes at once; `AnalyzerRecorder` saves sessions.
 * Returns the function that stops it.
 */
export function persistChanges(
    store: AppStore,
    database: Database,
): () => void {
    function persist<Payload>(
        actionCreator: Pick<ActionCreatorWithPayload<Payload>, 'match'>,
        saveChange: (payload: Payload, previousState: RootState) => void,
    ): () => void {
        return store.dispatch(
            addListener.withTypes<RootState>()({
                matcher: actionCreator.match,
                effect: ({ payload }, { getOriginalState }) => {
                    saveChange(payload, getOriginalState())
                    return flushDatabase(database)
                },
            }),
        )
    }

    const unsubscribers = [
        persist(updateSettings, changes =>
            database.settings.put(splitSettings(changes)),
        ),
        persist(setCalibrationOffset, ({ microphoneId }) => {
            const id =
                microphoneId === BUILT_IN_MICROPHONE_ID
                    ? 'calibrationOffsetDb'
                    : 'externalCalibrationOffsetsDb'
            const value = selectSettings(store.getState())[id]
            database.settings.put([{ id, value }])
        }),
        persist(setCategoriesEnabled, ({ categoryIds, isEnabled }) =>
            database.categories.put(
                categoryIds.map(id => ({ id, enabled: isEnabled })),
            ),
        ),
        persist(addDetection, detection =>
            database.detections.put([detection]),
        ),
        persist(removeDetections, detections =>
            database.detections.remove(detections.map(({ id }) => id)),
        ),
        persist(clearDetections, () => database.detections.clear()),
        persist(removeSession, id => {
            database.sessions.remove([id])
            database.splSamples.deleteSession(id)
            // Retention deletes the frames that remain after a failure.
            database.spectrumFrames.deleteSession(id).catch(() => undefined)
        }),
        persist(saveArtImage, image => database.artImages.put([image])),
        persist(removeArtImage, id => database.artImages.remove([id])),
        persist(saveTonePreset, preset => database.tonePresets.put([preset])),
        persist(removeTonePreset, id => database.tonePresets.remove([id])),
        persist(addRoomTest, (result, previousState) => {
            const keptResults = selectRoomTests(store.getState())
            database.roomTests.put([result])
            database.roomTests.remove(
                selectRoomTests(previousState)
                    .filter(previous => !keptResults.includes(previous))
                    .map(({ id }) => id),
            )
        }),
    ]
    return () => unsubscribers.forEach(unsubscribe => unsubscribe())
}
