import { resolveSystemLanguage } from '@tonefall/i18n/languages'
import { AppState } from 'react-native'
import { getLocales } from 'react-native-localize'
import { shallowEqual } from 'react-redux'

import { selectDisabledCategoryIds } from './reducers/categories'
import { selectCalibrationOffsetsDb, selectSettings } from './reducers/settings'
import type { Runtime } from './runtime'
import type { AppStore, RootState } from './store'

/** Calls `listener` with the selected value now, and whenever one of its fields changes. */
function observeStore<Value>(
    store: AppStore,
    selectValue: (state: RootState) => Value,
    listener: (value: Value) => void,
): () => void {
    let value = selectValue(store.getState())
    listener(value)
    return store.subscribe(() => {
        const newValue = selectValue(store.getState())
        if (!shallowEqual(newValue, value)) {
            value = newValue
            listener(value)
        }
    })
}

/** Applies the stored settings to the engines and the language, and starts capture after the first run. */
export function connectSettings({
    store,
    analyzerEngine,
    spectrogramEngine,
    readoutClock,
    i18n,
}: Runtime): () => void {
    const applyLanguage = (): void => {
        const language =
            selectSettings(store.getState()).language ??
            resolveSystemLanguage(getLocales())
        if (language !== i18n.language) {
            i18n.changeLanguage(language)
        }
    }
    // Android keeps the process when the user changes the system language.
    const appStateSubscription = AppState.addEventListener(
        'change',
        applyLanguage,
    )

    const unsubscribeFunctions = [
        () => appStateSubscription.remove(),
        observeStore(
            store,
            state => selectSettings(state).language,
            applyLanguage,
        ),
        observeStore(
            store,
            state => {
                const {
                    preset,
                    frequencyWeighting,
                    timeWeighting,
                    bandResolution,
                    a4Hz,
                    detectionMinConfidence,
                } = selectSettings(state)
                return {
                    preset,
                    frequencyWeighting,
                    timeWeighting,
                    bandResolution,
                    a4Hz,
                    detectionMinConfidence,
                    calibrationOffsetsDb: selectCalibrationOffsetsDb(state),
                    disabledCategoryIds: selectDisabledCategoryIds(state),
                }
            },
            options => {
                analyzerEngine.configure(options)
                readoutClock.emitTick()
            },
        ),
        observeStore(
            store,
            state => {
                const { preset, suppressionMode, suppressionThresholdDb } =
                    selectSettings(state)
                return { preset, suppressionMode, suppressionThresholdDb }
            },
            options => spectrogramEngine.configure(options),
        ),
        observeStore(
            store,
            state => selectSettings(state).hasRequestedMicrophone,
            hasRequestedMicrophone =>
                hasRequestedMicrophone && analyzerEngine.start(),
        ),
    ]
    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe())
}
