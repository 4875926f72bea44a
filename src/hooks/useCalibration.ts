import { selectCalibrationOffsetsDb } from '@tonefall/store/reducers/settings'

import { useAppSelector } from './useAppSelector'
import { useCaptureState } from './useCaptureState'
import { useRuntime } from './useRuntime'

interface Calibration {
    microphoneId: string
    /** Null while the microphone is uncalibrated. */
    offsetDb: number | null
}

/** Returns the calibration of the microphone in use. */
export function useCalibration(): Calibration {
    const { analyzerEngine } = useRuntime()
    const captureState = useCaptureState()
    const microphoneId =
        captureState.status === 'running'
            ? captureState.format.microphoneId
            : analyzerEngine.getMicrophoneId()
    const offsetDb = useAppSelector(
        state => selectCalibrationOffsetsDb(state)[microphoneId] ?? null,
    )
    return { microphoneId, offsetDb }
}
