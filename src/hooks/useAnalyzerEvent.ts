import type { AnalyzerEvents } from '@tonefall/types/analyzer'
import { useEffect, useLayoutEffect, useRef } from 'react'

import { useRuntime } from './useRuntime'

/** Calls the latest `listener` for each `eventName` of the analyzer while `isActive`. */
export function useAnalyzerEvent<Name extends keyof AnalyzerEvents>(
    eventName: Name,
    listener: AnalyzerEvents[Name],
    isActive: boolean = true,
): void {
    const { events } = useRuntime().analyzerEngine
    const latestListener = useRef(listener)

    useLayoutEffect(() => {
        latestListener.current = listener
    })

    useEffect(() => {
        if (!isActive) {
            return
        }
        const forwardEvent = (...args: unknown[]): void =>
            Reflect.apply(latestListener.current, undefined, args)
        events.on(eventName, forwardEvent)
        return () => {
            events.off(eventName, forwardEvent)
        }
    }, [events, eventName, isActive])
}
