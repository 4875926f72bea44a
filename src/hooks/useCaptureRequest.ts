import { useEffect } from 'react'

import { useRuntime } from './useRuntime'

/** Keeps capture running while `isRequested`, even when the user paused the Analyzer. */
export function useCaptureRequest(isRequested: boolean): void {
    const { analyzerEngine } = useRuntime()

    useEffect(
        () => (isRequested ? analyzerEngine.requestCapture() : undefined),
        [analyzerEngine, isRequested],
    )
}
