import type { CaptureState } from '@tonefall/types/analyzer'
import { useCallback, useSyncExternalStore } from 'react'

import { useRuntime } from './useRuntime'

export function useCaptureState(): CaptureState {
    const { analyzerEngine } = useRuntime()
    const subscribe = useCallback(
        (listener: () => void) => {
            analyzerEngine.events.on('captureState', listener)
            return () => analyzerEngine.events.off('captureState', listener)
        },
        [analyzerEngine],
    )
    return useSyncExternalStore(subscribe, () =>
        analyzerEngine.getCaptureState(),
    )
}
