import { useEffect, useRef, useState } from 'react'
import { shallowEqual } from 'react-redux'

import { useRuntime } from './useRuntime'

/**
 * Returns the result of `readValue`, refreshed while `isVisible` on each tick of
 * the readout clock. An equal result causes no render. `readValue` must be memoized.
 */
export function usePlotReading<Value>(
    readValue: (previousValue?: Value) => Value,
    isVisible: boolean,
): Value {
    const { readoutClock, spectrogramEngine } = useRuntime()
    const [value, setValue] = useState(() => readValue())
    const latestValue = useRef(value)

    useEffect(() => {
        if (!isVisible) {
            return
        }
        const refreshValue = (): void => {
            const nextValue = readValue(latestValue.current)
            if (!shallowEqual(nextValue, latestValue.current)) {
                latestValue.current = nextValue
                setValue(nextValue)
            }
        }
        refreshValue()
        const unsubscribe = readoutClock.subscribe(refreshValue)
        spectrogramEngine.events.on('refresh', refreshValue)
        return () => {
            unsubscribe()
            spectrogramEngine.events.off('refresh', refreshValue)
        }
    }, [isVisible, readValue, readoutClock, spectrogramEngine])

    return value
}
