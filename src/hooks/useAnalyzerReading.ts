import type { AnalyzerEvents } from '@tonefall/types/analyzer'
import { useEffect, useRef, useState } from 'react'

import { useAnalyzerEvent } from './useAnalyzerEvent'
import { useRuntime } from './useRuntime'

/**
 * Returns `selectValue` of the latest `eventName` payload, or null before the first.
 * All readings update on the same tick, so that React commits at most 8 times a second.
 * `selectValue` must copy what the engine reuses.
 */
export function useAnalyzerReading<Name extends keyof AnalyzerEvents, Value>(
    eventName: Name,
    selectValue: (payload: Parameters<AnalyzerEvents[Name]>[0]) => Value,
    isActive: boolean,
): Value | null {
    const { readoutClock } = useRuntime()
    const [value, setValue] = useState<Value | null>(null)
    const readPendingValue = useRef<(() => Value) | null>(null)

    const storePayload = (
        payload: Parameters<AnalyzerEvents[Name]>[0],
    ): void => {
        readPendingValue.current = () => selectValue(payload)
    }
    useAnalyzerEvent(eventName, storePayload as AnalyzerEvents[Name], isActive)

    useEffect(
        () =>
            readoutClock.subscribe(() => {
                if (readPendingValue.current) {
                    setValue(readPendingValue.current())
                    readPendingValue.current = null
                }
            }),
        [readoutClock],
    )

    return value
}
